import times from 'lodash/times';
import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { computeWorkloads, createStaffDirectory } from '../../../shared/domain';
import { listCandidates } from './candidates';
import { distributeJobs } from './distributeJobs';

const amina = buildEmployee({ name: 'Amina' });
const mei = buildEmployee({ name: 'Mei' });
const yusuf = buildEmployee({ name: 'Yusuf' });
const team = buildTeam({ memberIds: [amina.id] });
const staff = createStaffDirectory({
  departments: [DEPARTMENT],
  employees: [amina, mei, yusuf],
  teams: [team],
});

function buildUnassignedRows(count, overrides = {}) {
  return times(count, () => buildRow(overrides));
}

function buildAssignedRows(count, assignee, assigneeType = 'employee') {
  return times(count, () =>
    buildRow({ job: buildJob({ assigneeType, assigneeId: assignee.id }) }),
  );
}

/** Returns the rows that each of `employees` receives, in the order of `employees`. */
function distributeRows(rows, employees, otherRows = []) {
  const workloads = computeWorkloads([...rows, ...otherRows], staff);
  const candidates = listCandidates(
    staff,
    workloads,
    DEPARTMENT.id,
    'employee',
  );
  const shares = distributeJobs(
    rows,
    candidates.filter(({ assigneeId }) =>
      employees.some(({ id }) => id === assigneeId),
    ),
    staff,
  );
  return employees.map(
    ({ id }) => shares.find(share => share.assigneeId === id).rows,
  );
}

function countRows(rowLists) {
  return rowLists.map(rows => rows.length);
}

test('gives out every row exactly once', () => {
  const rows = buildUnassignedRows(1000);
  const result = distributeRows(rows, [amina, mei, yusuf]);
  expect(countRows(result)).toEqual([334, 333, 333]);
  expect(new Set(result.flat())).toEqual(new Set(rows));
});

test('levels the workloads instead of dividing the rows equally', () => {
  const otherRows = [
    ...buildAssignedRows(4, amina),
    ...buildAssignedRows(1, mei),
  ];
  const result = distributeRows(
    buildUnassignedRows(10),
    [amina, mei, yusuf],
    otherRows,
  );
  expect(countRows(result)).toEqual([1, 4, 5]);
});

test('gives nothing to someone who stays above the level', () => {
  const result = distributeRows(
    buildUnassignedRows(4),
    [amina, mei],
    buildAssignedRows(9, amina),
  );
  expect(countRows(result)).toEqual([0, 4]);
});

test('does not count the moved jobs for their current assignee', () => {
  expect(
    countRows(distributeRows(buildAssignedRows(6, amina), [amina, mei])),
  ).toEqual([3, 3]);
});

test("does not count a moved team job for the team's members", () => {
  const rows = buildAssignedRows(4, team, 'team');
  expect(countRows(distributeRows(rows, [amina, mei]))).toEqual([2, 2]);
});

test('leaves jobs with their assignee when the workloads are already level', () => {
  const meiRows = buildAssignedRows(2, mei);
  const aminaRows = buildAssignedRows(2, amina);
  expect(distributeRows([...meiRows, ...aminaRows], [amina, mei])).toEqual([
    aminaRows,
    meiRows,
  ]);
});

test('spreads the urgent rows', () => {
  const rows = times(4, index =>
    buildRow({ priority: index % 2 ? 'urgent' : 'low' }),
  );
  const priorities = distributeRows(rows, [amina, mei]).map(share =>
    share.map(row => row.priority),
  );
  expect(priorities).toEqual([
    ['urgent', 'low'],
    ['urgent', 'low'],
  ]);
});

test('returns no shares without candidates', () => {
  expect(distributeJobs(buildUnassignedRows(2), [], staff)).toEqual([]);
});
