import type { OrderCounts } from '../../../shared/api';
import { i18n } from '../../../shared/i18n';

export type OrderState = 'empty' | 'open' | 'finished' | 'cancelled';

export function getOrderState(counts: OrderCounts): OrderState {
  if (counts.total === 0) {
    return counts.cancelled > 0 ? 'cancelled' : 'empty';
  }
  return counts.approved === counts.total ? 'finished' : 'open';
}

/** "84 of 120 approved, 6 overdue, 10 unassigned". Counts of zero are left out. */
export function describeProgress(counts: OrderCounts): string {
  const { approved, total } = counts;
  const parts: string[] =
    total > 0 ? [i18n.t('orders:progress.approved', { approved, total })] : [];
  for (const name of ['overdue', 'unassigned', 'cancelled'] as const) {
    if (counts[name] > 0) {
      parts.push(i18n.t(`orders:progress.${name}`, { value: counts[name] }));
    }
  }
  return (
    parts.join(i18n.t('orders:progress.separator')) ||
    i18n.t('orders:state.empty')
  );
}
