import { screen } from '@testing-library/react-native';
import { FakeServer, HttpError } from '../../../../dev/fakeServer';
import { buildUser, DEPARTMENT } from '../../../../dev/testing/factories';
import { buildOrder } from '../../../../dev/testing/orderFactories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

let server: FakeServer;

beforeEach(async () => {
  server = await FakeServer.start();
});

afterEach(() => server.stop());

function serveOrders(orders) {
  server.setRoute('GET /orders', () => ({ orders, nextCursor: null }));
}

async function openOrders() {
  await renderApp(server);
  await pressButton('Menu');
  await pressButton('Orders');
}

test('a supervisor without orders is told when they appear, and cannot create one', async () => {
  server.workshop.user = buildUser({
    role: 'supervisor',
    departmentId: DEPARTMENT.id,
  });
  serveOrders([]);

  await openOrders();

  expect(await screen.findByText(/work for your department/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});

test('a failed load offers Retry', async () => {
  server.setRoute('GET /orders', () => {
    throw new HttpError(500, 'internal_error');
  });
  await openOrders();
  await screen.findByText(/The server ran into a problem/);
  serveOrders([buildOrder()]);

  await pressButton('Retry');

  expect(await screen.findByText('Hotel Marlow')).toBeVisible();
});

test('a listed order that has left the scope shows an error instead of its cached figures', async () => {
  serveOrders([buildOrder()]);
  server.setRoute('GET /orders/*', () => {
    throw new HttpError(404, 'not_found');
  });
  await openOrders();

  await pressButton(/Hotel Marlow/);

  expect(await screen.findByText(/outside your department/)).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Order 2041' })).toBeNull();
});
