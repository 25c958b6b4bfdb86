import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../shared/components';
import { createStyles, useTheme } from '../../../shared/theme';

const FRAME_SIZE = 250;
const SCRIM_WIDTH = 1000;

interface Props {
  /** Covers the hint. It is an overlay, so the frame stays still between scans. */
  children: ReactNode;
}

export default function Viewfinder({ children }: Props) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        <View style={styles.scrim} />
        <View style={styles.outline} />
      </View>
      <Text
        variant="heading"
        color={colors.onScanner}
        align="center"
        style={Boolean(children) && styles.hidden}
      >
        {t('hint')}
      </Text>
      <ScrollView style={styles.overlay}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  frame: {
    flex: 1,
    maxHeight: FRAME_SIZE,
    aspectRatio: 1,
    pointerEvents: 'none',
  },
  // A wide border dims everything outside the frame and follows its rounded corners.
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + radius.sheet,
    borderColor: colors.scannerScrim,
  },
  outline: {
    flex: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: colors.onScanner,
  },
  hidden: { opacity: 0 },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    maxHeight: '95%',
  },
}));
