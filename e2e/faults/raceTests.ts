import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
import * as api from '../../src/shared/api';
import { Workshop } from '../support/Workshop';
import type { Site } from './Site';

const REQUEST_COUNT = 50;

/** Sends the requests at once and counts their outcomes: `ok`, or an error code. */
async function countOutcomes(
  sendRequest: (index: number) => Promise<unknown>,
): Promise<Record<string, number>> {
  const outcomes = times(REQUEST_COUNT, index =>
    sendRequest(index).then(
      () => 'ok',
      (error: api.ApiError) => error.code,
    ),
  );
  return countBy(await Promise.all(outcomes));
}

async function requestSignInCode({ stack, adminClient: client }: Site) {
  const { email } = (await Workshop.create(stack, client)).supervisor;
  const code = await stack.smtp.catchCode(email, () =>
    api.requestCode({ client, body: { email } }),
  );
  const verifyCode = (typedCode: string) =>
    api.verifyCode({ client, body: { email, code: typedCode } });
  return { code, verifyCode };
}

export function registerRaceTests(site: Site): void {
  test('one of 50 concurrent decisions on a form is stored', async () => {
    const { stack, adminClient: client } = site;
    const workshop = await Workshop.create(stack, client);
    const { job } = await workshop.createCompletedJob(
      await workshop.createEmployee(),
    );
    await workshop.disconnectWorkers();
    assert.ok(job?.pendingFormId);
    const options = { client, path: { jobId: job.id } };
    const body = { baseVersion: job.version, formId: job.pendingFormId };

    const outcomes = await countOutcomes(index => {
      const headers = createIdempotencyHeaders();
      return index % 2
        ? api.approveJob({ ...options, headers, body })
        : api.rejectJob({
            ...options,
            headers,
            body: { ...body, comment: 'The hem is uneven.', reasons: [] },
          });
    });

    assert.deepEqual(outcomes, { ok: 1, job_conflict: REQUEST_COUNT - 1 });
    assert.deepEqual(
      await stack.executeSql(`
        SELECT review.decision::text = event.to_status::text, job.version
        FROM jobs job
        JOIN reviews review ON review.job_id = job.id
        JOIN status_events event ON event.job_id = job.id AND event.from_status = 'completed'
        WHERE job.id = '${job.id}'`),
      [[true, job.version + 1]],
    );
  });

  test('one of 50 concurrent uses of a correct code signs in', async () => {
    const { code, verifyCode } = await requestSignInCode(site);

    const outcomes = await countOutcomes(() => verifyCode(code));

    assert.deepEqual(outcomes, { ok: 1, invalid_code: REQUEST_COUNT - 1 });
  });

  test('5 of 50 concurrent wrong codes are compared', async () => {
    const { code, verifyCode } = await requestSignInCode(site);
    const wrongCode = code === '000000' ? '000001' : '000000';

    const outcomes = await countOutcomes(() => verifyCode(wrongCode));

    assert.deepEqual(outcomes, {
      invalid_code: 5,
      rate_limited: REQUEST_COUNT - 5,
    });
    await assert.rejects(verifyCode(code), { code: 'rate_limited' });
  });
}
