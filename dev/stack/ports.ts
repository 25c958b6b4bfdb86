import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Below the ephemeral range, where an outgoing connection could take a port before its server binds it. */
const RANDOM_PORT_RANGE = [20_000, 32_768] as const;
const RANDOM_PORT_ATTEMPT_COUNT = 20;

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Resolves with `port` if it is free. Port 0 resolves with any free port. */
export async function findFreePort(
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  const candidates = port
    ? [port]
    : Array.from({ length: RANDOM_PORT_ATTEMPT_COUNT }, () =>
        randomInt(...RANDOM_PORT_RANGE),
      );
  for (const candidate of candidates) {
    if (await isPortFree(candidate, host)) {
      return candidate;
    }
  }
  throw new SetupError(
    `Port ${port} is not available: stop the program that uses it, or choose another port (npm run dev -- --help).`,
  );
}
