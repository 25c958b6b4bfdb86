import {
  createLongTextData,
  LOGINS,
  LONG_NAME,
  openProduct,
  openSheet,
  pressButton,
  selectTab,
  signInAndSync,
  test,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('the Assign sheet is accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.supervisor);
    await openProduct(phone, 'SH-1118');
    await pressButton(page, 'Assign');
    await page.getByRole('radio', { name: /open/ }).first().click();
    await checkScreen('employees');
    await openSheet(page, /^Priority/);
    await checkScreen('priority-sheet');
    await page.getByRole('radio', { name: 'High', exact: true }).click();
    await selectTab(page, 'Teams');
    await checkScreen('teams');

    await phone.launch();
    await pressButton(page, /^Unassigned/);
    await pressButton(page, 'Select garments');
    await pressButton(page, 'Select all');
    await pressButton(page, /^Assign \d+ garments/);
    await selectTab(page, 'Share evenly');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Select all' })
      .click();
    await checkScreen('share-evenly');
  });
});

test('the Assign sheet without staff and with long text is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { createProductFields } = await createLongTextData(workshop);
  const { id } = await workshop.createProduct(createProductFields(1));
  await signInAndSync(phone, workshop.supervisor);
  await openProduct(phone, id);
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await checkScreen('long-text');
  await selectTab(page, 'Teams');
  await checkScreen('empty');
});
