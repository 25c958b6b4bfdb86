import { render, screen } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import App from '../../src/app/App';
import type { AppConfig } from '../../src/shared/session';
import { createFakeDevice, type FakeDevice } from '../fakes';
import { FAKE_TOKEN, type FakeServer } from '../fakeServer';

interface Options {
  isSignedIn?: boolean;
  device?: FakeDevice;
  config?: Partial<AppConfig>;
}

export function createTestDevice(): FakeDevice {
  return createFakeDevice({ WebSocket });
}

/** Renders the whole app against `server` and waits for the Dashboard, or for sign-in. */
export async function renderApp(
  server: FakeServer,
  { isSignedIn = true, device = createTestDevice(), config }: Options = {},
): Promise<FakeDevice> {
  if (isSignedIn) {
    const { url: serverUrl, workshop } = server;
    const session = { serverUrl, token: FAKE_TOKEN, user: workshop.user };
    await device.secureStorage.setItem('session', JSON.stringify(session));
  }
  render(
    <App
      device={device}
      config={{ defaultServerUrl: server.url, allowsHttp: true, ...config }}
    />,
  );
  await (isSignedIn
    ? screen.findByRole('heading', { name: 'Dashboard' })
    : screen.findByText('Seamline'));
  return device;
}
