import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { CameraPermission } from '../../../shared/device/types';

type CameraStatus = 'requesting' | CameraPermission | 'failed';

export type CameraProblem = Exclude<CameraStatus, 'requesting' | 'granted'>;

export interface CameraState {
  isGranted: boolean;
  problem: CameraProblem | null;
  /** True while the screen is focused and the app is in the foreground. */
  isVisible: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  reportFailure(): void;
  /** Opens the system settings if the permission is blocked, otherwise starts again. */
  resolveProblem(): Promise<void>;
}

export function useCamera(): CameraState {
  const { camera, appState } = useDevice();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>(() =>
    camera.hasPermission() ? 'granted' : 'requesting',
  );
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const requestPermission = useCallback(
    () => camera.requestPermission().then(setStatus, () => setStatus('failed')),
    [camera],
  );

  useEffect(() => {
    if (!camera.hasPermission()) {
      void requestPermission();
    }
  }, [camera, requestPermission]);

  useEffect(
    () =>
      appState.subscribe(isActive => {
        setIsForeground(isActive);
        // The user may return from the system settings. A request here would
        // loop on Android, where every request pauses the activity.
        if (isActive && camera.hasPermission()) {
          setStatus('granted');
        }
      }),
    [appState, camera],
  );

  return {
    isGranted: status === 'granted',
    problem: status === 'granted' || status === 'requesting' ? null : status,
    isVisible: isFocused && isForeground,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportFailure: () => setStatus('failed'),
    resolveProblem:
      status === 'blocked'
        ? () => camera.openSystemSettings()
        : requestPermission,
  };
}
