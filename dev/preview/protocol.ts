import type { Notification } from '../../src/shared/api/generated';
import type { CameraPermission } from '../../src/shared/device/types';

/** The preview's server proxies this path to the API. */
export const API_PATH = '/api';
/** The preview's server answers the panel's requests under this path. */
export const PANEL_PATH = '/panel-api';

/** Cookies ignore the port, so the name holds it. */
export function getOfflineCookieName(port: string | number): string {
  return `seamline_offline_${port}`;
}

/** `unreachable` is a Wi-Fi link that is up and cannot reach the server. */
export type NetworkMode = 'online' | 'airplane' | 'unreachable';

/** Conditions of the simulated phone. They survive a reload. */
export interface PhoneSettings {
  networkMode: NetworkMode;
  cameraPermission: CameraPermission;
  failsPushRegistration: boolean;
  textSizePercent: '100' | '130' | '200';
}

/** What the panel and the end-to-end tests can do to the simulated phone. */
export interface PhoneControls {
  getSettings(): PhoneSettings;
  updateSettings(changes: Partial<PhoneSettings>): void;
  setForeground(isForeground: boolean): void;
  readCacheManifest(): Promise<string | null>;
  isScanning(): boolean;
  scanCode(code: string, frameCount?: number): void;
  emitCameraError(): void;
  emitJobCompleted(overrides: Partial<Notification>): void;
}

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

export interface PanelJob {
  jobId: string;
  productId: string;
  garmentType: string;
  assigneeName: string;
  isPaused: boolean;
}

export interface PanelState {
  logins: { email: string; description: string }[];
  /** Newest first. */
  codes: { recipient: string; code: string; receivedAt: string }[];
  /** In progress or paused, most recently assigned first. */
  jobs: PanelJob[];
  unassignedProductId: string | null;
  /** The newest notification whose form awaits review. */
  notification: Notification | null;
}

export type WorkerAction = 'pause' | 'resume' | 'submit';
