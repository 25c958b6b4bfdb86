import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

let server;
let row;

beforeEach(async () => {
  server = await FakeServer.start();
  row = server.workshop.saveRow(buildRow({ job: buildJob() }));
});

afterEach(() => server.stop());

async function pressLastButton(name) {
  fireEvent.press(
    (await screen.findAllByRole('button', { name, disabled: false })).at(-1),
  );
}

async function openProductOffline() {
  const device = await renderApp(server);
  await screen.findByText(/Last synced/);
  act(() => device.connectivity.set(false));
  await pressLastButton('Jobs');
  await pressLastButton(new RegExp(row.id));
  return device;
}

async function openSettingsWithQueuedPause() {
  const device = await openProductOffline();
  await pressLastButton('Pause');
  await screen.findByText(`${row.id} paused`);
  await pressLastButton('Back');
  await pressLastButton('Back');
  await pressLastButton('Menu');
  await pressLastButton('Settings');
  await screen.findByText('1 change waiting');
  return device;
}

test('Settings names the user, the role and the server', async () => {
  await renderApp(server);

  await pressLastButton('Menu');
  await pressLastButton('Settings');

  expect(await screen.findByText('nadia@workshop.example')).toBeOnTheScreen();
  expect(screen.getByText('Manager')).toBeOnTheScreen();
  expect(screen.getByText(server.url)).toBeOnTheScreen();
});

test('a queued change is listed with its state', async () => {
  await openSettingsWithQueuedPause();

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

test('sign-out with queued changes asks first and names their count', async () => {
  await openSettingsWithQueuedPause();

  await pressLastButton('Sign out');

  expect(
    await screen.findByText('Sign out with 1 unsent change?'),
  ).toBeOnTheScreen();
});

test('clearing the cache leaves the queue', async () => {
  await openSettingsWithQueuedPause();

  await pressLastButton(/Clear cache/);
  await screen.findByText('Clear the cache?');
  await pressLastButton('Clear cache');

  expect(await screen.findByText('Cache cleared')).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('the user is told when a change cannot be written', async () => {
  const device = await openProductOffline();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  device.keyValueStorage.failsWrites = true;

  await pressLastButton('Pause');

  expect(await screen.findByText(/The change was not saved/)).toBeOnTheScreen();
  device.keyValueStorage.failsWrites = false;
  consoleError.mockRestore();
});
