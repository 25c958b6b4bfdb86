import { waitUntil } from '../../../../dev/stack/waitUntil';
import {
  ASSIGN,
  REASSIGN,
  SyncTestContext,
} from '../../../../dev/testing/SyncTestContext';
import { QueueWriteError } from '../queue/ChangeQueue';

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

test('assign, pause and resume from one offline stretch all land in order', async () => {
  const { id } = context.addUnassignedProduct();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, ASSIGN);
  await phone.enqueueAction(id, { type: 'pause' });
  await phone.enqueueAction(id, { type: 'resume' });

  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['assign', 'pause', 'resume']);
  expect(phone.queueState.syncErrors).toEqual([]);
});

test('an offline change shows at once and stays out of the cache', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();

  await phone.enqueueAction(id, { type: 'pause' });

  expect(phone.getShownRow(id).job.status).toBe('paused');
  expect(phone.workspace.cache.workingSet.getRow(id).job.status).toBe(
    'in_progress',
  );
});

test('changes queued before the app is killed are sent after the restart', async () => {
  const { id } = context.addUnassignedProduct();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, ASSIGN);
  await phone.enqueueAction(id, { type: 'pause' });

  await phone.restart();
  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['assign', 'pause']);
});

test('a change whose response is lost after the commit is applied once', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  context.server.fault = 'dropResponse';
  await phone.enqueueAction(id, { type: 'pause' });
  await waitUntil(
    'offline',
    () => !phone.workspace.connection.getState().isOnline,
  );

  context.server.fault = null;
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['pause']);
  expect(phone.queueState.syncErrors).toEqual([]);
});

test('an unreachable server counts no attempt', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  context.server.fault = 'networkFailure';

  await phone.enqueueAction(id, { type: 'pause' });
  await waitUntil(
    'offline',
    () => !phone.workspace.connection.getState().isOnline,
  );

  expect(phone.queueState.changes).toMatchObject([{ attempts: 0 }]);
});

test('a repeated tap queues one change', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();

  await Promise.all([
    phone.enqueueAction(id, { type: 'pause' }),
    phone.enqueueAction(id, { type: 'pause' }),
  ]);

  expect(phone.queueState.changes).toHaveLength(1);
});

test('a change is not sent before it is on disk', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  const resumeStorage = phone.storage.suspend();

  const enqueued = phone.enqueueAction(id, { type: 'pause' });
  phone.workspace.connection.reconnect();
  await phone.waitUntilLive();
  expect(context.listWrittenActions()).toEqual([]);

  resumeStorage();
  await enqueued;
  await phone.waitUntilQueueIsEmpty();
  expect(context.listWrittenActions()).toEqual(['pause']);
});

test('a change that cannot be written is refused and not shown', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  phone.storage.failsWrites = true;

  await expect(phone.enqueueAction(id, REASSIGN)).rejects.toThrow(
    QueueWriteError,
  );

  expect(phone.queueState.changes).toEqual([]);
  phone.storage.failsWrites = false;
  consoleError.mockRestore();
});

describe('with an undo window', () => {
  const UNDO_WINDOW_MS = 60_000;

  test('undo removes the change from the stored queue', async () => {
    const { id } = context.addProductInProgress();
    const phone = await context.startPhone();
    const change = await phone.enqueueAction(
      id,
      { type: 'pause' },
      UNDO_WINDOW_MS,
    );

    expect(await phone.workspace.queue.undo(change.id)).toBe(true);

    await phone.restart();
    expect(phone.queueState.changes).toEqual([]);
    expect(context.listWrittenActions()).toEqual([]);
  });

  test('the change is sent at once when the app goes to the background', async () => {
    const { id } = context.addProductInProgress();
    const phone = await context.startPhone();
    await phone.enqueueAction(id, { type: 'pause' }, UNDO_WINDOW_MS);

    phone.appState.set(false);
    await phone.waitUntilQueueIsEmpty();

    expect(context.listWrittenActions()).toEqual(['pause']);
  });

  test('the change survives a kill during the window', async () => {
    const { id } = context.addProductInProgress();
    const phone = await context.startPhone();
    await phone.enqueueAction(id, { type: 'pause' }, UNDO_WINDOW_MS);

    await phone.restart();
    await phone.waitUntilQueueIsEmpty();

    expect(context.listWrittenActions()).toEqual(['pause']);
  });

  test('undo is refused after the window', async () => {
    const { id } = context.addProductInProgress();
    const phone = await context.startOfflinePhone();
    const change = await phone.enqueueAction(
      id,
      { type: 'pause' },
      UNDO_WINDOW_MS,
    );

    phone.appState.set(false);

    expect(await phone.workspace.queue.undo(change.id)).toBe(false);
  });
});

test('an action applies to a row that is newer than the working set', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  const row = context.workshop.writeFromOtherPhone(id, { type: 'pause' });

  await phone.workspace.queue.enqueue([{ row, action: { type: 'resume' } }]);
  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['pause', 'resume']);
});

test('a pending change stays out of the cache when its product has left the working set', async () => {
  const { id } = context.addUnassignedProduct();
  const phone = await context.startOfflinePhone();
  const { cache, queue } = phone.workspace;
  await phone.enqueueAction(id, ASSIGN);
  const row = phone.getShownRow(id);
  cache.updateRows([], [id]);

  await queue.enqueue([{ row, action: { type: 'pause' } }]);

  expect(cache.workingSet.getRow(id)).toBeUndefined();
  expect(phone.queueState.changes).toHaveLength(2);
});
