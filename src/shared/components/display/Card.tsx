import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type BadgeTone } from '../../theme';
import Touchable from '../base/Touchable';

interface Props {
  stripeTone?: BadgeTone;
  onPress?(): unknown;
  onLongPress?(): void;
  /** When defined, a pressable card is a checkbox. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Card({
  stripeTone,
  onPress,
  onLongPress,
  isSelected,
  accessibilityLabel,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    stripeTone && styles.striped,
    isSelected && styles.selected,
    style,
  ];
  const content = (
    <>
      {stripeTone && (
        <View
          style={[
            styles.stripe,
            { backgroundColor: colors.badges[stripeTone].foreground },
          ]}
        />
      )}
      {children}
    </>
  );
  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  striped: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  selected: {
    borderColor: colors.link,
    backgroundColor: colors.primaryContainer,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
