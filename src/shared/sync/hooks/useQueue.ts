import { useSelector } from 'react-redux';
import { selectChanges, selectChangesByProductId } from '../queue/queueSlice';
import {
  hasFailed,
  type PendingChange,
  type QueueState,
  type SyncError,
} from '../queue/types';

export type SyncState = 'synced' | 'pending' | 'failed';

export const useQueueSelector = useSelector.withTypes<QueueState>();

export function usePendingChanges(): PendingChange[] {
  return useQueueSelector(selectChanges);
}

export function useSyncErrors(): SyncError[] {
  return useQueueSelector(state => state.syncErrors);
}

/** Re-renders only when this product's state changes. */
export function useSyncState(productId: string): SyncState {
  return useQueueSelector(state => {
    const changes = selectChangesByProductId(state).get(productId);
    if (!changes) {
      return 'synced';
    }
    return changes.some(hasFailed) ? 'failed' : 'pending';
  });
}

/** Returns the change that blocks this product until the user retries or discards it. */
export function useFailedChange(productId: string): PendingChange | undefined {
  return useQueueSelector(state =>
    selectChangesByProductId(state).get(productId)?.find(hasFailed),
  );
}
