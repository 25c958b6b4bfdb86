import { z } from 'zod';
import type {
  Department,
  Employee,
  Role,
  Team,
  User,
} from '../../../shared/api';
import {
  getDefaultDepartmentId,
  type StaffDirectory,
} from '../../../shared/domain';
import { createNameSchema, MAXIMUM_NAME_LENGTH } from '../../../shared/forms';
import { i18n } from '../../../shared/i18n';
import { parseEmail } from '../../auth';
import { addSkills } from './skills';

const MAXIMUM_SKILL_COUNT = 50;

export const ROLES = [
  'supervisor',
  'manager',
  'admin',
] as const satisfies Role[];

export type EmployeeValues = z.infer<ReturnType<typeof createEmployeeSchema>>;
export type TeamValues = z.infer<ReturnType<typeof createTeamSchema>>;
export type UserValues = z.infer<ReturnType<typeof createUserSchema>>;

function createStaffNameSchema(): z.ZodString {
  return createNameSchema(i18n.t('staff:nameRequired'));
}

function createDepartmentIdSchema(): z.ZodString {
  return z.string().min(1, i18n.t('staff:departmentField.required'));
}

export function createDepartmentSchema() {
  return z.object({ name: createStaffNameSchema() });
}

/** `skillDraft` is the text in the skill field; a save adds it, so that nothing typed is lost. */
export function createEmployeeSchema(skillsInUse: readonly string[]) {
  return z
    .object({
      name: createStaffNameSchema(),
      departmentId: createDepartmentIdSchema(),
      skills: z.array(z.string()),
      skillDraft: z.string(),
    })
    .overwrite(values => ({
      ...values,
      skills: addSkills(values.skills, values.skillDraft, skillsInUse),
      skillDraft: '',
    }))
    .refine(({ skills }) => skills.length <= MAXIMUM_SKILL_COUNT, {
      path: ['skills'],
      message: i18n.t('staff:skills.tooMany', { limit: MAXIMUM_SKILL_COUNT }),
    })
    .refine(
      ({ skills }) =>
        skills.every(({ length }) => length <= MAXIMUM_NAME_LENGTH),
      {
        path: ['skills'],
        message: i18n.t('form.tooLong', { count: MAXIMUM_NAME_LENGTH }),
      },
    );
}

/** Members of another department stay in the form, so that changing back restores them, but are not saved. */
export function createTeamSchema({ employeesById }: StaffDirectory) {
  return z
    .object({
      name: createStaffNameSchema(),
      departmentId: createDepartmentIdSchema(),
      memberIds: z.array(z.string()),
    })
    .overwrite(values => ({
      ...values,
      memberIds: values.memberIds.filter(
        id => employeesById.get(id)?.departmentId === values.departmentId,
      ),
    }));
}

export function createUserSchema() {
  return z
    .object({
      displayName: createStaffNameSchema(),
      email: z
        .string()
        .trim()
        .toLowerCase()
        .refine(parseEmail, i18n.t('staff:users.emailInvalid')),
      role: z.enum(ROLES).nullable(),
      departmentId: z.string(),
    })
    .refine(({ role, departmentId }) => role !== 'supervisor' || departmentId, {
      path: ['departmentId'],
      message: i18n.t('staff:departmentField.required'),
    });
}

export function getEmployeeValues(
  employee: Employee | undefined,
  departments: readonly Department[],
): EmployeeValues {
  return {
    name: employee?.name ?? '',
    departmentId: employee?.departmentId ?? getDefaultDepartmentId(departments),
    skills: employee?.skills ?? [],
    skillDraft: '',
  };
}

export function getTeamValues(
  team: Team | undefined,
  departments: readonly Department[],
): TeamValues {
  return {
    name: team?.name ?? '',
    departmentId: team?.departmentId ?? getDefaultDepartmentId(departments),
    memberIds: team?.memberIds ?? [],
  };
}

export function getUserValues(
  user: User | undefined,
  departments: readonly Department[],
): UserValues {
  return {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user ? user.role : 'supervisor',
    departmentId: user?.departmentId ?? getDefaultDepartmentId(departments),
  };
}

/** Only a supervisor has a department. */
export function getUserDepartmentId(values: UserValues): string | null {
  return values.role === 'supervisor' ? values.departmentId : null;
}
