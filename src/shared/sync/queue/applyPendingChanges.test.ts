import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { applyPendingChanges } from './applyPendingChanges';

const job = buildJob();

function buildChange(type, overrides = {}) {
  return {
    docId: job.id,
    patch: { type },
    baseVersion: 1,
    attempts: 0,
    ...overrides,
  };
}

function buildRowAt(version, status) {
  return buildRow({ job: { ...job, status, version, statusVersion: version } });
}

test('a row without changes keeps its identity', () => {
  const row = buildRowAt(1, 'in_progress');

  expect(applyPendingChanges(row, [])).toBe(row);
});

test('a change stops applying after a later status move, even back to the same status', () => {
  const row = buildRowAt(3, 'in_progress');

  expect(applyPendingChanges(row, [buildChange('pause')])).toBe(row);
});

test('dependents still apply when the socket shows the first change before its response', () => {
  const changes = [buildChange('pause'), buildChange('resume')];

  expect(applyPendingChanges(buildRowAt(2, 'paused'), changes).job.status).toBe(
    'in_progress',
  );
});

test('a failed change and its dependents do not apply', () => {
  const row = buildRowAt(1, 'in_progress');
  const changes = [
    buildChange('reassign', { attempts: 5 }),
    buildChange('pause'),
  ];

  expect(applyPendingChanges(row, changes)).toBe(row);
});
