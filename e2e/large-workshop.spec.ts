import type { Page } from '@playwright/test';
import { loadWorkshop } from '../dev/benchmark/loadWorkshop';
import { expect, LOGINS, test } from './support';

const OPEN_JOB_COUNT = 20_000;
const UNASSIGNED_COUNT = 200;
const MAXIMUM_MOUNTED_CARD_COUNT = 60;

test.use({ database: 'empty' });

function getCards(page: Page) {
  return page.getByRole('button', { name: /[A-Z]{2}-\d{7}/ });
}

test('with 20,000 open jobs the app starts from its cache and scrolls to the last one', async ({
  page,
  phone,
  site,
}) => {
  test.slow();
  await loadWorkshop(site, { yearCount: 0, openJobCount: OPEN_JOB_COUNT });
  const [[lastProductId]] = (await site.executeSql(
    'SELECT id FROM products ORDER BY due_date DESC, priority, id DESC LIMIT 1',
  )) as [[string]];
  const unassignedTile = page.getByRole('button', {
    name: `Unassigned: ${UNASSIGNED_COUNT}`,
  });
  await phone.signIn(LOGINS.admin);
  await expect(unassignedTile).toBeVisible();

  await phone.goOffline();
  await phone.restartFromBackground();

  await expect(unassignedTile).toBeVisible();
  await page.getByRole('button', { name: 'Jobs', exact: true }).click();
  await expect(page.getByText('20,200 garments')).toBeVisible();
  await getCards(page).first().hover();
  // Row heights are estimates until they are rendered, so the end moves.
  await expect(async () => {
    await page.mouse.wheel(0, 10_000_000);
    await expect(
      page.getByRole('button', { name: lastProductId }),
    ).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  expect(await getCards(page).count()).toBeLessThan(MAXIMUM_MOUNTED_CARD_COUNT);
});
