import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

const runFile = promisify(execFile);

/** The exit code with which `manage_database.py` reports a missing prerequisite. */
const SETUP_ERROR_EXIT_CODE = 3;

/** Resolves with the interpreter of the server's virtual environment. */
export async function findServerPython(): Promise<string> {
  // The variable passes the result on to child processes, since Poetry is slow to start.
  process.env.SERVER_PYTHON ??= await runFile(
    'poetry',
    ['-C', 'server', 'env', 'info', '--executable'],
    { cwd: PROJECT_DIRECTORY },
  ).then(
    ({ stdout }) => path.resolve(PROJECT_DIRECTORY, 'server', stdout.trim()),
    (error: ExecFileException) => {
      throw new SetupError(
        error.code === 'ENOENT'
          ? 'Poetry is not on PATH: install Poetry 2, then run `poetry -C server install`.'
          : "The server's packages are not installed: run `poetry -C server install`.",
      );
    },
  );
  return process.env.SERVER_PYTHON;
}

/** Runs a command of `manage_database.py` and resolves with its stdout. */
export async function manageDatabase(
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const { stdout } = await runFile(
    await findServerPython(),
    ['-m', 'dev.stack.manage_database', ...args],
    { cwd: PROJECT_DIRECTORY, env: environment },
  ).catch((error: ExecFileException) => {
    throw error.code === SETUP_ERROR_EXIT_CODE
      ? new SetupError(error.stderr?.trim())
      : error;
  });
  return stdout.trim();
}
