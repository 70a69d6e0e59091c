import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { API_URL, ROOT_DIRECTORY } from '../../e2e/support/environment';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };

// Sheets and labels animate in JavaScript, which Playwright can neither skip nor await.
const ANIMATION_DURATION_MS = 500;

/** Writes screenshots/<name>.png. Wait for the screen's content first. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}

/** Captures the screen as it is, in dark and on a small phone. */
export async function captureVariants(page: Page, name: string) {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  const originalViewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, `${name}-small`);
  await page.setViewportSize(originalViewport);
}

/**
 * Opens `appPath` and captures it while its request to `apiPath` is pending, then after that request
 * fails. The phone must not have the response saved already.
 */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  { appPath, apiPath }: { appPath: string; apiPath: string },
) {
  const isScreenRequest = (url: URL) => url.origin === API_URL && url.pathname === apiPath;
  const loadingCapture = Promise.withResolvers<void>();
  await page.route(isScreenRequest, async (route) => {
    await loadingCapture.promise;
    await route.fulfill({ status: 503, json: { code: 'service_unavailable', detail: 'injected' } });
  });

  await Promise.all([
    page.waitForRequest((request) => isScreenRequest(new URL(request.url()))),
    page.goto(appPath),
  ]);
  await captureScreen(page, `${name}-loading`);

  loadingCapture.resolve();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(isScreenRequest);
}
