import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  fontWeights,
  textToneColors,
  useTheme,
  type TextTone,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme colour that has no tone, such as a badge's foreground. */
  color?: string;
  weight?: keyof typeof fontWeights;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

export default function Text({
  variant = 'body',
  tone = 'default',
  color,
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? colors[textToneColors[tone]], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Long text in a row wraps instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
