import {
  buildJob,
  buildRow,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { isAssignable, partitionSelection } from './selection';

const approvedRow = buildRow({ job: buildJob({ status: 'approved' }) });
const completedRow = buildRow({ job: buildJob({ status: 'completed' }) });
const cancelledRow = buildRow({ cancelledAt: '2027-01-04T09:00:00Z' });

test.each([
  ['an unassigned', buildRow(), true],
  ['an in-progress', buildRow({ job: buildJob() }), true],
  ['a paused', buildRow({ job: buildJob({ status: 'paused' }) }), true],
  ['a completed', completedRow, false],
  ['an approved', approvedRow, false],
  ['a cancelled', cancelledRow, false],
])('tells whether %s row is assignable', (_label, row, expected) => {
  expect(isAssignable(row)).toBe(expected);
});

test('counts the excluded rows by reason', () => {
  const assignableRow = buildRow();
  const failedRow = buildRow();
  const rows = [
    assignableRow,
    failedRow,
    approvedRow,
    completedRow,
    cancelledRow,
  ];
  expect(partitionSelection(rows, new Set([failedRow.id]))).toEqual({
    groups: [{ departmentId: DEPARTMENT.id, rows: [assignableRow] }],
    exclusionCounts: {
      approved: 1,
      completed: 1,
      cancelled: 1,
      failedChange: 1,
    },
  });
});

test('accepts an approved row as the single row', () => {
  expect(partitionSelection([approvedRow], new Set()).groups).toHaveLength(1);
});

test('groups the rows by department, largest group first', () => {
  const rows = ['shirts', 'suits', 'suits'].map(departmentId =>
    buildRow({ departmentId }),
  );
  const { groups } = partitionSelection(rows, new Set());
  expect(groups.map(group => [group.departmentId, group.rows.length])).toEqual([
    ['suits', 2],
    ['shirts', 1],
  ]);
});
