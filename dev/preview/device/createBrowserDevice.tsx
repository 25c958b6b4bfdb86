import type {
  DeviceServices,
  ScannerViewProps,
  SharedFile,
} from '../../../src/shared/device/types';
import {
  FakeCamera,
  FakeHaptics,
  FakePush,
  FakeSignal,
  openFakeSocket,
} from '../../fakes';
import { readCacheManifest } from '../../testing/readCacheManifest';
import {
  getOfflineCookieName,
  type PhoneControls,
  type PhoneSettings,
} from '../protocol';
import BrowserDatePicker from './BrowserDatePicker';
import { createBrowserFileCache } from './createBrowserFileCache';
import { createBrowserStorage } from './createBrowserStorage';
import { installTextScaling, setFontScale } from './textScaling';

const SETTINGS_KEY = 'phone-settings';

function loadSettings(): PhoneSettings {
  return {
    networkMode: 'online',
    cameraPermission: 'granted',
    failsPushRegistration: false,
    textSizePercent: '100',
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };
}

async function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export function createBrowserDevice(): {
  device: DeviceServices;
  controls: PhoneControls;
} {
  const connectivity = new FakeSignal();
  const serverReachability = new FakeSignal();
  const appState = new FakeSignal(!document.hidden);
  const keyValueStorage = createBrowserStorage('key-value-storage');
  const camera = new FakeCamera();
  const push = new FakePush();

  function applySettings(): void {
    const settings = loadSettings();
    const networkMode = navigator.onLine ? settings.networkMode : 'airplane';
    const isOnline = networkMode === 'online';
    // The preview's server drops the connection of an API request that has this cookie.
    document.cookie = `${getOfflineCookieName(location.port)}=1; path=/; max-age=${isOnline ? 0 : 86_400}`;
    serverReachability.set(isOnline);
    connectivity.set(networkMode !== 'airplane');
    camera.permission = settings.cameraPermission;
    push.failsRegistration = settings.failsPushRegistration;
    setFontScale(Number(settings.textSizePercent) / 100);
  }

  installTextScaling();
  applySettings();
  window.addEventListener('online', applySettings);
  window.addEventListener('offline', applySettings);
  document.addEventListener('visibilitychange', () =>
    appState.set(!document.hidden),
  );

  const ScannerView = (props: ScannerViewProps) => (
    <div className="viewfinder" data-torch={props.isTorchOn}>
      <camera.ScannerView {...props} />
    </div>
  );

  return {
    device: {
      secureStorage: createBrowserStorage('secure-storage'),
      keyValueStorage,
      connectivity,
      appState,
      camera: { ...camera, ScannerView },
      files: createBrowserFileCache(),
      shareSheet: { shareFile: downloadFile },
      DatePicker: BrowserDatePicker,
      haptics: new FakeHaptics(),
      createPushGateway: push.createGateway,
      openSocket: url => openFakeSocket(url, serverReachability, WebSocket),
    },
    controls: {
      getSettings: loadSettings,
      updateSettings(changes) {
        const settings = { ...loadSettings(), ...changes };
        localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
        applySettings();
      },
      setForeground: appState.set,
      readCacheManifest: () => readCacheManifest(keyValueStorage),
      isScanning: camera.isScanning.get,
      scanCode: (code, frameCount) => camera.scanCode(code, frameCount),
      emitCameraError: () => camera.emitError(),
      emitJobCompleted: overrides => push.emitJobCompleted(overrides),
    },
  };
}
