import {
  chmod,
  chown,
  mkdir,
  mkdtemp,
  rename,
  rm,
  symlink,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { startStack, type Stack } from '../../dev/stack/startStack';
import { createApiClient, type ApiClient } from '../../src/shared/api';
import { runFile } from './processes';

export const API_PROCESS_COUNT = 2;

/** PostgreSQL refuses to run as root. */
const UNPRIVILEGED_USER = { uid: 65534, gid: 65534 };

function isCommandSuccessful(command: string, args: string[]) {
  return runFile(command, args).then(
    () => true,
    () => false,
  );
}

async function createPostgresCluster(directory: string, port: number) {
  const binDirectory = (await runFile('pg_config', ['--bindir'])).stdout.trim();
  const user = process.getuid?.() === 0 ? UNPRIVILEGED_USER : undefined;
  await mkdir(directory);
  if (user) {
    await chown(directory, user.uid, user.gid);
  }
  await runFile(
    path.join(binDirectory, 'initdb'),
    ['--username=seamline', '--auth=trust', '--no-sync', directory],
    { cwd: directory, ...user },
  );
  const addressArgs = ['-h', LOOPBACK_HOST, '-p', String(port)];
  return new ManagedProcess({
    name: 'postgres',
    command: path.join(binDirectory, 'postgres'),
    args: ['-D', directory, '--unix_socket_directories=', ...addressArgs],
    user,
    isReady: () =>
      isCommandSuccessful(path.join(binDirectory, 'pg_isready'), addressArgs),
  });
}

function createRedisServer(directory: string, port: number) {
  return new ManagedProcess({
    name: 'redis',
    command: 'redis-server',
    args: [
      ...['--bind', LOOPBACK_HOST, '--port', String(port)],
      ...['--dir', directory, '--save', ''],
    ],
    isReady: () =>
      isCommandSuccessful('redis-cli', [
        ...['-h', LOOPBACK_HOST, '-p', String(port)],
        'ping',
      ]),
  });
}

/** A server with its own PostgreSQL cluster and Redis, on free loopback ports. */
export class Site {
  /** All output of the API and Celery. */
  readonly logLines: string[] = [];
  stack!: Stack;
  adminClient!: ApiClient;
  postgres!: ManagedProcess;
  redis!: ManagedProcess;
  private directory = '';
  private readonly cleanups: (() => Promise<void>)[] = [];

  /** A symbolic link, so that its target can be replaced atomically. */
  get photoDirectory(): string {
    return path.join(this.directory, 'photo-link');
  }

  async start(): Promise<void> {
    const directory = await mkdtemp(path.join(tmpdir(), 'seamline-faults-'));
    this.directory = directory;
    this.cleanups.push(() => rm(directory, { recursive: true, force: true }));
    await chmod(directory, 0o711);
    await this.setPhotoDirectoryWritable(true);

    const postgresPort = await findFreePort();
    this.postgres = await createPostgresCluster(
      path.join(directory, 'postgres'),
      postgresPort,
    );
    this.cleanups.push(() => this.postgres.stop('SIGQUIT'));
    await this.postgres.start();

    const redisPort = await findFreePort();
    this.redis = createRedisServer(directory, redisPort);
    this.cleanups.push(() => this.redis.stop());
    await this.redis.start();

    this.stack = await startStack({
      databaseUrl: `postgresql://seamline@${LOOPBACK_HOST}:${postgresPort}/seamline`,
      dataDirectory: directory,
      seed: 'admin',
      apiProcessCount: API_PROCESS_COUNT,
      logLevel: 'info',
      environment: {
        CELERY_BROKER_URL: `redis://${LOOPBACK_HOST}:${redisPort}/0`,
        PHOTO_DIRECTORY: this.photoDirectory,
        PUSH_RELAY_URL: undefined,
      },
      onOutput: (name, line) => this.logLines.push(`${name}: ${line}`),
    });
    this.cleanups.push(this.stack.stop);
    this.adminClient = createApiClient({
      serverUrl: this.stack.apiUrl,
      token: this.stack.adminToken,
    });
  }

  /** Permissions do not restrict root, so the unwritable target is a file instead of a directory. */
  async setPhotoDirectoryWritable(isWritable: boolean): Promise<void> {
    const temporaryLink = `${this.photoDirectory}.new`;
    await symlink(isWritable ? 'photos' : 'jwt-secret', temporaryLink);
    await rename(temporaryLink, this.photoDirectory);
  }

  async stop(): Promise<void> {
    for (const cleanup of this.cleanups.toReversed()) {
      await cleanup();
    }
  }
}
