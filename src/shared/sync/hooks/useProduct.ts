import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { hasErrorCode, type ProductDetail, type ProductRow } from '../../api';
import { getProductQuery, workingSetQuery } from '../cache/queries';
import { applyPendingChanges } from '../queue/applyPendingChanges';
import { selectChangesByProductId } from '../queue/queueSlice';
import type { PendingChange } from '../queue/types';
import { useQueueSelector } from './useQueue';
import { useApi } from './useWorkspace';

const NO_CHANGES: readonly PendingChange[] = [];

interface Product {
  /** The newest known row with the pending changes applied. A working-set row needs no request. */
  row: ProductRow | undefined;
  pendingChanges: readonly PendingChange[];
  /** Holds the history. */
  detailQuery: UseQueryResult<ProductDetail>;
  /** True if the product does not exist or is outside the user's scope. */
  isNotFound: boolean;
}

export function useProduct(id: string): Product {
  const detailQuery = useQuery(getProductQuery(useApi(), id));
  const { data: cachedRow } = useQuery({
    ...workingSetQuery,
    select: data => data.rows.find(row => row.id === id),
  });
  const pendingChanges = useQueueSelector(
    state => selectChangesByProductId(state).get(id) ?? NO_CHANGES,
    shallowEqual,
  );

  const isNotFound = !cachedRow && hasErrorCode(detailQuery.error, 'not_found');
  const fetchedRow = isNotFound ? undefined : detailQuery.data?.row;
  const serverRow =
    cachedRow && cachedRow.rowVersion >= (fetchedRow?.rowVersion ?? 0)
      ? cachedRow
      : fetchedRow;
  const row = useMemo(
    () => serverRow && applyPendingChanges(serverRow, pendingChanges),
    [serverRow, pendingChanges],
  );
  return { row, pendingChanges, detailQuery, isNotFound };
}
