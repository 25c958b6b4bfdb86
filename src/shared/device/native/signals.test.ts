import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs on this stand-in for its iOS module.
jest.unmock('@react-native-community/netinfo');
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
const { appState, createConnectivity } = require('./signals');

const WIFI = { type: 'wifi', isConnected: true };
const NO_LINK = { type: 'none', isConnected: false };

function recordValues(signal) {
  const values = [];
  const unsubscribe = signal.subscribe(value => values.push(value));
  return { values, unsubscribe };
}

const emitLinkState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
const emitAppState = status =>
  AppState.addEventListener.mock.lastCall[1](status);

describe('connectivity', () => {
  async function subscribeOnWifi() {
    getCurrentState.mockResolvedValue(WIFI);
    const recording = recordValues(createConnectivity());
    await waitFor(() => expect(recording.values).toEqual([true]));
    return recording;
  }

  it('reports each change of link state once', async () => {
    const { values } = await subscribeOnWifi();
    [WIFI, NO_LINK, NO_LINK, WIFI].forEach(emitLinkState);
    expect(values).toEqual([true, false, true]);
  });

  it('counts a network without internet access as connected', async () => {
    const { values } = await subscribeOnWifi();
    emitLinkState({ ...WIFI, isInternetReachable: false });
    expect(values).toEqual([true]);
  });

  it('sends no request, at import or on a link change', async () => {
    await subscribeOnWifi();
    [NO_LINK, WIFI].forEach(emitLinkState);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('reads the link state again on return to the foreground', async () => {
    const { values } = await subscribeOnWifi();
    getCurrentState.mockResolvedValue(NO_LINK);
    emitAppState('active');
    await waitFor(() => expect(values).toEqual([true, false]));
  });

  it('reports nothing after unsubscribing', async () => {
    const { values, unsubscribe } = await subscribeOnWifi();
    unsubscribe();
    emitLinkState(NO_LINK);
    expect(values).toEqual([true]);
  });
});

describe('appState', () => {
  it('is false only in the background, not under a system prompt', () => {
    AppState.currentState = 'active';
    const { values } = recordValues(appState);
    ['inactive', 'active', 'background', 'active'].forEach(emitAppState);
    expect(values).toEqual([true, false, true]);
  });
});
