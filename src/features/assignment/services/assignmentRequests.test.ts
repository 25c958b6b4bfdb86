import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { createAssignmentRequests, getCommonValue } from './assignmentRequests';

const assignee = { assigneeType: 'employee', assigneeId: 'amina' };

function createActions(rows, schedule = {}) {
  return createAssignmentRequests([{ ...assignee, rows }], schedule).map(
    request => request.action,
  );
}

test('assigns an unassigned row and reassigns an active one', () => {
  expect(
    createActions([buildRow(), buildRow({ job: buildJob() })]),
  ).toStrictEqual([
    { type: 'assign', previousJobId: null, ...assignee },
    { type: 'reassign', ...assignee },
  ]);
});

test('sends the due date and priority only for rows that they change', () => {
  const rows = [
    buildRow({ dueDate: '2027-02-01', priority: 'low' }),
    buildRow({ dueDate: '2027-03-01', priority: 'high' }),
  ];
  expect(
    createActions(rows, { dueDate: '2027-02-01', priority: 'high' }),
  ).toStrictEqual([
    { type: 'assign', previousJobId: null, ...assignee, priority: 'high' },
    { type: 'assign', previousJobId: null, ...assignee, dueDate: '2027-02-01' },
  ]);
});

test('leaves out a job that already has the assignee', () => {
  expect(createActions([buildRow({ job: buildJob(assignee) })])).toEqual([]);
});

test('changes the priority of a job that keeps its assignee', () => {
  expect(
    createActions([buildRow({ job: buildJob(assignee) })], {
      priority: 'urgent',
    }),
  ).toStrictEqual([{ type: 'reassign', ...assignee, priority: 'urgent' }]);
});

test('gives a new job to the assignee of an approved one', () => {
  const job = buildJob({ ...assignee, status: 'approved' });
  expect(createActions([buildRow({ job })])).toStrictEqual([
    { type: 'assign', previousJobId: job.id, ...assignee },
  ]);
});

test('has a common value only while all rows agree', () => {
  const rows = [buildRow({ priority: 'low' }), buildRow({ priority: 'high' })];
  expect(getCommonValue(rows, 'garmentType')).toBe('Jacket');
  expect(getCommonValue(rows, 'priority')).toBeUndefined();
});
