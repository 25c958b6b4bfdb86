import { render } from '@testing-library/react-native';
import { createFakeDevice, MAX_VALUE_BYTES } from '.';

test('storage measures its size limit in UTF-8 bytes', async () => {
  const { keyValueStorage } = createFakeDevice();
  const value = 'é'.repeat(MAX_VALUE_BYTES / 2);

  await keyValueStorage.setItem('key', value);

  await expect(keyValueStorage.setItem('key', `${value}a`)).rejects.toThrow();
});

test('the scanner reports codes only while its view is active', () => {
  const { camera } = createFakeDevice();
  const props = { isTorchOn: false, onCode: jest.fn(), onError: jest.fn() };
  const view = render(<camera.ScannerView {...props} isActive />);

  camera.scanCode('SH-1', 2);
  view.rerender(<camera.ScannerView {...props} isActive={false} />);
  camera.scanCode('SH-2');

  expect(props.onCode.mock.calls).toEqual([['SH-1'], ['SH-1']]);
});

test('a socket opened without connectivity closes abnormally', async () => {
  const device = createFakeDevice();
  device.connectivity.set(false);

  const socket = device.openSocket('ws://127.0.0.1/ws');

  await expect(
    new Promise(resolve => (socket.onclose = resolve)),
  ).resolves.toEqual({ code: 1006 });
});

test('the push gateway delivers a job_completed message on demand', () => {
  const device = createFakeDevice();
  const handler = jest.fn();
  device.createPushGateway(() => () => {}).onMessage(handler);

  const notification = device.push.emitJobCompleted({ productId: 'JK-7' });

  expect(handler).toHaveBeenCalledWith(notification);
});
