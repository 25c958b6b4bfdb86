import { compareMeasurements } from './compareMeasurements';

const collar = { name: 'Collar', value: 40.1, tolerance: 0.6, unit: 'cm' };

function compareWithCollar(measurement, options = {}) {
  const measurements = [{ name: 'Collar', unit: 'cm', ...measurement }];
  return compareMeasurements({
    measurements,
    targets: [collar],
    ...options,
  })[0];
}

test.each([
  [40.7, 0.6, 'within'],
  [39.5, -0.6, 'within'],
  [40.7001, 0.6001, 'outside'],
  [39.4999, -0.6001, 'outside'],
])(
  '%d against 40.1 ± 0.6 is off by %d and %s',
  (value, difference, verdict) => {
    expect(compareWithCollar({ value })).toMatchObject({ difference, verdict });
  },
);

test("a value in inches is compared and shown in the target's unit", () => {
  expect(compareWithCollar({ value: 15.5, unit: 'in' })).toMatchObject({
    value: 39.37,
    unit: 'cm',
    difference: -0.73,
    verdict: 'outside',
  });
});

test('the display unit converts every number and keeps the verdict', () => {
  expect(
    compareWithCollar({ value: 40.7 }, { displayUnit: 'in' }),
  ).toMatchObject({
    value: 16.02,
    target: { value: 15.79, tolerance: 0.24 },
    difference: 0.24,
    verdict: 'within',
  });
});

test('names match without regard to case and spaces', () => {
  expect(compareWithCollar({ name: ' COLLAR ', value: 40 }).verdict).toBe(
    'within',
  );
});

test('a target that was not measured is missing', () => {
  expect(
    compareMeasurements({ measurements: [], targets: [collar] }),
  ).toMatchObject([{ name: 'Collar', value: null, verdict: 'missing' }]);
});

test('a measurement without a target gets no verdict', () => {
  expect(compareWithCollar({ name: 'Cuff', value: 22 })).toMatchObject({
    target: null,
    verdict: 'noTarget',
  });
});

test.each([
  [42, 42],
  [40, null],
])(
  'a rework from %d to 40 shows the previous value %p',
  (value, previousValue) => {
    const previousMeasurements = [{ name: 'Collar', value, unit: 'cm' }];

    expect(
      compareWithCollar({ value: 40 }, { previousMeasurements }).previousValue,
    ).toBe(previousValue);
  },
);
