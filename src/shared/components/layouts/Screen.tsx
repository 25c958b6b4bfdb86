import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a screen. The top of every screen is dark, so the status bar is always light. */
export default function Screen({ style, children }: Props) {
  const styles = useStyles();
  return (
    // Android does not resize an edge-to-edge window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      <StatusBar barStyle="light-content" />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
