import type { Page } from '@playwright/test';
import { cancelProduct, updateEmployee } from '../src/shared/api';
import {
  chooseOption,
  expect,
  getButton,
  getRelativeDate,
  test,
  type Workshop,
} from './support';

async function expectCards(
  page: Page,
  rows: readonly { id: string }[],
): Promise<void> {
  await expect(
    page.getByRole('button', { name: /SH-\w{6}-\d{3}/ }),
  ).toHaveCount(rows.length);
  for (const { id } of rows) {
    await expect(page.getByRole('button', { name: id })).toBeVisible();
  }
}

async function chooseFilter(
  page: Page,
  filterName: string,
  optionName: string,
): Promise<void> {
  await getButton(page, filterName).click();
  const sheet = page.getByRole('dialog', { name: filterName });
  await chooseOption(sheet, optionName);
}

async function createApprovedJob(workshop: Workshop) {
  const row = await workshop.createCompletedJob(
    await workshop.createEmployee(),
  );
  return workshop.approveJob(row.id);
}

test('each tile opens exactly the garments that it counts', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const unassigned = await workshop.createProducts(3);
  const late = await workshop.createJob(tailor, {
    dueDate: getRelativeDate(-3),
  });
  const inProgress = await workshop.createJob(tailor);
  const paused = await workshop.createJob(tailor);
  await (await workshop.getWorker(tailor)).pauseJob(paused.id, 'machine_fault');
  const rowsByTile = {
    'In Progress': [late, inProgress],
    'Needs Review': [await workshop.createCompletedJob(tailor)],
    Paused: [paused],
    Unassigned: unassigned,
    Overdue: [late],
    'Approved (7d)': [await createApprovedJob(workshop)],
  };
  await phone.signIn(workshop.supervisor);

  for (const [label, rows] of Object.entries(rowsByTile)) {
    await getButton(page, `${label}: ${rows.length}`).click();
    await expectCards(page, rows);
    await getButton(page, 'Back').click();
  }
});

test('the three filters narrow the counts and carry over to the list', async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  await (await createWorkshop()).createProduct();
  const tailor = await workshop.createEmployee();
  const colleague = await workshop.createEmployee();
  await workshop.createJob(colleague);
  await workshop.createJob(await workshop.createTeam([tailor, colleague]));
  const orderNumber = `RUSH-${workshop.suffix}`;
  const rushRow = await workshop.createJob(tailor, {
    newOrder: { orderNumber, customerRef: 'Rush', dueDate: getRelativeDate(7) },
  });
  await phone.signIn(await workshop.createUser('manager'));

  await chooseFilter(page, 'Department', workshop.department.name);
  await expect(getButton(page, 'In Progress: 3')).toBeVisible();
  await expect(getButton(page, 'Unassigned: 0')).toBeVisible();
  await chooseFilter(page, 'Employee', tailor.name);
  await expect(getButton(page, 'In Progress: 2')).toBeVisible();
  await chooseFilter(page, 'Order', orderNumber);
  await getButton(page, 'In Progress: 1').click();

  await expectCards(page, [rushRow]);
  await expect(getButton(page, `Employee: ${tailor.name}`)).toBeVisible();
});

test("counts, workload and the review card follow a tailor's work live", async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const worker = await workshop.getWorker(tailor);
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await expect(getButton(page, 'Unassigned: 1')).toBeVisible();

  await workshop.assignJob(row, tailor);
  await expect(
    getButton(page, `${tailor.name}: 1 in progress, 0 paused`),
  ).toBeVisible();
  await expect(getButton(page, 'Unassigned: 0')).toBeVisible();

  await worker.submitForm(row.id);
  await expect(getButton(page, 'Needs Review: 1')).toBeVisible();
  await expect(getButton(page, 'Start review')).toBeVisible();

  await workshop.approveJob(row.id);
  await expect(getButton(page, 'Approved (7d): 1')).toBeVisible();
  await expect(page.getByText('Nothing waiting for review')).toBeVisible();
});

test("the flag moves a deactivated tailor's jobs to a colleague", async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const tailor = await workshop.createEmployee();
  const colleague = await workshop.createEmployee();
  const rows = [
    await workshop.createJob(tailor),
    await workshop.createJob(tailor),
  ];
  await phone.signIn(workshop.supervisor);
  await updateEmployee({
    client,
    path: { employeeId: tailor.id },
    body: { baseVersion: tailor.version, active: false },
  });

  await getButton(page, 'Reassign').click();
  await getButton(page, 'Assign 2 garments').click();
  await page.getByRole('radio', { name: colleague.name }).click();
  await page.getByRole('button', { name: `to ${colleague.name}` }).click();

  for (const { id } of rows) {
    await expect
      .poll(async () => (await workshop.getRow(id)).job?.assigneeId)
      .toBe(colleague.id);
  }
  await expect(
    getButton(page, `${colleague.name}: 2 in progress, 0 paused`),
  ).toBeVisible();
  await expect(getButton(page, 'Reassign')).toBeHidden();
});

test('a search finds a cancelled garment that only the server holds', async ({
  page,
  phone,
  workshop,
  client,
}) => {
  const openRow = await workshop.createProduct();
  const cancelledRow = await workshop.createProduct();
  await cancelProduct({
    client,
    query: { id: cancelledRow.id },
    body: { baseVersion: cancelledRow.version, reason: 'Ordered twice' },
  });
  await phone.signIn(workshop.supervisor);

  await getButton(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(workshop.order.customerRef.toLowerCase());

  await expectCards(page, [openRow, cancelledRow]);
});
