import {
  closeSheet,
  createLongTextData,
  holdRequests,
  LOGINS,
  openMenuItem,
  openProduct,
  openSheet,
  pressButton,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('the order screens are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.manager);
    const failLoading = await holdRequests(page, '/orders');
    await openMenuItem(page, 'Orders');
    await waitForSkeleton(page);
    await checkScreen('list-loading');
    failLoading();
    await waitForText(page, 'Retry');
    await checkScreen('list-error');
    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await waitForText(page, 'Harbour Hotel');
    await checkScreen('list');

    await pressButton(page, /Harbour Hotel/);
    await waitForText(page, 'View garments');
    await checkScreen('detail');
    await openSheet(page, 'Cancel order');
    await checkScreen('cancel-sheet');
    await closeSheet(page);
    await pressButton(page, 'Edit order');
    await checkScreen('form');
    await pressButton(page, 'Back');
    await phone.goOffline();
    await waitForText(page, 'Offline.');
    await checkScreen('detail-offline');
  });
});

test('the order screens without data and with long text are accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  await signInAndSync(phone, workshop.supervisor);
  await openMenuItem(page, 'Orders');
  await waitForText(page, 'No orders yet');
  await checkScreen('list-empty');

  const { createProductFields } = await createLongTextData(workshop);
  await workshop.createProduct(createProductFields(1));
  await waitForText(page, 'Philharmonic');
  await checkScreen('list-long-text');
  await pressButton(page, /Philharmonic/);
  await waitForText(page, 'View garments');
  await checkScreen('detail-long-text');
});

test('an order that is loading or failed to load is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { id } = await workshop.createProduct();
  await signInAndSync(phone, workshop.supervisor);
  await openProduct(phone, id);
  const failLoading = await holdRequests(page, '/orders');
  await pressButton(page, /^Order /);
  await waitForSkeleton(page);
  await checkScreen('detail-loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('detail-error');
});
