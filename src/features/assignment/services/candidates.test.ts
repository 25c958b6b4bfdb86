import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { computeWorkloads, createStaffDirectory } from '../../../shared/domain';
import { filterCandidates, listCandidates, listSkills } from './candidates';

const amina = buildEmployee({ name: 'Amina', skills: ['Trousers', 'Jackets'] });
const tomas = buildEmployee({
  name: 'Tomás',
  skills: ['jackets', 'Waistcoats'],
});
const yusuf = buildEmployee({ name: 'Yusuf' });
const inactive = buildEmployee({ active: false, skills: ['Embroidery'] });
const staff = createStaffDirectory({
  departments: [DEPARTMENT],
  employees: [
    yusuf,
    tomas,
    amina,
    inactive,
    buildEmployee({ departmentId: 'other' }),
  ],
  teams: [
    buildTeam({ name: 'Mixed', memberIds: [amina.id, tomas.id, inactive.id] }),
    buildTeam({ name: 'All inactive', memberIds: [inactive.id] }),
    buildTeam({ name: 'Empty' }),
  ],
});
const employees = listCandidates(staff, new Map(), DEPARTMENT.id, 'employee');

function listNames(candidates) {
  return candidates.map(candidate => candidate.name);
}

test("lists only the department's active employees, by name on equal workloads", () => {
  expect(listNames(employees)).toEqual(['Amina', 'Tomás', 'Yusuf']);
});

test('lists the fewest active jobs first', () => {
  const rows = [amina, amina, tomas].map(({ id }) =>
    buildRow({ job: buildJob({ assigneeId: id }) }),
  );
  const candidates = listCandidates(
    staff,
    computeWorkloads(rows, staff),
    DEPARTMENT.id,
    'employee',
  );
  expect(listNames(candidates)).toEqual(['Yusuf', 'Tomás', 'Amina']);
});

test('lists only teams with an active member, with the skills of those members', () => {
  expect(listCandidates(staff, new Map(), DEPARTMENT.id, 'team')).toMatchObject(
    [
      {
        name: 'Mixed',
        activeMemberCount: 2,
        skills: ['Trousers', 'Jackets', 'Waistcoats'],
      },
    ],
  );
});

test("lists each skill once, the garment's own first", () => {
  expect(listSkills(employees, 'Waistcoat')).toEqual([
    'Waistcoats',
    'Jackets',
    'Trousers',
  ]);
});

test('filters by skill without regard to case', () => {
  expect(
    listNames(filterCandidates(employees, { skill: 'Jackets', query: '' })),
  ).toEqual(['Amina', 'Tomás']);
});

test('finds a name without regard to case, accents or surrounding spaces', () => {
  expect(
    listNames(filterCandidates(employees, { skill: null, query: ' TOMAS ' })),
  ).toEqual(['Tomás']);
});
