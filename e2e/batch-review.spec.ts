import { expect, getButton, test } from './support';

async function createWaitingForms(workshop, count) {
  const tailor = await workshop.createEmployee();
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    ids.push(
      (await workshop.createCompletedJob(tailor, {}, { photos: [] })).id,
    );
  }
  return ids;
}

async function listStatuses(workshop, ids) {
  const rows = await Promise.all(ids.map(id => workshop.getRow(id)));
  return rows.map(row => row.job.status);
}

for (const isOffline of [false, true]) {
  test(`ten taps approve ten forms ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    phone,
    workshop,
  }) => {
    const ids = await createWaitingForms(workshop, 10);
    const lastFormFetched = phone.waitForForm(
      (await workshop.getRow(ids.at(-1))).job.pendingFormId,
    );
    await phone.signIn(workshop.supervisor);
    await lastFormFetched;
    if (isOffline) {
      await phone.goOffline();
    }

    await page.getByRole('button', { name: 'Start review' }).click();
    for (let position = 1; position <= 10; position += 1) {
      await expect(
        page.getByText(`${position} of 10`, { exact: true }),
      ).toBeVisible();
      await getButton(page, 'Approve').click();
    }

    await expect(page.getByText('10 approved, 0 sent back.')).toBeVisible();
    await phone.goOnline();
    await expect
      .poll(() => listStatuses(workshop, ids))
      .toEqual(Array(10).fill('approved'));
  });
}

test('Undo returns to the form and its decision never reaches the server', async ({
  page,
  phone,
  workshop,
}) => {
  const ids = await createWaitingForms(workshop, 2);
  await phone.signIn(workshop.supervisor);
  await page.getByRole('button', { name: 'Start review' }).click();
  await getButton(page, 'Approve').click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Skip this form' }).click();
  await getButton(page, 'Approve').click();
  await expect
    .poll(() => listStatuses(workshop, ids))
    .toEqual(['completed', 'approved']);
});

test('a double tap does not decide the next form', async ({
  page,
  phone,
  workshop,
}) => {
  const ids = await createWaitingForms(workshop, 2);
  await phone.signIn(workshop.supervisor);
  await page.getByRole('button', { name: 'Start review' }).click();

  await getButton(page, 'Approve').dblclick({ delay: 80 });

  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
  await expect
    .poll(() => listStatuses(workshop, ids))
    .toEqual(['approved', 'completed']);
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('a form that someone else reviewed meanwhile is passed over', async ({
  page,
  phone,
  workshop,
}) => {
  const ids = await createWaitingForms(workshop, 3);
  await phone.signIn(workshop.supervisor);
  await page.getByRole('button', { name: 'Start review' }).click();
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();

  await workshop.approveJob(ids[1]);
  await workshop.approveJob(ids[0]);
  await page.getByRole('button', { name: 'Next form' }).click();

  await expect(page.getByText('3 of 3', { exact: true })).toBeVisible();
});
