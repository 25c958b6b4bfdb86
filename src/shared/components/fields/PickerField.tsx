import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme';
import Column from '../base/Column';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';
import Field, { type FieldProps } from './Field';

export interface PickerAppearanceProps extends FieldProps {
  placeholder?: string;
  /** A filled box with the label inside, for footers and toolbars. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

interface Props extends PickerAppearanceProps {
  valueLabel?: string | null;
  icon?: IconName;
  onPress(): unknown;
}

/** Shows a value and opens the control that changes it. */
export default function PickerField({
  label,
  hint,
  error,
  placeholder,
  isCompact,
  isDisabled,
  valueLabel,
  icon = 'chevron-down',
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = valueLabel ?? placeholder ?? t('choose');
  return (
    <Field label={isCompact ? undefined : label} hint={hint} error={error}>
      <Touchable
        aria-label={t('labelWithValue', { label, value })}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.box,
          (isCompact || isDisabled) && styles.filled,
          Boolean(error) && styles.invalid,
        ]}
      >
        <Column isFlexible>
          {isCompact && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {label}
            </Text>
          )}
          <Text
            variant={isCompact ? 'label' : 'body'}
            tone={valueLabel ? 'default' : 'muted'}
            numberOfLines={2}
          >
            {value}
          </Text>
        </Column>
        {!isDisabled && <Icon name={icon} />}
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filled: {
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: {
    borderColor: colors.dangerText,
    boxShadow: `inset 0 0 0 1px ${colors.dangerText}`,
  },
}));
