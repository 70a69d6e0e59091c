import { expect, type Page } from '@playwright/test';

import { pressButton } from './actions';
import { API_URL } from './environment';

/** Presses a button whose request to `apiPath` reaches the server, but whose response is dropped. */
export async function submitWithLostResponse(page: Page, buttonName: string, apiPath: string) {
  await page.route(
    API_URL + apiPath,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, buttonName);
  await expect(page.getByText('Can’t reach Winchline')).toBeVisible();
}
