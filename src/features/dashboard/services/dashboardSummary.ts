import type { Employee, ProductRow } from '../../../shared/api';
import {
  computeWorkloads,
  EMPTY_WORKLOAD,
  filterRows,
  getProductStatus,
  isApprovedSince,
  isOverdue,
  needsReassigning,
  type ProductFilters,
  type StaffDirectory,
  type StatusFilterContext,
  type Workload,
} from '../../../shared/domain';

/** In the order of the tiles. */
export const COUNTED_STATUSES = [
  'in_progress',
  'completed',
  'paused',
  'unassigned',
  'overdue',
  'approved',
] as const;

export type CountedStatus = (typeof COUNTED_STATUSES)[number];

export interface EmployeeWorkload {
  employee: Employee;
  workload: Workload;
}

export interface DashboardContext extends StatusFilterContext {
  /** Approvals before this timestamp are not counted. */
  approvalCutoff: string;
}

export interface DashboardSummary {
  counts: Record<CountedStatus, number>;
  needsReassigningCount: number;
  /** When the form that has waited longest was submitted; null if none waits. */
  oldestCompletedAt: string | null;
  /** Busiest first. */
  workloads: EmployeeWorkload[];
}

/** Lists the active employees that match the filters, and inactive ones with a job that needs reassigning. */
function listEmployeeWorkloads(
  rows: readonly ProductRow[],
  { departmentId, employeeId, orderId }: ProductFilters,
  staff: StaffDirectory,
  flaggedRows: readonly ProductRow[],
): EmployeeWorkload[] {
  const flaggedWorkloads = computeWorkloads(flaggedRows, staff);
  const workloads = computeWorkloads(rows, staff);
  return staff.employees
    .filter(
      employee =>
        (!departmentId || employee.departmentId === departmentId) &&
        (!employeeId || employee.id === employeeId) &&
        (!orderId || workloads.has(employee.id)) &&
        (employee.active || flaggedWorkloads.has(employee.id)),
    )
    .map(employee => ({
      employee,
      workload: workloads.get(employee.id) ?? EMPTY_WORKLOAD,
    }))
    .sort((a, b) => b.workload.total - a.workload.total);
}

export function computeDashboardSummary(
  allRows: readonly ProductRow[],
  filters: ProductFilters,
  { today, staff, approvalCutoff }: DashboardContext,
): DashboardSummary {
  const rows = filterRows(allRows, filters, staff);
  const counts = {
    in_progress: 0,
    completed: 0,
    paused: 0,
    unassigned: 0,
    overdue: 0,
    approved: 0,
  };
  const flaggedRows = rows.filter(row => needsReassigning(row, staff));
  let oldestCompletedAt: string | null = null;

  for (const row of rows) {
    const status = getProductStatus(row);
    if (status === 'approved' || status === 'cancelled') {
      counts.approved += Number(isApprovedSince(row, approvalCutoff));
      continue;
    }
    counts[status] += 1;
    counts.overdue += Number(isOverdue(row, today));
    const completedAt = status === 'completed' && row.job?.completedAt;
    if (
      completedAt &&
      (!oldestCompletedAt || completedAt < oldestCompletedAt)
    ) {
      oldestCompletedAt = completedAt;
    }
  }

  return {
    counts,
    needsReassigningCount: flaggedRows.length,
    oldestCompletedAt,
    workloads: listEmployeeWorkloads(rows, filters, staff, flaggedRows),
  };
}
