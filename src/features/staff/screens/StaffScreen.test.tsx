import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeServer, HttpError } from '../../../../dev/fakeServer';
import { buildEmployee, buildUser } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

let server: FakeServer;
const employee = buildEmployee({ name: 'José Muñoz', skills: ['Zips'] });

beforeEach(async () => {
  server = await FakeServer.start();
  server.workshop.user = buildUser({ role: 'admin' });
  server.workshop.staff.employees = [employee];
  server.setRoute('GET /users', () => [server.workshop.user]);
  server.setRoute('PATCH /employees/*', ({ body }) => ({
    ...employee,
    ...body,
  }));
});

afterEach(() => server.stop());

async function openStaff() {
  const device = await renderApp(server);
  await pressButton('Menu');
  await pressButton('Staff & Teams');
  return device;
}

async function openEmployeeForm() {
  const device = await openStaff();
  await pressButton(/José Muñoz/);
  return device;
}

function updateEmployeeOnServer(fields) {
  server.workshop.staff.employees = [{ ...employee, ...fields }];
  server.broadcast({ type: 'staffChanged' });
}

function getPatchBodies() {
  return server.requests
    .filter(({ route }) => route.startsWith('PATCH'))
    .map(({ body }) => body);
}

test('a search finds one of 200 employees without regard to accents', async () => {
  server.workshop.staff.employees = [
    ...Array.from({ length: 199 }, (_, index) =>
      buildEmployee({ name: `Amina ${index}` }),
    ),
    employee,
  ];
  await openStaff();

  fireEvent.changeText(await screen.findByRole('searchbox'), 'munoz');

  expect(await screen.findByText('José Muñoz')).toBeVisible();
  expect(screen.queryByText(/Amina/)).toBeNull();
});

test('an untouched form follows a change made on another phone', async () => {
  await openEmployeeForm();

  updateEmployeeOnServer({ name: 'Pepe Muñoz' });

  expect(await screen.findByDisplayValue('Pepe Muñoz')).toBeVisible();
});

test('an edited form keeps its input after a concurrent change, and patches only the edited field', async () => {
  await openEmployeeForm();
  fireEvent.changeText(screen.getByLabelText('Name'), ' José  Muñoz Vega ');
  updateEmployeeOnServer({ skills: ['Hems'], isPaired: true, version: 2 });
  await screen.findByText('Paired');

  await pressButton('Save');

  await screen.findByText('José Muñoz Vega saved');
  expect(getPatchBodies()).toEqual([
    { baseVersion: 2, name: 'José Muñoz Vega' },
  ]);
});

test('a saved change shows in the list without waiting for a refetch', async () => {
  await openEmployeeForm();
  server.fault = ({ route }) => (route === 'GET /staff' ? 500 : null);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pepe Muñoz');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Pepe Muñoz/ }),
  ).toBeVisible();
});

test('a failed save shows the reason, keeps the input and can be repeated', async () => {
  await openEmployeeForm();
  server.fault = 500;
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pepe Muñoz');
  await pressButton('Save');
  await screen.findByText(/The server ran into a problem/);
  server.fault = null;

  await pressButton('Save');

  expect(await screen.findByText('Pepe Muñoz saved')).toBeOnTheScreen();
});

test('offline, a form says that saving needs a connection and keeps the input', async () => {
  const device = await openEmployeeForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pepe Muñoz');

  act(() => device.connectivity.set(false));

  expect(await screen.findByText('Saving needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByDisplayValue('Pepe Muñoz')).toBeVisible();
});

test('a failed load of the users offers Retry', async () => {
  server.setRoute('GET /users', () => {
    throw new HttpError(500, 'internal_error');
  });
  await openStaff();
  fireEvent.press(await screen.findByRole('tab', { name: 'Users' }));
  await screen.findByText(/The server ran into a problem/);
  server.setRoute('GET /users', () => [server.workshop.user]);

  await pressButton('Retry');

  expect(await screen.findByText('Nadia Haddad')).toBeVisible();
});
