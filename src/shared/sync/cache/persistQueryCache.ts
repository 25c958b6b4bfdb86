import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type QueryClient,
} from '@tanstack/react-query';
import type { ChunkedStorage } from '../storage/ChunkedStorage';
import {
  openPersistedStore,
  readStoredState,
} from '../storage/openPersistedStore';

/** Raise it when a cached type changes. A cache of another version is fetched again. */
const CACHE_FORMAT_VERSION = 1;
const MINIMUM_SAVE_DELAY_MS = 3_000;
/** Serializing blocks the JavaScript thread, so a large cache is saved less often. */
const MAXIMUM_BLOCKED_TIME_SHARE = 0.01;

type CacheState = Pick<DehydratedState, 'queries'>;

const cacheSaved = createAction<CacheState>('cache/saved');

// Not a slice: Immer would freeze every cached row.
function reduceCache(
  state: CacheState = { queries: [] },
  action: UnknownAction,
): CacheState {
  return cacheSaved.match(action) ? action.payload : state;
}

function createSnapshot(queryClient: QueryClient): CacheState {
  const { queries } = dehydrate(queryClient, {
    // The default would drop data whose latest refetch failed, as offline ones do.
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && query.meta?.retention !== 'transient',
  });
  return {
    queries: queries.map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    })),
  };
}

export interface PersistedQueryCache {
  /** False if nothing usable was stored under the key. */
  wasRestored: boolean;
  /** Writes the cache now. A failed write leaves the previous snapshot. */
  save(): Promise<void>;
  close(): void;
}

interface Options {
  queryClient: QueryClient;
  storage: ChunkedStorage;
  key: string;
  /** Returns the function to call once that snapshot is on disk. */
  beforeSave(): () => void;
}

/** Restores `queryClient` from storage and saves it after changes. An unreadable cache starts empty. */
export async function persistQueryCache({
  queryClient,
  storage,
  key,
  beforeSave,
}: Options): Promise<PersistedQueryCache> {
  const location = { storage, key, formatVersion: CACHE_FORMAT_VERSION };
  const storedState = await readStoredState(location).catch(() => undefined);
  const persisted = await openPersistedStore(
    location,
    reduceCache,
    storedState,
  );
  const { queries } = persisted.store.getState();
  hydrate(queryClient, { queries, mutations: [] });

  let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let saveDelayMs = MINIMUM_SAVE_DELAY_MS;

  async function save(): Promise<void> {
    clearTimeout(saveTimeoutId);
    saveTimeoutId = undefined;
    const startTimeMs = Date.now();
    const afterSave = beforeSave();
    persisted.store.dispatch(cacheSaved(createSnapshot(queryClient)));
    const write = persisted.flush();
    saveDelayMs = Math.max(
      MINIMUM_SAVE_DELAY_MS,
      (Date.now() - startTimeMs) / MAXIMUM_BLOCKED_TIME_SHARE,
    );
    await write;
    afterSave();
  }

  // After a failure, the next change tries again.
  const trySave = (): Promise<void> => save().catch(() => {});

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.query.meta?.retention !== 'transient'
    ) {
      saveTimeoutId ??= setTimeout(trySave, saveDelayMs);
    }
  });

  return {
    wasRestored: queries.length > 0,
    save,
    close() {
      unsubscribe();
      if (saveTimeoutId !== undefined) {
        trySave();
      }
      persisted.close();
    },
  };
}
