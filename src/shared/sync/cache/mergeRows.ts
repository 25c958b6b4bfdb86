import type { ProductRow } from '../../api';

export interface RowUpdate {
  rows: readonly ProductRow[];
  removedIds: readonly string[];
}

/** Applies `update` to `rowsById`, where a row replaces only a lower `rowVersion`. Returns true if anything changed. */
export function mergeRows(
  rowsById: Map<string, ProductRow>,
  update: RowUpdate,
): boolean {
  let hasChanged = false;
  for (const row of update.rows) {
    const cached = rowsById.get(row.id);
    if (!cached || row.rowVersion > cached.rowVersion) {
      rowsById.set(row.id, row);
      hasChanged = true;
    }
  }
  for (const id of update.removedIds) {
    hasChanged = rowsById.delete(id) || hasChanged;
  }
  return hasChanged;
}

/** Returns `snapshot`, reusing the cached object of each unchanged row so that it does not re-render. */
export function reuseUnchangedRows(
  cachedById: ReadonlyMap<string, ProductRow>,
  snapshot: readonly ProductRow[],
): ProductRow[] {
  return snapshot.map(row => {
    const cached = cachedById.get(row.id);
    return cached?.rowVersion === row.rowVersion ? cached : row;
  });
}
