import type { ComponentType } from 'react';
import type { Notification } from '../api/generated';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Android cannot read values above about 2 MB; larger data goes through `ChunkedStorage`. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** A boolean device state. `subscribe` reports the current value, then every change. */
export interface DeviceSignal {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so one label is reported many times. */
  onCode(value: string): void;
  /** Called when the device has no usable camera or the camera fails. */
  onError(): void;
}

export interface Camera {
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Prompts only if the system still allows a prompt. */
  requestPermission(): Promise<CameraPermission>;
  hasPermission(): boolean;
  openSystemSettings(): Promise<void>;
}

export interface CachedFile {
  path: string;
  sizeInBytes: number;
  modifiedAtMs: number;
}

/** Files under the app's cache directory. Paths are relative to it; parent directories are created. */
export interface FileCache {
  /**
   * Resolves with the HTTP status code and keeps the file only for status 200.
   * Rejects if the server is unreachable. A partial download is never visible at `path`.
   */
  download(
    path: string,
    url: string,
    headers: Record<string, string>,
  ): Promise<number>;
  /** Writes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Resolves with a URI that `Image` and `ShareSheet` accept, or null if the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Resolves with an empty list if `directory` is missing. */
  list(directory: string): Promise<CachedFile[]>;
  /** Removes a file or a directory. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onPick(date: string): void;
  onCancel(): void;
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (message: Notification) => void): Unsubscribe;
}

/** Subscribes to the notifications that arrive on the session's WebSocket. */
export type SocketNotificationSource = PushGateway['onMessage'];

/** The part of the WebSocket API that the app uses. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data?: unknown }) => void) | null;
  onclose: ((event: { code?: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

/** Everything that only a phone has. An entry point passes an implementation to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  /** True while any network link is up, with or without internet access. */
  connectivity: DeviceSignal;
  /** True while the app is in the foreground. */
  appState: DeviceSignal;
  camera: Camera;
  files: FileCache;
  shareSheet: ShareSheet;
  /** A modal picker that is visible while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  createPushGateway(source: SocketNotificationSource): PushGateway;
  openSocket(url: string): Socket;
}
