import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
// The gesture handler's ScrollView also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { createStyles } from '../../theme';

// Leaves part of the previous chip visible, which shows that the row scrolls.
const REVEAL_MARGIN = 120;

interface Props {
  /** Wraps onto further lines instead of scrolling to the screen's edges. */
  isWrapping?: boolean;
  /** The index of a chip to scroll into view, such as the selected one. */
  revealedIndex?: number;
  children: ReactNode;
}

export default function ChipRow({
  isWrapping,
  revealedIndex = -1,
  children,
}: Props) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const revealedOffset = chipOffsets[revealedIndex];

  useEffect(() => {
    if (revealedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, revealedOffset - REVEAL_MARGIN),
        animated: false,
      });
    }
  }, [revealedOffset]);

  if (isWrapping) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.content}
    >
      {Children.toArray(children).map((chip, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets(current => ({ ...current, [index]: layout.x }))
          }
        >
          {chip}
        </View>
      ))}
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
