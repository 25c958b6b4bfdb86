import { QueryObserver } from '@tanstack/react-query';
import { buildWorkingSet } from '../../../../dev/fakeServer';
import { waitUntil } from '../../../../dev/stack/waitUntil';
import { SyncTestContext } from '../../../../dev/testing/SyncTestContext';
import { getProductQuery } from '../cache/queries';
import { findProduct } from '../findProduct';

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

test("another client's change arrives on the socket", async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();

  context.workshop.writeFromOtherPhone(id, { type: 'pause' });
  await waitUntil('the update', () => phone.getShownRow(id).rowVersion === 2);

  expect(phone.getShownRow(id).job.status).toBe('paused');
});

test('a form submitted while the server restarts shows once', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  context.server.dropConnections();
  const form = context.workshop.submitForm(id);

  await waitUntil(
    'the catch-up',
    () => phone.getShownRow(id).job.pendingFormId,
  );
  await phone.waitUntilLive();
  phone.push.emitJobCompleted(context.workshop.notifications[0]);

  const notifications = phone.workspace.cache.queryClient.getQueryData([
    'notifications',
  ]);
  expect(notifications).toMatchObject([{ formId: form.id }]);
});

test('an update that arrives during a catch-up outlasts the older snapshot', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  const snapshot = buildWorkingSet([context.workshop.getRow(id)]);
  context.server.setRoute('GET /working-set', async () => {
    context.workshop.writeFromOtherPhone(id, { type: 'pause' });
    await waitUntil('the update', () => phone.getShownRow(id).rowVersion === 2);
    return snapshot;
  });

  phone.workspace.connection.reconnect();
  await phone.waitUntilLive();

  expect(phone.getShownRow(id).job.status).toBe('paused');
});

test('the socket closes in the background and catches up in the foreground', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  phone.appState.set(false);
  await waitUntil(
    'the socket to close',
    () => context.server.socketCount === 0,
  );
  context.workshop.writeFromOtherPhone(id, { type: 'pause' });

  phone.appState.set(true);
  await phone.waitUntilLive();

  expect(phone.getShownRow(id).job.status).toBe('paused');
});

test('a network link that cannot reach the server counts as offline', async () => {
  const phone = await context.startPhone();
  const { connection } = phone.workspace;

  context.server.stop();
  await waitUntil('offline', () => !connection.getState().isOnline);

  expect(connection.getState().isLive).toBe(false);
});

test('a failed push registration blocks nothing', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();
  phone.push.failsRegistration = true;
  await phone.restart();
  await phone.waitUntilLive();

  await phone.enqueueAction(id, { type: 'pause' });
  await phone.waitUntilQueueIsEmpty();

  expect(context.listWrittenActions()).toEqual(['pause']);
});

test('forms and photos that await review are fetched ahead', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startPhone();

  const form = context.workshop.submitForm(id, { photoKeys: ['front'] });
  await waitUntil('both photo sizes', () => phone.files.filesByPath.size === 2);

  expect(
    phone.workspace.cache.queryClient.getQueryData(['form', form.id]).form,
  ).toEqual(form);
});

test.each([
  ['an unknown ID is not found', true, 'notFound'],
  ['an unknown ID is not available offline', false, 'unavailableOffline'],
])('%s', async (_name, isOnline, outcome) => {
  const phone = await context.startPhone();
  phone.connectivity.set(isOnline);

  expect(await findProduct(phone.workspace, 'XX-1')).toMatchObject({ outcome });
});

test('a product that the phone never showed is found offline, however it is typed', async () => {
  const row = context.addUnassignedProduct();
  const phone = await context.startOfflinePhone();

  const lookup = await findProduct(
    phone.workspace,
    ' ' + row.id.toLowerCase() + '\n',
  );

  expect(lookup).toMatchObject({ outcome: 'found', row });
});

describe('a viewed product that has left the working set', () => {
  async function startPhoneAfterRemoval() {
    const row = context.addUnassignedProduct();
    const phone = await context.startPhone();
    const { api, cache, connection } = phone.workspace;
    await cache.queryClient.fetchQuery(getProductQuery(api, row.id));
    context.workshop.rows.delete(row.id);
    connection.reconnect();
    await phone.waitUntilLive();
    return { phone, row };
  }

  test('is looked up on the server', async () => {
    const { phone, row } = await startPhoneAfterRemoval();

    expect(await findProduct(phone.workspace, row.id)).toMatchObject({
      outcome: 'notFound',
    });
  });

  test('is found in the cache if the server is unreachable', async () => {
    const { phone, row } = await startPhoneAfterRemoval();
    context.server.fault = 'networkFailure';

    expect(await findProduct(phone.workspace, row.id)).toMatchObject({ row });
  });
});

test("a proxy's page with status 200 does not replace cached data", async () => {
  const phone = await context.startPhone();
  const { cache, connection } = phone.workspace;
  context.server.setRoute('GET /staff', () => '<html>Maintenance</html>');

  connection.reconnect();
  await waitUntil('the catch-up', () => !connection.getState().isSyncing);

  expect(cache.queryClient.getQueryData(['staff'])).toEqual(
    context.workshop.staff,
  );
});

test("a change that arrives during a product's first request is in its detail", async () => {
  const row = context.addProductInProgress();
  const phone = await context.startPhone();
  const { api, cache } = phone.workspace;
  const getDetail = () => ({ row: context.workshop.getRow(row.id) });
  context.server.setRoute('GET /product', async () => {
    const detail = getDetail();
    context.server.setRoute('GET /product', getDetail);
    context.workshop.writeFromOtherPhone(row.id, { type: 'pause' });
    await waitUntil('the row', () => phone.getShownRow(row.id).rowVersion > 1);
    return detail;
  });
  const observer = new QueryObserver(
    cache.queryClient,
    getProductQuery(api, row.id),
  );

  const unsubscribe = observer.subscribe(() => {});
  const detail = await waitUntil(
    'the detail',
    () => observer.getCurrentResult().data,
  );
  unsubscribe();

  expect(detail.row.job.status).toBe('paused');
});
