import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme, type Spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export default function Column({
  gap,
  align,
  isFlexible,
  style,
  ...viewProps
}: Props) {
  const { spacing } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
