import type { JobSummary, ProductRow } from '../api';

/** What a product shows as. A job never rests in `rejected`. */
export type ProductStatus =
  | 'unassigned'
  | 'in_progress'
  | 'paused'
  | 'completed'
  | 'approved'
  | 'cancelled';

export function getProductStatus({
  job,
  cancelledAt,
}: Pick<ProductRow, 'job' | 'cancelledAt'>): ProductStatus {
  if (cancelledAt) {
    return 'cancelled';
  }
  if (!job) {
    return 'unassigned';
  }
  return job.status === 'rejected' ? 'in_progress' : job.status;
}

/** True while work remains on the product, assigned or not. */
export function isOpen(row: ProductRow): boolean {
  const status = getProductStatus(row);
  return status !== 'approved' && status !== 'cancelled';
}

/** True while the product's job is in progress or paused. */
export function hasActiveJob(
  row: ProductRow,
): row is ProductRow & { job: JobSummary } {
  const status = getProductStatus(row);
  return status === 'in_progress' || status === 'paused';
}

/** `today` is the workshop's calendar date. */
export function isOverdue(row: ProductRow, today: string): boolean {
  return row.dueDate < today && isOpen(row);
}

/** Returns the rows whose form awaits review, longest wait first. */
export function listAwaitingReview(rows: readonly ProductRow[]): ProductRow[] {
  const getCompletionTime = (row: ProductRow): number =>
    Date.parse(row.job?.completedAt ?? '');
  return rows
    .filter(row => getProductStatus(row) === 'completed')
    .sort((a, b) => getCompletionTime(a) - getCompletionTime(b));
}
