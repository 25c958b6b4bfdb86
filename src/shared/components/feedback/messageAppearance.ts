import type { BadgeTone } from '../../theme';
import type { IconName } from '../base/Icon';

export const messageAppearance = {
  info: { tone: 'inProgress', icon: 'information-outline' },
  success: { tone: 'approved', icon: 'check-circle-outline' },
  warning: { tone: 'paused', icon: 'alert-outline' },
  error: { tone: 'overdue', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: BadgeTone; icon: IconName }>;

export type MessageTone = keyof typeof messageAppearance;
