import type { PushGateway, SocketNotificationSource } from '../types';

/** No push vendor is used: notifications arrive on the session's WebSocket, which needs no registration. */
export function createPushGateway(
  source: SocketNotificationSource,
): PushGateway {
  return { register: () => Promise.resolve(), onMessage: source };
}
