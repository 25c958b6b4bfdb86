import { useTranslation } from 'react-i18next';
import Chip from './Chip';

interface Props {
  label: string;
  /** The active filter's display text; absent while the filter is off. */
  valueLabel?: string | null;
  onPress(): unknown;
}

/** A chip that opens a list of choices. */
export default function FilterChip({ label, valueLabel, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Chip
      role="button"
      label={valueLabel ?? label}
      accessibilityLabel={
        valueLabel ? t('labelWithValue', { label, value: valueLabel }) : label
      }
      isSelected={Boolean(valueLabel)}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
