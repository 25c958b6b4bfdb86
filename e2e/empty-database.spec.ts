import decodeQrCode from 'jsqr';
import { WorkerSimulator } from '../dev/worker/WorkerSimulator';
import {
  expect,
  getButton,
  getRelativeDate,
  getTextbox,
  LOGINS,
  openMenuItem,
  test,
} from './support';

test.use({ database: 'empty' });

/** Decodes a screenshot of `locator`, so the result is what a camera would read. */
async function readQrCode(page, locator) {
  const png = (await locator.screenshot()).toString('base64');
  const { pixels, width, height } = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const size = { width: image.width, height: image.height };
    const context = new OffscreenCanvas(size.width, size.height).getContext(
      '2d',
    );
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, size.width, size.height);
    return { pixels: data, ...size };
  }, png);
  return decodeQrCode(pixels, width, height)?.data;
}

test('a department that is added from the employee form is chosen there', async ({
  page,
  phone,
}) => {
  await phone.signIn(LOGINS.admin);
  await getButton(page, 'Menu').click();
  await getButton(page, 'Staff & Teams').click();
  await getButton(page, 'Add employee').click();
  await getTextbox(page, 'Name').fill('Amina Diallo');

  await getButton(page, 'Add department').click();
  await getTextbox(page, 'Name').fill('Shirts');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Department: Shirts')).toBeVisible();
  await expect(getTextbox(page, 'Name')).toHaveValue('Amina Diallo');
});

test('an admin sets up an empty workshop and takes a garment to Approved', async ({
  page,
  phone,
  site,
}) => {
  test.slow();
  await phone.signIn(LOGINS.admin);

  await test.step('the guide leads through department, employee and product', async () => {
    await getButton(page, 'Add department').click();
    await getTextbox(page, 'Name').fill('Shirts');
    await getButton(page, 'Save').click();

    await getButton(page, 'Add employee').click();
    await getTextbox(page, 'Name').fill('Amina Diallo');
    await getButton(page, 'Save').click();

    await getButton(page, 'Add product').click();
    await getTextbox(page, 'Product ID').fill('sh-001');
    await getTextbox(page, 'Garment type').fill('Shirt');
    await getButton(page, /^Order:/).click();
    await getButton(page, 'New order').click();
    await getTextbox(page, 'Order number').fill('1001');
    await getButton(page, /^Due date:/).click();
    await phone.pickDate(getRelativeDate(7));
    await getButton(page, 'Create product').click();
    await expect(page.getByRole('heading', { name: 'SH-001' })).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the Dashboard shows 1 unassigned product and 0 jobs', async () => {
    await expect(getButton(page, 'Unassigned: 1')).toBeVisible();
    await expect(getButton(page, /^[^:]+: 0$/)).toHaveCount(5);
    await expect(
      page.getByText('No jobs yet — scan or search a product to assign.'),
    ).toBeVisible();
  });

  const worker =
    await test.step('the QR code pairs the worker app', async () => {
      await openMenuItem(page, 'Staff & Teams');
      await getButton(page, /Amina Diallo/).click();
      await getButton(page, 'Pair a phone').click();
      const code = await readQrCode(
        page,
        page.getByRole('img', { name: 'QR code for pairing' }),
      );
      await expect(page.getByRole('dialog')).toContainText(code);

      const pairedWorker = await WorkerSimulator.redeemCode(site.apiUrl, code);

      await expect(
        page.getByText('Amina Diallo’s phone is paired'),
      ).toBeVisible();
      await getButton(page, 'Back').click();
      await getButton(page, 'Back').click();
      return pairedWorker;
    });

  await test.step('the garment is assigned, completed and approved', async () => {
    await getButton(page, 'Unassigned: 1').click();
    await getButton(page, /SH-001/).click();
    await getButton(page, 'Assign').click();
    await page.getByRole('radio', { name: 'Amina Diallo' }).click();
    await getButton(page, 'Assign to Amina Diallo').click();
    await expect.poll(() => worker.listJobs()).toHaveLength(1);
    await worker.submitForm('SH-001');

    await getButton(page, 'Review form').click();
    await getButton(page, 'Approve').click();

    await expect(getButton(page, 'New job')).toBeVisible();
    await expect
      .poll(() => worker.listJobs(), { timeout: 15_000 })
      .toHaveLength(0);
  });
});
