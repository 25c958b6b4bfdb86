import type { DeviceServices } from '../../src/shared/device/types';
import { FakeCamera } from './FakeCamera';
import { FakeFileCache } from './FakeFileCache';
import { FakeHaptics } from './FakeHaptics';
import { FakePush } from './FakePush';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSignal } from './FakeSignal';
import { FakeStorage } from './FakeStorage';
import { openFakeSocket, type WebSocketConstructor } from './openFakeSocket';

/** `DeviceServices` whose members also expose their test controls. */
export interface FakeDevice extends DeviceServices {
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  connectivity: FakeSignal;
  appState: FakeSignal;
  camera: FakeCamera;
  files: FakeFileCache;
  shareSheet: FakeShareSheet;
  haptics: FakeHaptics;
  /** Drives the gateways of `createPushGateway`. */
  push: FakePush;
}

export interface FakeDeviceOverrides extends Partial<FakeDevice> {
  /** The constructor behind `openSocket`. In Node, pass the `ws` package's. */
  WebSocket?: WebSocketConstructor;
}

export function createFakeDevice({
  WebSocket: WebSocketClass,
  connectivity = new FakeSignal(),
  push = new FakePush(),
  ...overrides
}: FakeDeviceOverrides = {}): FakeDevice {
  return {
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    connectivity,
    appState: new FakeSignal(),
    camera: new FakeCamera(),
    files: new FakeFileCache(),
    shareSheet: new FakeShareSheet(),
    haptics: new FakeHaptics(),
    DatePicker: () => null,
    push,
    createPushGateway: push.createGateway,
    openSocket: url => openFakeSocket(url, connectivity, WebSocketClass),
    ...overrides,
  };
}
