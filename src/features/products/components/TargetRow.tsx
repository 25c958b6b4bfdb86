import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Unit } from '../../../shared/api';
import {
  Column,
  FormTextField,
  Grid,
  IconButton,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import type { ProductForm } from '../viewmodels/useProductForm';

// The numeric keypads lack the space and the slash of "15 1/2". Android's
// visible-password layout is the text keyboard with a row of digits.
const MEASUREMENT_KEYBOARD =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface Props {
  control: ProductForm['control'];
  index: number;
  unit: Unit;
  onRemove(): void;
}

export default function TargetRow({ control, index, unit, onRemove }: Props) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const positionLabel = t('targetForm.name', { position: index + 1 });
  const name =
    useWatch({ control, name: `targets.${index}.name` }) || positionLabel;
  return (
    <Column gap="sm" style={styles.row}>
      <FormTextField
        control={control}
        name={`targets.${index}.name`}
        label={positionLabel}
        placeholder={t('targetForm.namePlaceholder')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('targetForm.remove', { name })}
            onPress={onRemove}
          />
        }
      />
      <Grid>
        {(['value', 'tolerance'] as const).map(field => (
          <FormTextField
            key={field}
            control={control}
            name={`targets.${index}.${field}`}
            label={t(`targets.${field}`)}
            aria-label={t(`targetForm.fieldLabels.${field}`, { name })}
            keyboardType={MEASUREMENT_KEYBOARD}
            autoCorrect={false}
            trailing={
              <Text tone="muted" style={styles.unit}>
                {unit}
              </Text>
            }
          />
        ))}
      </Grid>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  unit: { flexShrink: 0, paddingRight: spacing.md },
}));
