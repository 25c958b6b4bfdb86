import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { ChunkedStorage } from './ChunkedStorage';

const WRITE_THROTTLE_MS = 100;

export interface PersistedStore<State> {
  store: Store<State>;
  /** Resolves when the current state is on disk, and rejects if it could not be written. */
  flush(): Promise<void>;
  /** Starts the last write. Later changes stay in memory, and `flush` rejects. */
  close(): void;
}

export interface StoreLocation {
  storage: ChunkedStorage;
  key: string;
  formatVersion: number;
}

/** Resolves with undefined if nothing is stored. Rejects if it is unreadable or has another format version. */
export async function readStoredState({
  storage,
  key,
  formatVersion,
}: StoreLocation): Promise<PersistedState> {
  const state = ((await storage.getItem(key)) ?? undefined) as PersistedState;
  if (state && state._persist.version !== formatVersion) {
    throw new Error(
      `key=${key} has format version ${state._persist.version}, expected ${formatVersion}`,
    );
  }
  return state;
}

/** The caller reads `storedState`, because redux-persist would overwrite it after a failed read. */
export async function openPersistedStore<State extends object>(
  { storage, key, formatVersion }: StoreLocation,
  reducer: Reducer<State>,
  storedState: PersistedState,
): Promise<PersistedStore<State>> {
  // `persistor.flush()` resolves even if the write failed, so the write is tracked here.
  let lastWrite = Promise.resolve();
  const store = configureStore({
    reducer: persistReducer(
      {
        key,
        keyPrefix: '',
        version: formatVersion,
        serialize: false,
        timeout: 0,
        throttle: WRITE_THROTTLE_MS,
        getStoredState: async () => storedState,
        storage: {
          getItem: () => storage.getItem(key),
          removeItem: () => storage.removeItem(key),
          setItem: (_key, state) => (lastWrite = storage.setItem(key, state)),
        },
      },
      reducer,
    ),
    // The default checks walk the whole state on every action in debug builds.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created: Persistor = persistStore(store, null, () =>
      resolve(created),
    );
  });

  let isClosed = false;
  return {
    store,
    async flush() {
      if (isClosed) {
        throw new Error(`The store of key=${key} is closed`);
      }
      persistor.flush();
      await lastWrite;
    },
    close() {
      isClosed = true;
      persistor.flush();
      persistor.pause();
    },
  };
}
