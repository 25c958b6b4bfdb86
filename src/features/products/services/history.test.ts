import { randomUUID } from 'node:crypto';
import { buildJob, buildRow } from '../../../../dev/testing/factories';
import type {
  JobStatus,
  ProductDetail,
  StatusEvent,
} from '../../../shared/api';
import { createStaffDirectory, type JobAction } from '../../../shared/domain';
import { MAXIMUM_ATTEMPTS, type PendingChange } from '../../../shared/sync';
import { buildHistory } from './history';

const AT = '2027-01-08T09:00:00.000Z';
const job = buildJob();
const staff = createStaffDirectory({
  departments: [],
  employees: [],
  teams: [],
});

function buildEvent(from: JobStatus | null, to: JobStatus): StatusEvent {
  return {
    id: randomUUID(),
    jobId: job.id,
    from,
    to,
    at: AT,
    actorName: 'Nadia Haddad',
    comment: null,
    assigneeName: null,
    previousAssigneeName: null,
    pauseReason: null,
    rejectionReasons: [],
    formId: null,
    attempt: null,
  };
}

/** Returns the detail of a job that went through `statuses`, one version each. */
function buildDetail(statuses: JobStatus[]): ProductDetail {
  return {
    row: buildRow({ job: { ...job, version: statuses.length } }),
    createdAt: AT,
    events: statuses.map((to, index) =>
      buildEvent(statuses[index - 1] ?? null, to),
    ),
  };
}

function buildChange(patch: JobAction, attempts = 0): PendingChange {
  return {
    id: randomUUID(),
    collection: 'jobs',
    docId: job.id,
    productId: 'A-1',
    patch,
    baseVersion: 1,
    createdAt: AT,
    attempts,
    lastError: null,
  };
}

function listTypes(
  detail: ProductDetail | undefined,
  changes: PendingChange[] = [],
) {
  return buildHistory(detail, changes, staff).map(({ type, isPending }) =>
    isPending ? `pending ${type}` : type,
  );
}

test('the two events of a rejection make one entry', () => {
  expect(
    listTypes(
      buildDetail(['in_progress', 'completed', 'rejected', 'in_progress']),
    ),
  ).toEqual(['reject', 'submit', 'assign', 'created']);
});

test('an event that keeps the status is a reassignment', () => {
  expect(
    listTypes(buildDetail(['in_progress', 'paused', 'paused', 'in_progress'])),
  ).toEqual(['resume', 'reassign', 'pause', 'assign', 'created']);
});

test("pending changes show without the server's history", () => {
  const changes = [
    buildChange({ type: 'pause' }),
    buildChange({ type: 'resume' }),
  ];
  expect(listTypes(undefined, changes)).toEqual([
    'pending resume',
    'pending pause',
  ]);
});

test('a change that the server recorded before it responded shows once', () => {
  const changes = [
    buildChange({ type: 'pause' }),
    buildChange({ type: 'resume' }),
  ];
  expect(listTypes(buildDetail(['in_progress', 'paused']), changes)).toEqual([
    'pending resume',
    'pause',
    'assign',
    'created',
  ]);
});

test('a failed change and its dependents are left out', () => {
  const changes = [
    buildChange({ type: 'pause' }, MAXIMUM_ATTEMPTS),
    buildChange({ type: 'resume' }),
  ];
  expect(listTypes(undefined, changes)).toEqual([]);
});
