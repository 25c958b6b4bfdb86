import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
} from '../../../dev/testing/factories';
import { filterRows } from './filters';
import { createStaffDirectory } from './staffDirectory';
import { computeWorkloads } from './workload';

const employee = buildEmployee();
const team = buildTeam({ memberIds: [employee.id] });
const staff = createStaffDirectory({
  departments: [],
  employees: [employee],
  teams: [team],
});
const teamRow = buildRow({
  job: buildJob({ assigneeType: 'team', assigneeId: team.id }),
});

function buildOwnRow(status, overrides = {}) {
  return buildRow({
    job: buildJob({ assigneeId: employee.id, status }),
    ...overrides,
  });
}

test('workload counts only active jobs', () => {
  const rows = [
    buildOwnRow('in_progress', { priority: 'urgent' }),
    buildOwnRow('paused'),
    buildOwnRow('completed', { priority: 'high' }),
    buildOwnRow('in_progress', { cancelledAt: '2027-01-09T10:00:00Z' }),
  ];

  expect(computeWorkloads(rows, staff).get(employee.id)).toEqual({
    total: 2,
    inProgress: 1,
    paused: 1,
    high: 0,
    urgent: 1,
  });
});

test("a team's job counts for the team and for each member", () => {
  const workloads = computeWorkloads([teamRow], staff);

  expect([
    workloads.get(team.id).total,
    workloads.get(employee.id).total,
  ]).toEqual([1, 1]);
});

test("the employee filter includes the jobs of the employee's teams", () => {
  expect(
    filterRows([teamRow, buildRow()], { employeeId: employee.id }, staff),
  ).toEqual([teamRow]);
});
