import { createOrder } from '../src/shared/api';
import {
  createIdempotencyHeaders,
  expect,
  getButton,
  getRelativeDate,
  getVisibleText,
  LOGINS,
  openMenuItem,
  test,
} from './support';

async function openOrder(page, { orderNumber, customerRef }) {
  await openMenuItem(page, 'Orders');
  await page.getByRole('searchbox').fill(customerRef.toLowerCase());
  await getButton(page, new RegExp(orderNumber)).click();
  await expect(
    page.getByRole('heading', { name: `Order ${orderNumber}` }),
  ).toBeVisible();
}

test('an order shows its progress live and opens the garments behind a count', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  const finished = await workshop.createCompletedJob(tailor);
  const late = await workshop.createJob(tailor, {
    dueDate: getRelativeDate(-3),
  });
  await workshop.createProducts(2);
  await phone.signIn(workshop.supervisor);
  await openOrder(page, workshop.order);
  await expect(
    getVisibleText(page, '0 of 4 approved, 1 overdue, 2 unassigned'),
  ).toBeVisible();

  await workshop.approveJob(finished.id);

  await expect(
    getVisibleText(page, '1 of 4 approved, 1 overdue, 2 unassigned'),
  ).toBeVisible();
  await getButton(page, 'Overdue: 1').click();
  await expect(getButton(page, /SH-/)).toHaveText([new RegExp(late.id)]);
});

test("a supervisor assigns an order's unassigned garments, and cannot edit the order", async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  await workshop.createProducts(3);
  await phone.signIn(workshop.supervisor);
  await openOrder(page, workshop.order);
  await expect(
    getButton(page, /Edit order|Add products|Cancel order/),
  ).toHaveCount(0);

  await getButton(page, 'Assign 3 unassigned').click();
  await getButton(page, 'Assign 3 garments').click();
  await page.getByRole('radio', { name: tailor.name }).click();
  await getButton(page, new RegExp(`to ${tailor.name}`)).click();

  await expect(getButton(page, 'In Progress: 3')).toBeVisible();
});

test('a manager creates an order after its duplicate number is refused beside the field', async ({
  page,
  phone,
  workshop,
}) => {
  const numberField = page.getByRole('textbox', { name: 'Order number' });
  await phone.signIn(await workshop.createUser('manager'));
  await openMenuItem(page, 'Orders');
  await getButton(page, 'New order').click();
  await numberField.fill(workshop.order.orderNumber);
  await getButton(page, /^Due date/).click();
  await phone.pickDate(getRelativeDate(10));
  await getButton(page, 'Create order').click();
  await expect(page.getByRole('alert')).toContainText(
    'An order with this number already exists.',
  );
  await expect(numberField).toBeFocused();

  await numberField.fill(` NEW-${workshop.suffix} `);
  await getButton(page, 'Create order').click();

  await expect(
    page.getByRole('heading', { name: `Order NEW-${workshop.suffix}` }),
  ).toBeVisible();
  await getButton(page, 'Add products').click();
  await expect(
    getButton(page, new RegExp(`^Order: .*NEW-${workshop.suffix}`)),
  ).toBeVisible();
});

test('an edit shows on the order and in the list', async ({
  page,
  phone,
  workshop,
}) => {
  const customerRef = `${workshop.order.customerRef} & Sons`;
  await phone.signIn(LOGINS.admin);
  await openOrder(page, workshop.order);

  await getButton(page, 'Edit order').click();
  await page
    .getByRole('textbox', { name: 'Customer reference' })
    .fill(customerRef);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, customerRef)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, new RegExp(customerRef))).toBeVisible();
});

test('cancelling an order cancels its unfinished garments with the reason', async ({
  page,
  phone,
  workshop,
}) => {
  const tailor = await workshop.createEmployee();
  await workshop.approveJob((await workshop.createCompletedJob(tailor)).id);
  const unfinished = await workshop.createJob(tailor);
  await phone.signIn(LOGINS.admin);
  await openOrder(page, workshop.order);

  await getButton(page, 'Cancel order').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('1 unfinished garment will be cancelled');
  await sheet.getByRole('textbox', { name: 'Reason' }).fill('Event called off');
  await getButton(sheet, 'Cancel order').click();

  await expect(
    getVisibleText(page, '1 of 1 approved, 1 cancelled'),
  ).toBeVisible();
  expect(await workshop.getRow(unfinished.id)).toMatchObject({
    cancellationReason: 'Event called off',
  });
});

test("an order's labels are shared as a PDF", async ({
  page,
  phone,
  workshop,
}) => {
  await workshop.createProducts(2);
  await phone.signIn(workshop.supervisor);
  await openOrder(page, workshop.order);

  await getButton(page, /^Print labels/).click();
  const file = await phone.catchSharedFile(() =>
    getButton(page, /A4 sheet/).click(),
  );

  expect(file.content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('offline, a listed order that was never opened can be found and read', async ({
  page,
  phone,
  workshop,
}) => {
  await workshop.createProducts(2);
  await phone.signIn(workshop.supervisor);
  await openMenuItem(page, 'Orders');
  await expect(getButton(page, /0 of 2 approved/)).toBeVisible();
  await getButton(page, 'Back').click();
  await phone.goOffline();

  await openOrder(page, workshop.order);

  await expect(getButton(page, 'Unassigned: 2')).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
});

test.describe('with more orders than one page', () => {
  test.use({ database: 'empty' });

  test.beforeEach(async ({ page, phone, client }) => {
    for (let number = 100; number < 160; number += 1) {
      await createOrder({
        client,
        headers: createIdempotencyHeaders(),
        body: {
          orderNumber: `ORD-${number}`,
          customerRef: '',
          dueDate: getRelativeDate(7),
        },
      });
    }
    await phone.signIn(LOGINS.admin);
    await openMenuItem(page, 'Orders');
  });

  test('scrolling reaches the oldest order', async ({ page }) => {
    await getButton(page, /ORD-159/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 5_000);
      await expect(getButton(page, /ORD-100/)).toBeVisible({ timeout: 300 });
    }).toPass();
  });

  test('a search finds an order beyond the first page', async ({ page }) => {
    await page.getByRole('searchbox').fill('ord-100');

    await expect(getButton(page, /ORD-/)).toHaveText([/ORD-100/]);
  });
});
