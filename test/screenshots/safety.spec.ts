import { randomUUID } from 'node:crypto';

import { setAirplaneMode, signInAs, updateDeviceSettings } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { captureReportPhotos, chooseAnswer, fillBrakeDefect } from '../e2e/support/safety';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('Safety tab', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver, '/safety');
  const reportCard = page.getByRole('button', { name: 'Overhead line' });
  await expect(reportCard).toBeVisible();
  await captureVariants(page, 'safety/tab');

  await page.getByRole('button', { name: 'Vehicle inspection defect' }).click();
  await fillBrakeDefect(page, 'T-410');
  await captureScreen(page, 'safety/form-defect');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Submit report' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await captureScreen(page, 'safety/tab-offline');

  await reportCard.click();
  await expect(page.getByText('Answers')).toBeVisible();
  await captureScreen(page, 'safety/detail-driver-offline');
});

test('report form', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver, '/safety');
  await page.getByRole('button', { name: 'Incident' }).click();
  await chooseAnswer(page, 'What kind of incident?', 'Crash');
  await captureVariants(page, 'safety/form-incident');

  await chooseAnswer(page, 'Was anyone hurt?', 'Yes');
  await page.getByRole('button', { name: 'Submit report' }).click();
  await page.getByRole('textbox', { name: 'Nearest town' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety/form-errors');

  await captureReportPhotos(page, 4);
  await captureVariants(page, 'safety/form-photos');

  await page.getByRole('button', { name: 'Take photos with the camera' }).click();
  await captureScreen(page, 'safety/camera');
  await updateDeviceSettings(page, { cameraPermission: 'denied' });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'safety/camera-permission-denied');
  await updateDeviceSettings(page, { cameraPermission: 'granted' });
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen(page, 'safety/tab-draft');

  await updateDeviceSettings(page, { locationPermission: 'denied' });
  await page.getByRole('button', { name: 'Incident' }).click();
  await page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety/form-location-denied');

  await page.getByRole('button', { name: 'Discard draft' }).click();
  await captureScreen(page, 'safety/form-discard');
});

test('office list and detail', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office, '/safety-reports');
  const crashCard = page.getByRole('button', { name: 'Incident: Crash' });
  await expect(crashCard).toBeVisible();
  await captureVariants(page, 'safety/list');

  await crashCard.click();
  await captureVariants(page, 'safety/detail-crash');
  await page.getByRole('button', { name: 'Recenter map' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety/detail-photos');

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'L-08' }).click();
  await captureScreen(page, 'safety/detail-out-of-service');

  await page.getByRole('button', { name: 'Go back' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'safety/list-offline');
  await setAirplaneMode(page, false);

  const reportPath = `/safety-reports/${randomUUID()}`;
  await captureLoadingAndError(page, 'safety/detail', { appPath: reportPath, apiPath: reportPath });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'safety/detail-unavailable');
});

for (const { role, name, appPath, emptyTitle } of [
  { role: 'driver', name: 'safety/tab', appPath: '/safety', emptyTitle: 'No reports yet' },
  {
    role: 'office',
    name: 'safety/list',
    appPath: '/safety-reports',
    emptyTitle: 'Nothing to review',
  },
] as const) {
  test(`${role} without reports`, async ({ company, openPhone }) => {
    const apiPath = '/safety-reports';
    const page = await openPhone();
    // The list is prefetched at sign-in, and a saved copy would hide these states.
    await page.route(`${API_URL}${apiPath}*`, (route) => route.fulfill({ status: 503 }));
    await signInAs(page, company[role]);
    await captureLoadingAndError(page, name, { appPath, apiPath });

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}

test('long names', async ({ openPhone }) => {
  const company = await createLongNameCompany();
  const driver = await openPhone(company.driver, '/safety');
  await driver.getByRole('button', { name: 'Vehicle inspection defect' }).click();
  await fillBrakeDefect(driver, company.truck.unitNumber);
  await driver.getByRole('button', { name: 'Submit report' }).click();
  await expect(driver.getByText('Sent', { exact: true })).toBeVisible();
  await captureScreen(driver, 'safety/tab-long-names');

  const office = await openPhone(company.office, '/safety-reports');
  await office.getByRole('button', { name: 'Service brakes' }).click();
  await captureScreen(office, 'safety/detail-long-names');
});
