import type { Priority } from '../api';

/** Lowest first. */
export const PRIORITIES = [
  'low',
  'normal',
  'high',
  'urgent',
] as const satisfies readonly Priority[];

/** Sorting by rank puts the most urgent first. */
export const PRIORITY_RANKS: Record<Priority, number> = {
  urgent: 0,
  high: 1,
  normal: 2,
  low: 3,
};
