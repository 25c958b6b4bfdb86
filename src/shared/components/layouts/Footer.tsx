import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { useToast } from '../toast/ToastContext';

interface Props {
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pinned area for the main action. It clears the home bar, and toasts stay above it. */
export default function Footer({ hasDivider = true, style, children }: Props) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { reserveFooterHeight } = useToast();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? reserveFooterHeight(height) : undefined),
    [isFocused, height, reserveFooterHeight],
  );

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        hasDivider && styles.divider,
        { paddingBottom: insets.bottom + spacing.md },
        style,
      ]}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
