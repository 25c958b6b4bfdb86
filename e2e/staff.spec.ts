import { WorkerSimulator } from '../dev/worker/WorkerSimulator';
import { getStaff } from '../src/shared/api';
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

test('a department is renamed after a duplicate name is refused beside the field', async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  const { department: otherDepartment } = await createWorkshop();
  const name = `${workshop.department.name} Bridal`;
  await openStaffTab(phone, 'Departments');
  await openStaffRecord(page, workshop.department.name);
  await getTextbox(page, 'Name').fill(otherDepartment.name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'A department with this name already exists.',
  );

  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save').click();

  await expect(getButton(page, new RegExp(name))).toBeVisible();
});

test('an employee is added with a suggested skill and a typed one', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const name = `José Muñoz ${workshop.suffix}`;
  await workshop.createEmployee({ skills: ['Buttonholes'] });
  await openStaffTab(phone, 'Employees');

  await getButton(page, 'Add employee').click();
  await getTextbox(page, 'Name').fill(name);
  await selectFieldOption(page, /^Department/, workshop.department.name);
  await getTextbox(page, 'Skills').fill('button');
  await getButton(page, 'Add Buttonholes').click();
  await getTextbox(page, 'Skills').fill('Kilts');
  await getButton(page, 'Save').click();

  await page.getByRole('searchbox').fill('kilts');
  await expect(getButton(page, new RegExp(name))).toBeVisible();
  expect((await getStaff({ client })).data.employees).toContainEqual(
    expect.objectContaining({
      name,
      departmentId: workshop.department.id,
      skills: ['Buttonholes', 'Kilts'],
    }),
  );
});

test('an employee with an open job cannot change department', async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  const { department: otherDepartment } = await createWorkshop();
  const tailor = await workshop.createEmployee();
  await workshop.createJob(tailor);
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);

  await selectFieldOption(page, /^Department/, otherDepartment.name);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'The department cannot change while there are open jobs.',
  );
});

test('deactivating an employee counts their open jobs and leads to reassigning them', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const successor = await workshop.createEmployee();
  const row = await workshop.createJob(tailor);
  await workshop.createJob(tailor);
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);

  await getButton(page, 'Deactivate').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    '2 open jobs will need reassigning.',
  );
  await confirmAction(page, 'Deactivate');
  await getButton(page, /ssign 2 garments/).click();
  await page.getByRole('radio', { name: successor.name }).click();
  await getButton(page, new RegExp(`to ${successor.name}`)).click();

  await expect
    .poll(async () => (await workshop.getRow(row.id)).job?.assigneeId)
    .toBe(successor.id);
});

test('the job of a team with no active member can be reassigned apart from the others', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const successor = await workshop.createEmployee();
  const team = await workshop.createTeam([tailor]);
  const ownRow = await workshop.createJob(tailor);
  const teamRow = await workshop.createJob(team);
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);
  await getButton(page, 'Deactivate').click();
  await confirmAction(page, 'Deactivate');

  await getButton(page, 'Deselect all').click();
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('checkbox', { name: teamRow.id })).toBeChecked();
  await page.getByRole('checkbox', { name: ownRow.id }).click();
  await getButton(page, 'Assign 1 garment').click();
  await page.getByRole('radio', { name: successor.name }).click();
  await getButton(page, `Reassign to ${successor.name}`).click();

  await expect(page.getByText('1 open job needs reassigning.')).toBeVisible();
});

test('a deactivated employee is reactivated', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const tailor = await workshop.createEmployee();
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);
  await getButton(page, 'Deactivate').click();
  await confirmAction(page, 'Deactivate');

  await getButton(page, 'Reactivate').click();

  await expect(page.getByText(`${tailor.name} reactivated`)).toBeVisible();
  expect((await getStaff({ client })).data.employees).toContainEqual(
    expect.objectContaining({ id: tailor.id, active: true }),
  );
});

test('revoking a pairing signs the worker app out', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const worker = await workshop.getWorker(tailor);
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);

  await getButton(page, 'Revoke pairing').click();
  await confirmAction(page, 'Revoke');

  await expect(getButton(page, 'Pair a phone')).toBeVisible();
  await expect(worker.listJobs()).rejects.toMatchObject({ status: 401 });
});

test('a revoked pairing code no longer pairs', async ({
  page,
  phone,
  workshop,
  site,
}) => {
  const tailor = await workshop.createEmployee();
  await openStaffTab(phone, 'Employees');
  await openStaffRecord(page, tailor.name);
  await getButton(page, 'Pair a phone').click();
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await getButton(page, 'Revoke pairing').click();
  await confirmAction(page, 'Revoke');

  await expect(page.getByText('Pairing revoked')).toBeVisible();
  await expect(
    WorkerSimulator.redeemCode(site.apiUrl, code),
  ).rejects.toMatchObject({ code: 'invalid_code' });
});

test("a team is created, and its members are changed, from its department's employees", async ({
  page,
  phone,
  workshop,
}) => {
  const first = await workshop.createEmployee();
  const second = await workshop.createEmployee();
  const name = `Bench ${workshop.suffix}`;
  await openStaffTab(phone, 'Teams');
  await getButton(page, 'Add team').click();
  await getTextbox(page, 'Name').fill(name);
  await selectFieldOption(page, /^Department/, workshop.department.name);
  await getButton(page, /^Members/).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: first.name }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await openStaffRecord(page, name);
  await getButton(page, 'Members: 1 member').click();
  await page.getByRole('checkbox', { name: first.name }).click();
  await page.getByRole('checkbox', { name: second.name }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, new RegExp(name))).toContainText(
    `${workshop.department.name} · ${second.name}`,
  );
});
