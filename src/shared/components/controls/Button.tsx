import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText, useSinglePress } from '../../hooks';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  useTheme,
  type ColorName,
} from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';

const buttonColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  success: { background: 'success', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSecondary: { background: 'surfaceVariant', foreground: 'dangerText' },
  inverse: { background: 'inverseButton', foreground: 'onInverseButton' },
  text: { background: 'transparent', foreground: 'link' },
} as const satisfies Record<
  string,
  Record<'background' | 'foreground', ColorName>
>;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}

interface Props extends ButtonAction {
  variant?: keyof typeof buttonColors;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled, for a brief guard against stray taps. */
  isLocked?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const singlePress = useSinglePress(onPress);
  const { background, foreground } = buttonColors[variant];
  const isText = variant === 'text';
  const color = colors[isDisabled ? 'onDisabled' : foreground];
  const backgroundColor =
    colors[isDisabled && !isText ? 'disabled' : background];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isLocked || singlePress.isLocked}
      onPress={singlePress.handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isText && styles.text,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && !isLargeText && icon && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        color={color}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: 0, gap: spacing.xs },
}));
