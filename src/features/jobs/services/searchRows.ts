import type { ProductRow } from '../../../shared/api';
import {
  createTextMatcher,
  filterRows,
  indexById,
  isApprovedSince,
  isOpen,
  matchesStatusFilter,
  normalizeSearchText,
  type ProductFilters,
  type StatusFilter,
  type StatusFilterContext,
} from '../../../shared/domain';

export interface SearchCriteria {
  filters: ProductFilters;
  status: StatusFilter;
  /** Each word must be part of the product ID, order number or customer reference. */
  query: string;
  /** If set, only rows approved at or after this timestamp match. */
  approvedSince?: string;
}

/** Rows are immutable, so each is normalized once rather than on every keystroke. */
const searchTextByRow = new WeakMap<ProductRow, string>();

function getSearchText(row: ProductRow): string {
  let text = searchTextByRow.get(row);
  if (text === undefined) {
    text = normalizeSearchText(
      `${row.id} ${row.orderNumber} ${row.customerRef}`,
    );
    searchTextByRow.set(row, text);
  }
  return text;
}

/** Returns the matching rows in their given order. */
export function searchRows(
  rows: readonly ProductRow[],
  { filters, status, query, approvedSince }: SearchCriteria,
  context: StatusFilterContext,
): ProductRow[] {
  const matchesQuery = createTextMatcher(query);
  return filterRows(rows, filters, context.staff).filter(
    row =>
      (!query || matchesQuery(getSearchText(row))) &&
      matchesStatusFilter(row, status, context) &&
      (!approvedSince || isApprovedSince(row, approvedSince)),
  );
}

/**
 * Returns the rows of `serverRows` that only the server holds, once each. The working set
 * is live and carries the pending changes, so its copy of a row wins. It also holds every
 * open row, so an open row that it lacks has been deleted or moved out of scope.
 */
export function excludeWorkingSet(
  serverRows: readonly ProductRow[],
  workingSet: readonly ProductRow[],
): ProductRow[] {
  const rowsById = indexById(serverRows.filter(row => !isOpen(row)));
  if (rowsById.size > 0) {
    workingSet.forEach(row => rowsById.delete(row.id));
  }
  return [...rowsById.values()];
}
