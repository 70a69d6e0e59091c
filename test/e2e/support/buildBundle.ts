import { request } from '@playwright/test';

import { APP_URL } from './environment';

const BUILD_TIMEOUT_MS = 900_000;

/** Metro builds on the first request, which would otherwise use up the first test's timeout. */
export default async function buildBundle() {
  const client = await request.newContext({
    baseURL: APP_URL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/', { headers: { Accept: 'text/html' } })).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html)!;
  await client.get(bundlePath!);
  await client.dispose();
}
