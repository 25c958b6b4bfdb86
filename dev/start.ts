import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startLivePreview } from './preview/server/startPreview';
import {
  getConfiguredDatabaseUrl,
  getDatabaseName,
  replaceDatabaseName,
} from './stack/databaseUrl';
import { isUrlHealthy, ManagedProcess } from './stack/ManagedProcess';
import { PROJECT_DIRECTORY } from './stack/paths';
import { findFreePort, LOOPBACK_HOST } from './stack/ports';
import { SetupError } from './stack/SetupError';
import { ADMIN_EMAIL, startStack } from './stack/startStack';

const USAGE = `Usage: npm run dev -- [options]

  --empty              Use a separate database that holds one admin and nothing else
  --host               Let a phone on the local network reach the API and Metro
  --api-port PORT      Default 8000
  --preview-port PORT  Default 5173
  --metro-port PORT    Default 8081

DATABASE_URL selects the database (default: seamline_dev on the local server).`;

const services: { stop(): Promise<void> }[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number, message?: unknown): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (message) {
    console.error(message);
  }
  await Promise.all(services.map(service => service.stop()));
  process.exit(exitCode);
}

function parseOptions() {
  try {
    return parseArgs({
      options: {
        empty: { type: 'boolean' },
        host: { type: 'boolean' },
        help: { type: 'boolean' },
        'api-port': { type: 'string', default: '8000' },
        'preview-port': { type: 'string', default: '5173' },
        'metro-port': { type: 'string', default: '8081' },
      },
    }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new SetupError(`A port is a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

function selectDatabaseUrl(isEmpty = false): string {
  const databaseUrl = getConfiguredDatabaseUrl();
  return isEmpty
    ? replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_empty`)
    : databaseUrl;
}

function listNetworkUrls(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
}

function printOutput(name: string, line: string): void {
  if (!isStopping && line.trim()) {
    console.log(`[${name}] ${line}`);
  }
}

function reportExit(name: string): void {
  void stopAndExit(1, `The ${name} process exited unexpectedly.`);
}

async function startMetro(host: string, port: number): Promise<void> {
  let isStarted = false;
  const metro = new ManagedProcess({
    name: 'metro',
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: ['start', `--host=${host}`, `--port=${port}`, '--no-interactive'],
    isReady: () => isUrlHealthy(`http://${LOOPBACK_HOST}:${port}/status`),
    // Metro's start-up output is a banner.
    onOutput: (name, line) => isStarted && printOutput(name, line),
    onUnexpectedExit: name => isStarted && reportExit(name),
  });
  services.push(metro);
  await metro.start();
  isStarted = true;
}

async function main(): Promise<void> {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const host = options.host ? '0.0.0.0' : LOOPBACK_HOST;
  const apiPort = await findFreePort(parsePort(options['api-port']), host);
  const metroPort = await findFreePort(parsePort(options['metro-port']), host);
  const previewPort = await findFreePort(parsePort(options['preview-port']));
  const databaseUrl = selectDatabaseUrl(options.empty);
  const databaseName = getDatabaseName(databaseUrl);

  console.log('Starting Seamline…');
  const stackStart = startStack({
    databaseUrl,
    dataDirectory: path.join(PROJECT_DIRECTORY, '.data', databaseName),
    seed: options.empty ? 'admin' : 'demo',
    apiHost: host,
    apiPort,
    onOutput: printOutput,
    onUnexpectedExit: reportExit,
  });
  const [stack] = await Promise.all([stackStart, startMetro(host, metroPort)]);
  services.push(stack);
  stack.smtp.arrivals.subscribe(({ recipient, code, subject }) =>
    printOutput('mail', `${recipient}: ${code ?? subject}`),
  );
  const preview = await startLivePreview(stack, previewPort);
  services.push(preview);

  const apiUrls = [
    stack.apiUrl,
    ...(options.host ? listNetworkUrls(apiPort) : []),
  ];
  console.log(`
Seamline is running. Ctrl-C stops it.

  Preview   ${preview.url}
  API       ${apiUrls.join('  ')}
  Metro     http://${LOOPBACK_HOST}:${metroPort}
  Database  ${databaseName}

Sign in as ${ADMIN_EMAIL}. The code appears here and beside the preview.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAndExit(0));
}
main().catch(error =>
  stopAndExit(1, error instanceof SetupError ? error.message : error),
);
