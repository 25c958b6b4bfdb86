import {
  createApiClient,
  getCurrentUser,
  type ApiClient,
  type ApiError,
  type Notification,
  type User,
} from '../api';
import type { DeviceServices, PushGateway } from '../device/types';
import type { Session, SessionEndReason } from '../session/types';
import { persistQueryCache } from './cache/persistQueryCache';
import { ServerCache } from './cache/ServerCache';
import { removeCachedFiles, ServerFiles } from './cache/ServerFiles';
import { ConnectionManager } from './connection/ConnectionManager';
import { ChangeQueue } from './queue/ChangeQueue';
import { QUEUE_FORMAT_VERSION, queueReducer } from './queue/queueSlice';
import type { ChunkedStorage } from './storage/ChunkedStorage';
import {
  openPersistedStore,
  readStoredState,
} from './storage/openPersistedStore';
import {
  CACHE_KEY_PREFIX,
  getCacheKey,
  getQueueKey,
  QUEUE_KEY_PREFIX,
} from './storage/storageKeys';

/** The data and connections of one signed-in user. */
export interface Workspace {
  /** Differs between users, servers and scopes. */
  id: string;
  api: ApiClient;
  cache: ServerCache;
  files: ServerFiles;
  queue: ChangeQueue;
  connection: ConnectionManager;
  pushGateway: PushGateway;
  /** Resets the changes' attempts and sends them, looking for the server first if it was unreachable. */
  retryChanges(ids: string[]): void;
  /** Removes cached records and files, never the queue or its sync errors. */
  clearCache(): Promise<void>;
  close(): void;
}

export interface WorkspaceOptions {
  session: Session;
  storage: ChunkedStorage;
  device: Pick<
    DeviceServices,
    'appState' | 'connectivity' | 'createPushGateway' | 'files' | 'openSocket'
  >;
  /** Called with the user's current record on every connection. */
  onUser(user: User): void;
  onSessionEnd(reason: SessionEndReason): void;
}

/** Opens the stored queue and cache and starts syncing. Rejects if the queue is unreadable. */
export async function openWorkspace({
  session,
  storage,
  device,
  onUser,
  onSessionEnd,
}: WorkspaceOptions): Promise<Workspace> {
  const queueLocation = {
    storage,
    key: getQueueKey(session),
    formatVersion: QUEUE_FORMAT_VERSION,
  };
  const persistedQueue = await openPersistedStore(
    queueLocation,
    queueReducer,
    await readStoredState(queueLocation),
  );
  // Other users' data is never read, so a failed removal can wait for the next start.
  await Promise.allSettled([
    storage.removeByPrefix(QUEUE_KEY_PREFIX, getQueueKey(session)),
    storage.removeByPrefix(CACHE_KEY_PREFIX, getCacheKey(session)),
  ]);

  let isActive = true;
  const socketListeners = new Set<(message: Notification) => void>();
  const isOnline = (): boolean => connection.getState().isOnline;
  const api = createApiClient({ ...session, onError: handleApiError });
  const files = new ServerFiles(device.files, session);
  const cache = new ServerCache(api, files, isOnline);
  const queue = new ChangeQueue(persistedQueue, {
    api,
    canSend: isOnline,
    getServerRow: id => cache.workingSet.getRow(id),
    onRow: row => cache.updateRows([row]),
  });
  const connection: ConnectionManager = new ConnectionManager({
    session,
    device,
    async probeServer() {
      const { data: user } = await getCurrentUser({ client: api });
      if (isActive) {
        onUser(user);
      }
    },
    catchUp: () => cache.refresh(),
    onLiveEnd: () => cache.workingSet.markSynced(),
    onMessage(message) {
      cache.handleMessage(message);
      if (message.type === 'notification') {
        socketListeners.forEach(listener => listener(message.notification));
      }
    },
  });

  function handleApiError(error: ApiError): void {
    if (error.code === 'unreachable') {
      connection.reportUnreachable();
    } else if (error.endsSession && isActive) {
      isActive = false;
      connection.stop();
      onSessionEnd(error.code === 'no_access' ? 'noAccess' : 'expired');
    }
  }

  const persistedCache = await persistQueryCache({
    queryClient: cache.queryClient,
    storage,
    key: getCacheKey(session),
    beforeSave() {
      cache.evict();
      const rows = queue.getUnsavedRows();
      return () => queue.releaseRows(rows);
    },
  });
  cache.workingSet.update({ rows: queue.getUnsavedRows(), removedIds: [] });
  if (!persistedCache.wasRestored) {
    // Any files were fetched by another user or with another scope.
    await Promise.allSettled([removeCachedFiles(device.files)]);
  }

  const pushGateway = device.createPushGateway(listener => {
    socketListeners.add(listener);
    return () => socketListeners.delete(listener);
  });
  // Without a registration there are no alerts, but the inbox still fills.
  pushGateway.register(session.token).catch(() => {});

  connection.start();
  const subscriptions = [
    connection.subscribe(() => queue.resumeSending()),
    pushGateway.onMessage(message => cache.addNotification(message)),
    device.appState.subscribe(isForeground => {
      if (!isForeground) {
        // The system may end the app at any moment from now on.
        queue.sendNow();
        persistedCache.save().catch(() => {});
      }
    }),
  ];

  return {
    id: getCacheKey(session),
    api,
    cache,
    files,
    queue,
    connection,
    pushGateway,
    retryChanges(ids) {
      queue.retry(ids);
      if (!isOnline()) {
        connection.reconnect();
      }
    },
    async clearCache() {
      cache.reset();
      try {
        // The files go first, because a full disk has no room for the write.
        await removeCachedFiles(device.files);
        await persistedCache.save();
      } finally {
        connection.reconnect();
      }
    },
    close() {
      isActive = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      connection.stop();
      queue.close();
      persistedCache.close();
      cache.close();
      files.close();
    },
  };
}
