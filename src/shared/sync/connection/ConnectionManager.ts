import { ServerSocket, type ServerMessage } from '../../api';
import type { DeviceServices, Unsubscribe } from '../../device/types';
import type { Session } from '../../session/types';
import { getBackoffDelayMs } from '../backoff';
import { ObservableState } from '../ObservableState';

export interface ConnectionState {
  /** True unless the workshop's server was found unreachable; internet access plays no part. */
  isOnline: boolean;
  /** True while the cache catches up. */
  isSyncing: boolean;
  /** True while the cache has caught up and the socket delivers changes. */
  isLive: boolean;
  /** Why the latest catch-up failed, or null. */
  syncFailure: unknown;
}

interface Options {
  session: Session;
  device: Pick<DeviceServices, 'appState' | 'connectivity' | 'openSocket'>;
  /** Rejects unless the server answers for this session. */
  probeServer(): Promise<void>;
  catchUp(): Promise<void>;
  onMessage(message: ServerMessage): void;
  /** Called when `isLive` becomes false. */
  onLiveEnd(): void;
}

/** Keeps a socket open while the app is in the foreground, and tracks whether the server is reachable. */
export class ConnectionManager extends ObservableState<ConnectionState> {
  private subscriptions: Unsubscribe[] = [];
  /** The current attempt. Results that belong to an earlier one are ignored. */
  private socket: ServerSocket | null = null;
  private reconnectTimeoutId?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isForeground = false;
  private hasNetworkLink = true;

  constructor(private readonly options: Options) {
    super({
      isOnline: true,
      isSyncing: false,
      isLive: false,
      syncFailure: null,
    });
  }

  start(): void {
    const { appState, connectivity } = this.options.device;
    this.subscriptions = [
      connectivity.subscribe(hasNetworkLink => {
        this.hasNetworkLink = hasNetworkLink;
        this.reconnect();
      }),
      appState.subscribe(isForeground => {
        this.isForeground = isForeground;
        this.reconnect();
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.isForeground = false;
    this.disconnect();
    this.patchState({ isOnline: false });
  }

  /** Connects again and catches up, without waiting for the backoff delay. */
  reconnect(): void {
    this.failureCount = 0;
    this.connect();
  }

  reportUnreachable(): void {
    if (this.state.isOnline) {
      this.goOffline();
    }
  }

  private connect(): void {
    this.disconnect();
    if (!this.hasNetworkLink) {
      this.patchState({ isOnline: false });
    }
    if (!this.hasNetworkLink || !this.isForeground) {
      return;
    }
    const { session, device, onMessage } = this.options;
    const socket: ServerSocket = new ServerSocket({
      serverUrl: session.serverUrl,
      token: session.token,
      openSocket: device.openSocket,
      onMessage,
      onReady: async () => {
        if ((await probe) && (await this.catchUp(socket))) {
          this.failureCount = 0;
          this.patchState({ isLive: true });
        }
      },
      onClose: async wasReady => {
        // Behind a proxy that blocks WebSockets, the reconnect attempts poll over HTTP.
        if (wasReady || ((await probe) && (await this.catchUp(socket)))) {
          this.scheduleReconnect();
        }
      },
    });
    this.socket = socket;
    this.patchState({ isSyncing: true });
    const probe = this.probe(socket);
  }

  private async probe(socket: ServerSocket): Promise<boolean> {
    const [result] = await Promise.allSettled([this.options.probeServer()]);
    if (socket !== this.socket) {
      return false;
    }
    if (result.status === 'rejected') {
      this.goOffline();
      return false;
    }
    this.patchState({ isOnline: true });
    return true;
  }

  /** Resolves with true if the cache caught up and `socket` is still the current attempt. */
  private async catchUp(socket: ServerSocket): Promise<boolean> {
    if (socket !== this.socket) {
      return false;
    }
    const [result] = await Promise.allSettled([this.options.catchUp()]);
    if (socket !== this.socket) {
      return false;
    }
    if (result.status === 'rejected') {
      this.patchState({ syncFailure: result.reason });
      this.scheduleReconnect();
      return false;
    }
    this.patchState({ isSyncing: false, syncFailure: null });
    return true;
  }

  private goOffline(): void {
    this.patchState({ isOnline: false });
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimeoutId = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimeoutId);
    this.socket?.close();
    this.socket = null;
    if (this.state.isLive) {
      this.options.onLiveEnd();
    }
    this.patchState({ isSyncing: false, isLive: false });
  }

  private patchState(patch: Partial<ConnectionState>): void {
    this.setState({ ...this.state, ...patch });
  }
}
