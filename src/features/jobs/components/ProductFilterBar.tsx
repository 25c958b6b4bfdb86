import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  FilterChip,
  OptionSheet,
} from '../../../shared/components';
import { hasFilters } from '../services/filterChoices';
import {
  useProductFilterBar,
  type ProductFilterBarProps,
} from '../viewmodels/useProductFilterBar';

/** The department, employee and order filters of the Dashboard and the Job List. */
export default function ProductFilterBar(props: ProductFilterBarProps) {
  const { t } = useTranslation('jobs');
  const { chips, sheet } = useProductFilterBar(props);
  const isFiltered = hasFilters(props.filters);
  return (
    <>
      {/* Wrapping keeps an active filter from scrolling out of sight. */}
      <ChipRow isWrapping={isFiltered}>
        {chips.map(chip => (
          <FilterChip key={chip.label} {...chip} />
        ))}
        {isFiltered && (
          <Chip
            icon="close"
            label={t('filters.clear')}
            onPress={() => props.onChange({})}
          />
        )}
      </ChipRow>
      {sheet && <OptionSheet isOpen {...sheet} />}
    </>
  );
}
