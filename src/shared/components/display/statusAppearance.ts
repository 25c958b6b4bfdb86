import type { BadgeTone } from '../../theme';
import type { IconName } from '../base/Icon';

/** The keys match `status` in the common catalogue. */
export const statusAppearance = {
  unassigned: { tone: 'unassigned', icon: 'account-plus-outline' },
  in_progress: { tone: 'inProgress', icon: 'progress-clock' },
  paused: { tone: 'paused', icon: 'pause-circle-outline' },
  completed: { tone: 'needsReview', icon: 'clipboard-check-outline' },
  approved: { tone: 'approved', icon: 'check-decagram-outline' },
  rejected: { tone: 'overdue', icon: 'arrow-u-left-top' },
  cancelled: { tone: 'unassigned', icon: 'cancel' },
  overdue: { tone: 'overdue', icon: 'alert-circle-outline' },
  pending_sync: { tone: 'pendingSync', icon: 'cloud-upload-outline' },
} as const satisfies Record<string, { tone: BadgeTone; icon: IconName }>;

export type BadgeStatus = keyof typeof statusAppearance;
