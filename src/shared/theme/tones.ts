import type { BadgeTone, ColorName } from './colors';

export const textToneColors = {
  default: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  link: 'link',
  danger: 'dangerText',
  success: 'successText',
  warning: 'warningText',
  onPrimary: 'onPrimary',
  onHeader: 'onHeader',
  onHeaderMuted: 'onHeaderMuted',
} as const satisfies Record<string, ColorName>;

export type TextTone = keyof typeof textToneColors;

export const avatarTones: readonly BadgeTone[] = [
  'inProgress',
  'paused',
  'needsReview',
  'approved',
  'pendingSync',
];
