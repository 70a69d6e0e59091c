import { acceptJob, submitWaybill } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('units of the sample company', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_ACCOUNTS.office, '/fleet');
  await expect(phone.getByRole('button', { name: 'T-410' })).toBeVisible();
  await captureVariants(phone, 'fleet/units');

  await phone.getByRole('button', { name: 'Search units' }).click();
  await phone.getByLabel('Search by unit number').fill('Z-99');
  await expect(phone.getByText('No matches')).toBeVisible();
  await captureScreen(phone, 'fleet/units-no-results');
  await phone.getByRole('button', { name: 'Close search' }).click();

  await phone.getByRole('button', { name: 'T-410' }).click();
  await expect(phone.getByText('In use now')).toBeVisible();
  await captureVariants(phone, 'fleet/unit');
  await phone.getByRole('button', { name: 'Edit unit' }).click();
  await captureScreen(phone, 'fleet/unit-edit');

  await phone.goto('/fleet');
  await phone.getByRole('radio', { name: 'Out of service' }).click();
  await phone.getByRole('button', { name: 'L-08' }).click();
  await expect(phone.getByText('Not safe to operate')).toBeVisible();
  await captureScreen(phone, 'fleet/unit-out-of-service');
  await setAirplaneMode(phone, true);
  await phone.getByRole('button', { name: 'Record repair' }).click();
  await phone.getByRole('button', { name: 'Put back in service' }).click();
  await captureScreen(phone, 'fleet/unit-repair-offline');
  await phone.getByRole('button', { name: 'Not now' }).click();
  await phone.getByRole('button', { name: 'Go back' }).click();
  await captureScreen(phone, 'fleet/units-offline');
});

test('a new fleet', async ({ company, openPhone }) => {
  const phone = await openPhone(company.office);
  await captureLoadingAndError(phone, 'fleet/units', { appPath: '/fleet', apiPath: '/assets' });
  await phone.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.getByText('Add your first truck')).toBeVisible();
  await captureScreen(phone, 'fleet/units-empty');

  await phone.getByRole('button', { name: 'Add unit' }).click();
  await captureScreen(phone, 'fleet/unit-new');
  await phone.getByRole('textbox', { name: 'Width' }).fill('102');
  await phone.getByRole('button', { name: 'Save unit' }).click();
  await captureScreen(phone, 'fleet/unit-new-invalid');

  await captureLoadingAndError(phone, 'fleet/unit', {
    appPath: '/units/missing',
    apiPath: '/assets/missing',
  });
  await phone.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.getByText('No longer available')).toBeVisible();
  await captureScreen(phone, 'fleet/unit-unavailable');
});

test('units with long names', async ({ openPhone }) => {
  const { office, driver, truck, job } = await createLongNameCompany();
  await acceptJob(driver, job.id, { truckId: truck.id });
  await submitWaybill(driver, job.id);
  const phone = await openPhone(office, '/fleet');
  await expect(phone.getByText(truck.unitNumber)).toBeVisible();
  await captureScreen(phone, 'fleet/units-long-names');

  await phone.getByText(truck.unitNumber).click();
  await expect(phone.getByRole('button', { name: 'Release early' })).toBeVisible();
  await captureScreen(phone, 'fleet/unit-releasable');
});
