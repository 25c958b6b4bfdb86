import { StyleSheet, View } from 'react-native';
import Text from '../base/Text';

interface Props {
  label: string;
  value: string;
  isOnHeader?: boolean;
}

export default function LabeledValue({ label, value, isOnHeader }: Props) {
  return (
    <View accessible style={styles.container}>
      <Text variant="caption" tone={isOnHeader ? 'onHeaderMuted' : 'muted'}>
        {label}
      </Text>
      <Text
        variant="label"
        tone={isOnHeader ? 'onHeader' : 'default'}
        numberOfLines={isOnHeader ? 2 : undefined}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
