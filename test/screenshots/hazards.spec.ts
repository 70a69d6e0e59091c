import { setAirplaneMode, signInAs, updateDeviceSettings } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { postHazard } from '../e2e/support/hazards';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('active alerts', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_ACCOUNTS.driver, '/hazards');
  const nearestAlert = phone.getByRole('button', { name: '2.4 mi NE' });
  await expect(nearestAlert).toBeVisible();
  await captureVariants(phone, 'hazards/alerts');

  await nearestAlert.click();
  await captureScreen(phone, 'hazards/detail');
  await phone.getByRole('button', { name: 'Close', exact: true }).click();

  await updateDeviceSettings(phone, { locationPermission: 'denied' });
  await captureScreen(phone, 'hazards/alerts-location-denied');
  await phone.getByRole('button', { name: 'Report hazard' }).click();
  await captureScreen(phone, 'hazards/settings-prompt');
});

test('posting an alert', async ({ company, openPhone }) => {
  const phone = await openPhone(company.driver, '/hazards');
  await expect(phone.getByText('No active alerts')).toBeVisible();
  await captureVariants(phone, 'hazards/alerts-empty');

  await setAirplaneMode(phone, true);
  await phone.getByRole('button', { name: 'Report accident' }).click();
  await phone.getByRole('radio', { name: 'Lane blocked' }).click();
  await captureScreen(phone, 'hazards/note');

  await expect(phone.getByText('Were you involved?')).toBeVisible();
  await captureScreen(phone, 'hazards/incident-offer');
  await phone.getByRole('button', { name: 'No', exact: true }).click();
  await captureScreen(phone, 'hazards/alerts-offline');

  await phone.getByLabel('Accident on the map').click();
  await phone.getByRole('button', { name: 'Clear alert' }).click();
  await captureScreen(phone, 'hazards/clear');
});

test('long names', async ({ openPhone }) => {
  const { driver } = await createLongNameCompany();
  await postHazard(driver);
  await postHazard(driver, {
    kind: 'closure',
    lat: 32.9,
    note: 'Low water crossing past the second cattle guard is washed out, go around by the tank battery',
  });
  const phone = await openPhone(driver, '/hazards');
  await expect(phone.getByText('2.4 mi NE')).toBeVisible();
  await captureScreen(phone, 'hazards/alerts-long-names');
});

test('loading and error', async ({ company, openPhone }) => {
  const phone = await openPhone();
  // A driver's phone would otherwise save the alerts as soon as it signs in.
  await phone.route('**/hazards?*', (route) => route.abort());
  await signInAs(phone, company.driver);
  await captureLoadingAndError(phone, 'hazards/alerts', {
    appPath: '/hazards',
    apiPath: '/hazards',
  });
});
