import type { DeviceSignal, Socket } from '../../src/shared/device/types';

const ABNORMAL_CLOSURE = 1006;

/** The members that the browser's `WebSocket` and the `ws` package share. */
interface StandardWebSocket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code: number }) => void,
  ): void;
  send(data: string): void;
  close(): void;
}

export type WebSocketConstructor = new (url: string) => StandardWebSocket;

/**
 * Opens a real WebSocket that drops, with close code 1006, when `connectivity` turns false.
 * Without `WebSocketClass` the connection fails like that of an unreachable server.
 */
export function openFakeSocket(
  url: string,
  connectivity: DeviceSignal,
  WebSocketClass?: WebSocketConstructor,
): Socket {
  let connection: StandardWebSocket | undefined;
  let isLinkUp = true;

  const socket: Socket = {
    onopen: null,
    onmessage: null,
    onclose: null,
    send: data => connection?.send(data),
    close: () => connection?.close(),
  };
  const unsubscribe = connectivity.subscribe(isConnected => {
    isLinkUp = isConnected;
    if (!isConnected) {
      disconnect(ABNORMAL_CLOSURE);
    }
  });

  function disconnect(code: number): void {
    if (connection) {
      connection.close();
      connection = undefined;
      reportClosure(code);
    }
  }

  function reportClosure(code: number): void {
    unsubscribe();
    // Asynchronous, so that the caller has assigned `onclose`.
    Promise.resolve().then(() => socket.onclose?.({ code }));
  }

  if (!isLinkUp || !WebSocketClass) {
    reportClosure(ABNORMAL_CLOSURE);
    return socket;
  }
  connection = new WebSocketClass(url);
  connection.addEventListener('open', () => connection && socket.onopen?.());
  connection.addEventListener(
    'message',
    event => connection && socket.onmessage?.(event),
  );
  connection.addEventListener('close', event => disconnect(event.code));
  // `ws` throws an error event that has no listener. A close event always follows.
  connection.addEventListener('error', () => {});
  return socket;
}
