import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import type { DeviceSignal } from '../types';

type Listener = (value: boolean) => void;

function skipRepeatedValues(listener: Listener): Listener {
  let lastValue: boolean | undefined;
  return value => {
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  };
}

export const appState: DeviceSignal = {
  subscribe(listener) {
    const reportValue = skipRepeatedValues(listener);
    // iOS is `inactive` under a permission prompt or Control Center, with the app still on screen.
    const reportStatus = (status: AppStateStatus) =>
      reportValue(status !== 'background');
    const subscription = AppState.addEventListener('change', reportStatus);
    reportStatus(AppState.currentState);
    return () => subscription.remove();
  },
};

export function createConnectivity(): DeviceSignal {
  // NetInfo's default is to poll a Google address. The app probes only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      const reportValue = skipRepeatedValues(listener);
      // An unknown link state (null) counts as connected, so that requests are attempted.
      const unsubscribe = NetInfo.addEventListener(state =>
        reportValue(state.isConnected !== false),
      );
      // iOS delivers no network events to an app in the background.
      const subscription = AppState.addEventListener('change', status => {
        if (status === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
