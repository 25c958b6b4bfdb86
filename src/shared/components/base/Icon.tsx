import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { textToneColors, useTheme, type TextTone } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decorative: screen readers skip it, so adjacent text or a label must carry its meaning. */
export default function Icon({
  name,
  size = 20,
  tone = 'secondary',
  color,
}: Props) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[textToneColors[tone]]}
    />
  );
}
