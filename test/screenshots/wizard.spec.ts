import { callApi, createFloat, createJob, createTruck } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { acknowledgeOversize, chooseRig, pressContinue } from '../e2e/support/wizard';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('choosing units in the sample company', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_ACCOUNTS.driver);
  await phone.getByRole('button', { name: 'Shaker tank' }).click();
  await phone.getByRole('button', { name: 'Decline' }).click();
  await captureScreen(phone, 'wizard/decline');
  await phone.getByRole('button', { name: 'Not now' }).click();

  await phone.getByRole('button', { name: 'Accept job' }).click();
  await expect(phone.getByText('Your presets')).toBeVisible();
  await captureVariants(phone, 'wizard/truck');
  await phone.getByRole('radio', { name: 'W-12' }).click();
  await pressContinue(phone);
  await phone.getByRole('radio', { name: 'L-14' }).click();
  await captureVariants(phone, 'wizard/trailer');
  await pressContinue(phone);
  await captureScreen(phone, 'wizard/measurements-permit-not-issued');
  await pressContinue(phone);
  await expect(phone.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  await captureScreen(phone, 'wizard/measurements-not-acknowledged');
});

test('measuring and confirming', async ({ company, openPhone }) => {
  await createTruck(company.office);
  await createFloat(company.office);
  await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone(company.driver);
  await chooseRig(phone, { truck: 'T-410' });
  await captureScreen(phone, 'wizard/measurements-no-trailer');

  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.getByRole('radio', { name: 'F-22' }).click();
  await pressContinue(phone);
  await phone.getByRole('textbox', { name: 'Width' }).fill('10');
  await acknowledgeOversize(phone);
  await captureVariants(phone, 'wizard/measurements-oversize');

  await pressContinue(phone);
  await captureVariants(phone, 'wizard/confirm');
  await callApi(company.admin, 'PATCH', '/company', { blanketTX: true });
  await expect(phone.getByText('Covered by the TX permit')).toBeVisible();
  await phone.getByRole('switch', { name: 'Save as preset' }).click();
  await captureScreen(phone, 'wizard/confirm-covered');
});

test('searching a large fleet with no signal', async ({ company, openPhone }) => {
  for (let index = 0; index < 12; index++) {
    await createTruck(company.office, { unitNumber: `T-${400 + index}` });
  }
  const job = await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone(company.driver, `/jobs/${job.id}/accept`);
  await expect(phone.getByText('12 available')).toBeVisible();
  await setAirplaneMode(phone, true);
  await captureScreen(phone, 'wizard/truck-search-offline');

  await phone.getByLabel('Search by unit number').fill('W-9');
  await captureScreen(phone, 'wizard/truck-no-results');
});

test('a job that fails to load', async ({ company, openPhone }) => {
  const phone = await openPhone(company.driver);
  const apiPath = `/jobs/${crypto.randomUUID()}`;
  await captureLoadingAndError(phone, 'wizard/job', { appPath: `${apiPath}/accept`, apiPath });

  await phone.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.getByText('No longer available')).toBeVisible();
  await captureScreen(phone, 'wizard/job-unavailable');
});

test('an empty fleet and a cancelled job', async ({ company, openPhone }) => {
  const job = await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone(company.driver, `/jobs/${job.id}/accept`);
  await expect(phone.getByText('No trucks yet')).toBeVisible();
  await captureScreen(phone, 'wizard/truck-empty');

  await callApi(company.office, 'POST', `/jobs/${job.id}/cancel`);
  await expect(phone.getByText('Dispatch cancelled this job')).toBeVisible();
  await captureScreen(phone, 'wizard/cancelled');
});

test('the wizard with long names', async ({ openPhone }) => {
  const { driver, truck, float } = await createLongNameCompany();
  const phone = await openPhone(driver);
  await chooseRig(phone, { truck: truck.unitNumber, trailer: float.unitNumber });
  await pressContinue(phone);
  await captureScreen(phone, 'wizard/confirm-long-names');
});
