import type { Store } from '@reduxjs/toolkit';
import { ApiError, type ApiClient, type ProductRow } from '../../api';
import { getBackoffDelayMs } from '../backoff';
import {
  queueActions,
  selectChangesByProductId,
  selectChangeWithDependents,
} from './queueSlice';
import { sendChange } from './sendChange';
import { hasFailed, type PendingChange, type QueueState } from './types';

const MAXIMUM_CONCURRENT_REQUESTS = 5;

export interface QueueSenderOptions {
  api: ApiClient;
  /** Must be false after a request finds the server unreachable or the session ended. */
  canSend(): boolean;
  /** Receives the server's state of a product before its change leaves the queue. */
  onRow(row: ProductRow): void;
}

/** Sends each product's changes in order, one at a time, and products independently. */
export class QueueSender {
  private readonly inFlightIds = new Set<string>();
  /** Changes that must not be sent yet, each with the timer that releases it, if any. */
  private readonly holds = new Map<
    string,
    ReturnType<typeof setTimeout> | undefined
  >();
  private isClosed = false;

  constructor(
    private readonly store: Store<QueueState>,
    private readonly options: QueueSenderOptions,
  ) {}

  isInFlight(id: string): boolean {
    return this.inFlightIds.has(id);
  }

  isHeld(id: string): boolean {
    return this.holds.has(id);
  }

  /** Keeps a change from being sent for `durationMs`, or until `release` if it is omitted. */
  hold(id: string, durationMs?: number): void {
    clearTimeout(this.holds.get(id));
    const timeoutId =
      durationMs === undefined || this.isClosed
        ? undefined
        : setTimeout(() => this.release([id]), durationMs);
    this.holds.set(id, timeoutId);
  }

  release(ids: readonly string[]): void {
    for (const id of ids) {
      clearTimeout(this.holds.get(id));
      this.holds.delete(id);
    }
    this.sendReadyChanges();
  }

  releaseTimedHolds(ids = [...this.holds.keys()]): void {
    this.release(ids.filter(id => this.holds.get(id)));
  }

  /** Stops the timers, also those that a late response would start. */
  close(): void {
    this.isClosed = true;
    this.holds.forEach(timeoutId => clearTimeout(timeoutId));
  }

  sendReadyChanges(): void {
    const groups = selectChangesByProductId(this.store.getState());
    for (const [change] of groups.values()) {
      if (
        !this.options.canSend() ||
        this.inFlightIds.size >= MAXIMUM_CONCURRENT_REQUESTS
      ) {
        return;
      }
      if (change && this.isReady(change)) {
        this.send(change);
      }
    }
  }

  private isReady(change: PendingChange): boolean {
    return (
      !hasFailed(change) &&
      !this.isHeld(change.id) &&
      !this.isInFlight(change.id)
    );
  }

  private async send(change: PendingChange): Promise<void> {
    this.inFlightIds.add(change.id);
    try {
      const { data } = await sendChange(this.options.api, change);
      this.storeRow(data.row);
      this.store.dispatch(
        queueActions.changeAccepted({ change, jobVersion: data.jobVersion }),
      );
    } catch (error) {
      // Any other error comes from a success status whose body is not the API's.
      this.handleFailure(
        change,
        error instanceof ApiError ? error : new ApiError(200),
      );
    }
    this.inFlightIds.delete(change.id);
    this.sendReadyChanges();
  }

  private storeRow(row: ProductRow): void {
    this.options.onRow(row);
    this.store.dispatch(queueActions.rowReceived(row));
  }

  private handleFailure(change: PendingChange, error: ApiError): void {
    if (error.code === 'unreachable' || error.endsSession) {
      return;
    }
    if (error.status === 409) {
      this.dropConflictingChange(change, error.current);
      return;
    }
    this.store.dispatch(
      queueActions.changeRefused({ id: change.id, code: error.code }),
    );
    this.hold(change.id, getBackoffDelayMs(change.attempts + 1));
  }

  private dropConflictingChange(
    { id, productId }: PendingChange,
    current: ProductRow | null,
  ): void {
    if (current) {
      this.storeRow(current);
    }
    this.store.dispatch(
      queueActions.changeConflicted({
        id,
        productId,
        changes: selectChangeWithDependents(this.store.getState(), id),
        serverState: current && {
          job: current.job,
          cancelledAt: current.cancelledAt,
        },
        read: false,
        at: new Date().toISOString(),
      }),
    );
  }
}
