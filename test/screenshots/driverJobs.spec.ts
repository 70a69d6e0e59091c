import { acceptJob, submitWaybill, callApi, createJob } from '../e2e/support/api';
import { setAirplaneMode, signInAs, updateDeviceSettings } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { createJobInProgress } from '../e2e/support/jobsInProgress';
import { captureAndSignWaybill, takePhotos } from '../e2e/support/waybills';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('jobs and presets of the sample driver', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_ACCOUNTS.driver, '/presets');
  await phone.getByRole('button', { name: 'Delete' }).first().waitFor();
  await captureScreen(phone, 'driver/presets');
  await setAirplaneMode(phone, true);
  await captureScreen(phone, 'driver/presets-offline');
  await setAirplaneMode(phone, false);
  await phone.getByRole('button', { name: 'Delete' }).first().click();
  await captureScreen(phone, 'driver/presets-delete');

  await phone.goto('/jobs');
  await expect(phone.getByText('TX permit issued')).toBeVisible();
  await captureVariants(phone, 'driver/jobs');
  await setAirplaneMode(phone, true);
  await phone.getByRole('button', { name: 'Doghouse' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'driver/jobs-offline');
});

test('a new driver', async ({ company, openPhone }) => {
  const phone = await openPhone(company.driver);
  await expect(phone.getByText('No jobs assigned')).toBeVisible();
  await captureScreen(phone, 'driver/jobs-empty');

  await phone.goto('/presets');
  await expect(phone.getByText('No presets yet')).toBeVisible();
  await captureScreen(phone, 'driver/presets-empty');
  await phone.getByRole('button', { name: 'Add preset' }).click();
  await captureScreen(phone, 'driver/preset-new');
  await phone.getByRole('button', { name: 'Save preset' }).click();
  await captureScreen(phone, 'driver/preset-new-invalid');
});

test('jobs and presets that fail to load', async ({ company, openPhone }) => {
  const phone = await openPhone();
  // Signing in would otherwise save both lists.
  await phone.route(/\/(jobs|presets)\?/, (route) => route.abort());
  await signInAs(phone, company.driver);
  await setAirplaneMode(phone, true);
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'driver/jobs-unreachable');
  await setAirplaneMode(phone, false);
  await captureLoadingAndError(phone, 'driver/jobs', { appPath: '/jobs', apiPath: '/jobs' });
  await captureLoadingAndError(phone, 'driver/presets', {
    appPath: '/presets',
    apiPath: '/presets',
  });
});

test('work that has not reached the office', async ({ company, openPhone }) => {
  const cancelledJob = await createJobInProgress(company, 'T-410');
  await createJobInProgress(company, 'T-305');
  const phone = await openPhone(company.driver, `/jobs/${cancelledJob.id}/waybill`);
  await updateDeviceSettings(phone, { notificationPermission: 'denied' });
  await takePhotos(phone, 2);
  await phone.getByRole('button', { name: 'Close camera' }).click();
  await callApi(company.office, 'POST', `/jobs/${cancelledJob.id}/cancel`);
  await expect(phone.getByText('2 photos for #1001 not sent')).toBeVisible();
  await setAirplaneMode(phone, true);
  await captureVariants(phone, 'driver/jobs-unsent-photos');

  await phone.getByRole('button', { name: 'Capture waybill' }).click();
  await captureAndSignWaybill(phone);
  await captureScreen(phone, 'driver/jobs-signed-offline');
});

test('jobs whose details did not arrive', async ({ company, openPhone }) => {
  const returnedJob = await createJobInProgress(company);
  await submitWaybill(company.driver, returnedJob.id);
  await callApi(company.office, 'POST', `/jobs/${returnedJob.id}/reject`, {
    reason: 'Page 2 is blurry',
  });
  await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone();
  await updateDeviceSettings(phone, { notificationPermission: 'denied' });
  await phone.route(`${API_URL}/jobs/*`, (route) => route.abort());
  await signInAs(phone, company.driver);
  await expect(phone.getByText('NEXT JOB')).toBeVisible();
  await setAirplaneMode(phone, true);

  await phone.getByRole('button', { name: 'Accept job' }).click();
  await expect(phone.getByText('Only part of this job is saved')).toBeVisible();
  await captureScreen(phone, 'driver/job-partial-assigned');

  await phone.getByRole('button', { name: 'Go back' }).click();
  await phone.getByText('Page 2 is blurry').click();
  await expect(phone.getByRole('button', { name: 'Redo waybill' })).toBeVisible();
  await captureVariants(phone, 'driver/job-partial-returned');
});

test('a job with long names', async ({ openPhone }) => {
  const { office, driver, truck, float, job } = await createLongNameCompany();
  const phone = await openPhone(driver);
  await updateDeviceSettings(phone, { notificationPermission: 'denied' });
  await expect(phone.getByText('NEXT JOB')).toBeVisible();
  await captureScreen(phone, 'driver/jobs-next-long-names');

  await acceptJob(driver, job.id, {
    truckId: truck.id,
    trailerId: float.id,
    measuredWidthFt: 10,
    oversizeAcknowledged: true,
  });
  await expect(phone.getByText('No TX permit')).toBeVisible();
  await captureScreen(phone, 'driver/jobs-no-permit');

  await submitWaybill(driver, job.id);
  await callApi(office, 'POST', `/jobs/${job.id}/reject`, {
    reason: 'The AFE number is cut off in the second photo',
  });
  await expect(phone.getByRole('heading', { name: 'Returned for correction' })).toBeVisible();
  await captureScreen(phone, 'driver/jobs-returned');
});
