import { getProduct, type ProductRow } from '../src/shared/api';
import {
  expect,
  getButton,
  getRelativeDate,
  getVisibleText,
  scanProduct,
  test,
  type Workshop,
} from './support';

async function listAssigneeIds(workshop: Workshop, rows: ProductRow[]) {
  const serverRows = await Promise.all(
    rows.map(row => workshop.getRow(row.id)),
  );
  return serverRows.map(row => row.job?.assigneeId);
}

test('an assignment starts the job, raises the workload and reaches the worker and a second phone', async ({
  page,
  phone,
  openPhone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const worker = await workshop.getWorker(tailor);
  const row = await workshop.createProduct();
  const secondPhone = await openPhone();
  await secondPhone.signIn(await workshop.createUser('supervisor'));
  await expect(getButton(secondPhone.page, 'Unassigned: 1')).toBeVisible();
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);

  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Amina Diallo' }).click();
  await getButton(page, 'Assign to Amina Diallo').click();

  await expect(getVisibleText(page, 'In Progress')).toBeVisible();
  await worker.waitForPushedJob(row.id);
  await expect(
    getButton(secondPhone.page, 'Amina Diallo: 1 in progress, 0 paused'),
  ).toBeVisible();
  expect(await workshop.getRow(row.id)).toMatchObject({
    dueDate: row.dueDate,
    priority: row.priority,
    job: { status: 'in_progress', assigneeId: tailor.id },
  });
});

test('a paused job goes to a team with a new due date and priority, and stays paused', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const team = await workshop.createTeam(
    [await workshop.createEmployee()],
    'Collar team',
  );
  const row = await workshop.createJob(tailor);
  await (await workshop.getWorker(tailor)).pauseJob(row.id);
  const dueDate = getRelativeDate(2);
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);

  await getButton(page, 'Reassign').click();
  await page.getByRole('tab', { name: 'Teams' }).click();
  await page.getByRole('radio', { name: 'Collar team' }).click();
  await getButton(page, /^Due date/).click();
  await phone.pickDate(dueDate);
  await getButton(page, 'Priority: Normal').click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await getButton(page, 'Reassign to Collar team').click();

  await expect
    .poll(() => workshop.getRow(row.id))
    .toMatchObject({
      dueDate,
      priority: 'urgent',
      job: { id: row.job?.id, status: 'paused', assigneeId: team.id },
    });
});

test('a double tap assigns once', async ({ page, phone, workshop, client }) => {
  const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await scanProduct(phone, row.id);
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Amina Diallo' }).click();

  await getButton(page, 'Assign to Amina Diallo').dblclick();

  await expect
    .poll(() => listAssigneeIds(workshop, [row]))
    .toEqual([tailor.id]);
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeHidden();
  const { data } = await getProduct({ client, query: { id: row.id } });
  expect(data.events).toHaveLength(1);
});

test("an absent tailor's jobs are shared so that the others' workloads are level", async ({
  page,
  phone,
  workshop,
}) => {
  const absentTailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const busyTailor = await workshop.createEmployee({ name: 'Mei Tanaka' });
  const idleTailor = await workshop.createEmployee({ name: 'Yusuf Kaya' });
  const rows = await workshop.createProducts(4);
  await Promise.all(rows.map(row => workshop.assignJob(row, absentTailor)));
  await workshop.createJob(busyTailor);
  await workshop.createJob(busyTailor);
  await phone.signIn(workshop.supervisor);

  await getButton(page, /^Amina Diallo: 4 in progress/).click();
  await getButton(page, 'Select garments').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Assign 4 garments').click();
  await page.getByRole('tab', { name: 'Share evenly' }).click();
  const sheet = page.getByRole('dialog', { name: 'Reassign 4 garments' });
  const busyRow = sheet.getByRole('checkbox', { name: 'Mei Tanaka' });
  const idleRow = sheet.getByRole('checkbox', { name: 'Yusuf Kaya' });
  await busyRow.click();
  await idleRow.click();
  await expect(busyRow).toHaveAccessibleName(/\+1 3 in all/);
  await expect(idleRow).toHaveAccessibleName(/\+3 3 in all/);
  await getButton(page, 'Share among 2 people').click();

  await expect
    .poll(async () => (await listAssigneeIds(workshop, rows)).sort())
    .toEqual(
      [busyTailor.id, idleTailor.id, idleTailor.id, idleTailor.id].sort(),
    );
});

test('garments collected offline are assigned one by one, and a conflict spoils only its own', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
  const otherTailor = await workshop.createEmployee();
  const contestedRow = await workshop.createProduct();
  const removedRow = await workshop.createProduct();
  const rows = [
    contestedRow,
    removedRow,
    ...(await workshop.createProducts(2)),
  ];
  await phone.signIn(workshop.supervisor);
  await expect(getButton(page, 'Unassigned: 4')).toBeVisible();
  await phone.goOffline();
  await workshop.assignJob(contestedRow, otherTailor);

  await getButton(page, 'Scan').click();
  await page.getByRole('tab', { name: 'Collect several' }).click();
  for (const row of rows) {
    await phone.scanCode(row.id, 20);
  }
  await getButton(page, `Remove ${removedRow.id}`).click();
  await getButton(page, 'Assign 3 garments').click();
  await page.getByRole('radio', { name: 'Amina Diallo' }).click();
  await getButton(page, 'Assign to Amina Diallo').click();
  await expect(
    page.getByText('3 garments assigned to Amina Diallo'),
  ).toBeVisible();
  await expect(page.getByText('0 collected')).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(() => listAssigneeIds(workshop, rows))
    .toEqual([otherTailor.id, undefined, tailor.id, tailor.id]);
});
