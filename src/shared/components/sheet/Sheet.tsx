import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import SheetFrame, { type SheetProps } from './SheetFrame';

interface Props extends SheetProps {
  children: ReactNode;
}

/** A sheet that fits its content and scrolls when the content is taller than the screen. */
export default function Sheet({ isOpen, children, ...frameProps }: Props) {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) {
    return null;
  }
  return (
    <SheetFrame {...frameProps} contentHeight={contentHeight}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={styles.content}
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
