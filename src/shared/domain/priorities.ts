import type { Priority } from '../api';

/** Lowest first. */
export const PRIORITIES = [
  'low',
  'normal',
  'high',
  'urgent',
] as const satisfies readonly Priority[];
