import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceServices, Socket } from '../types';
import AndroidDatePicker from './AndroidDatePicker';
import { camera } from './camera';
import { fileCache } from './fileCache';
import { haptics } from './haptics';
import IosDatePicker from './IosDatePicker';
import { createPushGateway } from './pushGateway';
import { createSecureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { appState, createConnectivity } from './signals';

export function createNativeDevice(): DeviceServices {
  return {
    // The installation marker has its own database, so clearing app data cannot remove it.
    secureStorage: createSecureStorage(createAsyncStorage('installation')),
    keyValueStorage: createAsyncStorage('seamline'),
    connectivity: createConnectivity(),
    appState,
    camera,
    files: fileCache,
    shareSheet,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    haptics,
    createPushGateway,
    // `Socket` declares only the event fields that the app reads.
    openSocket: url => new WebSocket(url) as Socket,
  };
}
