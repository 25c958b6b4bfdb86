import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

/** The element that every screen shows below its header, or null. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export default function ScreenBanner() {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  return banner ? <View style={styles.slot}>{banner}</View> : null;
}

const useStyles = createStyles(({ spacing }) => ({
  slot: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
