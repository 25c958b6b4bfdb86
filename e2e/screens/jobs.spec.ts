import {
  createLongTextData,
  holdRequests,
  LOGINS,
  pressButton,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('the Job List is accessible', async ({ page, phone, checkScreen }) => {
    await signInAndSync(phone, LOGINS.manager);
    await pressButton(page, 'Jobs');
    await checkScreen('full');

    await pressButton(page, 'Select garments');
    await page.getByRole('checkbox').first().click();
    await checkScreen('selecting');
    await pressButton(page, 'Stop selecting');

    await page.getByRole('searchbox').fill('kilt');
    await waitForText(page, 'Nothing found');
    await checkScreen('no-results');
    await phone.goOffline();
    await page.getByRole('searchbox').fill('harbour');
    await waitForText(page, 'Older garments need a connection');
    await checkScreen('offline');
  });
});

test('the Job List without data and with long text is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const failLoading = await holdRequests(page, '/working-set');
  await phone.signIn(workshop.supervisor);
  await pressButton(page, 'Jobs');
  await waitForSkeleton(page);
  await checkScreen('loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('error');

  await page.unrouteAll();
  await phone.launch();
  await pressButton(page, 'Jobs');
  await waitForText(page, 'No jobs yet');
  await checkScreen('empty');

  const { tailor, createProductFields } = await createLongTextData(workshop);
  await workshop.createJob(tailor, createProductFields(1));
  await waitForText(page, 'greatcoat');
  await checkScreen('long-text');
});
