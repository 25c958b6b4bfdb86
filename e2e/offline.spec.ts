import { revokeUserSessions, updateEmployee } from '../src/shared/api';
import {
  confirmAction,
  expect,
  getButton,
  getVisibleText,
  openMenuItem,
  openProduct,
  signInAndSync,
  test,
} from './support';

async function chooseAssignee(page, action, employee) {
  await getButton(page, action).click();
  await page.getByRole('radio', { name: new RegExp(employee.name) }).click();
  await getButton(page, `${action} to ${employee.name}`).click();
}

test('an approval made in airplane mode shows as pending and lands after reconnecting', async ({
  page,
  phone,
  workshop,
}) => {
  const { id, job } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  const formFetched = phone.waitForForm(job.pendingFormId);
  await signInAndSync(phone, workshop.supervisor);
  await formFetched;
  await phone.goOffline();
  await openProduct(phone, id);

  await getButton(page, 'Review form').click();
  await getButton(page, 'Approve').click();

  await expect(
    page.getByText('Approved', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  expect((await workshop.getRow(id)).job.status).toBe('completed');

  await phone.goOnline();

  await expect(page.getByText('Pending sync')).toHaveCount(0);
  expect((await workshop.getRow(id)).job.status).toBe('approved');
  await phone.launch();
  await openMenuItem(page, 'Settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('a reassignment made offline loses to a pause on another phone, and the inbox says so', async ({
  page,
  phone,
  openPhone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const otherTailor = await workshop.createEmployee({ name: 'Yusuf Kaya' });
  const { id } = await workshop.createJob(tailor);
  const secondPhone = await openPhone();
  await signInAndSync(secondPhone, await workshop.createUser('supervisor'));
  await signInAndSync(phone, workshop.supervisor);
  await phone.goOffline();
  await openProduct(phone, id);
  await chooseAssignee(page, 'Reassign', otherTailor);
  await openProduct(secondPhone, id);
  await getButton(secondPhone.page, 'Pause').click();
  await expect
    .poll(async () => (await workshop.getRow(id)).job.status)
    .toBe('paused');

  await phone.goOnline();
  await getButton(page, 'View').click();

  const syncError = page.getByRole('button', {
    name: /Your change was not applied/,
  });
  await expect(syncError).toContainText(
    /Reassign to Yusuf Kaya.*Paused.*Amina Diallo/,
  );
  await syncError.click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  expect((await workshop.getRow(id)).job.assigneeId).toBe(tailor.id);
});

test('after a cold start offline, a garment that was never shown is scanned and assigned', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const { id } = await workshop.createProduct();
  await signInAndSync(phone, workshop.supervisor);
  await phone.goOffline();
  await phone.restartFromBackground();
  await expect(getButton(page, 'Unassigned: 1')).toBeVisible();

  await openProduct(phone, id);
  await chooseAssignee(page, 'Assign', tailor);
  await getButton(page, 'Pause').click();
  await expect(
    getVisibleText(page, '2 changes will sync later.'),
  ).toBeVisible();
  await phone.restartFromBackground();

  await expect(getButton(page, 'Paused: 1')).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: `${tailor.name}: 0 in progress, 1 paused`,
    }),
  ).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(async () => (await workshop.getRow(id)).job)
    .toMatchObject({ status: 'paused', version: 2 });
});

test('Wi-Fi that cannot reach the server counts as offline', async ({
  page,
  phone,
  workshop,
}) => {
  await signInAndSync(phone, workshop.supervisor);

  await phone.goOffline('unreachable');
  await expect(page.getByText(/^Offline\./)).toBeVisible();
  await getButton(page, 'Scan').click();
  await phone.scanCode('UNKNOWN-1');

  await expect(page.getByText('Not available offline')).toBeVisible();
});

test('a form submitted while the server restarts shows once', async ({
  page,
  phone,
  site,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const { id } = await workshop.createJob(tailor);
  const worker = await workshop.getWorker(tailor);
  await signInAndSync(phone, workshop.supervisor);
  await site.api.stop();
  await phone.goOffline('unreachable');
  await site.api.start();
  await worker.submitForm(id);

  await phone.goOnline();

  await page
    .getByRole('button', { name: 'Notifications: 1' })
    .click({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: new RegExp(id) })).toHaveCount(
    1,
  );
});

test('a change for a tailor who was deactivated meanwhile shows its reason and can be discarded', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const tailor = await workshop.createEmployee();
  const { id } = await workshop.createProduct();
  await signInAndSync(phone, workshop.supervisor);
  await phone.goOffline();
  await openProduct(phone, id);
  await chooseAssignee(page, 'Assign', tailor);
  await updateEmployee({
    client,
    path: { employeeId: tailor.id },
    body: { baseVersion: tailor.version, active: false },
  });

  await phone.goOnline();
  await expect(
    page.getByText('That person or team can no longer take this job.'),
  ).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Discard').click();
  await confirmAction(page, 'Discard');

  await expect(getButton(page, 'Assign')).toBeVisible();
  await expect(page.getByText(/could not be sent/)).toHaveCount(0);
});

test('an expired session keeps the queue for the same user', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const { id } = await workshop.createJob(await workshop.createEmployee());
  await signInAndSync(phone, workshop.supervisor);
  await phone.goOffline();
  await openProduct(phone, id);
  await getButton(page, 'Pause').click();
  await revokeUserSessions({
    client,
    path: { userId: workshop.supervisor.id },
  });

  await phone.goOnline();
  await expect(
    page.getByText(/Your session has ended.*1 change is waiting/),
  ).toBeVisible();
  await phone.signIn(workshop.supervisor);

  await expect
    .poll(async () => (await workshop.getRow(id)).job.status)
    .toBe('paused');
});
