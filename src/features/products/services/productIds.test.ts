import { buildProductIds, parseQuantity } from './productIds';

test('a single ID is only trimmed and upper-cased', () => {
  expect(buildProductIds(' uni ', 1)).toEqual(['UNI']);
});

test.each([
  ['uni-001', 120, 'UNI-001', 'UNI-120'],
  ['SU-2041-98', 3, 'SU-2041-98', 'SU-2041-100'],
  ['UNI', 120, 'UNI-001', 'UNI-120'],
  ['UNI/', 3, 'UNI/01', 'UNI/03'],
  ['12345678901234567890', 2, '12345678901234567890', '12345678901234567891'],
])(
  '%s with quantity %d runs from %s to %s',
  (input, quantity, firstId, lastId) => {
    const ids = buildProductIds(input, quantity);
    expect([ids[0], ids[quantity - 1], new Set(ids).size]).toEqual([
      firstId,
      lastId,
      quantity,
    ]);
  },
);

test.each([
  [' 12 ', 12],
  ['١٢', 12],
  ['1000', 1000],
  ['1001', null],
  ['0', null],
  ['1.5', null],
  ['', null],
])('the quantity %j parses as %j', (input, quantity) => {
  expect(parseQuantity(input)).toBe(quantity);
});
