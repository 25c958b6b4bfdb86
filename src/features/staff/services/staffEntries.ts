import type { Employee, User } from '../../../shared/api';
import type { IconName, Option } from '../../../shared/components';
import {
  isAssigneeAvailable,
  type StaffDirectory,
} from '../../../shared/domain';
import { i18n } from '../../../shared/i18n';
import type { BadgeTone } from '../../../shared/theme';

export const STAFF_TABS = [
  'employees',
  'teams',
  'departments',
  'users',
] as const;

export type StaffTab = (typeof STAFF_TABS)[number];

/** A row of any staff list. `value` is the record's ID. */
export interface StaffEntry extends Option<string> {
  /** Shown instead of a person's avatar. */
  icon?: IconName;
  badge?: { label: string; tone: BadgeTone };
  isInactive?: boolean;
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** Sorts by name, with deactivated people last. */
function sortEntries(entries: StaffEntry[]): StaffEntry[] {
  return entries.sort(
    (a, b) =>
      Number(a.isInactive ?? false) - Number(b.isInactive ?? false) ||
      collator.compare(a.label, b.label),
  );
}

function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(i18n.t('staff:separator'));
}

export function joinNames(names: readonly string[]): string {
  return names.join(i18n.t('staff:listSeparator'));
}

function getInactiveFields(): Partial<StaffEntry> {
  return {
    isInactive: true,
    badge: { label: i18n.t('staff:deactivated'), tone: 'unassigned' },
  };
}

function createEmployeeEntry(
  employee: Employee,
  departmentName?: string,
): StaffEntry {
  return {
    value: employee.id,
    label: employee.name,
    description: joinDetails(departmentName, joinNames(employee.skills)),
    ...(!employee.active && getInactiveFields()),
  };
}

export function listEmployeeEntries(staff: StaffDirectory): StaffEntry[] {
  const notPairedBadge = {
    label: i18n.t('staff:employees.notPaired'),
    tone: 'paused',
  } as const;
  return sortEntries(
    staff.employees.map(employee => ({
      badge: employee.isPaired ? undefined : notPairedBadge,
      ...createEmployeeEntry(
        employee,
        staff.departmentsById.get(employee.departmentId)?.name,
      ),
    })),
  );
}

/** Returns the employees who can be members of a team in `departmentId`. */
export function listMemberEntries(
  staff: StaffDirectory,
  departmentId: string,
): StaffEntry[] {
  return sortEntries(
    staff.employees
      .filter(employee => employee.departmentId === departmentId)
      .map(employee => createEmployeeEntry(employee)),
  );
}

export function listTeamEntries(staff: StaffDirectory): StaffEntry[] {
  return sortEntries(
    staff.teams.map(({ id, name, departmentId, memberIds }) => ({
      value: id,
      label: name,
      description: joinDetails(
        staff.departmentsById.get(departmentId)?.name,
        joinNames(
          memberIds
            .flatMap(memberId => staff.employeesById.get(memberId)?.name ?? [])
            .sort(collator.compare),
        ),
      ),
      icon: 'account-group-outline',
      badge: isAssigneeAvailable(staff, {
        assigneeType: 'team',
        assigneeId: id,
      })
        ? undefined
        : { label: i18n.t('staff:teams.noActiveMembers'), tone: 'paused' },
    })),
  );
}

export function listDepartmentEntries(staff: StaffDirectory): StaffEntry[] {
  const activeEmployees = staff.employees.filter(({ active }) => active);
  return sortEntries(
    staff.departments.map(({ id, name }) => {
      const countRecords = (records: { departmentId: string }[]): number =>
        records.filter(({ departmentId }) => departmentId === id).length;
      return {
        value: id,
        label: name,
        description: joinDetails(
          i18n.t('staff:departments.employeeCount', {
            count: countRecords(activeEmployees),
          }),
          i18n.t('staff:departments.teamCount', {
            count: countRecords(staff.teams),
          }),
        ),
        icon: 'domain',
      };
    }),
  );
}

export function listUserEntries(
  users: readonly User[],
  staff: StaffDirectory,
  currentUserId: string,
): StaffEntry[] {
  return sortEntries(
    users.map(({ id, displayName, email, role, departmentId, active }) => {
      const access = joinDetails(
        i18n.t(role ? `common:role.${role}` : 'staff:users.noRole'),
        role === 'supervisor' && departmentId
          ? staff.departmentsById.get(departmentId)?.name
          : undefined,
      );
      return {
        value: id,
        label: displayName,
        description: `${access}\n${email}`,
        badge:
          id === currentUserId
            ? { label: i18n.t('staff:users.you'), tone: 'inProgress' }
            : undefined,
        ...(!active && getInactiveFields()),
      };
    }),
  );
}
