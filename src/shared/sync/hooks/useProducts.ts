import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ProductRow } from '../../api';
import { workingSetQuery } from '../cache/queries';
import { applyPendingChanges } from '../queue/applyPendingChanges';
import { selectChangesByProductId } from '../queue/queueSlice';
import { useQueueSelector } from './useQueue';

const NO_ROWS: readonly ProductRow[] = [];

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
        : rows.map(row => applyPendingChanges(row, changes.get(row.id))),
    [rows, changes],
  );
}
