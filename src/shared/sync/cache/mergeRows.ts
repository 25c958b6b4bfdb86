import type { ProductRow } from '../../api';
import { indexById } from '../../domain';

export interface RowUpdate {
  rows: readonly ProductRow[];
  removedIds: readonly string[];
}

/** A row replaces only a lower `rowVersion`. Returns `rows` itself if nothing changes. */
export function mergeRows(rows: ProductRow[], update: RowUpdate): ProductRow[] {
  const removedIds = new Set(update.removedIds);
  const incomingRows = indexById(update.rows);
  const mergedRows: ProductRow[] = [];
  let hasChanged = false;
  for (const row of rows) {
    const incoming = incomingRows.get(row.id);
    incomingRows.delete(row.id);
    const isNewer = incoming && incoming.rowVersion > row.rowVersion;
    const isRemoved = removedIds.has(row.id);
    hasChanged ||= isNewer || isRemoved;
    if (!isRemoved) {
      mergedRows.push(isNewer ? incoming : row);
    }
  }
  return hasChanged || incomingRows.size > 0
    ? mergedRows.concat([...incomingRows.values()])
    : rows;
}

/** Returns `snapshot`, reusing the cached object of each unchanged row so that it does not re-render. */
export function reuseUnchangedRows(
  cachedRows: readonly ProductRow[],
  snapshot: readonly ProductRow[],
): ProductRow[] {
  const cachedById = indexById(cachedRows);
  return snapshot.map(row => {
    const cached = cachedById.get(row.id);
    return cached?.rowVersion === row.rowVersion ? cached : row;
  });
}
