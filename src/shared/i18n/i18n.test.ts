import {
  formatDate,
  formatDateRange,
  formatDueLabel,
  formatPercent,
  formatTime,
  formatTimestamp,
  i18n,
} from '.';

type I18nModule = typeof import('.');

/** Loads the module as a phone with `locale` and `timeZone` would. */
function loadModule(locale: string, timeZone = 'UTC'): I18nModule {
  const { DateTimeFormat, NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_locale, options) =>
        new DateTimeFormat(locale, { timeZone, ...options }),
    );
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (_locale, options) => new NumberFormat(locale, options),
    );
  jest.resetModules();
  return require('.');
}

afterEach(() => jest.restoreAllMocks());

describe('messages', () => {
  test.each(['<b>32" & 34\'</b>', '$t(actions.back)', '{{label}}', '$& $1'])(
    'keep the value %s as text',
    value => {
      expect(i18n.t('labelWithValue', { label: 'Order', value })).toBe(
        `Order: ${value}`,
      );
    },
  );

  test("format numbers in the phone's locale", () => {
    expect(
      loadModule('de-DE').i18n.t('labelWithValue', {
        label: 'Chest',
        value: 1039.5,
      }),
    ).toBe('Chest: 1.039,5');
  });
});

describe('calendar dates', () => {
  test.each(['America/Denver', 'Pacific/Auckland'])(
    'show the same day in %s',
    timeZone => {
      expect(loadModule('en-GB', timeZone).formatDate('2027-01-11')).toBe(
        '11 Jan 2027',
      );
    },
  );

  test('a range within one year names the year once', () => {
    expect(
      loadModule('en-GB').formatDateRange('2026-12-01', '2026-12-31'),
    ).toBe('1 Dec – 31 Dec 2026');
  });

  test('a range of one day is that day', () => {
    expect(formatDateRange('2026-12-01', '2026-12-01')).toBe(
      formatDate('2026-12-01'),
    );
  });
});

test.each([
  ['2026-12-29', '2 days late'],
  ['2026-12-30', '1 day late'],
  ['2026-12-31', 'Today'],
  ['2027-01-01', 'Tomorrow'],
  ['2027-01-02', formatDate('2027-01-02')],
])('on 2026-12-31 the due label of %s is %s', (dueDate, expected) => {
  expect(formatDueLabel(dueDate, '2026-12-31')).toBe(expected);
});

test.each([
  [10, 'Today'],
  [9, 'Yesterday'],
  [8, new Date(2027, 0, 8).toLocaleDateString(undefined, { weekday: 'short' })],
  [3, formatDate('2027-01-03', 'short')],
])('on 10 January a timestamp from day %i starts with %s', (day, expected) => {
  const instant = new Date(2027, 0, day, 8, 52);
  expect(formatTimestamp(instant, new Date(2027, 0, 10, 9))).toBe(
    `${expected} ${formatTime(instant)}`,
  );
});

test('a percentage keeps one decimal', () => {
  expect(formatPercent(50)).toMatch(/^50[.,]0\s?%$/);
});
