import { addUser } from './support/api';
import { setAirplaneMode, tapNotification } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import { listActiveHazards, postHazard } from './support/hazards';

test('an alert and its note reach another driver through a notification', async ({
  company,
  openPhone,
}) => {
  const otherPhone = await openPhone(await addUser(company, 'driver', 'Nora Pike'));
  const authorPhone = await openPhone(company.driver, '/hazards');

  await authorPhone.getByRole('button', { name: 'Report road closure' }).click();
  await authorPhone.getByLabel('Note (optional)').fill('CR 300 washed out');
  await authorPhone.getByRole('button', { name: 'Done' }).click();
  await tapNotification(otherPhone, 'Road closure');

  await expect(
    otherPhone.getByRole('button', { name: /CR 300 washed out.*12 h left/ }),
  ).toBeVisible();
});

test('of two alerts posted with no signal, the one that was not undone is sent after a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.driver, '/hazards');
  await setAirplaneMode(phone, true);
  await phone.getByRole('button', { name: 'Report accident' }).click();
  await phone.getByRole('button', { name: 'Undo' }).click();
  await phone.getByRole('button', { name: 'Report hazard' }).click();
  await phone.getByLabel('Note (optional)').fill('Pipe in the right lane');
  await phone.getByRole('button', { name: 'Done' }).click();

  await phone.reload();
  await expect(phone.getByText('Saved on this phone. Sends with signal.')).toBeVisible();
  await setAirplaneMode(phone, false);

  await expect
    .poll(() => listActiveHazards(company.office))
    .toMatchObject([{ kind: 'hazard', note: 'Pipe in the right lane' }]);
});

test('an alert that the office clears on the Fleet map leaves the driver’s screen', async ({
  company,
  openPhone,
}) => {
  await postHazard(company.driver);
  const driverPhone = await openPhone(company.driver, '/hazards');
  await expect(driverPhone.getByText('2.4 mi NE')).toBeVisible();
  const officePhone = await openPhone(company.office, '/fleet');

  await officePhone.getByRole('tab', { name: 'Map' }).click();
  await officePhone.getByLabel('Hazard on the map').click();
  await officePhone.getByRole('button', { name: 'Clear alert' }).click();
  await officePhone.getByRole('button', { name: 'Clear for everyone' }).click();

  await expect(driverPhone.getByText('No active alerts')).toBeVisible();
});
