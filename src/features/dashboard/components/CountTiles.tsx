import { useTranslation } from 'react-i18next';
import { CountTile, Grid, statusAppearance } from '../../../shared/components';
import {
  COUNTED_STATUSES,
  type CountedStatus,
} from '../services/dashboardSummary';

interface Props {
  counts: Record<CountedStatus, number>;
  onPress(status: CountedStatus): void;
}

export default function CountTiles({ counts, onPress }: Props) {
  const { t } = useTranslation(['dashboard', 'common']);
  return (
    <Grid columnCount={3}>
      {COUNTED_STATUSES.map(status => (
        <CountTile
          key={status}
          {...statusAppearance[status]}
          label={
            status === 'approved'
              ? t('recentlyApproved')
              : t(`common:status.${status}`)
          }
          count={counts[status]}
          onPress={() => onPress(status)}
        />
      ))}
    </Grid>
  );
}
