import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';

/** The element that every screen shows below its header, or null. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export default function ScreenBanner() {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  return banner ? (
    <View style={styles.slot}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {banner}
      </MaxFontScaleContext>
    </View>
  ) : null;
}

const useStyles = createStyles(({ spacing }) => ({
  slot: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
