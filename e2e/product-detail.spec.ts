import { expect, getButton, scanProduct, test } from './support';

test('a supervisor shares the label as a PDF', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct({
    ids: [workshop.buildProductId('7/8 #2%')],
  });
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);
  await getButton(page, 'Print label').click();
  const file = await phone.catchSharedFile(() =>
    getButton(page, /Label roll/).click(),
  );

  expect(file.fileName).toMatch(/^label-P[\w-]+-7-8-2-roll\.pdf$/);
  expect(file.content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a pause reason shows on the product and stays in the history', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createJob(await workshop.createEmployee());
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);
  await getButton(page, 'Pause with a reason').click();
  await page.getByRole('radio', { name: 'Machine fault' }).click();

  await expect(
    page.getByText('Reason for pausing: Machine fault'),
  ).toBeVisible();
  await expect
    .poll(async () => (await workshop.getRow(row.id)).job?.pauseReason)
    .toBe('machine_fault');
  await getButton(page, 'Resume').click();
  await expect(page.getByText('Work resumed')).toBeVisible();
  await expect(page.getByText(/Machine fault/)).toHaveText('Machine fault');
});

test('a double tap on Pause pauses once', async ({ page, phone, workshop }) => {
  const row = await workshop.createJob(await workshop.createEmployee());
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);
  await getButton(page, 'Pause').dblclick({ delay: 50 });

  await expect(getButton(page, 'Resume')).toBeEnabled();
  await expect
    .poll(async () => (await workshop.getRow(row.id)).job)
    .toMatchObject({ status: 'paused', version: 2 });
});

test('the history shows every job, and a rejection once with a link to its form', async ({
  page,
  phone,
  workshop,
}) => {
  const amina = await workshop.createEmployee({ name: 'Amina Diallo' });
  const mei = await workshop.createEmployee({ name: 'Mei Tanaka' });
  const { id } = await workshop.createCompletedJob(
    amina,
    {},
    { notes: 'First try.' },
  );
  await workshop.rejectJob(id, 'The side seam puckers.', [
    'stitching',
    'pressing',
  ]);
  await (await workshop.getWorker(amina)).submitForm(id);
  await workshop.assignJob(await workshop.approveJob(id), mei);
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, id);

  await expect(
    page
      .getByText(
        /^(Assigned to .+|Form .+|Sent back .+|Work .+|Earlier job|Product created)$/,
      )
      .filter({ hasNotText: /Due|Today|Yesterday/ }),
  ).toHaveText([
    'Assigned to Mei Tanaka',
    'Earlier job',
    'Form approved',
    'Form submitted, attempt 2',
    'Sent back for corrections',
    'Form submitted',
    'Assigned to Amina Diallo',
    'Product created',
  ]);
  const rejection = page.getByRole('link', { name: /Sent back/ });
  await expect(rejection).toContainText('Reasons: Stitching, Pressing');
  await expect(rejection).toContainText('The side seam puckers.');
  await rejection.click();
  await expect(page.getByText('First try.')).toBeVisible();
});
