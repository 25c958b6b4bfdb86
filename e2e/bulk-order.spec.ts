import type { Page } from '@playwright/test';
import { fetchWorkingSet } from '../src/shared/api';
import { expect, getButton, getRelativeDate, test } from './support';

const GARMENT_COUNT = 120;
const MAXIMUM_TAP_COUNT = 25;
const SYNC_TIMEOUT_MS = 60_000;
const TAILOR_NAMES = [
  'Amina Diallo',
  'José Muñoz',
  'Kwame Mensah',
  'Mei Tanaka',
  'Priya Nair',
  'Yusuf Kaya',
];

/** Counts every pointer press that reaches the page from now on. */
async function startTapCounter(page: Page) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('recordTap', () => {
    counter.tapCount += 1;
  });
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      () => Reflect.get(window, 'recordTap')(),
      { capture: true },
    ),
  );
  return counter;
}

function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Taps the field first, as a user must. */
async function fillField(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name });
  await field.click();
  await field.fill(text);
}

test('a 120-garment order is created, labelled and shared among 6 tailors in at most 25 taps', async ({
  page,
  phone,
  workshop,
  createWorkshop,
  client,
}) => {
  test.slow();
  // With a second department, the form cannot choose one by itself.
  await createWorkshop();
  const tailors = await Promise.all(
    TAILOR_NAMES.map(name => workshop.createEmployee({ name })),
  );
  const otherTailor = await workshop.createEmployee({ name: 'Tomasz Wójcik' });
  await phone.signIn(await workshop.createUser('manager'));
  const counter = await startTapCounter(page);

  await tapButton(page, 'Jobs');
  await tapButton(page, 'Add product');
  await fillField(page, 'Product ID', `${workshop.suffix}-UNI-001`);
  await fillField(page, 'Quantity', String(GARMENT_COUNT));
  await tapButton(page, /^Order:/);
  await tapButton(page, 'New order');
  await fillField(page, 'Order number', `UNI-${workshop.suffix}`);
  await fillField(page, 'Garment type', 'Uniform');
  await tapButton(page, /^Department:/);
  await page.getByRole('radio', { name: workshop.department.name }).click();
  await tapButton(page, /^Due date:/);
  await phone.pickDate(getRelativeDate(14));
  // `pickDate` types the day, which on a phone is a tap.
  counter.tapCount += 1;
  await tapButton(page, `Create ${GARMENT_COUNT} products`);

  await tapButton(page, /^Print labels/);
  const labels = await phone.catchSharedFile(() => tapButton(page, /A4 sheet/));

  await tapButton(page, `Assign ${GARMENT_COUNT} unassigned`);
  await tapButton(page, `Assign ${GARMENT_COUNT} garments`);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: 'Share evenly' }).click();
  await sheet.getByRole('button', { name: 'Select all' }).click();
  await sheet.getByRole('checkbox', { name: otherTailor.name }).click();
  await tapButton(page, 'Share among 6 people');

  await expect
    .poll(
      async () => {
        const { rows } = await fetchWorkingSet(client);
        return tailors.map(
          ({ id }) => rows.filter(row => row.job?.assigneeId === id).length,
        );
      },
      { timeout: SYNC_TIMEOUT_MS },
    )
    .toEqual([20, 20, 20, 20, 20, 20]);
  // An A4 sheet holds 21 labels.
  expect(
    labels.content.toString('latin1').match(/\/Type \/Page\b/g),
  ).toHaveLength(6);
  expect(counter.tapCount).toBeLessThanOrEqual(MAXIMUM_TAP_COUNT);
});
