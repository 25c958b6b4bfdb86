import type { ProductRow, Staff } from '../../../shared/api';

export const SETUP_STEPS = ['department', 'employee', 'product'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns the first setup step that an empty workshop has not completed; null once it has products. */
export function getSetupStep(
  rows: readonly ProductRow[],
  staff: Staff,
): SetupStep | null {
  if (rows.length > 0) {
    return null;
  }
  if (staff.departments.length === 0) {
    return 'department';
  }
  return staff.employees.some(employee => employee.active)
    ? 'product'
    : 'employee';
}
