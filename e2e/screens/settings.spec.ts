import {
  closeProduct,
  createLongTextData,
  failRequests,
  LONG_NAME,
  openMenuItem,
  openProduct,
  pressButton,
  signInAndSync,
  test,
  waitForText,
} from './support';

test('Settings with queued and failed changes is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { tailor, createProductFields } = await createLongTextData(workshop);
  const firstRow = await workshop.createJob(tailor);
  const secondRow = await workshop.createProduct(createProductFields(1));
  await signInAndSync(phone, workshop.supervisor);
  await openMenuItem(page, 'Settings');
  await checkScreen('synced');
  await pressButton(page, /^Clear cache/);
  await checkScreen('clear-cache-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await phone.goOffline();
  await openProduct(phone, firstRow.id);
  await pressButton(page, 'Pause');
  await closeProduct(page);
  await openProduct(phone, secondRow.id);
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await pressButton(page, /^Assign to/);
  await closeProduct(page);
  await openMenuItem(page, 'Settings');
  await checkScreen('offline-queue');

  await failRequests(page, '/jobs');
  await phone.goOnline();
  await waitForText(page, '2 changes could not be sent');
  await checkScreen('failed-changes');
  await pressButton(page, 'Discard');
  await checkScreen('discard-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await checkScreen('sign-out-confirmation');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await openProduct(phone, firstRow.id);
  await checkScreen('failed-change-on-product');
});
