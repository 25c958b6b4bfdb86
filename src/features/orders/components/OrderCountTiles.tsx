import { useTranslation } from 'react-i18next';
import type { OrderCounts } from '../../../shared/api';
import { CountTile, Grid, statusAppearance } from '../../../shared/components';
import type { StatusFilter } from '../../../shared/domain';

const TILES = [
  { status: 'in_progress', countName: 'inProgress' },
  { status: 'completed', countName: 'needsReview' },
  { status: 'paused', countName: 'paused' },
  { status: 'unassigned', countName: 'unassigned' },
  { status: 'overdue', countName: 'overdue' },
  { status: 'approved', countName: 'approved' },
] as const;

interface Props {
  counts: OrderCounts;
  onPress(status: StatusFilter): void;
}

export default function OrderCountTiles({ counts, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Grid columnCount={3}>
      {TILES.map(({ status, countName }) => (
        <CountTile
          key={status}
          {...statusAppearance[status]}
          label={t(`status.${status}`)}
          count={counts[countName]}
          onPress={() => onPress(status)}
        />
      ))}
    </Grid>
  );
}
