import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme';
import Card from '../display/Card';

const PULSE_DURATION_MS = 800;
const CARD_COUNT = 4;

/** Placeholder cards for a first load. Reanimated skips the pulse under reduce-motion. */
export default function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.6, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.list}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.mediumLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  list: { gap: spacing.md },
  line: {
    height: 14,
    borderRadius: radius.tag,
    backgroundColor: colors.progressTrack,
  },
  shortLine: { width: '35%' },
  mediumLine: { width: '60%' },
}));
