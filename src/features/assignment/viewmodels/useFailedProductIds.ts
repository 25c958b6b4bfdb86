import { useMemo } from 'react';
import { hasFailed, usePendingChanges } from '../../../shared/sync';

/** Returns the IDs of the products that take no new change until a failed one is retried or discarded. */
export function useFailedProductIds(): ReadonlySet<string> {
  const changes = usePendingChanges();
  return useMemo(
    () => new Set(changes.filter(hasFailed).map(change => change.productId)),
    [changes],
  );
}
