import type { ProductRow } from '../../../shared/api';
import { getExclusionReason, MAXIMUM_SELECTION_SIZE } from '../../assignment';
import type { FeedbackKind } from './feedback';

/** Returns `added` if `row` may join `batchRows`, otherwise the reason why not. */
export function checkBatchAddition(
  batchRows: readonly ProductRow[],
  row: ProductRow,
  failedProductIds: ReadonlySet<string>,
): FeedbackKind {
  if (batchRows.some(({ id }) => id === row.id)) {
    return 'duplicate';
  }
  if (batchRows.length >= MAXIMUM_SELECTION_SIZE) {
    return 'batchFull';
  }
  return getExclusionReason(row, failedProductIds) ?? 'added';
}
