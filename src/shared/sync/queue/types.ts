import type { FailureCode, ProductRow } from '../../api';
import type { JobAction, JobWrite } from '../../domain';

export const MAXIMUM_ATTEMPTS = 5;

export interface PendingChange {
  /** Also the request's idempotency key. */
  id: string;
  collection: 'jobs';
  /** The job's ID. */
  docId: string;
  productId: string;
  patch: JobAction;
  /** The job version that the user saw; 0 for a job that this change creates. */
  baseVersion: number;
  createdAt: string;
  /** Refusals by the server. An unreachable server adds none. */
  attempts: number;
  lastError: FailureCode | null;
}

/** The report of a change that lost a conflict. */
export interface SyncError {
  id: string;
  productId: string;
  /** The refused change, then the changes that depended on it. */
  changes: PendingChange[];
  serverState: Pick<ProductRow, 'job' | 'cancelledAt'> | null;
  read: boolean;
  at: string;
}

export interface QueueState {
  /** Oldest first. A change depends on every earlier change to its product. */
  changes: PendingChange[];
  /** Newest first. */
  syncErrors: SyncError[];
  /**
   * The server's rows for changes that left the queue since the last cache write.
   * Without them, a restart would show those products as they were before.
   */
  unsavedRows: ProductRow[];
}

/** A failed change waits for the user to retry or discard it. */
export function hasFailed(change: PendingChange): boolean {
  return change.attempts >= MAXIMUM_ATTEMPTS;
}

export function toJobWrite(change: PendingChange): JobWrite {
  return { jobId: change.docId, action: change.patch, at: change.createdAt };
}
