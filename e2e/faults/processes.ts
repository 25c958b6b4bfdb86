import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import type { ManagedProcess } from '../../dev/stack/ManagedProcess';

export const runFile = promisify(execFile);

function getPid({ pid }: ManagedProcess): number {
  if (pid === undefined) {
    throw new Error('The process is not running');
  }
  return pid;
}

function listChildPids(parent: ManagedProcess): number[] {
  const pid = getPid(parent);
  return readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8')
    .split(' ')
    .filter(Boolean)
    .map(Number);
}

/** Lists uvicorn's worker processes, without the resource tracker of `multiprocessing`. */
export function listApiWorkerPids(api: ManagedProcess): number[] {
  return listChildPids(api).filter(pid =>
    readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes('spawn_main'),
  );
}

/** Sends SIGKILL to `parent` and to its children, which would otherwise outlive it. */
export async function killProcessTree(parent: ManagedProcess): Promise<void> {
  const childPids = listChildPids(parent);
  await parent.stop('SIGKILL');
  childPids.forEach(pid => process.kill(pid, 'SIGKILL'));
}

/** Reads the resident size, its peak, or the private writable address space. */
export function readMemoryMebibytes(
  pid: number,
  field: 'VmRSS' | 'VmHWM' | 'VmData',
): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  const kibibytes = status.match(new RegExp(`${field}:\\s+(\\d+)`))?.[1];
  return Math.round(Number(kibibytes) / 1024);
}

/** Makes allocations fail once the process has grown by `headroomMebibytes`. */
export async function capMemory(
  pid: number,
  headroomMebibytes: number,
): Promise<void> {
  const capMebibytes = readMemoryMebibytes(pid, 'VmData') + headroomMebibytes;
  // The trailing colon sets only the soft limit, so a later call can raise it.
  await runFile('prlimit', [
    `--pid=${pid}`,
    `--data=${capMebibytes * 2 ** 20}:`,
  ]);
}
