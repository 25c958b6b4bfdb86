import { once } from 'node:events';
import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { LOOPBACK_HOST } from '../../dev/stack/ports';

export const WRITE_FAULTS = [
  'dropRequest',
  'dropResponse',
  'refuse',
  'refuseAfterCommit',
] as const;

export type WriteFault = (typeof WRITE_FAULTS)[number];

const ignoreError = (): void => {};

/** Sits between one phone and the API on loopback, and breaks requests on demand. */
export class FaultProxy {
  /** Each of the next job writes takes one. */
  writeFaults: WriteFault[] = [];
  url = '';
  private readonly connections = new Set<Socket>();
  private readonly server = createServer((request, response) =>
    this.forwardRequest(request, response),
  );

  private constructor(private readonly apiPort: number) {
    this.server.on('upgrade', (request, socket) =>
      this.forwardUpgrade(request, socket),
    );
    this.server.on('connection', socket => {
      this.connections.add(socket);
      socket.on('close', () => this.connections.delete(socket));
    });
  }

  static async start(apiUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(Number(new URL(apiUrl).port));
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    const { port } = proxy.server.address() as AddressInfo;
    proxy.url = `http://${LOOPBACK_HOST}:${port}`;
    return proxy;
  }

  dropConnections(): void {
    this.connections.forEach(socket => socket.destroy());
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  private forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): void {
    const { method, url: path, headers } = request;
    const fault = path?.startsWith('/jobs') && this.writeFaults.shift();
    const refuse = (): unknown => response.writeHead(502).end();
    if (fault === 'dropRequest') {
      response.destroy();
      return;
    }
    if (fault === 'refuse') {
      refuse();
      return;
    }
    const upstream = createRequest(
      { host: LOOPBACK_HOST, port: this.apiPort, method, path, headers },
      result => {
        if (fault) {
          result.resume();
          return fault === 'dropResponse' ? response.destroy() : refuse();
        }
        response.writeHead(result.statusCode ?? 502, result.headers);
        pipeline(result, response, ignoreError);
      },
    );
    upstream.on('error', () => response.destroy());
    request.on('error', () => upstream.destroy()).pipe(upstream);
  }

  private forwardUpgrade(request: IncomingMessage, socket: Duplex): void {
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    const upstream = connect(this.apiPort, LOOPBACK_HOST);
    upstream.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
    );
    pipeline(socket, upstream, ignoreError);
    pipeline(upstream, socket, ignoreError);
  }
}
