import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PROJECT_DIRECTORY } from './paths';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 90_000;
const STOP_TIMEOUT_MS = 5_000;
const RETAINED_LINE_COUNT = 200;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment?: NodeJS.ProcessEnv;
  /** Defaults to the current user. */
  user?: { uid: number; gid: number };
  /** `start` resolves once this is true. */
  isReady?(): Promise<boolean>;
  onOutput?(name: string, line: string): void;
  /** Called when the process exits without a call to `stop`. */
  onUnexpectedExit?(name: string): void;
}

/** A child process that can be stopped and started again. */
export class ManagedProcess {
  /** The last lines of stdout and stderr. */
  readonly outputLines: string[] = [];
  private child: ChildProcess | null = null;

  constructor(private readonly options: ProcessOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const { name, command, args, environment, user, isReady } = this.options;
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: environment,
      ...user,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    this.child = child;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => this.recordLine(line));
    }

    const terminateChild = () => child.kill();
    process.once('exit', terminateChild);
    child.once('exit', () => {
      process.off('exit', terminateChild);
      if (this.child === child) {
        this.child = null;
        this.options.onUnexpectedExit?.(name);
      }
    });

    await once(child, 'spawn');
    await waitUntil(
      `${name} to start`,
      () => {
        if (this.child !== child) {
          throw new Error(`${name} exited:\n${this.outputLines.join('\n')}`);
        }
        return isReady?.() ?? true;
      },
      START_TIMEOUT_MS,
    );
  }

  /** Sends `signal`, then SIGKILL if the process outlives the stop timeout. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const child = this.child;
    if (!child) {
      return;
    }
    this.child = null;
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    child.kill(signal);
    await once(child, 'exit');
    clearTimeout(killTimer);
  }

  private recordLine(line: string): void {
    if (this.outputLines.push(line) > RETAINED_LINE_COUNT) {
      this.outputLines.shift();
    }
    this.options.onOutput?.(this.options.name, line);
  }
}

/** True if a GET request to `url` succeeds. */
export function isUrlHealthy(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
