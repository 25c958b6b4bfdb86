import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useContext } from 'react';
import {
  textToneColors,
  useTheme,
  type TextTone,
  type TextVariant,
} from '../../theme';
import { MaxFontScaleContext } from './fontScale';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
  /** The style of the adjacent text. The icon then grows with it and is as tall as one line. */
  textVariant?: TextVariant;
}

/** Decorative: screen readers skip it, so adjacent text or a label must carry its meaning. */
export default function Icon({
  name,
  size = 20,
  tone = 'secondary',
  color,
  textVariant,
}: Props) {
  const { colors, typography } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={Boolean(textVariant)}
      maxFontSizeMultiplier={maxFontScale}
      style={textVariant && { lineHeight: typography[textVariant].lineHeight }}
      color={color ?? colors[textToneColors[tone]]}
    />
  );
}
