import { acceptJob, callApi } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('drivers and map', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_ACCOUNTS.admin, '/fleet?section=drivers');
  const driverCard = phone.getByRole('button', { name: SAMPLE_ACCOUNTS.driver.name });
  await expect(driverCard).toBeVisible();
  await captureVariants(phone, 'live-fleet/drivers');
  await driverCard.click();
  await captureScreen(phone, 'live-fleet/driver');
  await phone.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.getByRole('tab', { name: 'Map' }).click();
  await expect(phone.getByLabel('Hazard on the map').first()).toBeVisible();
  await captureVariants(phone, 'live-fleet/map');
  await phone.getByRole('radio', { name: 'T-410' }).click();
  await captureScreen(phone, 'live-fleet/map-truck');
  await setAirplaneMode(phone, true);
  await captureScreen(phone, 'live-fleet/map-offline');

  await phone.getByRole('tab', { name: 'Drivers' }).click();
  await captureScreen(phone, 'live-fleet/drivers-offline');
  await phone.getByRole('button', { name: 'Search drivers' }).click();
  await phone.getByRole('searchbox').fill('Zane');
  await captureScreen(phone, 'live-fleet/drivers-no-results');
});

test('no drivers', async ({ company, openPhone }) => {
  await callApi(company.admin, 'PATCH', `/users/${company.driver.id}`, { status: 'inactive' });
  const phone = await openPhone(company.admin, '/fleet?section=drivers');
  await expect(phone.getByText('No drivers yet')).toBeVisible();
  await captureScreen(phone, 'live-fleet/drivers-empty');
  await phone.getByRole('tab', { name: 'Map' }).click();
  await captureScreen(phone, 'live-fleet/map-empty');
});

test('long names', async ({ openPhone }) => {
  const { office, driver, job, truck, float } = await createLongNameCompany();
  await acceptJob(driver, job.id, { truckId: truck.id, trailerId: float.id });
  await callApi(driver, 'PUT', '/me/position', { lat: 31.7, lng: -103.6 });
  const phone = await openPhone(office, '/fleet?section=drivers');
  await expect(phone.getByText(driver.name)).toBeVisible();
  await captureScreen(phone, 'live-fleet/drivers-long-names');
  await phone.getByRole('tab', { name: 'Map' }).click();
  await phone.getByLabel(`${driver.name} on the map`).click();
  await captureScreen(phone, 'live-fleet/map-long-names');
});

for (const section of ['drivers', 'map']) {
  test(`${section} loading and error`, async ({ company, openPhone }) => {
    await captureLoadingAndError(await openPhone(company.office), `live-fleet/${section}`, {
      appPath: `/fleet?section=${section}`,
      apiPath: '/drivers',
    });
  });
}
