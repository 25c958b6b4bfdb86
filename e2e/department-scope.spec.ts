import type { Page } from '@playwright/test';
import { expect, test } from './support';

/** Types `query` and waits for the server's response, so that the list is final. */
async function searchProducts(page: Page, query: string): Promise<void> {
  await Promise.all([
    page.waitForResponse(
      response => new URL(response.url()).searchParams.get('query') === query,
    ),
    page.getByRole('searchbox').fill(query),
  ]);
}

test("a supervisor's search finds nothing of another department", async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  const otherWorkshop = await createWorkshop();
  const otherTailor = await otherWorkshop.createEmployee();
  const otherRow = await otherWorkshop.createJob(otherTailor);
  const otherApprovedRow = await otherWorkshop.createCompletedJob(otherTailor);
  await otherWorkshop.approveJob(otherApprovedRow.id);
  const ownRow = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await page.getByRole('button', { name: 'Search' }).click();

  const { orderNumber, customerRef } = otherWorkshop.order;
  const queries = [otherRow.id, otherApprovedRow.id, orderNumber, customerRef];
  for (const query of queries) {
    await searchProducts(page, query);
    await expect(
      page.getByRole('heading', { name: 'Nothing found' }),
    ).toBeVisible();
  }

  await searchProducts(page, ownRow.id);
  await expect(page.getByRole('button', { name: ownRow.id })).toBeVisible();
});

test("a supervisor's Dashboard shows no count or employee of another department", async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  const otherWorkshop = await createWorkshop();
  const otherTailor = await otherWorkshop.createEmployee();
  await otherWorkshop.createJob(otherTailor);
  await phone.signIn(workshop.supervisor);
  await expect(
    page.getByRole('button', { name: 'In Progress: 0' }),
  ).toBeVisible();

  await otherWorkshop.createJob(otherTailor);
  await workshop.createProduct();

  await expect(
    page.getByRole('button', { name: 'Unassigned: 1' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'In Progress: 0' }),
  ).toBeVisible();
  await expect(page.getByText(otherTailor.name)).toBeHidden();
});

test("a manager's search finds the products of every department", async ({
  page,
  phone,
  workshop,
  createWorkshop,
}) => {
  const rows = [
    await workshop.createProduct(),
    await (await createWorkshop()).createProduct(),
  ];
  await phone.signIn(await workshop.createUser('manager'));
  await page.getByRole('button', { name: 'Search' }).click();

  for (const { id } of rows) {
    await searchProducts(page, id);
    await expect(page.getByRole('button', { name: id })).toBeVisible();
  }
});
