import { waitUntil } from '../../../../dev/stack/waitUntil';
import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { SyncTestContext } from '../../../../dev/testing/SyncTestContext';
import { MAXIMUM_RECENT_QUERY_COUNT } from '../cache/evictQueries';
import { getProductQuery } from '../cache/queries';
import { MAXIMUM_PHOTO_CACHE_BYTES } from '../cache/ServerFiles';
import { ChunkedStorage } from '../storage/ChunkedStorage';
import { getQueueKey } from '../storage/storageKeys';

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

async function startPhoneWithQueuedChange() {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, { type: 'pause' });
  await phone.saveCache();
  return phone;
}

function corruptValues(storage, keyPrefix) {
  for (const key of storage.values.keys()) {
    if (key.startsWith(keyPrefix)) {
      storage.values.set(key, '{"truncated');
    }
  }
}

test('5,000 cached jobs and 3 queued changes survive a restart on storage that refuses values over 2 MB', async () => {
  const rows = Array.from({ length: 5000 }, () =>
    buildRow({ job: buildJob() }),
  );
  rows.forEach(row => context.workshop.saveRow(row));
  const phone = await context.startOfflinePhone();
  for (const row of rows.slice(0, 3)) {
    await phone.enqueueAction(row.id, { type: 'pause' });
  }
  await phone.saveCache();

  await phone.restart();

  expect(JSON.stringify(rows).length).toBeGreaterThan(2 * 1024 * 1024);
  expect(phone.workspace.cache.workingSet.getRows()).toEqual(rows);
  expect(phone.queueState.changes).toHaveLength(3);
});

test('a corrupt cache does not cost the queue', async () => {
  const phone = await startPhoneWithQueuedChange();

  await phone.restart(storage => corruptValues(storage, 'cache:'));

  expect(phone.queueState.changes).toHaveLength(1);
});

test('a failed cache read does not cost the queue', async () => {
  const phone = await startPhoneWithQueuedChange();

  await phone.restart(storage => {
    storage.failsReads = key => key.startsWith('cache:');
  });

  expect(phone.queueState.changes).toHaveLength(1);
});

test('a failed queue read overwrites nothing', async () => {
  const phone = await startPhoneWithQueuedChange();
  await phone.restart(storage => {
    storage.failsReads = key => key.startsWith('queue:');
  });
  expect(phone.manager.getState().phase).toBe('storageFailed');

  await phone.restart();

  expect(phone.queueState.changes).toHaveLength(1);
});

test('a corrupt queue is removed only on request', async () => {
  const phone = await startPhoneWithQueuedChange();
  await phone.restart(storage => corruptValues(storage, 'queue:'));
  expect(phone.manager.getState().phase).toBe('storageFailed');

  await phone.manager.discardUnreadableQueue();

  expect(phone.queueState.changes).toEqual([]);
});

describe('the stored queue format', () => {
  const change = {
    id: '7d3c1b52-6f0e-4a57-9d57-0c1f4f6a2b11',
    collection: 'jobs',
    docId: '1f0b7c0e-3a43-4e0b-8a55-5d2f3f1c9e22',
    productId: 'SU-2041-03',
    patch: { type: 'pause', reason: 'machine_fault' },
    baseVersion: 3,
    createdAt: '2027-01-10T08:00:00.000Z',
    attempts: 0,
    lastError: null,
  };

  async function restartWithStoredQueue(version) {
    const phone = await context.startOfflinePhone();
    const key = getQueueKey(context.session);
    const state = {
      changes: [change],
      syncErrors: [],
      _persist: { version, rehydrated: true },
    };
    await phone.restart(({ values }) => {
      values.set(key, JSON.stringify({ chunkKeys: [key + '#0'] }));
      values.set(key + '#0', JSON.stringify(state));
    });
    return phone;
  }

  test('version 1 opens whole', async () => {
    const phone = await restartWithStoredQueue(1);

    expect(phone.queueState.changes).toEqual([change]);
  });

  test('an unknown version is not opened', async () => {
    const phone = await restartWithStoredQueue(99);

    expect(phone.manager.getState().phase).toBe('storageFailed');
  });
});

test('data whose refetch failed is still stored', async () => {
  const { id } = context.addUnassignedProduct();
  const phone = await context.startPhone();
  const query = getProductQuery(phone.workspace.api, id);
  await phone.workspace.cache.queryClient.fetchQuery(query);
  context.server.fault = 'networkFailure';
  await phone.workspace.cache.queryClient.prefetchQuery(query);
  await phone.saveCache();

  await phone.restart();

  expect(
    phone.workspace.cache.queryClient.getQueryData(query.queryKey).row.id,
  ).toBe(id);
});

test('clearing the cache keeps the queue', async () => {
  const phone = await startPhoneWithQueuedChange();

  await phone.workspace.clearCache();
  await phone.restart();

  expect(phone.workspace.cache.workingSet.getRows()).toEqual([]);
  expect(phone.queueState.changes).toHaveLength(1);
});

test('the cache keeps a bounded number of viewed records besides the working set', async () => {
  context.addUnassignedProduct();
  const phone = await context.startOfflinePhone();
  for (let index = 0; index < MAXIMUM_RECENT_QUERY_COUNT + 20; index += 1) {
    phone.workspace.cache.queryClient.setQueryData(['product', index], {});
  }

  await phone.saveCache();
  await phone.restart();

  const { queryClient, workingSet } = phone.workspace.cache;
  expect(queryClient.getQueriesData({ queryKey: ['product'] })).toHaveLength(
    MAXIMUM_RECENT_QUERY_COUNT,
  );
  expect(workingSet.getRows()).toHaveLength(1);
});

test('the photo cache drops its oldest photos beyond its size', async () => {
  const phone = await context.startPhone();
  const content = { byteLength: MAXIMUM_PHOTO_CACHE_BYTES / 2 };
  [3, 1, 2].forEach(modifiedAtMs =>
    phone.files.filesByPath.set('photos/' + modifiedAtMs, {
      content,
      modifiedAtMs,
    }),
  );

  phone.workspace.connection.reconnect();
  await waitUntil('the eviction', () => phone.files.filesByPath.size === 2);

  expect([...phone.files.filesByPath.keys()]).toEqual(['photos/3', 'photos/2']);
});

describe('after a change is accepted and before the cache is written', () => {
  async function startPhoneWithAcceptedChange() {
    const { id } = context.addProductInProgress();
    const phone = await context.startPhone();
    await phone.saveCache();
    phone.storage.failsWrites = key => key.startsWith('cache:');
    await phone.enqueueAction(id, { type: 'pause' });
    await waitUntil('the stored dequeue', async () => {
      const queue = await readStoredQueue(phone);
      return queue.changes.length === 0;
    });
    phone.connectivity.set(false);
    phone.storage.failsWrites = false;
    return { phone, id };
  }

  function readStoredQueue(phone) {
    return new ChunkedStorage(phone.storage)
      .getItem(getQueueKey(context.session))
      .catch(() => readStoredQueue(phone));
  }

  test('a kill does not bring back the earlier state', async () => {
    const { phone, id } = await startPhoneWithAcceptedChange();

    await phone.restart();

    expect(phone.getShownRow(id).job.status).toBe('paused');
  });

  test('the cache write removes the row from the queue', async () => {
    const { phone } = await startPhoneWithAcceptedChange();

    await phone.saveCache();

    expect(phone.queueState.unsavedRows).toEqual([]);
  });

  test('sign-out leaves no record on disk', async () => {
    const { phone, id } = await startPhoneWithAcceptedChange();

    await phone.manager.signOut();

    await expect(
      waitUntil(
        'the last queue write',
        () => ![...phone.storage.values.values()].join().includes(id),
      ),
    ).resolves.toBe(true);
  });
});

test('the working set is fetched again even if clearing the cache fails', async () => {
  const row = context.addUnassignedProduct();
  const phone = await context.startPhone();
  jest.spyOn(phone.files, 'remove').mockRejectedValue(new Error('EIO'));

  await expect(phone.workspace.clearCache()).rejects.toThrow('EIO');
  await phone.waitUntilLive();

  expect(phone.workspace.cache.workingSet.getRows()).toEqual([row]);
});

test('a failed removal of a corrupt queue offers the choice again', async () => {
  const phone = await startPhoneWithQueuedChange();
  await phone.restart(storage => corruptValues(storage, 'queue:'));
  phone.storage.failsWrites = true;

  await phone.manager.discardUnreadableQueue();

  expect(phone.manager.getState().phase).toBe('storageFailed');
});
