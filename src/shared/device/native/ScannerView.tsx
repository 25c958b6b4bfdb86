import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../types';

// CameraX reopens the camera by itself after this error.
const RECOVERABLE_ERROR_CODE: string = 'session/recoverable-error';

export default function ScannerView({
  isActive,
  isTorchOn,
  onCode,
  onError,
}: ScannerViewProps) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const { value } of codes) {
        // Frames that are already being analysed arrive after the camera stops.
        if (isActive && value) {
          onCode(value);
        }
      }
    },
  });

  const reportMissingCamera = useEffectEvent(onError);
  useEffect(() => {
    if (!device) {
      reportMissingCamera();
    }
  }, [device]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // The library fails the session if the torch is set on a camera without one.
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      // The default SurfaceView ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      onError={error => {
        if (error.code !== RECOVERABLE_ERROR_CODE) {
          onError();
        }
      }}
    />
  );
}
