import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../shared/components';
import type { StatusFilter } from '../../../shared/domain';

const STATUS_FILTERS: readonly StatusFilter[] = [
  'open',
  'completed',
  'overdue',
  'paused',
  'in_progress',
  'unassigned',
  'approved',
  'cancelled',
  'all',
];

interface Props {
  status: StatusFilter;
  onChange(status: StatusFilter): void;
}

export default function StatusChips({ status, onChange }: Props) {
  const { t } = useTranslation(['jobs', 'common']);
  // "Needs reassigning" is rare, so it has a chip only when the Dashboard's flag opened the list.
  const filters = STATUS_FILTERS.includes(status)
    ? STATUS_FILTERS
    : [status, ...STATUS_FILTERS];

  function getLabel(filter: StatusFilter): string {
    return filter === 'open' ||
      filter === 'all' ||
      filter === 'needs_reassigning'
      ? t(`statusFilter.${filter}`)
      : t(`common:status.${filter}`);
  }

  return (
    <ChipRow revealedIndex={filters.indexOf(status)}>
      {filters.map(filter => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === status}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
