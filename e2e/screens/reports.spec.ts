import {
  createLongTextData,
  expect,
  holdRequests,
  LOGINS,
  openMenuItem,
  openSheet,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('Reports is accessible', async ({ page, phone, checkScreen }) => {
    await signInAndSync(phone, LOGINS.manager);
    const failLoading = await holdRequests(page, '/reports/');
    await openMenuItem(page, 'Reports');
    await waitForSkeleton(page);
    await checkScreen('loading');
    failLoading();
    await waitForText(page, 'Retry');
    await checkScreen('error');
    await page.unrouteAll();
    await pressButton(page, 'Retry');

    for (const reportName of ['Output', 'Turnaround', 'Pending', 'Quality']) {
      await selectTab(page, reportName);
      await expect(page.getByRole('table')).toBeVisible();
      await checkScreen(reportName.toLowerCase());
    }

    await openSheet(page, /^Dates/);
    await checkScreen('dates-sheet');
    await page.getByRole('radio', { name: /Custom dates/ }).click();
    await checkScreen('custom-dates');
  });
});

test('Reports without data and with long text is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { tailor } = await createLongTextData(workshop);
  await workshop.approveJob((await workshop.createCompletedJob(tailor)).id);
  await signInAndSync(phone, await workshop.createUser('manager'));
  await openMenuItem(page, 'Reports');
  await expect(page.getByRole('table')).toBeVisible();
  await checkScreen('long-text');

  await pressButton(page, /^Dates/);
  await page.getByRole('radio', { name: /Last year/ }).click();
  await waitForText(page, 'No approved jobs');
  await checkScreen('empty');
  await phone.goOffline();
  await selectTab(page, 'Pending');
  await waitForText(page, 'Reports need a connection');
  await checkScreen('offline');
});
