import type { ProductRow } from '../api';
import { getAssignedEmployeeIds, type StaffDirectory } from './staffDirectory';

/** The filters that the Dashboard and the Job List share. */
export interface ProductFilters {
  departmentId?: string;
  employeeId?: string;
  orderId?: string;
}

/** An employee's rows include those of the employee's teams. */
export function filterRows(
  rows: readonly ProductRow[],
  { departmentId, employeeId, orderId }: ProductFilters,
  staff: StaffDirectory,
): ProductRow[] {
  return rows.filter(
    row =>
      (!departmentId || row.departmentId === departmentId) &&
      (!orderId || row.orderId === orderId) &&
      (!employeeId ||
        (row.job &&
          getAssignedEmployeeIds(staff, row.job).includes(employeeId))),
  );
}
