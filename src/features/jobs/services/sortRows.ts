import type { ProductRow } from '../../../shared/api';
import {
  getProductStatus,
  isOpen,
  PRIORITY_RANKS,
} from '../../../shared/domain';

/** Compares by code unit: `localeCompare` is too slow on Hermes for thousands of rows. */
function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

function compareByDueDate(a: ProductRow, b: ProductRow): number {
  return (
    compareStrings(a.dueDate, b.dueDate) ||
    PRIORITY_RANKS[a.priority] - PRIORITY_RANKS[b.priority] ||
    compareStrings(a.id, b.id)
  );
}

function compareByLatestApproval(a: ProductRow, b: ProductRow): number {
  return (
    compareStrings(b.job?.approvedAt ?? '', a.job?.approvedAt ?? '') ||
    compareStrings(a.id, b.id)
  );
}

/** Returns the open rows by due date and priority, then the approved ones, newest first, then the cancelled ones. */
export function sortRows(rows: readonly ProductRow[]): ProductRow[] {
  const openRows = rows.filter(isOpen);
  const approvedRows = rows.filter(row => getProductStatus(row) === 'approved');
  const cancelledRows = rows.filter(row => row.cancelledAt);
  return openRows
    .sort(compareByDueDate)
    .concat(
      approvedRows.sort(compareByLatestApproval),
      cancelledRows.sort(compareByDueDate),
    );
}
