import {
  createLongTextData,
  expect,
  fillField,
  getButton,
  holdRequests,
  pressButton,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test('the inbox is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const failLoading = await holdRequests(page, '/notifications');
  await signInAndSync(phone, workshop.supervisor);
  await pressButton(page, 'Notifications');
  await waitForSkeleton(page);
  await checkScreen('loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForText(page, 'all caught up');
  await checkScreen('empty');

  const { tailor, createProductFields } = await createLongTextData(workshop);
  await workshop.createCompletedJob(tailor, createProductFields(1));
  await waitForText(page, 'finished by');
  await checkScreen('long-text');
  await pressButton(page, 'Back');
  await workshop.createCompletedJob(tailor, createProductFields(2));
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await checkScreen('alert-long-text');
});

test('a sync error is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const { id } = await workshop.createCompletedJob(tailor);
  await workshop.createCompletedJob(tailor, { garmentType: 'Jacket' });
  await signInAndSync(phone, workshop.supervisor);
  await pressButton(page, 'Start review');
  await pressButton(page, 'Reject');
  await phone.goOffline();
  await fillField(page, 'Comment', 'The side seam puckers.');
  await pressButton(page, 'Send back');
  await waitForText(page, '1 change will sync later');
  await workshop.approveJob(id);
  await phone.goOnline();
  await pressButton(page, 'View');
  await waitForText(page, 'You tried');
  await checkScreen('sync-error');
  await phone.goOffline();
  await waitForText(page, 'Offline.');
  await checkScreen('offline');
});
