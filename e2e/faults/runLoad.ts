import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { signIn } from '../../dev/stack/signIn';
import { waitUntil } from '../../dev/stack/waitUntil';
import { WorkerSimulator } from '../../dev/worker/WorkerSimulator';
import { REQUEST_TIMEOUT_MS } from '../../src/shared/api';
import { Workshop } from '../support/Workshop';
import { checkStoredWrites } from './checkStoredWrites';
import { LoadClient, type LoadDepartment, type LoadRecord } from './LoadClient';
import type { Site } from './Site';

const CLIENTS_PER_DEPARTMENT = 10;
/** Enough writes for 20 clients to submit at least one form each. */
const PROGRESS_WRITE_COUNT = 160;
const PROGRESS_TIMEOUT_MS = 60_000;

export interface Load {
  record: LoadRecord;
  /** Resolves once further writes have been acknowledged. */
  waitForProgress(): Promise<unknown>;
}

async function createDepartment(site: Site): Promise<LoadDepartment> {
  const { stack, adminClient } = site;
  const workshop = await Workshop.create(stack, adminClient);
  const { id } = await workshop.createEmployee();
  const worker = await WorkerSimulator.pair(stack.apiUrl, adminClient, id);
  return {
    serverUrl: stack.apiUrl,
    workshop,
    employeeId: id,
    supervisorToken: (await signIn(stack, workshop.supervisor.email)).token,
    adminClient,
    workerClient: worker.client,
  };
}

/** Runs `injectFault` while `clientCount` clients work, then checks what the server stored. */
export async function runLoad(
  context: TestContext,
  site: Site,
  clientCount: number,
  injectFault: (load: Load) => Promise<unknown>,
): Promise<LoadRecord> {
  const record: LoadRecord = {
    productIds: [],
    writeCount: 0,
    socketCloseCount: 0,
    durationsMs: [],
    failures: [],
    isAborted: false,
  };
  const departments = await Promise.all(
    times(clientCount / CLIENTS_PER_DEPARTMENT, () => createDepartment(site)),
  );
  const clients = departments.flatMap(department =>
    times(CLIENTS_PER_DEPARTMENT, () => new LoadClient(department, record)),
  );
  const waitForProgress = () => {
    const expectedCount = record.writeCount + PROGRESS_WRITE_COUNT;
    return waitUntil(
      `${expectedCount} acknowledged writes`,
      () => record.writeCount >= expectedCount || record.isAborted,
      PROGRESS_TIMEOUT_MS,
    );
  };
  const abortLoad = () => {
    record.isAborted = true;
    clients.forEach(client => client.disconnect());
  };
  context.after(abortLoad);

  let isStopping = false;
  clients.forEach(client => client.connect());
  const fault = (async () => {
    await waitForProgress();
    await injectFault({ record, waitForProgress });
    isStopping = true;
  })();
  try {
    await Promise.all([
      fault,
      ...clients.map(client => client.run(() => isStopping)),
    ]);
  } finally {
    abortLoad();
    // The next test needs the services that `injectFault` restores.
    await Promise.allSettled([fault]);
  }

  const durationsMs = record.durationsMs.map(Math.round).sort((a, b) => a - b);
  const medianMs = durationsMs[Math.floor(durationsMs.length / 2)];
  const slowestMs = durationsMs.at(-1) ?? 0;
  context.diagnostic(
    `${record.writeCount} writes, median request ${medianMs} ms, slowest ${slowestMs} ms, retried ${JSON.stringify(countBy(record.failures, 'code'))}`,
  );
  await checkStoredWrites(
    site,
    departments.map(({ workshop }) => workshop.department.id),
    record.productIds,
  );
  assert.ok(slowestMs < REQUEST_TIMEOUT_MS, 'A request timed out');
  return record;
}
