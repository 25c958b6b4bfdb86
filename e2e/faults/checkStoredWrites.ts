import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../../dev/stack/waitUntil';
import { EXPECTED_HISTORY } from './LoadClient';
import type { Site } from './Site';

const OUTBOX_TIMEOUT_MS = 60_000;
/** The admin and the department's supervisor. */
const RECIPIENT_COUNT = 2;

export async function countPendingMessages({ stack }: Site): Promise<number> {
  const rows = await stack.executeSql(
    'SELECT count(*) FROM outbox_messages WHERE sent_at IS NULL',
  );
  return Number(rows[0]?.[0]);
}

/** Checks that the departments hold exactly `productIds`, each with one copy of every write. */
export async function checkStoredWrites(
  site: Site,
  departmentIds: string[],
  productIds: string[],
): Promise<void> {
  const { executeSql } = site.stack;
  const departmentList = departmentIds.map(id => `'${id}'`).join();
  const { statuses, jobVersion, formCount } = EXPECTED_HISTORY;
  await waitUntil(
    'the outbox to be delivered',
    async () => (await countPendingMessages(site)) === 0,
    OUTBOX_TIMEOUT_MS,
  );

  const histories = await executeSql(`
    SELECT product.id, job.version,
      (SELECT string_agg(to_status::text, ',' ORDER BY sequence_number)
        FROM status_events WHERE job_id = job.id),
      (SELECT count(*) FROM tailoring_forms WHERE job_id = job.id)
    FROM products product LEFT JOIN jobs job ON job.product_id = product.id
    WHERE product.department_id IN (${departmentList})
    ORDER BY product.id COLLATE "C"`);
  assert.deepEqual(
    histories,
    productIds.toSorted().map(id => [id, jobVersion, statuses, formCount]),
  );

  const forms = await executeSql(`
    SELECT (SELECT string_agg(key, ',') FROM photos WHERE form_id = form.id),
      (SELECT count(*) FROM reviews WHERE form_id = form.id),
      (SELECT count(*) FROM notifications WHERE form_id = form.id)
    FROM tailoring_forms form JOIN jobs job ON job.id = form.job_id
    WHERE job.department_id IN (${departmentList})`);
  for (const [photoKeys, reviewCount, notificationCount] of forms) {
    assert.deepEqual(
      { reviewCount, notificationCount },
      { reviewCount: 1, notificationCount: RECIPIENT_COUNT },
    );
    const key = String(photoKeys);
    assert.match(key, /^\w{32}$/, 'A form must have exactly one photo');
    for (const size of ['full', 'thumbnail']) {
      const fileName = `${key.slice(0, 2)}/${key}.${size}.jpg`;
      assert.ok(statSync(path.join(site.photoDirectory, fileName)).size > 0);
    }
  }
}
