import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildBrokerUrl,
  getConfiguredDatabaseUrl,
  getDatabaseName,
  replaceDatabaseName,
} from './databaseUrl';
import {
  isUrlHealthy,
  ManagedProcess,
  type ProcessOptions,
} from './ManagedProcess';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { findServerPython, manageDatabase } from './python';
import { SmtpCatcher } from './SmtpCatcher';

/** The admin that both kinds of seed data create. */
export const ADMIN_EMAIL = 'admin@workshop.example';

export interface StackOptions extends Pick<
  ProcessOptions,
  'onOutput' | 'onUnexpectedExit'
> {
  databaseUrl: string;
  /** Holds the JWT secret, the photos and Celery's schedule. */
  dataDirectory: string;
  /** What to load if the database has no users: one admin, or the demo workshop. */
  seed: 'admin' | 'demo';
  apiHost?: string;
  /** Defaults to a free port. */
  apiPort?: number;
  apiProcessCount?: number;
  /** Of the API and Celery. Defaults to `warning`. */
  logLevel?: 'info' | 'warning';
  /** Server settings that replace the stack's own. */
  environment?: NodeJS.ProcessEnv;
}

export interface Stack {
  apiUrl: string;
  /** A session token of the first active admin. */
  adminToken: string;
  /** Opens a new session, for when that of `adminToken` has been revoked. */
  createAdminToken(): Promise<string>;
  /** The environment of the server's processes. */
  environment: NodeJS.ProcessEnv;
  api: ManagedProcess;
  celery: ManagedProcess;
  smtp: SmtpCatcher;
  /** Runs one SQL statement and resolves with its rows. */
  executeSql(statement: string): Promise<unknown[][]>;
  stop(): Promise<void>;
}

async function loadJwtSecret(dataDirectory: string): Promise<string> {
  const secretPath = path.join(dataDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await writeFile(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFile(secretPath, 'utf8');
}

async function buildEnvironment(
  { databaseUrl, dataDirectory, environment }: StackOptions,
  smtpPort: number,
): Promise<NodeJS.ProcessEnv> {
  const photoDirectory = path.join(dataDirectory, 'photos');
  await mkdir(photoDirectory, { recursive: true });
  return {
    WORKSHOP_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...process.env,
    PYTHONUNBUFFERED: '1',
    // As in server/deploy/seamline-api.service.
    MALLOC_MMAP_THRESHOLD_: '131072',
    DATABASE_URL: databaseUrl,
    CELERY_BROKER_URL:
      process.env.CELERY_BROKER_URL || buildBrokerUrl(databaseUrl),
    // Stacks that share one Redis must not consume each other's tasks.
    CELERY_QUEUE: getDatabaseName(databaseUrl),
    JWT_SECRET: await loadJwtSecret(dataDirectory),
    PHOTO_DIRECTORY: photoDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: undefined,
    SMTP_PASSWORD: undefined,
    SMTP_SENDER: 'seamline@workshop.example',
    ...environment,
  };
}

/** Creates and migrates the database, then starts the SMTP catcher, the API and Celery with its scheduler. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { apiHost = LOOPBACK_HOST, apiProcessCount = 1 } = options;
  const { logLevel = 'warning' } = options;
  const command = await findServerPython();
  const smtp = new SmtpCatcher();
  const services: { stop(): Promise<void> }[] = [smtp];
  const stop = async () => {
    await Promise.all(services.map(service => service.stop()));
  };

  try {
    await smtp.start();
    const environment = await buildEnvironment(options, smtp.port);
    // `prepare` leaves a migrated and seeded database as it is.
    const createAdminToken = () =>
      manageDatabase(['prepare', options.seed], environment);
    const adminToken = await createAdminToken();
    const apiPort = await findFreePort(options.apiPort, apiHost);
    const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
    const { onOutput, onUnexpectedExit } = options;
    const common = { command, environment, onOutput, onUnexpectedExit };

    const api = new ManagedProcess({
      ...common,
      name: 'api',
      args: [
        ...['-m', 'uvicorn', 'seamline.main:create_app', '--factory'],
        `--host=${apiHost}`,
        `--port=${apiPort}`,
        `--workers=${apiProcessCount}`,
        `--log-level=${logLevel}`,
        '--timeout-graceful-shutdown=2',
        '--ws-per-message-deflate=false',
        // Longer than Node's idle timeout, so the API never closes a connection that is being reused.
        '--timeout-keep-alive=75',
      ],
      isReady: () => isUrlHealthy(`${apiUrl}/health`),
    });
    const celery = new ManagedProcess({
      ...common,
      name: 'celery',
      args: [
        ...['-m', 'celery', '--app=seamline.celery_app', '--quiet', 'worker'],
        `--loglevel=${logLevel}`,
        '--pool=solo',
        '--beat',
        `--schedule=${path.join(options.dataDirectory, 'celery-schedule')}`,
        '--without-gossip',
        '--without-mingle',
        '--without-heartbeat',
      ],
    });
    services.push(api, celery);
    await Promise.all([api.start(), celery.start()]);

    const executeSql = async (statement: string) =>
      JSON.parse(await manageDatabase(['execute', statement], environment));
    return {
      apiUrl,
      adminToken,
      createAdminToken,
      environment,
      api,
      celery,
      smtp,
      executeSql,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Starts a stack on a new database and data directory, which `stop` removes. */
export async function startTemporaryStack(
  options: Omit<StackOptions, 'databaseUrl' | 'dataDirectory'>,
): Promise<Stack> {
  const databaseUrl = replaceDatabaseName(
    getConfiguredDatabaseUrl(),
    `seamline_temporary_${randomBytes(6).toString('hex')}`,
  );
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'seamline-stack-'));
  const removeData = async () => {
    await rm(dataDirectory, { recursive: true, force: true });
    await manageDatabase(['drop'], {
      ...process.env,
      DATABASE_URL: databaseUrl,
    });
  };

  try {
    const stack = await startStack({ ...options, databaseUrl, dataDirectory });
    return { ...stack, stop: () => stack.stop().then(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
