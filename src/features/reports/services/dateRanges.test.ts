import { getPresetRange, isRangeTooLong, setRangeBound } from './dateRanges';

test.each([
  ['today', '2028-03-31', '2028-03-31', '2028-03-31'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['last30Days', '2027-03-30', '2027-03-01', '2027-03-30'],
  ['thisMonth', '2027-01-10', '2027-01-01', '2027-01-10'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-12-31', '2028-01-01', '2028-12-31'],
  ['lastYear', '2028-02-29', '2027-01-01', '2027-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test('a range may have 366 days but not 367', () => {
  const startDate = '2028-01-01';

  expect(isRangeTooLong({ startDate, endDate: '2028-12-31' })).toBe(false);
  expect(isRangeTooLong({ startDate, endDate: '2029-01-01' })).toBe(true);
});

test.each([
  ['startDate', '2027-01-05', '2027-01-05', '2027-01-20'],
  ['startDate', '2027-01-25', '2027-01-25', '2027-01-25'],
  ['endDate', '2027-01-05', '2027-01-05', '2027-01-05'],
] as const)(
  'setting %s to %s keeps the range in order',
  (bound, date, startDate, endDate) => {
    const range = { startDate: '2027-01-10', endDate: '2027-01-20' };

    expect(setRangeBound(range, bound, date)).toEqual({ startDate, endDate });
  },
);
