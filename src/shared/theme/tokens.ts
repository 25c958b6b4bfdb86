import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  tag: 8,
  control: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;

export const MOTION_DURATION_MS = 200;

export const SCRIM_OPACITY = 0.6;

export const fontWeights = {
  regular: '400',
  medium: '600',
  bold: '700',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
