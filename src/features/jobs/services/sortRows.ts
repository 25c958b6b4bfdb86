import type { ProductRow } from '../../../shared/api';
import { getProductStatus, PRIORITY_RANKS } from '../../../shared/domain';

const OPEN_RANK = 0;
const APPROVED_RANK = 1;
const CANCELLED_RANK = 2;

function getGroupRank(row: ProductRow): number {
  const status = getProductStatus(row);
  if (status === 'cancelled') {
    return CANCELLED_RANK;
  }
  return status === 'approved' ? APPROVED_RANK : OPEN_RANK;
}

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

/** Open rows by due date and priority, then the approved ones, newest first, then the cancelled ones. */
function compareRows(a: ProductRow, b: ProductRow): number {
  const rank = getGroupRank(a);
  return (
    rank - getGroupRank(b) ||
    (rank === APPROVED_RANK
      ? compareByLatestApproval(a, b)
      : compareByDueDate(a, b))
  );
}

export function sortRows(rows: readonly ProductRow[]): ProductRow[] {
  return [...rows].sort(compareRows);
}

function mergeSortedRows(
  left: ProductRow[],
  right: ProductRow[],
): ProductRow[] {
  const mergedRows: ProductRow[] = [];
  let rightIndex = 0;
  for (const row of left) {
    let next = right[rightIndex];
    while (next && compareRows(next, row) < 0) {
      mergedRows.push(next);
      rightIndex += 1;
      next = right[rightIndex];
    }
    mergedRows.push(row);
  }
  return mergedRows.concat(right.slice(rightIndex));
}

/** Returns a `sortRows` that sorts only the rows that differ from those at the same index in its last call. */
export function createRowSorter(): typeof sortRows {
  let previousRows: readonly ProductRow[] = [];
  let sortedRows: ProductRow[] = [];
  return rows => {
    const staleRows = new Set(
      previousRows.filter((row, index) => row !== rows[index]),
    );
    sortedRows = mergeSortedRows(
      sortedRows.filter(row => !staleRows.has(row)),
      sortRows(rows.filter((row, index) => row !== previousRows[index])),
    );
    previousRows = rows;
    return sortedRows;
  };
}
