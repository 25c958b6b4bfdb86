import type { Employee, ProductRow } from '../../../shared/api';
import type { ProductFilters, StaffDirectory } from '../../../shared/domain';

export type FilterName = keyof ProductFilters;

export function hasFilters(filters: ProductFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Sets one filter, or clears it with null. Another department also clears an employee outside it. */
export function updateFilter(
  filters: ProductFilters,
  name: FilterName,
  value: string | null,
  staff: StaffDirectory,
): ProductFilters {
  const updated = { ...filters, [name]: value ?? undefined };
  const employee = staff.employeesById.get(updated.employeeId ?? '');
  return name === 'departmentId' && value && employee?.departmentId !== value
    ? { ...updated, employeeId: undefined }
    : updated;
}

/** Returns the department's employees, the inactive ones last. */
export function listEmployeeChoices(
  staff: StaffDirectory,
  departmentId: string | undefined,
): Employee[] {
  const employees = staff.employees.filter(
    employee => !departmentId || employee.departmentId === departmentId,
  );
  return [
    ...employees.filter(employee => employee.active),
    ...employees.filter(employee => !employee.active),
  ];
}

/** Returns one row of each order that has garments in the department, in the order of `rows`. */
export function listOrderChoices(
  rows: readonly ProductRow[],
  departmentId: string | undefined,
): ProductRow[] {
  const rowsByOrderId = new Map<string, ProductRow>();
  for (const row of rows) {
    if (!departmentId || row.departmentId === departmentId) {
      rowsByOrderId.set(row.orderId, row);
    }
  }
  return [...rowsByOrderId.values()];
}
