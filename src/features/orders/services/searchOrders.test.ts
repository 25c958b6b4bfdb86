import { buildOrder } from '../../../../dev/testing/orderFactories';
import { searchOrders } from './searchOrders';

const hotel = buildOrder({ createdAt: '2027-01-02T00:00:00.000Z' });
const wedding = buildOrder({
  orderNumber: '2050',
  customerRef: 'Muñoz wedding',
  createdAt: '2027-01-03T00:00:00.000Z',
});

test.each(['2050', 'munoz', 'WEDDING muñoz'])(
  'the query %j matches a stored order',
  query => {
    expect(searchOrders([wedding, hotel], query)).toEqual([wedding]);
  },
);

test('server matches join the stored ones once each, newest first', () => {
  const older = buildOrder({ createdAt: '2026-01-01T00:00:00.000Z' });
  const updatedHotel = { ...hotel, version: 2 };

  expect(searchOrders([wedding, hotel], '20', [updatedHotel, older])).toEqual([
    wedding,
    updatedHotel,
    older,
  ]);
});
