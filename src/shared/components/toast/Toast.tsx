import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  createStyles,
  darkTheme,
  MOTION_DURATION_MS,
  useTheme,
} from '../../theme';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';
import InlineAction from '../feedback/InlineAction';
import { messageAppearance } from '../feedback/messageAppearance';
import type { ToastOptions } from './ToastContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

interface Props extends ToastOptions {
  id: number;
  onHide(id: number): void;
}

export default function Toast({
  id,
  message,
  tone = 'success',
  action,
  placement,
  durationMs = action || tone === 'error'
    ? LONG_DURATION_MS
    : SHORT_DURATION_MS,
  onHide,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = messageAppearance[tone];
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );

  useEffect(() => {
    opacity.value = withTiming(1, { duration: MOTION_DURATION_MS });
    const timer = setTimeout(() => onHide(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs, onHide, opacity]);

  function runAction(): unknown {
    onHide(id);
    return action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, !action && styles.passive, fadeStyle]}>
      {/* The toast is dark in both schemes. */}
      <Icon
        name={appearance.icon}
        color={darkTheme.colors.badges[appearance.tone].foreground}
      />
      <View accessible role="status" style={styles.message}>
        <Text
          variant="bodySmall"
          weight="medium"
          color={colors.onToast}
          numberOfLines={4}
        >
          {message}
        </Text>
      </View>
      {action && (
        <InlineAction
          label={action.label}
          onPress={runAction}
          color={colors.toastAction}
        />
      )}
      {/* An incoming alert covers content that the user did not ask to leave. */}
      {action && placement === 'top' && (
        <Touchable
          aria-label={t('actions.dismiss')}
          onPress={() => onHide(id)}
          style={styles.dismissButton}
        >
          <Icon name="close" color={colors.onToast} />
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ isDark, colors, spacing, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  dismissButton: {
    alignItems: 'center',
    marginLeft: -spacing.md,
    marginRight: -spacing.lg,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
}));
