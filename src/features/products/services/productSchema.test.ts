import { buildRow } from '../../../../dev/testing/factories';
import {
  NEW_ORDER_ID,
  productSchema,
  type ProductValues,
} from './productSchema';
import { toProductValues } from './productValues';

const chest = {
  name: 'Chest',
  value: '109',
  tolerance: '1,3',
  unit: 'cm',
} as const;

function listInvalidFields(overrides: Partial<ProductValues>) {
  const { error } = productSchema.safeParse({
    ...toProductValues(buildRow()),
    ...overrides,
  });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test('an ID may hold spaces, symbols and any script', () => {
  expect(listInvalidFields({ id: 'ΦΟΡ 7/8 #2%' })).toEqual([]);
});

test.each(['A\u200dB', 'A\tB', 'A\u2028B'])(
  'the unprintable ID %j is refused',
  id => {
    expect(listInvalidFields({ id })).toEqual(['id']);
  },
);

test('a series whose numbers make an ID too long is refused', () => {
  expect(listInvalidFields({ id: 'A'.repeat(63), quantity: '2' })).toEqual([
    'id',
  ]);
});

test('a new order needs a number', () => {
  expect(
    listInvalidFields({ orderId: NEW_ORDER_ID, orderNumber: ' ' }),
  ).toEqual(['orderNumber']);
});

test('a target with a value needs a name and a tolerance', () => {
  expect(
    listInvalidFields({ targets: [{ ...chest, name: '', tolerance: '' }] }),
  ).toEqual(['targets.0.name', 'targets.0.tolerance']);
});

test('target names are unique without regard to case', () => {
  expect(
    listInvalidFields({ targets: [chest, { ...chest, name: ' chest' }] }),
  ).toEqual(['targets.1.name']);
});
