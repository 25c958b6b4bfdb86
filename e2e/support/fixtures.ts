import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApiClient, type ApiClient } from '../../src/shared/api';
import { Phone } from './Phone';
import { startSite, type Site } from './startSite';
import { Workshop } from './Workshop';

const SITE_TIMEOUT_MS = 120_000;

interface TestFixtures {
  /**
   * `shared` and `demo` last for all tests of a worker process; `empty` is new for each test.
   * `shared` and `empty` start with one admin.
   */
  database: 'shared' | 'empty' | 'demo';
  site: Site;
  /** A client for the generated SDK, signed in as the admin. */
  client: ApiClient;
  /** A new department with a supervisor and an order. */
  workshop: Workshop;
  createWorkshop(): Promise<Workshop>;
  /** The phone that shows `page`, open on the sign-in screen. */
  phone: Phone;
  /** Opens another phone, with its own storage and network. */
  openPhone(options?: BrowserContextOptions): Promise<Phone>;
  launchPhone(page: Page): Promise<Phone>;
}

interface WorkerFixtures {
  reusableSites: Map<string, Site>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  database: ['shared', { option: true }],

  reusableSites: [
    async ({}, provide) => {
      const sites = new Map<string, Site>();
      await provide(sites);
      await Promise.all([...sites.values()].map(site => site.stop()));
    },
    { scope: 'worker', timeout: SITE_TIMEOUT_MS },
  ],

  site: [
    async ({ database, reusableSites }, provide, testInfo) => {
      const site =
        reusableSites.get(database) ??
        (await startSite(database === 'demo' ? 'demo' : 'admin'));
      if (database !== 'empty') {
        reusableSites.set(database, site);
      }
      await provide(site);
      if (testInfo.status !== testInfo.expectedStatus) {
        const lines = [...site.api.outputLines, ...site.celery.outputLines];
        console.log(`Server output:\n${lines.join('\n')}`);
      }
      if (database === 'empty') {
        await site.stop();
      }
    },
    { scope: 'test', timeout: SITE_TIMEOUT_MS },
  ],

  client: ({ site }, provide) =>
    provide(
      createApiClient({ serverUrl: site.apiUrl, token: site.adminToken }),
    ),

  createWorkshop: async ({ site, client }, provide) => {
    const workshops: Workshop[] = [];
    await provide(async () => {
      const workshop = await Workshop.create(site, client);
      workshops.push(workshop);
      return workshop;
    });
    await Promise.all(workshops.map(workshop => workshop.disconnectWorkers()));
  },

  workshop: async ({ createWorkshop }, provide) =>
    provide(await createWorkshop()),

  launchPhone: async ({ site }, provide) => {
    const uncaughtErrors: string[] = [];
    await provide(async page => {
      page.on('pageerror', error => uncaughtErrors.push(error.stack ?? ''));
      const phone = new Phone(page, site);
      await phone.launch();
      return phone;
    });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  phone: async ({ page, launchPhone }, provide) =>
    provide(await launchPhone(page)),

  openPhone: async ({ browser, launchPhone }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return launchPhone(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
