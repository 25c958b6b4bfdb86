import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE, FakeServer } from '../../../../dev/fakeServer';
import { createTestDevice, renderApp } from '../../../../dev/testing/renderApp';
import { ChunkedStorage } from '../../../shared/sync/storage/ChunkedStorage';

let server;

beforeEach(async () => {
  server = await FakeServer.start();
});

afterEach(() => server.stop());

function submitField(label, value, buttonName) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

async function renderWithoutServerAddress(allowsHttp) {
  await renderApp(server, {
    isSignedIn: false,
    config: { defaultServerUrl: null, allowsHttp },
  });
}

test('the first sign-in asks for the server address', async () => {
  await renderWithoutServerAddress(true);

  submitField('Server address', server.url, 'Continue');

  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
});

test('a release build refuses plain HTTP without sending a request', async () => {
  await renderWithoutServerAddress(false);

  submitField('Server address', server.url, 'Continue');

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a site that is not a Seamline server is refused', async () => {
  server.setRoute('GET /health', () => '<html>');
  await renderWithoutServerAddress(true);

  submitField('Server address', server.url, 'Continue');

  expect(
    await screen.findByText(/No Seamline server answered/),
  ).toBeOnTheScreen();
});

test('an unreachable server is reported and the address stays typed', async () => {
  server.fault = 'networkFailure';
  await renderApp(server, { isSignedIn: false });

  submitField('E-mail', 'nadia@workshop.example', 'Send code');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'nadia@workshop.example',
  );
});

test('six digits sign in without a tap', async () => {
  await renderApp(server, { isSignedIn: false });
  submitField('E-mail', 'nadia@workshop.example', 'Send code');

  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    FAKE_SIGN_IN_CODE,
  );

  expect(
    await screen.findByRole('heading', { name: 'Dashboard' }),
  ).toBeOnTheScreen();
});

test("signing in as someone else asks before removing another user's changes", async () => {
  const device = createTestDevice();
  const storage = new ChunkedStorage(device.keyValueStorage);
  await storage.setItem('queue:nadia', { changes: [{}, {}, {}] });
  await storage.setItem('previousSignIn', {
    serverUrl: server.url,
    email: 'nadia@workshop.example',
    queueKey: 'queue:nadia',
  });
  await renderApp(server, { isSignedIn: false, device });

  submitField('E-mail', 'omar@workshop.example', 'Send code');

  expect(
    await screen.findByText(
      'This removes 3 unsent changes made by nadia@workshop.example.',
    ),
  ).toBeOnTheScreen();
});

test('a sign-in without access removes the cache that an expired session left', async () => {
  const device = createTestDevice();
  await device.keyValueStorage.setItem('cache:earlier', '{}');
  await renderApp(server, { isSignedIn: false, device });
  submitField('E-mail', 'nadia@workshop.example', 'Send code');
  const codeField = await screen.findByLabelText('Six-digit code');
  server.fault = 403;

  fireEvent.changeText(codeField, FAKE_SIGN_IN_CODE);

  await screen.findByText('No access to the manager app');
  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
});
