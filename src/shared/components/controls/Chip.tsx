import { View } from 'react-native';
import { createStyles } from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';

interface Props {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'secondary';
  const leadingIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leadingIcon && (
          <Icon name={leadingIcon} size={16} tone={tone} textVariant="label" />
        )}
        <Text variant="label" weight="medium" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} tone={tone} textVariant="label" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  target: { maxWidth: 280, paddingVertical: 6 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
