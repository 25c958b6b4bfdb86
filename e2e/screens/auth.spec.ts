import {
  failRequests,
  fillField,
  LOGINS,
  openMenuItem,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForText,
} from './support';

test('the sign-in steps are accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  await checkScreen('email');

  await pressButton(page, 'Change server address');
  await checkScreen('server');
  await failRequests(page, '/health');
  await pressButton(page, 'Continue');
  await waitForText(page, 'No Seamline server answered');
  await checkScreen('server-error');
  await page.unrouteAll();

  await pressButton(page, 'Cancel');
  await phone.goOffline();
  await fillField(page, 'E-mail', 'nadia@workshop.example');
  await pressButton(page, 'Send code');
  await waitForText(page, 'cannot be reached');
  await checkScreen('email-offline');
  await phone.goOnline();

  const user = await workshop.createUser(null, {
    email: `wolfeschlegelsteinhausenbergerdorff-${workshop.suffix}@workshop.example`,
  });
  const code = await phone.requestCode(user);
  await phone.enterCode('4819');
  await checkScreen('code-long-text');
  await phone.enterCode(code === '000000' ? '111111' : '000000');
  await waitForText(page, 'wrong or has expired');
  await checkScreen('code-error');
  await phone.enterCode(code);
  await waitForText(page, 'No access');
  await checkScreen('no-access');
});

test('the storage failure screen is accessible', async ({
  page,
  phone,
  workshop,
  checkScreen,
}) => {
  await signInAndSync(phone, workshop.supervisor);
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith('queue:')) {
        throw new Error(`Simulated failure to read key ${key}`);
      }
      return get.call(this, key);
    };
  });

  await phone.launch();
  await waitForText(page, 'could not be read');
  await checkScreen('storage-failure');
  await pressButton(page, 'Continue without them');
  await checkScreen('storage-failure-confirmation');
});

test('the notice of an ended session is accessible', async ({
  page,
  phone,
  site,
  workshop,
  checkScreen,
}) => {
  await signInAndSync(phone, workshop.supervisor);
  await site.executeSql(
    `DELETE FROM user_sessions WHERE user_id = '${workshop.supervisor.id}'`,
  );

  await phone.launch();
  await waitForText(page, 'Your session has ended');
  await checkScreen('session-ended');
});

test('the crash screen is accessible', async ({ page, phone, checkScreen }) => {
  await signInAndSync(phone, LOGINS.admin);
  await page.route('**/api/users', route => route.fulfill({ json: [null] }));

  await openMenuItem(page, 'Staff & Teams');
  await selectTab(page, 'Users');
  await waitForText(page, 'Start again');
  await checkScreen('crash');
});
