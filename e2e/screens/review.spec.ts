import {
  closeSheet,
  createLongTextData,
  failRequests,
  holdRequests,
  LOGINS,
  LONG_COMMENT,
  openProduct,
  pressButton,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('Review, its photo viewer and the reject sheet are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.supervisor);
    await openProduct(phone, 'UNI-063');
    await pressButton(page, 'Review form');
    await waitForText(page, 'out of tolerance');
    await checkScreen('out-of-tolerance');

    await pressButton(page, 'Photo 1 of 3');
    await checkScreen('photo-viewer');
    await pressButton(page, 'Close');

    await pressButton(page, 'Reject');
    await page.getByRole('checkbox', { name: 'Measurement' }).click();
    await checkScreen('reject-sheet');
    await pressButton(page, 'Send back');
    await waitForText(page, 'Say what needs correcting');
    await checkScreen('reject-sheet-error');
    await closeSheet(page);

    await phone.launch();
    await openProduct(phone, 'UNI-057');
    await pressButton(page, 'Review form');
    await waitForText(page, 'Attempt 2.');
    await checkScreen('rework');

    await phone.launch();
    await pressButton(page, 'Start review');
    await waitForText(page, 'Measurements');
    await checkScreen('batch');
    // Offline, so that the decision never reaches the shared demo database.
    await phone.goOffline();
    await pressButton(page, 'Approve');
    await waitForText(page, /^2 of/);
    await checkScreen('batch-offline-undo');
  });
});

test('Review without data and with long text is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  const { tailor, createProductFields, form } =
    await createLongTextData(workshop);
  const { id } = await workshop.createCompletedJob(
    tailor,
    createProductFields(1),
    form,
  );
  await workshop.rejectJob(id, LONG_COMMENT);
  await (await workshop.getWorker(tailor)).submitForm(id, form);
  await workshop.createCompletedJob(
    tailor,
    {},
    { measurements: [], alterations: [], notes: '', photos: [] },
  );

  const failLoading = await holdRequests(page, '/forms/');
  await signInAndSync(phone, workshop.supervisor);
  await pressButton(page, 'Start review');
  await waitForSkeleton(page);
  await checkScreen('loading');
  failLoading();
  await waitForText(page, 'Retry');
  await checkScreen('error');
  await page.unrouteAll();
  await phone.goOffline();
  await pressButton(page, 'Retry');
  await waitForText(page, 'not on this phone yet');
  await checkScreen('offline');

  await phone.goOnline();
  await failRequests(page, '/photos/');
  await phone.launch();
  await pressButton(page, 'Start review');
  await waitForText(page, 'Photo not loaded');
  await checkScreen('long-text');
  await pressButton(page, 'Skip this form');
  await waitForText(page, 'No photos were attached');
  await checkScreen('empty');
  await pressButton(page, 'Approve');
  await waitForText(page, 'Review finished');
  await checkScreen('batch-finished');

  await phone.launch();
  await openProduct(phone, id);
  await page.getByRole('link', { name: /Sent back for corrections/ }).click();
  await waitForText(page, 'Sent back by');
  await checkScreen('already-reviewed');
});
