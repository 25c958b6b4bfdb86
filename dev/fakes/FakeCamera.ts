import { useEffect, useRef } from 'react';
import type {
  Camera,
  CameraPermission,
  ScannerViewProps,
} from '../../src/shared/device/types';
import { FakeSignal } from './FakeSignal';

/** A camera that reads typed codes. Its view draws nothing. */
export class FakeCamera implements Camera {
  /** The result of `requestPermission`. */
  permission: CameraPermission = 'granted';
  settingsOpenCount = 0;
  /** True while an active `ScannerView` is mounted. */
  readonly isScanning = new FakeSignal(false);
  isTorchOn = false;
  private readonly activeViews = new Set<{ current: ScannerViewProps }>();

  ScannerView = createScannerView(this);

  requestPermission = async (): Promise<CameraPermission> => this.permission;

  hasPermission = (): boolean => this.permission === 'granted';

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  /** Reports `code` once for each of `frameCount` frames, as a real camera does. */
  scanCode(code: string, frameCount = 1): void {
    for (let frame = 0; frame < frameCount; frame += 1) {
      this.activeViews.forEach(view => view.current.onCode(code));
    }
  }

  emitError(): void {
    this.activeViews.forEach(view => view.current.onError());
  }

  attachView(view: { current: ScannerViewProps }): () => void {
    this.activeViews.add(view);
    this.isScanning.set(true);
    return () => {
      this.activeViews.delete(view);
      this.isScanning.set(this.activeViews.size > 0);
    };
  }
}

function createScannerView(camera: FakeCamera): Camera['ScannerView'] {
  return function ScannerView(props) {
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
      camera.isTorchOn = props.isActive && props.isTorchOn;
    });
    useEffect(
      () => (props.isActive ? camera.attachView(latestProps) : undefined),
      [props.isActive],
    );
    return null;
  };
}
