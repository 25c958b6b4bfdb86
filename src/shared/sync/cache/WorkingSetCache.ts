import type { QueryClient } from '@tanstack/react-query';
import { fetchWorkingSet, type ApiClient, type ProductRow } from '../../api';
import { indexById } from '../../domain';
import { mergeRows, reuseUnchangedRows, type RowUpdate } from './mergeRows';
import { workingSetQuery, type CachedWorkingSet } from './queries';

/** The server's rows that the phone holds. Pending changes are never written here. */
export class WorkingSetCache {
  /** The updates received since the latest `refresh` began; null outside a refresh. */
  private buffer: RowUpdate[] | null = null;
  /** The rows that `rowsById` indexes. Updates change the index in place. */
  private indexedRows: ProductRow[] = [];
  private rowsById = new Map<string, ProductRow>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly api: ApiClient,
  ) {}

  getRows(): ProductRow[] {
    return this.getData()?.rows ?? [];
  }

  getRow(id: string): ProductRow | undefined {
    return this.getRowsById().get(id);
  }

  /** Replaces the whole set, then applies the updates that the snapshot may have missed. */
  async refresh(): Promise<void> {
    const buffer: RowUpdate[] = [];
    this.buffer = buffer;
    try {
      const data = await fetchWorkingSet(this.api);
      if (this.buffer === buffer) {
        const rowsById = indexById(
          reuseUnchangedRows(this.getRowsById(), data.rows),
        );
        buffer.forEach(update => mergeRows(rowsById, update));
        this.setRows({ ...data, syncedAtMs: Date.now() }, rowsById);
      }
    } finally {
      if (this.buffer === buffer) {
        this.buffer = null;
      }
    }
  }

  update(update: RowUpdate): void {
    this.buffer?.push(update);
    const data = this.getData();
    const rowsById = this.getRowsById();
    if (data && mergeRows(rowsById, update)) {
      this.setRows(data, rowsById);
    }
  }

  /** Records that the live connection has delivered every change until now. */
  markSynced(): void {
    const data = this.getData();
    if (data) {
      this.setData({ ...data, syncedAtMs: Date.now() });
    }
  }

  /** Makes a refresh that is under way drop its snapshot. */
  cancelRefresh(): void {
    this.buffer = null;
  }

  /** Indexes the rows again if they were restored from storage or cleared. */
  private getRowsById(): Map<string, ProductRow> {
    const rows = this.getRows();
    if (rows !== this.indexedRows) {
      this.indexedRows = rows;
      this.rowsById = indexById(rows);
    }
    return this.rowsById;
  }

  private setRows(
    data: CachedWorkingSet,
    rowsById: Map<string, ProductRow>,
  ): void {
    this.rowsById = rowsById;
    this.indexedRows = Array.from(rowsById.values());
    this.setData({ ...data, rows: this.indexedRows });
  }

  private getData(): CachedWorkingSet | undefined {
    return this.queryClient.getQueryData(workingSetQuery.queryKey);
  }

  private setData(data: CachedWorkingSet): void {
    this.queryClient.setQueryData(workingSetQuery.queryKey, data);
  }
}
