import { waitUntil } from '../../../../dev/stack/waitUntil';
import { buildUser, DEPARTMENT } from '../../../../dev/testing/factories';
import { SyncTestContext } from '../../../../dev/testing/SyncTestContext';
import { QueueWriteError } from '../queue/ChangeQueue';

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

async function startPhoneWithData() {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, { type: 'pause' });
  await phone.files.writeText('photos/front.jpg', 'photo');
  await phone.files.writeText('exports/quality.csv', 'report');
  await phone.saveCache();
  return phone;
}

async function endSessionWith(phone, status) {
  context.server.fault = status;
  phone.connectivity.set(true);
  await waitUntil(
    'sign-in',
    () => phone.manager.getState().phase === 'signedOut',
  );
  context.server.fault = null;
}

function listCachedData(phone) {
  const cacheKeys = [...phone.storage.values.keys()].filter(key =>
    key.startsWith('cache:'),
  );
  return [...cacheKeys, ...phone.files.filesByPath.keys()];
}

test('an expired session asks for sign-in and names the unsent changes', async () => {
  const phone = await startPhoneWithData();

  await endSessionWith(phone, 401);

  expect(phone.manager.getState()).toMatchObject({
    endReason: 'expired',
    previousSignIn: {
      email: context.workshop.user.email,
      unsentChangeCount: 1,
    },
  });
});

test('the queue is sent after the same user signs in again', async () => {
  const phone = await startPhoneWithData();
  await endSessionWith(phone, 401);

  await phone.signIn(context.session);
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['pause']);
});

test("a different user's sign-in clears the queue and the files", async () => {
  const phone = await startPhoneWithData();
  await endSessionWith(phone, 401);
  const firstUserId = context.workshop.user.id;
  context.workshop.user = buildUser({ email: 'omar@workshop.example' });

  await phone.signIn(context.session);

  expect(context.listWrittenActions()).toEqual([]);
  expect([...phone.storage.values.keys()].join()).not.toContain(firstUserId);
  expect(phone.files.filesByPath.size).toBe(0);
});

test('an account without access loses its cache', async () => {
  const phone = await startPhoneWithData();

  await endSessionWith(phone, 403);

  expect(phone.manager.getState().endReason).toBe('noAccess');
  expect(listCachedData(phone)).toEqual([]);
});

test('sign-out removes the token, the cache and the files', async () => {
  const phone = await startPhoneWithData();

  await phone.manager.signOut();

  expect(phone.secureStorage.values.size).toBe(0);
  expect(listCachedData(phone)).toEqual([]);
});

test('a change of role clears the cache and keeps the queue', async () => {
  const phone = await startPhoneWithData();
  const { user } = context.workshop;
  context.workshop.user = {
    ...user,
    role: 'supervisor',
    departmentId: DEPARTMENT.id,
    version: 2,
  };

  phone.connectivity.set(true);
  await waitUntil(
    'the new role',
    () => phone.manager.getState().session?.user.role === 'supervisor',
  );
  await phone.waitUntilQueueIsEmpty();

  expect(listCachedData(phone).join()).not.toMatch(/manager|photos|exports/);
  expect(context.listWrittenActions()).toEqual(['pause']);
});

test('a download that ends after sign-out leaves no file', async () => {
  const phone = await context.startPhone();
  const { files } = phone.workspace;
  context.server.setRoute('GET /photos/*', async () => {
    await phone.manager.signOut();
    return 'photo';
  });

  await Promise.allSettled([files.getPhotoUri('front', 'full')]);

  expect(listCachedData(phone)).toEqual([]);
});

test('a change made as the session ends is not reported as saved', async () => {
  const row = context.addProductInProgress();
  const phone = await context.startPhone();
  const { queue } = phone.workspace;
  await phone.manager.signOut();

  const enqueued = queue.enqueue([{ row, action: { type: 'pause' } }]);

  await expect(enqueued).rejects.toThrow(QueueWriteError);
});

test('an unreadable session leads to a sign-in that names the unsent changes', async () => {
  const phone = await startPhoneWithData();
  phone.secureStorage.values.set('session', '{"truncated');

  await phone.restart();

  expect(phone.manager.getState().previousSignIn).toEqual({
    serverUrl: context.server.url,
    email: context.workshop.user.email,
    unsentChangeCount: 1,
  });
});
