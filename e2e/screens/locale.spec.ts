import {
  expect,
  LOGINS,
  openMenuItem,
  openProduct,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForText,
} from './support';

test.use({ database: 'demo' });

const FORMATS_BY_LOCALE = {
  'de-DE': {
    time: /\d\d:\d\d$/,
    date: /^\d+\. \p{L}+/u,
    decimal: /\d,\d cm/,
    percent: /^\d+,\d\s%$/,
  },
  'en-US': {
    time: / [1-9]\d?:\d\d\s[AP]M$/,
    date: /^\p{L}{3} \d+/u,
    decimal: /\d\.\d cm/,
    percent: /^\d+\.\d%$/,
  },
};

for (const [locale, formats] of Object.entries(FORMATS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('times, dates and numbers follow the locale', async ({
      page,
      phone,
      checkScreen,
    }) => {
      await signInAndSync(phone, LOGINS.manager);
      await expect(page.getByText(/Last synced/)).toHaveText(formats.time);
      await checkScreen(`${locale}-dashboard`);

      await openProduct(phone, 'UNI-063');
      await waitForText(page, formats.date);
      await pressButton(page, 'Review form');
      await waitForText(page, 'out of tolerance');
      await waitForText(page, formats.decimal);
      await checkScreen(`${locale}-review`);

      await phone.launch();
      await openMenuItem(page, 'Reports');
      await selectTab(page, 'Quality');
      await waitForText(page, formats.percent);
      await checkScreen(`${locale}-report`);
    });
  });
}
