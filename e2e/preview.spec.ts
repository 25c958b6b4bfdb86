import { PANEL_PATH } from '../dev/preview/protocol';
import {
  getCurrentUser,
  listNotifications,
  revokeUserSessions,
} from '../src/shared/api';
import { expect, test } from './support';

function isApiReachable() {
  return fetch('/api/health').then(
    response => response.ok,
    () => false,
  );
}

test('airplane mode cuts HTTP for one phone, also after a restart', async ({
  phone,
  openPhone,
}) => {
  const otherPhone = await openPhone();

  await phone.goOffline();
  await phone.launch();

  expect(await phone.page.evaluate(isApiReachable)).toBe(false);
  expect(await otherPhone.page.evaluate(isApiReachable)).toBe(true);
  await phone.goOnline();
  expect(await phone.page.evaluate(isApiReachable)).toBe(true);
});

test('the simulated worker receives an assignment on its WebSocket', async ({
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const worker = await workshop.getWorker(tailor);

  const product = await workshop.createJob(tailor);

  const job = await worker.waitForPushedJob(product.id);
  expect(job.status).toBe('in_progress');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('one click in the panel submits a form, and Celery notifies the supervisor', async ({
    page,
    site,
    workshop,
  }) => {
    const product = await workshop.createJob(await workshop.createEmployee());
    const client = await workshop.createClient(workshop.supervisor);
    await page.goto(site.previewUrl);

    await page
      .getByRole('listitem')
      .filter({ hasText: product.id })
      .getByRole('button', { name: 'Submit form' })
      .click();

    await expect
      .poll(async () => (await listNotifications({ client })).data)
      .toMatchObject([{ productId: product.id }]);
  });
});

test.describe('after the admin is signed out on all devices', () => {
  test.use({ database: 'empty' });

  test('the panel renews its session', async ({ client, request, site }) => {
    const { data: admin } = await getCurrentUser({ client });

    await revokeUserSessions({ client, path: { userId: admin.id } });

    await expect
      .poll(async () =>
        (await request.get(`${site.previewUrl}${PANEL_PATH}/state`)).ok(),
      )
      .toBe(true);
  });
});
