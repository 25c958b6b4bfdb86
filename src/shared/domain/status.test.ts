import { buildJob, buildRow } from '../../../dev/testing/factories';
import { isOverdue } from './status';
import { getWorkshopDate } from './workshopDate';

const dueDate = '2027-01-10';

test('work is not overdue on its due date', () => {
  expect(isOverdue(buildRow({ dueDate }), '2027-01-10')).toBe(false);
});

test('an unassigned product is overdue from the next day', () => {
  expect(isOverdue(buildRow({ dueDate }), '2027-01-11')).toBe(true);
});

test.each([
  ['approved', { job: buildJob({ status: 'approved' }) }],
  ['cancelled', { cancelledAt: '2027-01-09T10:00:00Z' }],
])('%s work is never overdue', (_name, overrides) => {
  expect(isOverdue(buildRow({ dueDate, ...overrides }), '2027-02-01')).toBe(
    false,
  );
});

test.each([
  ['America/Denver', '2027-01-09'],
  ['Pacific/Auckland', '2027-01-10'],
])('the workshop date follows the time zone %s', (timeZone, expected) => {
  expect(getWorkshopDate(new Date('2027-01-10T03:00:00Z'), timeZone)).toBe(
    expected,
  );
});
