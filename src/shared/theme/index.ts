export type { BadgeTone, ColorName, Colors } from './colors';
export { createStyles } from './createStyles';
export { darkTheme, useTheme, type Theme } from './theme';
export {
  fontWeights,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  SCRIM_OPACITY,
  type Spacing,
  type TextVariant,
} from './tokens';
export { avatarTones, textToneColors, type TextTone } from './tones';
