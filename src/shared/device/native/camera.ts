import { Linking } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../types';
import ScannerView from './ScannerView';

export const camera: Camera = {
  ScannerView,
  async requestPermission() {
    // Android reports `denied` before the first prompt too, so the status cannot be checked first.
    if ((await VisionCamera.requestCameraPermission()) === 'granted') {
      return 'granted';
    }
    return VisionCamera.getCameraPermissionStatus() === 'not-determined'
      ? 'denied'
      : 'blocked';
  },
  hasPermission: () => VisionCamera.getCameraPermissionStatus() === 'granted',
  openSystemSettings: () => Linking.openSettings(),
};
