import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { NetworkMode, PhoneSettings } from '../../dev/preview/protocol';
import type { Site } from './startSite';

/** The logins of the seed data. */
export const LOGINS = {
  admin: { email: 'admin@workshop.example' },
  manager: { email: 'manager@workshop.example' },
  supervisor: { email: 'supervisor@workshop.example' },
  inactive: { email: 'inactive@workshop.example' },
};

interface Login {
  email: string;
}

/** One simulated phone: a browser context that runs the preview. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly site: Site,
  ) {}

  /** Starts the app. A second call restarts it, keeping its storage and settings. */
  async launch(): Promise<void> {
    await this.page.goto(this.site.previewUrl);
    await this.page.waitForFunction(() => window.phoneControls);
  }

  /** Restarts the app as a phone does: after it has gone to the background and written its cache. */
  async restartFromBackground(): Promise<void> {
    const readManifest = () =>
      this.page.evaluate(() => window.phoneControls.readCacheManifest());
    const previousManifest = await readManifest();
    await this.setForeground(false);
    await expect.poll(readManifest).not.toBe(previousManifest);
    await this.launch();
  }

  /** Enters the address on the sign-in screen and resolves with the e-mailed code. */
  async requestCode({ email }: Login): Promise<string> {
    await this.resetCodeLimit(email);
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    return this.site.smtp.catchCode(email, () =>
      this.page.getByRole('button', { name: 'Send code' }).click(),
    );
  }

  /** The field submits itself at six digits. */
  async enterCode(code: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  }

  /** Signs in through the screen and waits for the Dashboard. */
  async signIn(login: Login): Promise<void> {
    await this.enterCode(await this.requestCode(login));
    await expect(
      this.page.getByRole('heading', { name: 'Dashboard' }),
    ).toBeVisible();
  }

  /** Waits for an active viewfinder, then shows it `code` for `frameCount` frames. */
  async scanCode(code: string, frameCount = 1): Promise<void> {
    await this.page.waitForFunction(() => window.phoneControls.isScanning());
    await this.page.evaluate(
      scan => window.phoneControls.scanCode(scan.code, scan.frameCount),
      { code, frameCount },
    );
  }

  /** Resolves once the app has received the form. Call it before the action that fetches the form. */
  async waitForForm(formId: string): Promise<void> {
    const response = await this.page.waitForResponse(`**/forms/${formId}`);
    await response.finished();
  }

  async updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(
      settings => window.phoneControls.updateSettings(settings),
      changes,
    );
  }

  goOffline(
    networkMode: Exclude<NetworkMode, 'online'> = 'airplane',
  ): Promise<void> {
    return this.updateSettings({ networkMode });
  }

  goOnline(): Promise<void> {
    return this.updateSettings({ networkMode: 'online' });
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.phoneControls.setForeground(value),
      isForeground,
    );
  }

  /** Picks `date` (YYYY-MM-DD) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const picker = this.page.getByRole('dialog', { name: 'Date picker' });
    await picker.locator('input').fill(date);
    await picker.getByRole('button', { name: 'OK' }).click();
  }

  /** Runs `share` and resolves with the file that it passes to the share sheet. */
  async catchSharedFile(
    share: () => Promise<unknown>,
  ): Promise<{ fileName: string; content: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      share(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  /** Tests share the seed data's logins, and would exceed the hourly limit on codes. */
  private async resetCodeLimit(email: string): Promise<void> {
    const isShared = Object.values(LOGINS).some(login => login.email === email);
    if (
      isShared &&
      this.site.smtp.emails.some(sent => sent.recipient === email)
    ) {
      await this.site.executeSql(
        `DELETE FROM sign_in_codes WHERE email = '${email}'`,
      );
    }
  }
}
