import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import type { FailureCode, ProductRow } from '../../api';
import type { PendingChange, QueueState, SyncError } from './types';

/** Raise it only together with a migration of the stored queue. */
export const QUEUE_FORMAT_VERSION = 1;

/** Older sync errors are removed once they are read. */
const RETAINED_SYNC_ERROR_COUNT = 200;

const initialState: QueueState = {
  changes: [],
  syncErrors: [],
  unsavedRows: [],
};

function removeChanges(state: QueueState, removed: PendingChange[]): void {
  const removedIds = new Set(removed.map(change => change.id));
  state.changes = state.changes.filter(change => !removedIds.has(change.id));
}

export const { reducer: queueReducer, actions: queueActions } = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changesAdded(state, { payload }: PayloadAction<PendingChange[]>) {
      state.changes.push(...payload);
    },
    changesRemoved(state, { payload }: PayloadAction<PendingChange[]>) {
      removeChanges(state, payload);
    },
    changeAccepted(
      state,
      { payload }: PayloadAction<{ change: PendingChange; jobVersion: number }>,
    ) {
      removeChanges(state, [payload.change]);
      for (const change of state.changes) {
        if (change.docId === payload.change.docId) {
          change.baseVersion = Math.max(change.baseVersion, payload.jobVersion);
        }
      }
    },
    changeRefused(
      state,
      { payload }: PayloadAction<{ id: string; code: FailureCode }>,
    ) {
      const change = state.changes.find(({ id }) => id === payload.id);
      if (change) {
        change.attempts += 1;
        change.lastError = payload.code;
      }
    },
    changeConflicted(state, { payload }: PayloadAction<SyncError>) {
      removeChanges(state, payload.changes);
      state.syncErrors = [payload, ...state.syncErrors].filter(
        (syncError, index) =>
          index < RETAINED_SYNC_ERROR_COUNT || !syncError.read,
      );
    },
    rowReceived(state, { payload }: PayloadAction<ProductRow>) {
      state.unsavedRows.push(payload);
    },
    rowsReleased(state, { payload }: PayloadAction<ProductRow[]>) {
      state.unsavedRows = difference(original(state.unsavedRows), payload);
    },
    attemptsReset(state, { payload: ids }: PayloadAction<string[]>) {
      for (const change of state.changes.filter(({ id }) => ids.includes(id))) {
        change.attempts = 0;
        change.lastError = null;
      }
    },
    syncErrorsRead(state, { payload: ids }: PayloadAction<string[]>) {
      for (const syncError of state.syncErrors) {
        syncError.read ||= ids.includes(syncError.id);
      }
    },
  },
});

export const selectChanges = (state: QueueState): PendingChange[] =>
  state.changes;

export const selectChangesByProductId = createSelector(
  selectChanges,
  (changes): ReadonlyMap<string, readonly PendingChange[]> => {
    const groups = new Map<string, PendingChange[]>();
    for (const change of changes) {
      const group = groups.get(change.productId) ?? [];
      groups.set(change.productId, [...group, change]);
    }
    return groups;
  },
);

/** Returns the change and the later changes to its product, or nothing if it left the queue. */
export function selectChangeWithDependents(
  { changes }: QueueState,
  id: string,
): PendingChange[] {
  const index = changes.findIndex(change => change.id === id);
  const productId = changes[index]?.productId;
  return changes.slice(index).filter(change => change.productId === productId);
}
