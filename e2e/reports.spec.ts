import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import {
  chooseOption,
  expect,
  getButton,
  openMenuItem,
  test,
  type Phone,
  type Workshop,
} from './support';

function getExportButton(page: Page) {
  return page.getByRole('button', { name: 'Export CSV' });
}

/** Signs in as a manager and opens the report of the workshop's department. */
async function openReport(
  phone: Phone,
  workshop: Workshop,
  reportName: string,
): Promise<void> {
  const { page } = phone;
  await phone.signIn(await workshop.createUser('manager'));
  await openMenuItem(page, 'Reports');
  await page.getByRole('tab', { name: reportName }).click();
  await getButton(page, 'Department').click();
  await chooseOption(
    page.getByRole('dialog', { name: 'Department' }),
    workshop.department.name,
  );
}

async function exportCsv(phone: Phone): Promise<Buffer> {
  const file = await phone.catchSharedFile(() =>
    getExportButton(phone.page).click(),
  );
  return file.content;
}

function readRecords(csv: Buffer): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true });
}

test('the Quality CSV of three approved jobs, one reworked, shows 66.7% under a header row', async ({
  openPhone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee({ name: 'José Muñoz' });
  const reworked = await workshop.createCompletedJob(tailor);
  await workshop.rejectJob(reworked.id, 'The side seam puckers.', [
    'stitching',
  ]);
  await (await workshop.getWorker(tailor)).submitForm(reworked.id);
  await workshop.approveJob(reworked.id);
  await workshop.approveJob((await workshop.createCompletedJob(tailor)).id);
  await workshop.approveJob((await workshop.createCompletedJob(tailor)).id);
  // This locale writes 66,7 on the screen. The file must not follow it.
  const phone = await openPhone({ locale: 'de-DE' });

  await openReport(phone, workshop, 'Quality');

  await expect(phone.page.getByText('2 of 3 jobs')).toBeVisible();
  await expect(phone.page.getByText('Stitching')).toBeVisible();
  await expect(
    phone.page.getByRole('row', { name: /José Muñoz/ }),
  ).toContainText('66,7');
  const csv = await exportCsv(phone);
  expect(csv.toString()).toMatch(
    /^\ufeffEmployee,Approved jobs,.*Quality rate.*\r\n/,
  );
  expect(readRecords(csv)).toMatchObject([
    { Employee: 'José Muñoz', 'Reworked jobs': '1', 'Quality rate': '66.7%' },
    { Employee: 'Total', 'Approved jobs': '3', 'Quality rate': '66.7%' },
  ]);
});

test('the Pending CSV keeps names intact and escapes formulas', async ({
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee({ name: 'فاطمة' });
  await workshop.createJob(tailor, {
    ids: [`=1+1+${workshop.suffix}`],
    garmentType: 'Trousers, 32" hem',
  });

  await openReport(phone, workshop, 'Pending');

  expect(readRecords(await exportCsv(phone))).toMatchObject([
    {
      'Product ID': `'=1+1+${workshop.suffix}`,
      Garment: 'Trousers, 32" hem',
      Assignee: 'فاطمة',
      Status: 'In Progress',
    },
  ]);
});

test('a range without approvals disables the export, and one over 366 days is refused', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  await workshop.approveJob((await workshop.createCompletedJob(tailor)).id);
  await openReport(phone, workshop, 'Output');
  await expect(getExportButton(page)).toBeEnabled();

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: /Last month/ }).click();
  await expect(page.getByText('No approved jobs')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Change dates' }).click();
  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await phone.pickDate('2020-01-01');
  await expect(page.getByText('Choose 366 days or fewer.')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();
});

test('offline, a report asks for a connection and loads when it returns', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createJob(await workshop.createEmployee());
  await openReport(phone, workshop, 'Output');

  await phone.goOffline();
  await page.getByRole('tab', { name: 'Pending' }).click();
  await expect(page.getByText('Reports need a connection')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();

  await phone.goOnline();
  await expect(page.getByRole('row', { name: row.id })).toBeVisible();
});

for (const timezoneId of ['America/Denver', 'Pacific/Auckland']) {
  test(`a due date shows as the same day on a phone in ${timezoneId}`, async ({
    openPhone,
    workshop,
  }) => {
    const row = await workshop.createJob(await workshop.createEmployee(), {
      dueDate: '2090-03-01',
    });
    const phone = await openPhone({ timezoneId, locale: 'en-GB' });
    const { page } = phone;

    await openReport(phone, workshop, 'Pending');
    await expect(page.getByRole('row', { name: row.id })).toContainText(
      '1 Mar 2090',
    );
    expect(readRecords(await exportCsv(phone))).toMatchObject([
      { 'Due date': '2090-03-01' },
    ]);

    await page.getByRole('button', { name: 'Back' }).click();
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill(row.id);
    await expect(page.getByRole('button', { name: row.id })).toContainText(
      '1 Mar 2090',
    );
  });
}
