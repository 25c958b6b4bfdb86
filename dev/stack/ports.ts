import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves with `port` if it is free. Port 0 resolves with any free port. */
export async function findFreePort(
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is not available: stop the program that uses it, or choose another port (npm run dev -- --help).`,
    );
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
