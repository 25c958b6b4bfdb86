import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { signIn } from '../../dev/stack/signIn';
import { ADMIN_EMAIL } from '../../dev/stack/startStack';
import { waitUntil } from '../../dev/stack/waitUntil';
import { requestCode } from '../../src/shared/api';
import { countPendingMessages } from './checkStoredWrites';
import { killProcessTree, listApiWorkerPids } from './processes';
import { runLoad } from './runLoad';
import { API_PROCESS_COUNT, type Site } from './Site';

const PEAK_CLIENT_COUNT = 200;
const PEAK_DURATION_MS = 60_000;
const CLIENT_COUNT = 20;
const REDIS_OUTAGE_MS = 30_000;
const OPTIONS = { timeout: 240_000 };

const POSTGRES_SIGNALS = { restart: 'SIGINT', crash: 'SIGQUIT' } as const;

export function registerOutageTests(site: Site): void {
  test('200 clients work for a minute with no failure', OPTIONS, async t => {
    const record = await runLoad(t, site, PEAK_CLIENT_COUNT, () =>
      delay(PEAK_DURATION_MS),
    );

    assert.deepEqual(record.failures, []);
    assert.equal(record.socketCloseCount, 0);
  });

  test('a killed API process is replaced', OPTIONS, async t => {
    const { api } = site.stack;
    const countStarts = () =>
      site.logLines.filter(line => line.includes('startup complete')).length;

    const record = await runLoad(t, site, CLIENT_COUNT, async load => {
      for (const pid of listApiWorkerPids(api)) {
        const startCount = countStarts();
        process.kill(pid, 'SIGKILL');
        await load.waitForProgress();
        await waitUntil('a new API process', () => countStarts() > startCount);
      }
    });

    assert.ok(record.failures.length > 0);
    assert.equal(listApiWorkerPids(api).length, API_PROCESS_COUNT);
  });

  for (const [event, signal] of Object.entries(POSTGRES_SIGNALS)) {
    test(
      `live updates resume after a PostgreSQL ${event}`,
      OPTIONS,
      async t => {
        const record = await runLoad(t, site, CLIENT_COUNT, async load => {
          await site.postgres.stop(signal);
          await waitUntil(
            'every client to retry',
            () =>
              load.record.failures.length >= 3 * CLIENT_COUNT ||
              load.record.isAborted,
          );
          await site.postgres.start();
          await load.waitForProgress();
        });

        assert.ok(record.socketCloseCount >= CLIENT_COUNT);
        assert.deepEqual(
          record.failures.filter(({ status }) => status !== 503),
          [],
        );
      },
    );
  }

  test('a killed Celery only delays notifications', OPTIONS, async t => {
    const record = await runLoad(t, site, CLIENT_COUNT, async load => {
      await killProcessTree(site.stack.celery);
      await load.waitForProgress();
      const pendingCount = await countPendingMessages(site);
      await site.stack.celery.start();
      assert.ok(pendingCount > 0);
    });

    assert.deepEqual(record.failures, []);
  });

  test('30 s without Redis only delay notifications', OPTIONS, async t => {
    const record = await runLoad(t, site, CLIENT_COUNT, async () => {
      await site.redis.stop('SIGKILL');
      await delay(REDIS_OUTAGE_MS);
      const pendingCount = await countPendingMessages(site);
      await site.redis.start();
      assert.ok(pendingCount > 0);
    });

    assert.deepEqual(record.failures, []);
  });

  test('an SMTP outage only prevents new sign-ins', OPTIONS, async t => {
    const { stack, adminClient: client } = site;

    const record = await runLoad(t, site, CLIENT_COUNT, async load => {
      await stack.smtp.stop();
      const { status } = await requestCode({
        client,
        body: { email: ADMIN_EMAIL },
      });
      await load.waitForProgress();
      await stack.smtp.start();
      assert.equal(status, 202);
    });

    assert.deepEqual(record.failures, []);
    const failureLine = site.logLines.find(line =>
      line.includes('Sending a sign-in code'),
    );
    assert.ok(failureLine, 'The failure must be logged');
    assert.doesNotMatch(failureLine, /\b\d{6}\b/);
    assert.equal((await signIn(stack, ADMIN_EMAIL)).user.role, 'admin');
  });

  test('an unwritable photo directory loses no form', OPTIONS, async t => {
    const record = await runLoad(t, site, CLIENT_COUNT, async load => {
      await site.setPhotoDirectoryWritable(false);
      await waitUntil(
        'refused submissions',
        () => load.record.failures.length >= 3 * CLIENT_COUNT,
      ).finally(() => site.setPhotoDirectoryWritable(true));
    });

    assert.deepEqual(
      new Set(record.failures.map(({ message }) => message)),
      new Set(['The photo storage is unavailable.']),
    );
  });
}
