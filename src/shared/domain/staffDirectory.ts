import type { Department, Employee, Staff, Team } from '../api';
import type { Assignee } from './jobActions';

/** The staff lists with lookups by ID. */
export interface StaffDirectory extends Staff {
  departmentsById: ReadonlyMap<string, Department>;
  employeesById: ReadonlyMap<string, Employee>;
  teamsById: ReadonlyMap<string, Team>;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function createStaffDirectory(staff: Staff): StaffDirectory {
  return {
    ...staff,
    departmentsById: indexById(staff.departments),
    employeesById: indexById(staff.employees),
    teamsById: indexById(staff.teams),
  };
}

export function getAssigneeName(
  staff: StaffDirectory,
  { assigneeType, assigneeId }: Assignee,
): string | undefined {
  const assignees =
    assigneeType === 'team' ? staff.teamsById : staff.employeesById;
  return assignees.get(assigneeId)?.name;
}

/** Returns the employee, or the team's members. */
export function getAssignedEmployeeIds(
  staff: StaffDirectory,
  { assigneeType, assigneeId }: Assignee,
): readonly string[] {
  return assigneeType === 'team'
    ? (staff.teamsById.get(assigneeId)?.memberIds ?? [])
    : [assigneeId];
}

/** True for an active employee, and for a team with an active member. */
export function isAssigneeAvailable(
  staff: StaffDirectory,
  assignee: Assignee,
): boolean {
  return getAssignedEmployeeIds(staff, assignee).some(
    id => staff.employeesById.get(id)?.active,
  );
}

/** Returns the employee, or the team's members, without the deactivated ones. */
export function listActiveMembers(
  staff: StaffDirectory,
  assignee: Assignee,
): Employee[] {
  return getAssignedEmployeeIds(staff, assignee).flatMap(id => {
    const employee = staff.employeesById.get(id);
    return employee?.active ? [employee] : [];
  });
}

/** Returns the ID of the only department, or an empty string if there is a choice. */
export function getDefaultDepartmentId(
  departments: readonly Department[],
): string {
  const [firstDepartment, secondDepartment] = departments;
  return firstDepartment && !secondDepartment ? firstDepartment.id : '';
}
