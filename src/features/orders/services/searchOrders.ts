import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type { Order } from '../../../shared/api';
import { filterOptions } from '../../../shared/components';

/**
 * Returns the matching orders, newest first. `storedOrders` answer at once and
 * offline; `serverMatches` add those from pages that the phone lacks.
 */
export function searchOrders(
  storedOrders: readonly Order[],
  query: string,
  serverMatches: readonly Order[] = [],
): Order[] {
  const options = storedOrders.map(order => ({
    value: order,
    label: order.orderNumber,
    description: order.customerRef,
  }));
  const storedMatches = filterOptions(options, query).map(({ value }) => value);
  return orderBy(
    uniqBy([...serverMatches, ...storedMatches], 'id'),
    ['createdAt', 'id'],
    ['desc', 'desc'],
  );
}
