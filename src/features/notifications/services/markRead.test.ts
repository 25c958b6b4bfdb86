import { waitUntil } from '../../../../dev/stack/waitUntil';
import { SyncTestContext } from '../../../../dev/testing/SyncTestContext';
import { markRead } from './markRead';

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

test('a notification read offline stays read and reaches the server', async () => {
  context.workshop.submitForm(context.addProductInProgress().id);
  const phone = await context.startPhone();
  const { cache, connection } = phone.workspace;
  context.server.fault = 'networkFailure';
  markRead(phone.workspace, [context.workshop.notifications[0].id]);
  await waitUntil('offline', () => !connection.getState().isOnline);

  context.server.fault = null;
  await phone.waitUntilLive();

  expect(cache.queryClient.getQueryData(['notifications'])).toMatchObject([
    { read: true },
  ]);
  await waitUntil(
    'the read mark',
    () => context.workshop.notifications[0].read,
  );
});
