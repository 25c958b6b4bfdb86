import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import type { JobSummary, ProductRow } from '../../../shared/api';
import {
  createStaffDirectory,
  getRecentApprovalCutoff,
  type ProductFilters,
} from '../../../shared/domain';
import { searchRows } from '../../jobs/services/searchRows';
import { computeDashboardSummary, COUNTED_STATUSES } from './dashboardSummary';

const amina = buildEmployee({ name: 'Amina' });
const mei = buildEmployee({ name: 'Mei' });
const yusuf = buildEmployee({ name: 'Yusuf', departmentId: 'shirts' });
const former = buildEmployee({ name: 'Former', active: false });
const team = buildTeam({ memberIds: [amina.id, mei.id, former.id] });
const formerTeam = buildTeam({ memberIds: [former.id] });
const context = {
  today: '2027-01-10',
  approvalCutoff: getRecentApprovalCutoff(new Date('2027-01-10T12:00:00Z')),
  staff: createStaffDirectory({
    departments: [DEPARTMENT],
    employees: [amina, former, mei, yusuf],
    teams: [team, formerTeam],
  }),
};

function buildJobRow(job: Partial<JobSummary>, row: Partial<ProductRow> = {}) {
  return buildRow({
    dueDate: '2027-01-10',
    job: buildJob({ assigneeId: amina.id, ...job }),
    ...row,
  });
}

function summarize(rows: ProductRow[], filters: ProductFilters = {}) {
  return computeDashboardSummary(rows, filters, context);
}

function listWorkloadTotals(rows: ProductRow[], filters?: ProductFilters) {
  return summarize(rows, filters).workloads.map(({ employee, workload }) => [
    employee.name,
    workload.total,
  ]);
}

const mixedRows = [
  buildRow({ dueDate: '2027-01-09' }),
  buildJobRow({}),
  buildJobRow({ assigneeType: 'team', assigneeId: team.id }, { orderId: 'b' }),
  buildJobRow({ assigneeId: yusuf.id }, { departmentId: 'shirts' }),
  buildJobRow({ status: 'paused' }, { dueDate: '2027-01-01' }),
  buildJobRow({ status: 'completed' }),
  buildJobRow(
    { status: 'approved', approvedAt: '2027-01-03T12:00:00.001Z' },
    { dueDate: '2027-01-01' },
  ),
  buildJobRow({ status: 'approved', approvedAt: '2027-01-03T11:59:59Z' }),
  buildJobRow(
    {},
    { dueDate: '2027-01-01', cancelledAt: '2027-01-09T08:00:00Z' },
  ),
];

test('counts leave out cancelled products and approvals older than 7 days', () => {
  expect(summarize(mixedRows).counts).toEqual({
    in_progress: 3,
    completed: 1,
    paused: 1,
    unassigned: 1,
    overdue: 2,
    approved: 1,
  });
});

test.each([
  ['no filter', {}],
  ['a department filter', { departmentId: 'shirts' }],
  ['an employee filter', { employeeId: mei.id }],
  ['an order filter', { orderId: 'b' }],
])('each count equals the length of its list with %s', (_, filters) => {
  const listLengths = COUNTED_STATUSES.map(status => {
    const approvedSince =
      status === 'approved' ? context.approvalCutoff : undefined;
    const criteria = { filters, status, query: '', approvedSince };
    return [status, searchRows(mixedRows, criteria, context).length];
  });

  expect(summarize(mixedRows, filters).counts).toEqual(
    Object.fromEntries(listLengths),
  );
});

test('the oldest waiting form is the earliest completion that is not reviewed', () => {
  const rows = [
    buildJobRow({ status: 'completed', completedAt: '2027-01-10T08:00:00Z' }),
    buildJobRow({ status: 'completed', completedAt: '2027-01-09T08:00:00Z' }),
    buildJobRow({ status: 'approved', completedAt: '2027-01-08T08:00:00Z' }),
  ];

  expect(summarize(rows).oldestCompletedAt).toBe('2027-01-09T08:00:00Z');
});

test('only active jobs without an active assignee need reassigning', () => {
  const rows = [
    buildJobRow({ assigneeId: former.id, status: 'paused' }),
    buildJobRow({ assigneeType: 'team', assigneeId: formerTeam.id }),
    buildJobRow({ assigneeId: former.id, status: 'completed' }),
    buildJobRow({}),
  ];

  expect(summarize(rows).needsReassigningCount).toBe(2);
});

test('workloads list the busiest first and include idle active employees', () => {
  expect(
    listWorkloadTotals(mixedRows, { departmentId: DEPARTMENT.id }),
  ).toEqual([
    ['Amina', 3],
    ['Mei', 1],
  ]);
  expect(listWorkloadTotals([], { employeeId: mei.id })).toEqual([['Mei', 0]]);
});

test('an inactive employee is listed while a job needs reassigning', () => {
  const rows = [buildJobRow({ assigneeId: former.id })];

  expect(listWorkloadTotals(rows)[0]).toEqual(['Former', 1]);
});

test('an order filter lists only the employees who work on the order', () => {
  expect(listWorkloadTotals(mixedRows, { orderId: 'b' })).toEqual([
    ['Amina', 1],
    ['Mei', 1],
  ]);
});
