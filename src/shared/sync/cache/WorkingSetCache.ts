import { weakMapMemoize } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { fetchWorkingSet, type ApiClient, type ProductRow } from '../../api';
import { indexById } from '../../domain';
import { mergeRows, reuseUnchangedRows, type RowUpdate } from './mergeRows';
import { workingSetQuery, type CachedWorkingSet } from './queries';

const indexRows = weakMapMemoize(indexById<ProductRow>);

/** The server's rows that the phone holds. Pending changes are never written here. */
export class WorkingSetCache {
  /** The updates received since the latest `refresh` began; null outside a refresh. */
  private buffer: RowUpdate[] | null = null;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly api: ApiClient,
  ) {}

  getRows(): ProductRow[] {
    return this.getData()?.rows ?? [];
  }

  getRow(id: string): ProductRow | undefined {
    return indexRows(this.getRows()).get(id);
  }

  /** Replaces the whole set, then applies the updates that the snapshot may have missed. */
  async refresh(): Promise<void> {
    const buffer: RowUpdate[] = [];
    this.buffer = buffer;
    try {
      const data = await fetchWorkingSet(this.api);
      if (this.buffer === buffer) {
        const snapshot = reuseUnchangedRows(this.getRows(), data.rows);
        const rows = buffer.reduce(mergeRows, snapshot);
        this.setData({ ...data, rows, syncedAtMs: Date.now() });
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
    const rows = data && mergeRows(data.rows, update);
    if (rows && rows !== data.rows) {
      this.setData({ ...data, rows });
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

  private getData(): CachedWorkingSet | undefined {
    return this.queryClient.getQueryData(workingSetQuery.queryKey);
  }

  private setData(data: CachedWorkingSet): void {
    this.queryClient.setQueryData(workingSetQuery.queryKey, data);
  }
}
