import { expect, getButton, scanProduct, test } from './support';

const CHEST_TARGET = { name: 'Chest', value: 40.1, tolerance: 0.6, unit: 'cm' };

async function openReview(page, productId) {
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page
    .getByRole('button', { name: new RegExp(productId) })
    .first()
    .click();
  await expect(
    page.getByRole('heading', { name: 'Measurements' }),
  ).toBeVisible();
}

test('a submitted form raises an alert that opens Review with its measurements and photos', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const { id } = await workshop.createJob(tailor);
  await phone.signIn(workshop.supervisor);
  await expect(page.getByText(/Last synced/)).toBeVisible();

  await (
    await workshop.getWorker(tailor)
  ).submitForm(id, {
    measurements: [{ name: 'Collar', value: 39.5, unit: 'cm' }],
  });
  await getButton(page, 'Review').click();

  await expect(page.getByRole('row', { name: 'Collar 39.5 cm' })).toBeVisible();
  await expect(
    page.getByText('Semi-spread collar, single cuffs.'),
  ).toBeVisible();
  await expect(page.getByText('Took in sides 1 cm')).toBeVisible();
  await expect(page.getByText('Pressed and on the rail.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Photo \d of 3/ }).locator('img'),
  ).toHaveCount(3);
});

test('a photo opens full screen and zooms on a double tap', async ({
  page,
  phone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  await phone.signIn(workshop.supervisor);
  await openReview(page, id);

  await page.getByRole('button', { name: 'Photo 1 of 3' }).click();
  const photo = page
    .getByRole('dialog', { name: 'Photos' })
    .locator('img')
    .first();
  await expect(photo).toBeAttached();

  await expect(async () => {
    await page.mouse.dblclick(195, 420);
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 1000 })
      .toBeGreaterThan(700);
  }).toPass();
});

test('Reject is blocked without a comment and returns the job to In Progress with one', async ({
  page,
  phone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  await phone.signIn(workshop.supervisor);
  await openReview(page, id);

  await page.getByRole('button', { name: 'Reject' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Send back' }).click();
  await expect(sheet.getByText('Say what needs correcting')).toBeVisible();
  await sheet
    .getByRole('textbox', { name: 'Comment' })
    .fill('Left sleeve is too long.');
  await sheet.getByRole('checkbox', { name: 'Measurement' }).click();
  await sheet.getByRole('button', { name: 'Send back' }).click();

  await expect(
    page.getByRole('heading', { name: 'Notifications' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await workshop.getRow(id)).job)
    .toMatchObject({ status: 'in_progress', reworkCount: 1 });
});

test('approving records the time, hides Reassign and shows live on a second phone', async ({
  page,
  phone,
  openPhone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  const secondPhone = await openPhone();
  await secondPhone.signIn(await workshop.createUser('supervisor'));
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, id);

  await page.getByRole('button', { name: 'Review form' }).click();
  await getButton(page, 'Approve').click();

  await expect(page.getByRole('button', { name: 'New job' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reassign' })).toBeHidden();
  await expect(
    secondPhone.page.getByRole('button', { name: 'Approved (7d): 1' }),
  ).toBeVisible();
  expect((await workshop.getRow(id)).job).toMatchObject({
    status: 'approved',
    approvedAt: expect.any(String),
  });
});

test('a rework shows the attempt, the earlier comment and what changed', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const measureChest = value => ({
    measurements: [{ name: 'Chest', value, unit: 'cm' }],
  });
  const { id } = await workshop.createCompletedJob(
    tailor,
    { targets: [CHEST_TARGET] },
    measureChest(42),
  );
  await workshop.rejectJob(id, 'The chest is too wide.');
  await (await workshop.getWorker(tailor)).submitForm(id, measureChest(40.7));
  await phone.signIn(workshop.supervisor);

  await page.getByRole('button', { name: 'Start review' }).click();

  await expect(
    page.getByText(/Attempt 2\..*The chest is too wide\./),
  ).toBeVisible();
  await expect(
    page.getByRole('row', { name: /40\.7 cm was 42 \+0\.6 within tolerance/ }),
  ).toBeVisible();
});

test('Review flags what is out of tolerance or missing', async ({
  page,
  phone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
    { targets: [CHEST_TARGET, { ...CHEST_TARGET, name: 'Sleeve' }] },
    { measurements: [{ name: 'Chest', value: 15.5, unit: 'in' }] },
  );
  await phone.signIn(workshop.supervisor);

  await openReview(page, id);

  await expect(
    page.getByRole('row', { name: /39\.37 cm −0\.73 out of tolerance/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('row', { name: /Sleeve.*Missing/ }),
  ).toBeVisible();
});

test("another reviewer's decision replaces the buttons", async ({
  page,
  phone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  await phone.signIn(workshop.supervisor);
  await openReview(page, id);

  await workshop.approveJob(id);

  await expect(page.getByText(/^Approved by/)).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('undoing a rejection reopens the form with the comment', async ({
  page,
  phone,
  workshop,
}) => {
  const { id } = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  await phone.signIn(workshop.supervisor);
  await openReview(page, id);
  await page
    .getByRole('textbox', { name: 'Comment (optional)' })
    .fill('Loose button.');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Send back' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(
    page.getByRole('textbox', { name: 'Comment (optional)' }),
  ).toHaveValue('Loose button.');
  expect((await workshop.getRow(id)).job.status).toBe('completed');
});
