import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs on these stand-ins for its native modules.
const cameraModule = {
  getCameraPermissionStatus: jest.fn(),
  requestCameraPermission: jest.fn(),
};
NativeModules.CameraView = cameraModule;
NativeModules.CameraDevices = {
  getConstants: () => ({ availableCameraDevices: [] }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { camera } = require('./camera');

describe('requestPermission', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'not-determined', 'denied'],
    ['denied', 'denied', 'blocked'],
    ['denied', 'restricted', 'blocked'],
  ])(
    'maps result %s with status %s to %s',
    async (result, status, expected) => {
      cameraModule.requestCameraPermission.mockResolvedValue(result);
      cameraModule.getCameraPermissionStatus.mockReturnValue(status);
      expect(await camera.requestPermission()).toBe(expected);
      expect(camera.hasPermission()).toBe(expected === 'granted');
    },
  );
});

describe('ScannerView', () => {
  const BACK_CAMERA = {
    id: 'back',
    position: 'back',
    hasTorch: true,
    physicalDevices: ['wide-angle-camera'],
  };

  function renderScanner(props = {}, devices = [BACK_CAMERA]) {
    DeviceEventEmitter.emit('CameraDevicesChanged', devices);
    const callbacks = { onCode: jest.fn(), onError: jest.fn() };
    render(
      <camera.ScannerView
        isActive
        isTorchOn={false}
        {...callbacks}
        {...props}
      />,
    );
    return callbacks;
  }

  const getNativeProps = () => screen.root.props;
  const emitNativeEvent = (name, nativeEvent) =>
    act(() => getNativeProps()[name]({ nativeEvent }));

  it('reports the value of each QR code and skips unreadable ones', () => {
    const { onCode } = renderScanner();
    emitNativeEvent('onCodeScanned', {
      codes: [{ type: 'qr' }, { type: 'qr', value: 'SU-1' }],
    });
    expect(getNativeProps().codeScannerOptions.codeTypes).toEqual(['qr']);
    expect(onCode.mock.calls).toEqual([['SU-1']]);
  });

  it('stops the camera, the torch and late frames while inactive', () => {
    const { onCode } = renderScanner({ isActive: false, isTorchOn: true });
    emitNativeEvent('onCodeScanned', { codes: [{ value: 'SU-1' }] });
    expect(getNativeProps()).toMatchObject({ isActive: false, torch: 'off' });
    expect(onCode).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'on'],
    [false, 'off'],
  ])('with hasTorch %s sets a requested torch to %s', (hasTorch, expected) => {
    renderScanner({ isTorchOn: true }, [{ ...BACK_CAMERA, hasTorch }]);
    expect(getNativeProps().torch).toBe(expected);
  });

  it('reports a device without a back camera', () => {
    expect(renderScanner({}, []).onError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['device/fatal-error', 1],
    ['session/recoverable-error', 0],
  ])('reports the error %s %d times', (code, callCount) => {
    const { onError } = renderScanner();
    emitNativeEvent('onError', { code, message: 'Camera error' });
    expect(onError).toHaveBeenCalledTimes(callCount);
  });
});
