import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Credentials } from '../../../dev/controls/deviceControls';
import { createCompany, type TestCompany } from './api';
import { signInAs } from './deviceControls';

interface Fixtures {
  /** A new company with an admin, an office user and a driver, and no units or jobs. */
  company: TestCompany;
  /** Opens a fresh install of the app, signed in as `account` if one is given, at `path`. */
  openPhone: (account?: Credentials, path?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  company: async ({}, provideFixture) => provideFixture(await createCompany()),

  openPhone: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (account, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      if (account) await signInAs(page, account);
      if (path) await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
