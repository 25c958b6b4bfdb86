import {
  closeSheet,
  createLongTextData,
  holdRequests,
  LOGINS,
  LONG_NAME,
  openSheet,
  pressButton,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('the Dashboard and its sheets are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.admin);
    await checkScreen('full');
    await openSheet(page, 'Menu');
    await checkScreen('menu');
    await closeSheet(page);
    await openSheet(page, 'Employee');
    await checkScreen('employee-filter');
    await closeSheet(page);
    await phone.goOffline();
    await waitForText(page, 'Offline.');
    await checkScreen('offline');
  });
});

test('the Dashboard without data is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const failLoading = await holdRequests(page, '/working-set');
  await phone.signIn(workshop.supervisor);
  await waitForSkeleton(page);
  await checkScreen('loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('error');

  await page.unrouteAll();
  await phone.launch();
  await waitForText(page, 'No employees yet');
  await checkScreen('empty');

  const { tailor, createProductFields } = await createLongTextData(workshop);
  await workshop.createJob(tailor, createProductFields(1));
  await pressButton(page, 'Employee');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await checkScreen('long-text');
});
