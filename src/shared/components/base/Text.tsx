import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  fontWeights,
  textToneColors,
  useTheme,
  type TextTone,
  type TextVariant,
} from '../../theme';
import { MaxFontScaleContext } from './fontScale';

// Large styles grow less, as the system's own do. At 200% a single word would not fit on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  headline: 1.5,
  title: 1.6,
  subtitle: 1.8,
};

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
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALES[variant] ?? Infinity,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
