import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';

const MAX_DISPLAYED_COUNT = 99;

const variantColors = {
  plain: { background: 'transparent', foreground: 'textSecondary' },
  tonal: { background: 'primaryContainer', foreground: 'link' },
  header: { background: 'headerControl', foreground: 'onHeader' },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variantColors;
  /** Shown as a badge when above zero. */
  count?: number;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  isDisabled,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];
  return (
    <Touchable
      aria-label={
        count > 0 ? t('labelWithValue', { label, value: count }) : label
      }
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.shape, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={24} color={colors[foreground]} />
      </View>
      {count > 0 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            tone="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {count > MAX_DISPLAYED_COUNT
              ? `${formatNumber(MAX_DISPLAYED_COUNT)}+`
              : formatNumber(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  target: { alignItems: 'center' },
  disabled: { opacity: 0.4 },
  shape: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
