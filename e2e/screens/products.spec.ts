import { deleteProduct } from '../../src/shared/api';
import {
  closeProduct,
  closeSheet,
  createLongTextData,
  fillField,
  holdRequests,
  LOGINS,
  LONG_COMMENT,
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

  test('Product Detail and its sheets are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.manager);
    const productIdsByState = {
      unassigned: 'SH-1118',
      'needs-review': 'UNI-057',
      'paused-overdue': 'TR-1121',
      approved: 'UNI-001',
      cancelled: 'DR-1161',
    };
    for (const [stateName, productId] of Object.entries(productIdsByState)) {
      await openProduct(phone, productId);
      await waitForText(page, 'Product created');
      await checkScreen(stateName);
      await closeProduct(page);
    }

    await openProduct(phone, 'SH-1113');
    await waitForText(page, 'Product created');
    await checkScreen('in-progress');
    const buttonNamesBySheet = {
      'pause-sheet': 'Pause with a reason',
      'label-sheet': 'Print label',
      'cancel-sheet': 'Cancel product',
    };
    for (const [stateName, buttonName] of Object.entries(buttonNamesBySheet)) {
      await openSheet(page, buttonName);
      await checkScreen(stateName);
      await closeSheet(page);
    }
  });

  test('Product Detail of a garment that the phone does not hold is accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.manager);
    await pressButton(page, 'Jobs');
    await page.getByRole('searchbox').fill('DR-1161');
    const failLoading = await holdRequests(page, '/product?');
    await pressButton(page, /DR-1161/);
    await waitForSkeleton(page);
    await checkScreen('loading');
    failLoading();
    await waitForText(page, 'Retry');
    await checkScreen('error');
    await phone.goOffline();
    await waitForText(page, 'Not available offline');
    await checkScreen('not-available-offline');
  });

  test('the product form is accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.manager);
    await openProduct(phone, 'SH-1118');
    await pressButton(page, 'Edit product');
    await checkScreen('edit-form');
    await fillField(page, 'Chest target', 'wide');
    await pressButton(page, 'Save');
    await waitForText(page, 'Enter a number');
    await checkScreen('targets-error');
    await pressButton(page, 'Back');
    await checkScreen('discard-confirmation');

    await phone.launch();
    await pressButton(page, 'Jobs');
    await pressButton(page, 'Add product');
    await checkScreen('create-form');
    await pressButton(page, /^Order:/);
    await waitForText(page, 'Harbour Hotel');
    await checkScreen('order-sheet');
    await closeSheet(page);
    await pressButton(page, 'Create product');
    await waitForText(page, 'Some fields need correcting');
    await checkScreen('create-form-error');
    await phone.goOffline();
    await waitForText(page, 'Offline.');
    await checkScreen('create-form-offline');
  });
});

test('Product Detail without its history and with long text is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { tailor, createProductFields } = await createLongTextData(workshop);
  const { id } = await workshop.createCompletedJob(
    tailor,
    createProductFields(1),
  );
  await workshop.rejectJob(id, LONG_COMMENT);
  await signInAndSync(phone, workshop.supervisor);
  const failLoading = await holdRequests(page, '/product');
  await openProduct(phone, id);
  await checkScreen('history-loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('history-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForText(page, 'Product created');
  await checkScreen('long-text');
  await phone.goOffline();
  await pressButton(page, 'Pause');
  await waitForText(page, 'Pending sync');
  await checkScreen('offline');
});

test('the deletion of a product is accessible', async ({
  page,
  phone,
  workshop,
  client,
  checkScreen,
}) => {
  const { id, version } = await workshop.createProduct();
  await signInAndSync(phone, await workshop.createUser('manager'));
  await openProduct(phone, id);
  await pressButton(page, 'Delete product');
  await checkScreen('delete-confirmation');
  await pressButton(page, 'Cancel');
  await deleteProduct({ client, query: { id, baseVersion: version } });
  await waitForText(page, 'Product not found');
  await checkScreen('not-found');
});
