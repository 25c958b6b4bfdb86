import { StyleSheet, View } from 'react-native';
import { useTheme, type BadgeTone } from '../../theme';
import Icon, { type IconName } from '../base/Icon';

interface Props {
  icon: IconName;
  tone?: BadgeTone;
  size?: number;
  isSquare?: boolean;
}

export default function IconDisc({
  icon,
  tone = 'inProgress',
  size = 40,
  isSquare,
}: Props) {
  const { colors, radius } = useTheme();
  const { foreground, background } = colors.badges[tone];
  const borderRadius = isSquare ? radius.tag : radius.pill;
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
