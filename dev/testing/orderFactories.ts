import { randomUUID } from 'node:crypto';
import type { Order, OrderCounts } from '../../src/shared/api';
import { getDateInDays } from './factories';

export function buildOrderCounts(
  overrides: Partial<OrderCounts> = {},
): OrderCounts {
  return {
    total: 0,
    unassigned: 0,
    inProgress: 0,
    paused: 0,
    needsReview: 0,
    approved: 0,
    overdue: 0,
    cancelled: 0,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: randomUUID(),
    orderNumber: '2041',
    customerRef: 'Hotel Marlow',
    dueDate: getDateInDays(14),
    createdAt: new Date().toISOString(),
    version: 1,
    counts: buildOrderCounts(),
    ...overrides,
  };
}
