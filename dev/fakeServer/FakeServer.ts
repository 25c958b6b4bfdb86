import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import type { ErrorBody, ServerMessage } from '../../src/shared/api';
import { FakeWorkshop, HttpError, requireFound } from './FakeWorkshop';
import { createRoutes, type FakeRequest, type RouteHandler } from './routes';

/** `networkFailure` drops the request; `dropResponse` commits it, then drops the response. */
export type Fault = 401 | 403 | 409 | 500 | 'networkFailure' | 'dropResponse';

const FAULT_CODES = {
  401: 'unauthenticated',
  403: 'no_access',
  409: 'job_conflict',
  500: 'internal_error',
} as const;

/** An in-memory stand-in for the API, on a loopback port. */
export class FakeServer {
  readonly workshop = new FakeWorkshop(message => this.broadcast(message));
  readonly requests: FakeRequest[] = [];
  /** Delays every response. */
  delayMs = 0;
  /** Applies to every request, or is chosen for each. */
  fault: Fault | null | ((request: FakeRequest) => Fault | null) = null;
  url = '';

  private readonly routes = createRoutes(this.workshop);
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private readonly socketServer = new WebSocketServer({
    server: this.httpServer,
  });

  static async start(): Promise<FakeServer> {
    const server = new FakeServer();
    server.socketServer.on('connection', socket =>
      socket.once('message', () => socket.send('{"type":"ready"}')),
    );
    await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.httpServer.address() as AddressInfo;
    server.url = `http://127.0.0.1:${port}`;
    return server;
  }

  get socketCount(): number {
    return this.socketServer.clients.size;
  }

  /** Adds or replaces a route, such as `GET /orders/*`. */
  setRoute(pattern: string, handler: RouteHandler): void {
    this.routes[pattern] = handler;
  }

  broadcast(message: ServerMessage): void {
    for (const socket of this.socketServer.clients) {
      socket.send(JSON.stringify(message));
    }
  }

  /** Drops every connection, as a restart does. */
  dropConnections(): void {
    this.socketServer.clients.forEach(socket => socket.terminate());
    this.httpServer.closeAllConnections();
  }

  stop(): void {
    this.httpServer.close();
    this.dropConnections();
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(message.url ?? '', this.url);
    const route = `${message.method} ${url.pathname}`;
    const [match, handler] =
      Object.entries(this.routes)
        .map(([pattern, candidate]) => {
          const expression = `^${pattern.replace(/\*/g, '([^/]+)')}$`;
          return [route.match(expression), candidate] as const;
        })
        .find(([candidateMatch]) => candidateMatch) ?? [];
    const request: FakeRequest = {
      route,
      parameters: match?.slice(1) ?? [],
      query: url.searchParams,
      body: JSON.parse((await text(message).catch(() => '')) || '{}'),
      idempotencyKey: String(message.headers['idempotency-key']),
    };
    this.requests.push(request);

    const fault =
      typeof this.fault === 'function' ? this.fault(request) : this.fault;
    if (fault === 'networkFailure') {
      response.destroy();
      return;
    }
    const [status, body] = await runHandler(async () => {
      if (typeof fault === 'number') {
        throw new HttpError(fault, FAULT_CODES[fault]);
      }
      return requireFound(handler)(request);
    });
    await delay(this.delayMs, undefined, { ref: false });
    if (fault === 'dropResponse') {
      response.destroy();
      return;
    }
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  }
}

async function runHandler(
  handler: () => Promise<unknown>,
): Promise<[status: number, body: unknown]> {
  try {
    return [200, await handler()];
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const { status, code, message, details } = error;
    const { field = null, current = null } = details;
    return [status, { code, message, field, current } satisfies ErrorBody];
  }
}
