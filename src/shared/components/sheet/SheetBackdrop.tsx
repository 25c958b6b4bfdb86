import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, SCRIM_OPACITY } from '../../theme';

interface Props extends BottomSheetBackdropProps {
  onPress(): void;
}

/** Unlike the library's backdrop, it never lets a touch through to the screen below. */
export default function SheetBackdrop({ animatedIndex, onPress }: Props) {
  const styles = useStyles();
  // `animatedIndex` runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: SCRIM_OPACITY * Math.min(1, animatedIndex.value + 1) }),
    [animatedIndex],
  );
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
}));
