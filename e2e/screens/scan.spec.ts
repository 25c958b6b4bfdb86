import {
  LOGINS,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForText,
} from './support';

test.use({ database: 'demo' });

test('Scan is accessible', async ({ page, phone, checkScreen }) => {
  await signInAndSync(phone, LOGINS.manager);
  await pressButton(page, 'Scan');
  await checkScreen('camera');
  await phone.scanCode('CEREMONIAL-UNIFORM-WINTER-COLLECTION-0001');
  await waitForText(page, 'Product not found');
  await checkScreen('not-found-long-text');

  await selectTab(page, 'Collect several');
  for (const productId of ['UNI-118', 'UNI-119', 'UNI-120']) {
    await phone.scanCode(productId);
    await waitForText(page, `${productId} · `);
  }
  await checkScreen('collecting');
  await phone.goOffline();
  await phone.scanCode('XX-1');
  await waitForText(page, 'Not available offline');
  await checkScreen('offline');
  await phone.goOnline();
  await pressButton(page, 'Enter ID by hand');
  await checkScreen('manual-entry');

  await phone.launch();
  await pressButton(page, 'Scan');
  await page.waitForFunction(() => window.phoneControls.isScanning());
  await page.evaluate(() => window.phoneControls.emitCameraError());
  await waitForText(page, 'The camera is not working');
  await checkScreen('camera-error');

  await phone.updateSettings({ cameraPermission: 'blocked' });
  await phone.launch();
  await pressButton(page, 'Scan');
  await waitForText(page, 'Camera access is off');
  await checkScreen('permission-blocked');
});
