import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme';

export interface ProgressSegment {
  value: number;
  /** A theme colour; the default is the progress indicator's. */
  color?: string;
}

interface Props {
  segments: readonly ProgressSegment[];
  /** The value that fills the track. */
  total: number;
}

/** Decorative: adjacent text must state the values. */
export default function ProgressBar({ segments, total }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const filledTotal = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(
        ({ value, color = colors.progressIndicator }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                { flex: value / total, backgroundColor: color },
              ]}
            />
          ),
      )}
      {total > filledTotal && (
        <View style={{ flex: 1 - filledTotal / total }} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.progressTrack,
  },
  segment: { minWidth: 4, borderRadius: radius.pill },
}));
