import { weakMapMemoize } from '@reduxjs/toolkit';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ProductRow } from '../../api';
import { workingSetQuery } from '../cache/queries';
import { applyPendingChanges } from '../queue/applyPendingChanges';
import { selectChangesByProductId } from '../queue/queueSlice';
import type { PendingChange } from '../queue/types';
import { useQueueSelector } from './useQueue';

const NO_ROWS: readonly ProductRow[] = [];

// Without this, every update would re-render every row that has a pending change.
const applyChangesMemoized = weakMapMemoize(
  (row: ProductRow, ...changes: PendingChange[]) =>
    applyPendingChanges(row, changes),
);

/** Returns the working set with the pending changes applied. Unchanged rows keep their identity. */
export function useProducts(): readonly ProductRow[] {
  const { data: rows = NO_ROWS } = useQuery({
    ...workingSetQuery,
    select: data => data.rows,
  });
  const changes = useQueueSelector(selectChangesByProductId);
  return useMemo(
    () =>
      changes.size === 0
        ? rows
        : rows.map(row => {
            const rowChanges = changes.get(row.id);
            return rowChanges ? applyChangesMemoized(row, ...rowChanges) : row;
          }),
    [rows, changes],
  );
}
