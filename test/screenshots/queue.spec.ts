import { callApi } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { createJobInProgress } from '../e2e/support/jobsInProgress';
import { captureAndSignWaybill } from '../e2e/support/waybills';
import { captureScreen, captureVariants } from './support/capture';

test('upload queue', async ({ company, openPhone }) => {
  const job = await createJobInProgress(company);
  const page = await openPhone(company.driver, '/queue');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'queue/queue-empty');

  await page.goto(`/jobs/${job.id}/waybill`);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await setAirplaneMode(page, true);
  await captureAndSignWaybill(page, 3);
  await page.getByText('Offline · 2 queued items').click();
  await expect(page.getByText('#1001 signed')).not.toBeInViewport();
  await captureScreen(page, 'queue/queue-offline');

  const sendingCapture = Promise.withResolvers<void>();
  let requestCount = 0;
  await page.route(`${API_URL}/waybills`, async (route) => {
    requestCount += 1;
    if (requestCount <= 2) return route.continue();
    await sendingCapture.promise;
    await route.fulfill({ status: 503, json: { code: 'service_unavailable', detail: 'injected' } });
  });
  await setAirplaneMode(page, false);
  await expect(page.getByText('1 of 3 photos sent')).toBeVisible();
  await captureScreen(page, 'queue/queue-sending');

  sendingCapture.resolve();
  await expect(page.getByText('It will try again by itself')).toBeVisible();
  await captureScreen(page, 'queue/queue-backoff');

  // Each reconnect ends the backoff, so the eighth failure comes without the waits.
  await expect(async () => {
    await setAirplaneMode(page, true);
    await setAirplaneMode(page, false);
    await expect(page.getByText('Failed', { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'queue/queue-failed');

  await page.route(`${API_URL}/waybills`, (route) =>
    route.request().postData()?.includes('filename=')
      ? route.fulfill({ status: 422, json: { code: 'invalid_photo', detail: 'injected' } })
      : route.continue(),
  );
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Send without this photo')).toBeVisible();
  await captureScreen(page, 'queue/queue-refused-photo');

  await page.unrouteAll();
  await callApi(company.office, 'POST', `/jobs/${job.id}/cancel`);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Dispatch cancelled this job.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'System banner' })).toBeHidden();
  await captureVariants(page, 'queue/queue-rejected');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await captureScreen(page, 'queue/queue-dismiss');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Share photos' }).click();
  await captureScreen(page, 'queue/queue-share-photos');

  await page.goto('/inbox');
  await expect(page.getByText('Waybill for #1001 was not sent')).toBeVisible();
  await captureScreen(page, 'inbox/inbox-rejection');
});
