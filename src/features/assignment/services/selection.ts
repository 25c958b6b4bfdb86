import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import type { ProductRow } from '../../../shared/api';
import { getProductStatus } from '../../../shared/domain';

export const MAXIMUM_SELECTION_SIZE = 1000;

export const EXCLUSION_REASONS = [
  'completed',
  'approved',
  'cancelled',
  'failedChange',
] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export interface DepartmentGroup {
  departmentId: string;
  rows: ProductRow[];
}

export interface Selection {
  /** The assignable rows, largest department first. An assignee serves one department. */
  groups: DepartmentGroup[];
  exclusionCounts: Partial<Record<ExclusionReason, number>>;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** Returns why `row` cannot be part of a bulk assignment, or null if it can. */
export function getExclusionReason(
  row: ProductRow,
  failedProductIds: ReadonlySet<string>,
): ExclusionReason | null {
  const status = getProductStatus(row);
  if (
    status === 'completed' ||
    status === 'approved' ||
    status === 'cancelled'
  ) {
    return status;
  }
  return failedProductIds.has(row.id) ? 'failedChange' : null;
}

/** True if `row` is unassigned, in progress or paused. */
export function isAssignable(row: ProductRow): boolean {
  return getExclusionReason(row, NO_IDS) === null;
}

/**
 * Splits `rows` into assignable and excluded ones. An approved product takes a
 * new job only as the single row, so a bulk assignment never reopens finished work.
 */
export function partitionSelection(
  rows: readonly ProductRow[],
  failedProductIds: ReadonlySet<string>,
): Selection {
  const assignableRows: ProductRow[] = [];
  const reasons: ExclusionReason[] = [];
  for (const row of rows) {
    const reason = getExclusionReason(row, failedProductIds);
    if (reason === null || (reason === 'approved' && rows.length === 1)) {
      assignableRows.push(row);
    } else {
      reasons.push(reason);
    }
  }
  const groups = Object.entries(groupBy(assignableRows, 'departmentId'))
    .map(([departmentId, groupRows]) => ({ departmentId, rows: groupRows }))
    .sort((a, b) => b.rows.length - a.rows.length);
  return { groups, exclusionCounts: countBy(reasons) };
}
