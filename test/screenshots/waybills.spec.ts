import { acceptJob, callApi, createJob } from '../e2e/support/api';
import { setAirplaneMode, updateDeviceSettings } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { createJobInProgress } from '../e2e/support/jobsInProgress';
import { captureAndSignWaybill, drawSignature, takePhotos } from '../e2e/support/waybills';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';

test('waybill camera', async ({ company, openPhone }) => {
  const job = await createJobInProgress(company);
  const page = await openPhone(company.driver, `/jobs/${job.id}/waybill`);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'waybills/camera-empty');

  await page.getByRole('button', { name: 'Turn flash on' }).click();
  await takePhotos(page, 3);
  await setAirplaneMode(page, true);
  await captureVariants(page, 'waybills/camera-offline');

  await page.getByRole('button', { name: 'Delete photo 3' }).click();
  await captureScreen(page, 'waybills/camera-delete');

  await page.goto(`/jobs/${job.id}`);
  await expect(page.getByText('Finish the waybill')).toBeVisible();
  await captureScreen(page, 'waybills/section-draft');

  await updateDeviceSettings(page, { cameraPermission: 'denied', isAirplaneMode: false });
  await page.getByText('Finish the waybill').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'waybills/camera-permission-denied');
});

test('waybill camera past the soft cap', async ({ company, openPhone }) => {
  const job = await createJobInProgress(company);
  const page = await openPhone(company.driver, `/jobs/${job.id}/waybill`);
  await takePhotos(page, 21);
  await captureScreen(page, 'waybills/camera-soft-cap');
});

test('waybill camera and signature without a job in progress', async ({ company, openPhone }) => {
  const job = await createJob(company.office, { driverId: company.driver.id });
  const page = await openPhone(company.driver, `/jobs/${job.id}/waybill`);
  await expect(page.getByText('No waybill needed right now')).toBeVisible();
  await captureScreen(page, 'waybills/camera-not-needed');

  const apiPath = `/jobs/${crypto.randomUUID()}`;
  await captureLoadingAndError(page, 'waybills/camera', { appPath: `${apiPath}/waybill`, apiPath });
  await captureLoadingAndError(page, 'waybills/signature', {
    appPath: `${apiPath}/signature`,
    apiPath,
  });
});

test('signature and receipt', async ({ company, openPhone }) => {
  const job = await createJobInProgress(company);
  const page = await openPhone(company.driver, `/jobs/${job.id}/signature`);
  await expect(page.getByText('Photograph the waybill first')).toBeVisible();
  await captureScreen(page, 'waybills/signature-no-photos');

  await page.getByRole('button', { name: 'Capture waybill' }).click();
  await setAirplaneMode(page, true);
  await takePhotos(page, 3);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'waybills/signature-empty');
  await page.getByLabel('Signature pad').click();
  await captureScreen(page, 'waybills/signature-invalid');
  await page.getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill('R. Dunlap');
  await drawSignature(page);
  await captureVariants(page, 'waybills/signature');

  await page.getByRole('button', { name: 'Submit waybill' }).click();
  await page.goto(`/jobs/${job.id}`);
  await expect(page.getByText('Signed by R. Dunlap')).toBeVisible();
  await captureScreen(page, 'waybills/section-queued');

  await setAirplaneMode(page, false);
  const officePage = await openPhone(company.office, `/jobs/${job.id}`);
  await expect(officePage.getByText('Signed by R. Dunlap')).toBeVisible();
  await captureVariants(officePage, 'waybills/section');
  await officePage.getByRole('button', { name: 'Open photo 2' }).click();
  await captureScreen(officePage, 'waybills/viewer');
  await officePage.getByRole('button', { name: 'Close photo' }).click();

  await callApi(company.office, 'POST', `/jobs/${job.id}/reject`, { reason: 'Page 2 is blurry' });
  await page.goto(`/jobs/${job.id}/waybill`);
  await captureAndSignWaybill(page);
  await officePage.getByRole('button', { name: 'Show 1 earlier waybill' }).click();
  await captureScreen(officePage, 'waybills/section-earlier');
});

test('signature with long names', async ({ openPhone }) => {
  const { driver, job, truck } = await createLongNameCompany();
  await acceptJob(driver, job.id, { truckId: truck.id });
  const page = await openPhone(driver, `/jobs/${job.id}/waybill`);
  await takePhotos(page, 1);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await drawSignature(page);
  await captureScreen(page, 'waybills/signature-long-names');
});
