import type { ProductRow, ProductStatusFilter } from '../api';
import { isAssigneeAvailable, type StaffDirectory } from './staffDirectory';
import { getProductStatus, hasActiveJob, isOpen, isOverdue } from './status';

export type StatusFilter = ProductStatusFilter | 'all' | 'needs_reassigning';

export interface StatusFilterContext {
  /** The workshop's calendar date. */
  today: string;
  staff: StaffDirectory;
}

const RECENT_APPROVAL_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

/** True for an active job whose assignee is inactive, or is a team with no active member. */
export function needsReassigning(
  row: ProductRow,
  staff: StaffDirectory,
): boolean {
  return hasActiveJob(row) && !isAssigneeAvailable(staff, row.job);
}

export function matchesStatusFilter(
  row: ProductRow,
  filter: StatusFilter,
  { today, staff }: StatusFilterContext,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'open':
      return isOpen(row);
    case 'overdue':
      return isOverdue(row, today);
    case 'needs_reassigning':
      return needsReassigning(row, staff);
    default:
      return getProductStatus(row) === filter;
  }
}

/** Returns the UTC timestamp 7 days before `now`. */
export function getRecentApprovalCutoff(now: Date): string {
  return new Date(now.getTime() - RECENT_APPROVAL_WINDOW_MS).toISOString();
}

/** UTC timestamps order as strings, which avoids parsing one for each row. */
export function isApprovedSince(row: ProductRow, cutoff: string): boolean {
  return (
    getProductStatus(row) === 'approved' &&
    (row.job?.approvedAt ?? '') >= cutoff
  );
}
