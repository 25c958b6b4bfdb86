import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { buildInbox } from './inbox';

const row = buildRow({ job: buildJob({ status: 'completed' }) });
const notification = {
  id: 'notification',
  productId: row.id,
  formId: row.job.pendingFormId,
  read: false,
  handled: false,
  at: '2027-01-10T08:00:00Z',
};

test('a form that awaits review is unread', () => {
  expect(buildInbox([notification], [], [row])).toMatchObject([
    { isUnread: true, isHandled: false },
  ]);
});

test('a form is handled once the row shows a review by anyone', () => {
  const approvedRow = { ...row, job: buildJob({ status: 'approved' }) };

  expect(buildInbox([notification], [], [approvedRow])).toMatchObject([
    { isUnread: false, isHandled: true },
  ]);
});

test('sync errors and notifications share one list, newest first', () => {
  const syncError = {
    id: 'syncError',
    read: false,
    at: '2027-01-10T08:00:00.500Z',
  };

  expect(
    buildInbox([notification], [syncError], []).map(item => item.id),
  ).toEqual(['syncError', 'notification']);
});
