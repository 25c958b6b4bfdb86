import type { DeviceServices, Socket } from '../device/types';
import { REQUEST_TIMEOUT_MS } from './createApiClient';
import type { ServerMessage } from './generated';

/** The server sends a heartbeat every 15 s; two missed ones mean a dead connection. */
const IDLE_TIMEOUT_MS = 35_000;

interface Options {
  serverUrl: string;
  token: string;
  openSocket: DeviceServices['openSocket'];
  /** Every change committed from now on arrives through `onMessage`. */
  onReady(): void;
  onMessage(message: ServerMessage): void;
  /** Not called after `close()`. */
  onClose(wasReady: boolean): void;
}

/** One WebSocket connection: authentication, heartbeat and parsing. It never reconnects. */
export class ServerSocket {
  private readonly socket: Socket;
  private timeoutId?: ReturnType<typeof setTimeout>;
  private isReady = false;

  constructor(private readonly options: Options) {
    const { serverUrl, token, openSocket } = options;
    this.socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket.onopen = () =>
      this.socket.send(JSON.stringify({ type: 'authenticate', token }));
    this.socket.onmessage = event =>
      this.handleMessage(JSON.parse(String(event.data)));
    this.socket.onclose = () => this.handleClose();
    this.restartTimeout(REQUEST_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timeoutId);
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
  }

  private handleMessage(message: ServerMessage): void {
    this.restartTimeout(IDLE_TIMEOUT_MS);
    if (message.type === 'ready') {
      this.isReady = true;
      this.options.onReady();
    } else {
      this.options.onMessage(message);
    }
  }

  private handleClose(): void {
    this.close();
    this.options.onClose(this.isReady);
  }

  private restartTimeout(delayMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.handleClose(), delayMs);
  }
}
