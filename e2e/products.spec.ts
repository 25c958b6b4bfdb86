import type { Page } from '@playwright/test';
import { getProduct } from '../src/shared/api';
import {
  expect,
  getButton,
  getHeading,
  getRelativeDate,
  getTextbox,
  scanProduct,
  selectFieldOption,
  test,
  type Phone,
  type Workshop,
} from './support';

async function signInAsManager(phone: Phone, workshop: Workshop) {
  await phone.signIn(await workshop.createUser('manager'));
}

async function openNewProductForm(phone: Phone, workshop: Workshop) {
  await signInAsManager(phone, workshop);
  await getButton(phone.page, 'Jobs').click();
  await getButton(phone.page, 'Add product').first().click();
}

async function fillRequiredFields(
  page: Page,
  workshop: Workshop,
  garmentType = 'Shirt',
) {
  await selectFieldOption(page, /^Order:/, workshop.order.orderNumber);
  await getTextbox(page, 'Garment type').fill(garmentType);
  await selectFieldOption(page, /^Department:/, workshop.department.name);
}

test.describe('creating', () => {
  test('a product is created together with a new order', async ({
    page,
    phone,
    workshop,
  }) => {
    const id = workshop.buildProductId('A/1');
    const dueDate = getRelativeDate(12);
    await openNewProductForm(phone, workshop);
    await getTextbox(page, 'Product ID').fill(` ${id.toLowerCase()} `);
    await getButton(page, /^Order:/).click();
    await page.getByRole('searchbox').fill('Hotel Marlow');
    await getButton(page, 'New order').click();
    await expect(getTextbox(page, 'Customer reference')).toHaveValue(
      'Hotel Marlow',
    );
    await getTextbox(page, 'Order number').fill(`N-${workshop.suffix}`);
    await getTextbox(page, 'Garment type').fill('Waistcoat');
    await selectFieldOption(page, /^Department:/, workshop.department.name);
    await getButton(page, /^Due date:/).click();
    await phone.pickDate(dueDate);
    await selectFieldOption(page, /^Priority:/, 'High');
    await getTextbox(page, 'Instructions').fill('Five buttons.');
    await getButton(page, 'Create product').click();

    await expect(getHeading(page, id)).toBeVisible();
    await expect(getButton(page, 'Assign')).toBeVisible();
    expect(await workshop.getRow(id)).toMatchObject({
      orderNumber: `N-${workshop.suffix}`,
      customerRef: 'Hotel Marlow',
      garmentType: 'Waistcoat',
      instructions: 'Five buttons.',
      departmentId: workshop.department.id,
      priority: 'high',
      dueDate,
      job: null,
    });
  });

  test('an unknown scanned code becomes a product with the due date of its order', async ({
    page,
    phone,
    workshop,
  }) => {
    const id = workshop.buildProductId('SCAN');
    await signInAsManager(phone, workshop);
    await scanProduct(phone, id);
    await getButton(page, 'Create product').click();
    await expect(getTextbox(page, 'Product ID')).toHaveValue(id);
    await fillRequiredFields(page, workshop);
    await getButton(page, 'Create product').click();

    await expect(getHeading(page, id)).toBeVisible();
    expect((await workshop.getRow(id)).dueDate).toBe(workshop.order.dueDate);
  });

  test('a quantity shows its IDs, creates them and opens the order', async ({
    page,
    phone,
    workshop,
  }) => {
    const [firstId, lastId] = [
      workshop.buildProductId('001'),
      workshop.buildProductId('120'),
    ];
    await openNewProductForm(phone, workshop);
    await getTextbox(page, 'Product ID').fill(firstId);
    await getTextbox(page, 'Quantity').fill('120');
    await expect(page.getByText(/^Makes 120 garments/)).toContainText(lastId);
    await fillRequiredFields(page, workshop);
    await getButton(page, 'Create 120 products').click();

    await expect(
      getHeading(page, `Order ${workshop.order.orderNumber}`),
    ).toBeVisible();
    expect((await workshop.getRow(lastId)).orderId).toBe(workshop.order.id);
  });

  test('a duplicate ID refuses the whole series and links to the existing product', async ({
    page,
    phone,
    workshop,
    client,
  }) => {
    const [firstId, takenId] = [
      workshop.buildProductId('01'),
      workshop.buildProductId('02'),
    ];
    await workshop.createProduct({ ids: [takenId] });
    await openNewProductForm(phone, workshop);
    await getTextbox(page, 'Product ID').fill(firstId);
    await getTextbox(page, 'Quantity').fill('3');
    await fillRequiredFields(page, workshop);
    await getButton(page, 'Create 3 products').click();

    await expect(
      page.getByText('A product with this ID already exists.'),
    ).toBeVisible();
    await expect(
      getProduct({ client, query: { id: firstId } }),
    ).rejects.toMatchObject({ status: 404 });
    await getButton(page, `Open ${takenId}`).click();
    await expect(getHeading(page, takenId)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getTextbox(page, 'Garment type')).toHaveValue('Shirt');
  });

  test('targets take names and tolerances, but no values, from the last product of the type', async ({
    page,
    phone,
    workshop,
  }) => {
    const id = workshop.buildProductId('T');
    const garmentType = `Kurta ${workshop.suffix}`;
    await workshop.createProduct({
      garmentType,
      targets: [
        { name: 'Collar', value: 16, tolerance: 0.25, unit: 'in' },
        { name: 'Chest', value: 42, tolerance: 0.5, unit: 'in' },
        { name: 'Yoke', value: 18, tolerance: 0.25, unit: 'in' },
      ],
    });
    await openNewProductForm(phone, workshop);
    await getTextbox(page, 'Product ID').fill(id);
    await getButton(page, 'Add target measurements').click();
    await fillRequiredFields(page, workshop, garmentType);
    await expect(getTextbox(page, 'Collar tolerance')).toHaveValue('0.25');
    await expect(getTextbox(page, 'Collar target')).toHaveValue('');

    await getTextbox(page, 'Collar target').fill('15½');
    await getTextbox(page, 'Chest target').fill('1,234');
    await getButton(page, 'Create product').click();
    await expect(
      page.getByText(/1,234 could be thousands or decimals/),
    ).toBeVisible();
    await getTextbox(page, 'Chest target').fill('39,5');
    await getButton(page, 'Create product').click();

    await expect(page.getByRole('cell', { name: '15.5 in' })).toBeVisible();
    expect((await workshop.getRow(id)).targets).toEqual([
      { name: 'Collar', value: 15.5, tolerance: 0.25, unit: 'in' },
      { name: 'Chest', value: 39.5, tolerance: 0.5, unit: 'in' },
    ]);
  });
});

test.describe('editing and removing', () => {
  test('an edit sends only the changed fields', async ({
    page,
    phone,
    workshop,
  }) => {
    const row = await workshop.createProduct({
      targets: [{ name: 'Collar', value: 39.5, tolerance: 0.6, unit: 'cm' }],
    });
    await signInAsManager(phone, workshop);
    await scanProduct(phone, row.id);
    await getButton(page, 'Edit product').click();
    await getTextbox(page, 'Instructions').fill('Double cuffs.');
    const request = page.waitForRequest(
      candidate => candidate.method() === 'PATCH',
    );
    await getButton(page, 'Save').click();

    expect((await request).postDataJSON()).toEqual({
      baseVersion: row.version,
      instructions: 'Double cuffs.',
    });
    await expect(getHeading(page, row.id)).toBeVisible();
    await expect(page.getByText('Double cuffs.')).toBeVisible();
  });

  test('an edit moves the product to a new order', async ({
    page,
    phone,
    workshop,
  }) => {
    const row = await workshop.createProduct();
    const orderNumber = `M1-${workshop.suffix}`;
    await signInAsManager(phone, workshop);
    await scanProduct(phone, row.id);
    await getButton(page, 'Edit product').click();
    await getButton(page, /^Order:/).click();
    await page.getByRole('searchbox').fill(orderNumber);
    await getButton(page, 'New order').click();
    await getButton(page, 'Save').click();

    await page.getByRole('button', { name: `Order ${orderNumber}` }).click();
    await expect(getHeading(page, `Order ${orderNumber}`)).toBeVisible();
  });

  test('a product that never had a job is deleted after a confirmation', async ({
    page,
    phone,
    workshop,
  }) => {
    const row = await workshop.createProduct();
    await signInAsManager(phone, workshop);
    await scanProduct(phone, row.id);
    await getButton(page, 'Delete product').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByText(`${row.id} deleted`)).toBeVisible();
    await expect(getHeading(page, row.id)).toBeHidden();
    await expect(workshop.getRow(row.id)).rejects.toMatchObject({
      status: 404,
    });
  });

  test("cancelling needs a reason and takes the job off the tailor's list", async ({
    page,
    phone,
    workshop,
  }) => {
    const tailor = await workshop.createEmployee({ name: 'Amina Diallo' });
    const row = await workshop.createJob(tailor);
    const worker = await workshop.getWorker(tailor);
    expect(await worker.listJobs()).toHaveLength(1);
    await signInAsManager(phone, workshop);
    await scanProduct(phone, row.id);
    await getButton(page, 'Cancel product').click();
    const confirmButton = page
      .getByRole('dialog')
      .getByRole('button', { name: 'Cancel product' });
    await confirmButton.click();
    await expect(
      page.getByText('Say why it is being cancelled.'),
    ).toBeVisible();
    await getTextbox(page, 'Reason').fill('The wedding is off.');
    await confirmButton.click();

    await expect(
      page.getByText('Reason for cancelling: The wedding is off.'),
    ).toBeVisible();
    await expect(
      page.getByText('Assigned to Amina Diallo', { exact: true }),
    ).toBeVisible();
    await expect(getButton(page, 'Reassign')).toBeHidden();
    expect(await worker.listJobs()).toEqual([]);
  });
});
