import {
  closeSheet,
  createLongTextData,
  expect,
  getButton,
  holdRequests,
  LOGINS,
  LONG_NAME,
  openMenuItem,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForSkeleton,
  waitForText,
} from './support';

test.describe('demo workshop', () => {
  test.use({ database: 'demo' });

  test('the staff lists and forms are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.admin);
    await openMenuItem(page, 'Staff & Teams');
    const recordNamesByTab = {
      Employees: /Amina Diallo/,
      Teams: /Bridal room/,
      Departments: /Dresses/,
      Users: /Leila Haddad/,
    };
    for (const [tabName, recordName] of Object.entries(recordNamesByTab)) {
      await selectTab(page, tabName);
      await expect(getButton(page, recordName)).toBeVisible();
      await checkScreen(`${tabName.toLowerCase()}-list`);
      await pressButton(page, recordName);
      await checkScreen(`${tabName.toLowerCase()}-form`);
      await pressButton(page, 'Back');
    }
  });

  test('the staff confirmations are accessible', async ({
    page,
    phone,
    checkScreen,
  }) => {
    async function checkConfirmation(buttonName: RegExp, stateName: string) {
      await pressButton(page, buttonName);
      await expect(page.getByRole('alertdialog')).toBeVisible();
      await checkScreen(stateName);
      await pressButton(page, 'Cancel');
    }

    await signInAndSync(phone, LOGINS.admin);
    await openMenuItem(page, 'Staff & Teams');
    await pressButton(page, /Amina Diallo/);
    await checkConfirmation(/^Revoke pairing/, 'revoke-pairing-confirmation');
    await checkConfirmation(/^Deactivate/, 'deactivate-employee-confirmation');
    await pressButton(page, 'Back');
    await selectTab(page, 'Users');
    await pressButton(page, /Leila Haddad/);
    await checkConfirmation(/^Sign out all/, 'sign-out-all-confirmation');
    await checkConfirmation(/^Deactivate/, 'deactivate-user-confirmation');
  });
});

test.describe('empty database', () => {
  test.use({ database: 'empty' });

  test('the staff screens without data and with long text are accessible', async ({
    page,
    phone,
    createWorkshop,
    checkScreen,
  }) => {
    await signInAndSync(phone, LOGINS.admin);
    await checkScreen('setup-on-dashboard');
    const failLoading = await holdRequests(page, '/users');
    await openMenuItem(page, 'Staff & Teams');
    await checkScreen('employees-empty');
    await selectTab(page, 'Users');
    await waitForSkeleton(page);
    await checkScreen('users-loading');
    failLoading();
    await waitForText(page, 'Retry');
    await checkScreen('users-error');

    await createLongTextData(await createWorkshop());
    await selectTab(page, 'Teams');
    await pressButton(page, 'Add team');
    await pressButton(page, /members/i);
    await waitForText(page, LONG_NAME);
    await checkScreen('members-sheet-long-text');

    await phone.launch();
    await openMenuItem(page, 'Staff & Teams');
    await waitForText(page, LONG_NAME);
    await checkScreen('employees-long-text');
    await pressButton(page, /Wolfeschlegel/);
    await pressButton(page, 'Pair a phone');
    await waitForText(page, 'Works once');
    await checkScreen('pairing-sheet');
    await closeSheet(page);
    await phone.goOffline();
    await waitForText(page, 'Offline.');
    await checkScreen('employee-form-offline');
  });
});
