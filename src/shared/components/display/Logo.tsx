import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Icon from '../base/Icon';

interface Props {
  size?: number;
}

export default function Logo({ size = 72 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors.inverseButton,
        },
      ]}
    >
      <Icon name="hanger" size={size * 0.6} color={colors.onInverseButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
