import type { AddressInfo } from 'node:net';
import path from 'node:path';
import {
  build,
  createServer,
  preview,
  type Connect,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { PROJECT_DIRECTORY } from '../../stack/paths';
import { LOOPBACK_HOST } from '../../stack/ports';
import type { Stack } from '../../stack/startStack';
import { API_PATH, getOfflineCookieName, PANEL_PATH } from '../protocol';
import { createPanelHandler } from './createPanelHandler';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

const BASE_CONFIG: InlineConfig = {
  configFile: false,
  root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  clearScreen: false,
  logLevel: 'warn',
};

const dropOfflineRequest: Connect.NextHandleFunction = (request, _, next) => {
  const cookieName = getOfflineCookieName(request.socket.localPort ?? '');
  if (request.headers.cookie?.includes(`${cookieName}=`)) {
    request.socket.destroy();
  } else {
    next();
  }
};

function buildServerConfig(stack: Stack, port: number): InlineConfig {
  const addMiddlewares = ({ middlewares }: ViteDevServer | PreviewServer) => {
    middlewares.use(API_PATH, dropOfflineRequest);
    middlewares.use(PANEL_PATH, createPanelHandler(stack));
  };
  const address = { host: LOOPBACK_HOST, port, strictPort: true };
  return {
    ...BASE_CONFIG,
    plugins: [
      {
        name: 'seamline-preview',
        configureServer: addMiddlewares,
        configurePreviewServer: addMiddlewares,
      },
    ],
    preview: address,
    server: {
      ...address,
      fs: { allow: ['dev', 'src', 'node_modules'].map(resolveProjectPath) },
      proxy: {
        [`${API_PATH}/`]: {
          target: stack.apiUrl,
          ws: true,
          rewrite: url => url.slice(API_PATH.length),
          // A stopped API must look unreachable, not like a proxy's error response.
          configure: proxy =>
            proxy.on('error', (_, request) => request.socket.destroy()),
        },
      },
    },
  };
}

function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

function describeServer(server: ViteDevServer | PreviewServer): Preview {
  const { port } = server.httpServer?.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}

/** Serves the preview from source, with hot reloading. */
export async function startLivePreview(
  stack: Stack,
  port: number,
): Promise<Preview> {
  const config = buildServerConfig(stack, port);
  const server = await createServer({
    ...config,
    plugins: [rnw(), config.plugins],
  });
  return describeServer(await server.listen());
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    ...BASE_CONFIG,
    logLevel: 'error',
    plugins: [rnw()],
    // Readable stack traces matter more than size here.
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function startBuiltPreview(
  stack: Stack,
  outputDirectory: string,
): Promise<Preview> {
  return describeServer(
    await preview({
      ...buildServerConfig(stack, 0),
      logLevel: 'silent',
      build: { outDir: outputDirectory },
    }),
  );
}
