import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

interface Props {
  children: ReactNode;
}

export default function HeaderCard({ children }: Props) {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    backgroundColor: colors.headerSurface,
  },
}));
