import { buildEmployee, DEPARTMENT } from '../../../../dev/testing/factories';
import { createStaffDirectory } from '../../../shared/domain';
import {
  createEmployeeSchema,
  createTeamSchema,
  createUserSchema,
  getEmployeeValues,
} from './staffForms';

const EMPLOYEE_VALUES = getEmployeeValues(buildEmployee(), [DEPARTMENT]);
const USER_VALUES = {
  displayName: 'Leila',
  email: 'leila@example.com',
  role: 'manager',
  departmentId: '',
};

function listInvalidFields(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]);
}

test('the only department is preselected', () => {
  expect(getEmployeeValues(undefined, [DEPARTMENT]).departmentId).toBe(
    DEPARTMENT.id,
  );
});

test('none of several departments is preselected', () => {
  const departments = [DEPARTMENT, { ...DEPARTMENT, id: 'other' }];

  expect(getEmployeeValues(undefined, departments).departmentId).toBe('');
});

test('a skill that was typed but not added is saved', () => {
  const values = { ...EMPLOYEE_VALUES, skills: ['Zips'], skillDraft: 'Hems' };

  expect(createEmployeeSchema([]).parse(values).skills).toEqual([
    'Zips',
    'Hems',
  ]);
});

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['a name of 121 characters', { name: 'a'.repeat(121) }, 'name'],
  ['a skill of 121 characters', { skillDraft: 'a'.repeat(121) }, 'skills'],
  ['51 skills', { skillDraft: [...Array(51).keys()].join() }, 'skills'],
])('an employee with %s is invalid', (_description, fields, field) => {
  const values = { ...EMPLOYEE_VALUES, ...fields };

  expect(listInvalidFields(createEmployeeSchema([]), values)).toEqual([field]);
});

test("a team is saved without members from outside the team's department", () => {
  const member = buildEmployee();
  const outsider = buildEmployee({ departmentId: 'other' });
  const staff = createStaffDirectory({
    departments: [DEPARTMENT],
    employees: [member, outsider],
    teams: [],
  });

  const { memberIds } = createTeamSchema(staff).parse({
    name: 'Jacket bench',
    departmentId: DEPARTMENT.id,
    memberIds: [member.id, outsider.id],
  });

  expect(memberIds).toEqual([member.id]);
});

test('a supervisor needs a department', () => {
  const values = { ...USER_VALUES, role: 'supervisor' };

  expect(listInvalidFields(createUserSchema(), values)).toEqual([
    'departmentId',
  ]);
});

test('an e-mail address is trimmed and lower-cased', () => {
  const values = { ...USER_VALUES, email: ' Leila@Example.com ' };

  expect(createUserSchema().parse(values).email).toBe('leila@example.com');
});
