import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { ProductRow } from '../../api';
import { canApplyWrite, type JobAction } from '../../domain';
import type { PersistedStore } from '../storage/openPersistedStore';
import { TaskSequence } from '../storage/TaskSequence';
import { applyPendingChanges } from './applyPendingChanges';
import { QueueSender, type QueueSenderOptions } from './QueueSender';
import {
  queueActions,
  selectChangesByProductId,
  selectChangeWithDependents,
} from './queueSlice';
import {
  hasFailed,
  toJobWrite,
  type PendingChange,
  type QueueState,
} from './types';

export interface ChangeRequest {
  /** The row as the user saw it. */
  row: ProductRow;
  action: JobAction;
}

interface Options extends QueueSenderOptions {
  getServerRow(productId: string): ProductRow | undefined;
}

/** The queue could not be written. The queue is as it was before the call. */
export class QueueWriteError extends Error {
  constructor(cause: unknown) {
    super(`The queue could not be written: ${String(cause)}`);
    this.name = 'QueueWriteError';
  }
}

/** The user's operations on the queue. Each is on disk when its promise resolves. */
export class ChangeQueue {
  readonly store: Store<QueueState>;
  private readonly sender: QueueSender;
  private readonly operations = new TaskSequence();

  constructor(
    private readonly persisted: PersistedStore<QueueState>,
    private readonly options: Options,
  ) {
    this.store = persisted.store;
    this.sender = new QueueSender(persisted.store, options);
  }

  /**
   * Queues the requests, at most one a product, and resolves with their changes.
   * It leaves out a request that no longer applies, such as a repeated tap, or
   * whose product has a failed change. `undoWindowMs` delays sending for `undo`.
   */
  enqueue(
    requests: readonly ChangeRequest[],
    undoWindowMs = 0,
  ): Promise<PendingChange[]> {
    return this.operations.run(async () => {
      const changes = requests
        .map(request => this.createChange(request))
        .filter(change => change !== null);
      const ids = changes.map(change => change.id);
      await this.commit(
        ids,
        queueActions.changesAdded(changes),
        queueActions.changesRemoved(changes),
      );
      if (undoWindowMs > 0) {
        ids.forEach(id => this.sender.hold(id, undoWindowMs));
      } else {
        this.sender.release(ids);
      }
      return changes;
    });
  }

  /** Resolves with false if the change's undo window has ended. */
  undo(id: string): Promise<boolean> {
    return this.removeIf(
      id,
      change => this.sender.isHeld(id) && change.attempts === 0,
    );
  }

  /** Also removes the change's dependents. Resolves with false if it is being sent or was sent. */
  discard(id: string): Promise<boolean> {
    return this.removeIf(id, () => !this.sender.isInFlight(id));
  }

  retry(ids: string[]): void {
    this.store.dispatch(queueActions.attemptsReset(ids));
    this.sender.releaseTimedHolds(ids);
  }

  markSyncErrorsRead(ids: string[]): void {
    this.store.dispatch(queueActions.syncErrorsRead(ids));
  }

  /** Ends every undo window and backoff delay, and sends what can be sent. */
  sendNow(): void {
    this.sender.releaseTimedHolds();
  }

  resumeSending(): void {
    this.sender.sendReadyChanges();
  }

  /** Returns the working-set row with its pending changes applied. */
  getShownRow(productId: string): ProductRow | undefined {
    const row = this.options.getServerRow(productId);
    const groups = selectChangesByProductId(this.store.getState());
    return row && applyPendingChanges(row, groups.get(productId));
  }

  getUnsavedRows(): ProductRow[] {
    return this.store.getState().unsavedRows;
  }

  releaseRows(rows: ProductRow[]): void {
    if (rows.length > 0) {
      this.store.dispatch(queueActions.rowsReleased(rows));
    }
  }

  /** Call it once `canSend` is false. */
  close(): void {
    // The stored queue outlives a sign-out or a change of scope; records must not.
    this.releaseRows(this.getUnsavedRows());
    this.sender.close();
    this.persisted.close();
  }

  private createChange({ row, action }: ChangeRequest): PendingChange | null {
    const queued = selectChangesByProductId(this.store.getState()).get(row.id);
    // An earlier change may have been accepted since `row` was rendered.
    const cachedRow = this.options.getServerRow(row.id);
    const isCached = cachedRow && cachedRow.rowVersion >= row.rowVersion;
    if (!isCached && !queued) {
      // Lists show a change only on a working-set row. Without `queued`, `row` is the server's state.
      this.options.onRow(row);
    }
    const currentRow = applyPendingChanges(isCached ? cachedRow : row, queued);
    const createsJob = action.type === 'assign';
    const change: PendingChange = {
      id: createUuid(),
      collection: 'jobs',
      docId: createsJob || !row.job ? createUuid() : row.job.id,
      productId: row.id,
      patch: action,
      baseVersion: createsJob || !currentRow.job ? 0 : currentRow.job.version,
      createdAt: new Date().toISOString(),
      attempts: 0,
      lastError: null,
    };
    const canApply = canApplyWrite(currentRow, toJobWrite(change));
    return canApply && !queued?.some(hasFailed) ? change : null;
  }

  private removeIf(
    id: string,
    canRemove: (change: PendingChange) => boolean,
  ): Promise<boolean> {
    return this.operations.run(async () => {
      const changes = selectChangeWithDependents(this.store.getState(), id);
      if (!changes[0] || !canRemove(changes[0])) {
        return false;
      }
      const ids = changes.map(change => change.id);
      await this.commit(
        ids,
        queueActions.changesRemoved(changes),
        queueActions.changesAdded(changes),
      );
      this.sender.release(ids);
      return true;
    });
  }

  /** Applies `action` and writes the queue, holding `ids` so that nothing unwritten is sent. */
  private async commit(
    ids: string[],
    action: UnknownAction,
    rollbackAction: UnknownAction,
  ): Promise<void> {
    ids.forEach(id => this.sender.hold(id));
    this.store.dispatch(action);
    try {
      await this.persisted.flush();
    } catch (error) {
      this.store.dispatch(rollbackAction);
      this.sender.release(ids);
      throw new QueueWriteError(error);
    }
  }
}
