import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme, type Spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
}

export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...viewProps
}: Props) {
  const { spacing } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
});
