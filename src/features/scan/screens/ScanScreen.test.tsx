import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { createTestDevice, renderApp } from '../../../../dev/testing/renderApp';

let server;
let device;
let row;

beforeEach(async () => {
  server = await FakeServer.start();
  device = createTestDevice();
  row = server.workshop.saveRow(buildRow());
});

afterEach(() => server.stop());

async function openScanScreen() {
  await renderApp(server, { device });
  await screen.findByRole('button', { name: /^Unassigned: [1-9]/ });
  await pressButton('Scan');
  await screen.findByRole('heading', { name: 'Scan' });
}

async function startBatchScan() {
  await openScanScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Collect several' }));
}

function scanCodes(codes, frameCount = 1) {
  return act(async () =>
    codes.forEach(code => device.camera.scanCode(code, frameCount)),
  );
}

describe('camera', () => {
  test('runs only while the app is in the foreground', async () => {
    await openScanScreen();
    await act(async () => device.appState.set(false));
    expect(device.camera.isScanning.get()).toBe(false);
    await act(async () => device.appState.set(true));
    expect(device.camera.isScanning.get()).toBe(true);
  });

  test('stops while another screen covers it', async () => {
    await openScanScreen();
    await scanCodes([row.id]);
    await screen.findByRole('heading', { name: row.id });
    expect(device.camera.isScanning.get()).toBe(false);
  });

  test('switches the torch', async () => {
    await openScanScreen();
    await pressButton('Turn torch on');
    expect(device.camera.isTorchOn).toBe(true);
  });

  test('asks again for a denied permission', async () => {
    device.camera.permission = 'denied';
    await openScanScreen();
    await screen.findByText('Camera access is off');
    device.camera.permission = 'granted';
    await pressButton('Allow camera');
    await waitFor(() => expect(device.camera.isScanning.get()).toBe(true));
  });

  test('leads to the system settings when blocked, and starts on return without a new request', async () => {
    device.camera.permission = 'blocked';
    const requestPermission = jest.spyOn(device.camera, 'requestPermission');
    await openScanScreen();
    await pressButton('Open settings');
    expect(device.camera.settingsOpenCount).toBe(1);

    await act(async () => device.appState.set(false));
    device.camera.permission = 'granted';
    await act(async () => device.appState.set(true));

    expect(device.camera.isScanning.get()).toBe(true);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('offers manual entry and another try after a failure', async () => {
    await openScanScreen();
    act(() => device.camera.emitError());
    expect(screen.getByText('The camera is not working')).toBeOnTheScreen();
    expect(screen.getByLabelText('Product ID')).toBeOnTheScreen();
    await pressButton('Try again');
    await waitFor(() => expect(device.camera.isScanning.get()).toBe(true));
  });
});

describe('lookup', () => {
  test('asks the server once for twenty reads of an unknown code', async () => {
    await openScanScreen();
    await scanCodes(['unknown-1'], 20);
    await screen.findByText('No garment has the ID UNKNOWN-1.');
    expect(
      server.requests.filter(({ route }) => route === 'GET /product'),
    ).toHaveLength(1);
  });

  test('opens one screen for two labels in one frame', async () => {
    const otherRow = server.workshop.saveRow(buildRow());
    await openScanScreen();
    await scanCodes([row.id, otherRow.id]);
    await screen.findByRole('heading', { name: row.id });
    await pressButton('Back');
    expect(
      await screen.findByRole('heading', { name: 'Scan' }),
    ).toBeOnTheScreen();
  });

  test('does not report a server failure as a missing product', async () => {
    await openScanScreen();
    server.fault = 500;
    await scanCodes(['UNKNOWN-1']);
    expect(
      await screen.findByText('The search did not work'),
    ).toBeOnTheScreen();
  });

  test('asks for an ID when the field is blank', async () => {
    await openScanScreen();
    await pressButton('Enter ID by hand');
    fireEvent.changeText(screen.getByLabelText('Product ID'), '  ');
    await pressButton('Find garment');
    expect(screen.getByText('Enter the product ID.')).toBeOnTheScreen();
  });
});

describe('batch scan', () => {
  test('collects every label of one frame', async () => {
    const otherRow = server.workshop.saveRow(buildRow());
    await startBatchScan();
    await scanCodes([row.id, otherRow.id], 20);
    expect(screen.getByText('2 collected')).toBeOnTheScreen();
  });

  test('reports a duplicate and keeps one tag', async () => {
    await startBatchScan();
    await scanCodes([row.id]);
    await pressButton('Enter ID by hand');
    fireEvent.changeText(
      screen.getByLabelText('Product ID'),
      row.id.toLowerCase(),
    );
    await pressButton('Add');
    await screen.findByText('Already collected');
    expect(screen.getByText('1 collected')).toBeOnTheScreen();
  });

  test.each([
    ['needs review first', { job: buildJob({ status: 'completed' }) }],
    ['is already approved', { job: buildJob({ status: 'approved' }) }],
    ['is cancelled', { cancelledAt: '2027-01-04T09:00:00Z' }],
  ])('refuses a garment that %s', async (reason, fields) => {
    const { id } = server.workshop.saveRow(buildRow(fields));
    await startBatchScan();
    await scanCodes([id]);
    await screen.findByText(`${id} ${reason}.`);
    expect(screen.getByText('0 collected')).toBeOnTheScreen();
    expect(device.haptics.playedFeedback.at(-1)).toBe('error');
  });

  test('asks before it drops the collected garments', async () => {
    await startBatchScan();
    await scanCodes([row.id]);
    await pressButton('Close');
    await pressButton('Keep collecting');
    expect(await screen.findByText('1 collected')).toBeOnTheScreen();
  });
});
