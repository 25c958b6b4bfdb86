import type { ProductRow } from '../../api';
import { applyWrite, RESULTING_STATUS } from '../../domain';
import { hasFailed, toJobWrite, type PendingChange } from './types';

function hasMovedSince({ job }: ProductRow, change: PendingChange): boolean {
  return job?.id === change.docId && job.statusVersion > change.baseVersion;
}

/**
 * Returns what the screens show: the server's `row` with its product's pending
 * `changes` applied, or `row` itself if none applies.
 */
export function applyPendingChanges(
  row: ProductRow,
  changes: readonly PendingChange[] = [],
): ProductRow {
  const [first, ...dependents] = changes;
  if (!first || hasFailed(first)) {
    return row;
  }
  // The socket can deliver a change's result before its HTTP response. The
  // dependents are not rebased yet, but the move that they missed is their own.
  const showsFirstChange =
    hasMovedSince(row, first) &&
    row.job?.status === RESULTING_STATUS[first.patch.type];
  const applicableChanges = showsFirstChange
    ? dependents
    : changes.filter(change => !hasMovedSince(row, change));
  return applicableChanges.map(toJobWrite).reduce(applyWrite, row);
}
