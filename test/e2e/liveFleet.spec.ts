import { DEFAULT_POSITION } from '../../dev/standIns/fakeLocation';
import { acceptJob, createJob, createTruck, submitWaybill } from './support/api';
import { updateDeviceSettings } from './support/deviceControls';
import { expect, test } from './support/fixtures';

test('a driver’s marker moves on the owner’s map and disappears when the waybill is signed', async ({
  company,
  openPhone,
}) => {
  const truck = await createTruck(company.office);
  const job = await createJob(company.office, { driverId: company.driver.id });
  const driverPhone = await openPhone(company.driver);
  const ownerPhone = await openPhone(company.admin, '/fleet');
  await ownerPhone.getByRole('tab', { name: 'Map' }).click();
  await expect(ownerPhone.getByText('No trucks on a job')).toBeVisible();
  const marker = ownerPhone.getByLabel(`${company.driver.name} on the map`);
  const sharingNotice = driverPhone.getByText('Dispatch sees your position');

  await acceptJob(company.driver, job.id, { truckId: truck.id });
  await expect(sharingNotice).toBeVisible();
  await expect(marker).toContainText('T-410');
  const startX = (await marker.boundingBox())!.x;

  const positionToTheEast = { ...DEFAULT_POSITION, lng: DEFAULT_POSITION.lng + 0.02 };
  await updateDeviceSettings(driverPhone, { isInBackground: true });
  await updateDeviceSettings(driverPhone, { position: positionToTheEast });
  await expect.poll(async () => (await marker.boundingBox())!.x).toBeGreaterThan(startX + 50);

  await submitWaybill(company.driver, job.id);
  await expect(marker).toBeHidden();
  await updateDeviceSettings(driverPhone, { isInBackground: false });
  await expect(sharingNotice).toBeHidden();
});
