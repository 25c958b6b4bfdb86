import type { ReactNode } from 'react';
import { View } from 'react-native';
// The gesture handler's ScrollView also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { createStyles } from '../../theme';

interface Props {
  /** Wraps onto further lines instead of scrolling to the screen's edges. */
  isWrapping?: boolean;
  children: ReactNode;
}

export default function ChipRow({ isWrapping, children }: Props) {
  const styles = useStyles();
  if (isWrapping) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// A chip's touch target is taller than its pill; this margin cancels the difference.
const TARGET_OVERHANG = -6;

const useStyles = createStyles(({ spacing }) => ({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: TARGET_OVERHANG,
  },
  scrolling: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: TARGET_OVERHANG,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
