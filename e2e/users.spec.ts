import { listUsers } from '../src/shared/api';
import {
  confirmAction,
  expect,
  getButton,
  getTextbox,
  openStaffRecord,
  openStaffTab,
  selectFieldOption,
  test,
} from './support';

test('a new supervisor can sign in, and has no Staff & Teams', async ({
  page,
  phone,
  workshop,
  openPhone,
}) => {
  const email = `leila-${workshop.suffix.toLowerCase()}@workshop.example`;
  await openStaffTab(phone, 'Users');
  await getButton(page, 'Add user').click();
  await getTextbox(page, 'Name').fill('Leila Haddad');
  await getTextbox(page, 'E-mail').fill(workshop.supervisor.email);
  await selectFieldOption(page, /^Department/, workshop.department.name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'A user with this e-mail address already exists.',
  );
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Leila Haddad saved')).toBeVisible();

  const otherPhone = await openPhone();
  await otherPhone.signIn({ email });
  await getButton(otherPhone.page, 'Menu').click();

  await expect(getButton(otherPhone.page, 'Orders')).toBeVisible();
  await expect(getButton(otherPhone.page, 'Staff & Teams')).toBeHidden();
});

test('a supervisor who becomes a manager loses the department', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const { id, displayName } = workshop.supervisor;
  await openStaffTab(phone, 'Users');
  await openStaffRecord(page, displayName);

  await selectFieldOption(page, /^Role/, /^Manager/);
  await getButton(page, 'Save').click();

  await expect(getButton(page, new RegExp(displayName))).toContainText(
    'Manager',
  );
  expect((await listUsers({ client })).data).toContainEqual(
    expect.objectContaining({ id, role: 'manager', departmentId: null }),
  );
});

for (const [action, confirmation] of [
  ['Sign out all devices', 'Sign out'],
  ['Deactivate', 'Deactivate'],
]) {
  test(`"${action}" ends the user's session on another phone`, async ({
    page,
    phone,
    workshop,
    openPhone,
  }) => {
    const otherPhone = await openPhone();
    await otherPhone.signIn(workshop.supervisor);
    await openStaffTab(phone, 'Users');
    await openStaffRecord(page, workshop.supervisor.displayName);

    await getButton(page, action).click();
    await confirmAction(page, confirmation);

    await expect(
      otherPhone.page.getByRole('heading', { name: 'Dashboard' }),
    ).toBeHidden();
  });
}

test.describe('with one admin', () => {
  test.use({ database: 'empty' });

  test('the last admin cannot be demoted or deactivated', async ({
    page,
    phone,
  }) => {
    const refusal = 'The workshop needs at least one active administrator.';
    await openStaffTab(phone, 'Users');
    await getButton(page, /Administrator/).click();

    await selectFieldOption(page, /^Role/, /^Manager/);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(refusal);

    await getButton(page, 'Deactivate').click();
    await confirmAction(page, 'Deactivate');
    await expect(page.getByRole('status')).toContainText(refusal);
  });
});
