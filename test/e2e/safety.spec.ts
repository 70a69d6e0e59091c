import path from 'node:path';

import { createJob, createTruck } from './support/api';
import { setAirplaneMode, tapNotification, updateDeviceSettings } from './support/deviceControls';
import { ROOT_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';
import { captureReportPhotos, chooseAnswer, fillBrakeDefect } from './support/safety';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'test/fixtures/waybill.jpg');

test('an eleventh photo is blocked with "Maximum 10 photos"', async ({ company, openPhone }) => {
  const driver = await openPhone(company.driver);
  await driver.getByRole('tab', { name: 'Safety' }).click();
  await driver.getByRole('button', { name: 'Near miss' }).click();
  await captureReportPhotos(driver, 1);
  const [fileChooser] = await Promise.all([
    driver.waitForEvent('filechooser'),
    driver.getByRole('button', { name: 'Add photos from the library' }).click(),
  ]);
  await fileChooser.setFiles(Array(9).fill(PHOTO_PATH));
  await expect(driver.getByText('10 of 10')).toBeVisible();

  await driver.getByRole('button', { name: 'Take photos with the camera' }).click();

  await expect(driver.getByText('Maximum 10 photos')).toBeVisible();
  await expect(driver.getByRole('button', { name: 'Open photo' })).toHaveCount(10);
});

test('a draft keeps its answers and photos across a restart', async ({ company, openPhone }) => {
  const driver = await openPhone(company.driver, '/safety-reports/new?category=incident');
  await chooseAnswer(driver, 'What kind of incident?', 'Spill');
  await driver.getByRole('textbox', { name: 'What spilled?' }).fill('Diesel');
  await captureReportPhotos(driver, 1);

  await driver.goto('/safety');
  await driver.getByRole('button', { name: /Incident.*Draft/ }).click();

  await expect(driver.getByRole('textbox', { name: 'What spilled?' })).toHaveValue('Diesel');
  await expect(driver.getByRole('button', { name: 'Open photo 1' }).locator('img')).toBeVisible();
});

test('a brake defect filed offline reaches the office and keeps the truck out of the wizard until repaired', async ({
  company,
  openPhone,
}) => {
  await createTruck(company.office);
  await createJob(company.office, { driverId: company.driver.id });
  const [driver, office] = await Promise.all([
    openPhone(company.driver),
    openPhone(company.office),
  ]);
  const truckChoice = driver.getByRole('radio', { name: 'T-410' });
  await driver.getByRole('button', { name: 'Accept job' }).click();
  await expect(truckChoice).toBeEnabled();
  await driver.getByRole('button', { name: 'Go back' }).click();

  await test.step('the driver files the defect with no signal', async () => {
    await setAirplaneMode(driver, true);
    await updateDeviceSettings(driver, { position: { lat: 31.9012, lng: -103.4567 } });
    await driver.getByRole('tab', { name: 'Safety' }).click();
    await driver.getByRole('button', { name: 'Vehicle inspection defect' }).click();
    await fillBrakeDefect(driver, 'T-410');
    await captureReportPhotos(driver, 2);
    await driver.getByRole('button', { name: 'Submit report' }).click();
    await expect(
      driver.getByRole('button', { name: /T-410: Service brakes.*Queued/ }),
    ).toBeVisible();
  });

  await test.step('the office receives it with its photos and positions', async () => {
    await setAirplaneMode(driver, false);
    await expect(driver.getByRole('button', { name: /T-410: Service brakes.*Sent/ })).toBeVisible();
    await tapNotification(office, 'T-410 is out of service');
    await expect(office.getByText('Air leak at the rear chamber.')).toBeVisible();
    await expect(office.getByText('31.9012, -103.4567')).toHaveCount(2);
  });

  await test.step('the wizard refuses the truck, also after the review', async () => {
    await office.getByRole('button', { name: 'Mark reviewed' }).click();
    await expect(
      driver.getByRole('button', { name: /T-410: Service brakes.*Reviewed/ }),
    ).toBeVisible();
    await driver.getByRole('tab', { name: 'Jobs' }).click();
    await driver.getByRole('button', { name: 'Accept job' }).click();
    await expect(truckChoice).toBeDisabled();
  });

  await test.step('the repair makes it available again', async () => {
    await office.getByRole('button', { name: 'Record repair' }).click();
    await office.getByRole('button', { name: 'Put back in service' }).click();
    await expect(office.getByText('T-410 has been repaired')).toBeVisible();
    await expect(truckChoice).toBeEnabled();
  });
});
