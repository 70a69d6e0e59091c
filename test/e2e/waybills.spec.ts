import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';

import { addUser, callApi, createJob, createTruck, fetchApi, type TestUser } from './support/api';
import { setAirplaneMode, tapNotification } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import { createJobInProgress } from './support/jobsInProgress';
import { captureAndSignWaybill, takePhotos } from './support/waybills';
import { runWizard } from './support/wizard';

/** The app saves its queries up to a second after it has fetched them. */
async function waitForSavedJob(page: Page, jobId: string) {
  await page.waitForFunction(
    (queryKey) => Object.values(localStorage).some((value) => value.includes(queryKey)),
    JSON.stringify(['jobs', 'detail', jobId]),
  );
}

/** Returns the SHA-256 of each file in the dev entry's file storage. */
function hashPhoneFiles(page: Page) {
  return page.evaluate(async () => {
    const responses = await (await caches.open('files')).matchAll();
    return Promise.all(
      responses.map(async (response) => {
        const digest = await crypto.subtle.digest('SHA-256', await response.arrayBuffer());
        return btoa(String.fromCharCode(...new Uint8Array(digest)));
      }),
    );
  });
}

async function hashMedia(user: TestUser, key: string) {
  const response = await fetchApi(user, 'GET', `/media/${key}`);
  return createHash('sha256')
    .update(await response.bytes())
    .digest('base64');
}

test('a waybill captured and signed offline uploads at the reconnect', async ({
  company,
  openPhone,
}) => {
  const job = await createJobInProgress(company);
  const officePage = await openPhone(company.office, `/jobs/${job.id}`);
  const page = await openPhone(company.driver);
  await waitForSavedJob(page, job.id);

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Capture waybill' }).click();
  await captureAndSignWaybill(page, 3);
  await expect(page.getByText('Offline · 2 queued items')).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(page.getByText('Awaiting approval')).toBeVisible();
  await expect(officePage.getByRole('button', { name: 'Approve ticket' })).toBeVisible();
  await expect(officePage.getByText('Signed by R. Dunlap')).toBeVisible();
  await expect(officePage.getByRole('button', { name: 'Open photo' })).toHaveCount(3);
});

test('a single dot on the signature pad leaves Submit disabled', async ({ company, openPhone }) => {
  const job = await createJobInProgress(company);
  const page = await openPhone(company.driver, `/jobs/${job.id}/waybill`);
  await takePhotos(page, 1);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill('R. Dunlap');

  await page.getByLabel('Signature pad').click();

  await expect(page.getByText('Sign first and last name')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit waybill' })).toBeDisabled();
});

test('three loads hauled offline with one truck arrive intact after a restart', async ({
  company,
  openPhone,
}) => {
  const { office, driver } = company;
  await createTruck(office);
  await createJob(office, { driverId: driver.id, count: 3 });
  const jobs: { id: string }[] = (await callApi(office, 'GET', '/jobs')).items;
  const page = await openPhone(driver);
  await Promise.all(jobs.map((job) => waitForSavedJob(page, job.id)));

  await setAirplaneMode(page, true);
  for (let loadCount = 0; loadCount < 3; loadCount++) {
    await runWizard(page, { truck: 'T-410' });
    await page.getByRole('button', { name: 'Capture waybill' }).click();
    await captureAndSignWaybill(page, 2);
  }
  await page.reload();
  await expect(page.getByText('Saved on this phone. Sends with signal.')).toHaveCount(3);
  const capturedHashes = await hashPhoneFiles(page);
  await page.getByText('Offline · 9 queued items').click();
  await setAirplaneMode(page, false);
  await expect(page.getByText('Everything is sent')).toBeVisible({ timeout: 90_000 });

  const tickets = await Promise.all(jobs.map((job) => callApi(office, 'GET', `/jobs/${job.id}`)));
  expect(tickets).toMatchObject(
    Array(3).fill({ status: 'awaiting_approval', truckUnitNumber: 'T-410', attentionReasons: [] }),
  );
  const photoKeys: string[] = tickets.flatMap((ticket) => ticket.waybills[0].photoKeys);
  const storedHashes = await Promise.all(photoKeys.map((key) => hashMedia(office, key)));
  expect(storedHashes).toHaveLength(6);
  expect(storedHashes.sort()).toEqual(capturedHashes.sort());
});

test('a waybill refused after a reassignment is sent once the job is assigned back', async ({
  company,
  openPhone,
}) => {
  const { office, driver } = company;
  const job = await createJobInProgress(company);
  const otherDriver = await addUser(company, 'driver', 'Dale Whitaker');
  const page = await openPhone(driver);
  await waitForSavedJob(page, job.id);
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Capture waybill' }).click();
  await captureAndSignWaybill(page);

  await callApi(office, 'POST', `/jobs/${job.id}/assign`, { driverId: otherDriver.id });
  await setAirplaneMode(page, false);
  await tapNotification(page, 'Dispatch took this job off your list');
  await callApi(office, 'POST', `/jobs/${job.id}/assign`, { driverId: driver.id });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await callApi(office, 'GET', `/jobs/${job.id}`)).status).toBe('awaiting_approval');
});
