import { buildOrderCounts } from '../../../../dev/testing/orderFactories';
import { describeProgress, getOrderState } from './orderProgress';

test.each([
  [{}, 'empty'],
  [{ total: 3, approved: 2 }, 'open'],
  [{ total: 2, approved: 2, cancelled: 1 }, 'finished'],
  [{ cancelled: 3 }, 'cancelled'],
])('an order with the counts %j is %s', (counts, state) => {
  expect(getOrderState(buildOrderCounts(counts))).toBe(state);
});

test.each([
  [
    { total: 120, approved: 84, overdue: 6, unassigned: 10 },
    '84 of 120 approved, 6 overdue, 10 unassigned',
  ],
  [{ total: 4, inProgress: 4 }, '0 of 4 approved'],
  [{ total: 2, approved: 2, cancelled: 1 }, '2 of 2 approved, 1 cancelled'],
  [{ cancelled: 3 }, '3 cancelled'],
  [{}, 'No products yet'],
])('the counts %j read "%s"', (counts, expectedText) => {
  const text = describeProgress(buildOrderCounts(counts));

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
