import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../../api';
import { getStaffQuery, workingSetQuery } from '../cache/queries';
import { useConnectionField, useIsOnline } from './useConnection';
import { useWorkspace } from './useWorkspace';

const UNREACHABLE_ERROR = new ApiError(null);

interface WorkingSetStatus {
  /** True once the rows and the staff are on the phone, from the cache or the server. */
  isLoaded: boolean;
  /** Why nothing is loaded; null while loading and once loaded. */
  loadError: unknown;
  isSyncing: boolean;
  /** When the rows were last known to be current. While `isLive`, they are current now. */
  syncedAtMs: number | undefined;
  isLive: boolean;
  refresh(): void;
}

export function useWorkingSetStatus(): WorkingSetStatus {
  const { api, connection } = useWorkspace();
  const { data: syncedAtMs } = useQuery({
    ...workingSetQuery,
    select: data => data.syncedAtMs,
  });
  const { data: staff } = useQuery(getStaffQuery(api));
  const isOnline = useIsOnline();
  const syncFailure = useConnectionField('syncFailure');
  const isLoaded = syncedAtMs !== undefined && staff !== undefined;
  const failure = isOnline ? syncFailure : UNREACHABLE_ERROR;
  return {
    isLoaded,
    loadError: isLoaded ? null : failure,
    isSyncing: useConnectionField('isSyncing') && isOnline,
    syncedAtMs,
    isLive: useConnectionField('isLive'),
    refresh: () => connection.reconnect(),
  };
}
