import { updateUser } from '../src/shared/api';
import { expect, openMenuItem, test } from './support';

test('a supervisor signs in with an e-mailed code and stays signed in after a restart', async ({
  page,
  phone,
  workshop,
}) => {
  await phone.signIn(workshop.supervisor);

  await phone.launch();

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('an address typed with capitals and spaces signs in', async ({
  page,
  phone,
  workshop,
}) => {
  await phone.signIn({ email: ` ${workshop.supervisor.email.toUpperCase()} ` });

  await expect(page.getByText(/Last synced/)).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({
  page,
  phone,
  workshop,
}) => {
  const code = await phone.requestCode(workshop.supervisor);

  await phone.enterCode(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(
    'That code is wrong or has expired.',
  );
  await phone.enterCode(code);

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('an inactive manager has no access', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const manager = await workshop.createUser('manager');
  await updateUser({
    client,
    path: { userId: manager.id },
    body: { baseVersion: manager.version, active: false },
  });

  await phone.enterCode(await phone.requestCode(manager));

  await expect(page.getByText('No access to the manager app')).toBeVisible();
});

test('a user without a role has no access', async ({
  page,
  phone,
  workshop,
}) => {
  const user = await workshop.createUser(null);

  await phone.enterCode(await phone.requestCode(user));

  await expect(page.getByText('No access to the manager app')).toBeVisible();
});

test('a deactivation ends the session on the phone at once', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const { id: userId, version } = workshop.supervisor;
  await phone.signIn(workshop.supervisor);

  await updateUser({
    client,
    path: { userId },
    body: { baseVersion: version, active: false },
  });

  await expect(page.getByText('No access to the manager app')).toBeVisible();
});

test('sign-out leads to sign-in, also after a restart', async ({
  page,
  phone,
  workshop,
}) => {
  await phone.signIn(workshop.supervisor);

  await openMenuItem(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await phone.launch();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(
    workshop.supervisor.email,
  );
});
