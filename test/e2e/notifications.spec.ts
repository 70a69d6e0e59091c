import { callApi, createJob } from './support/api';
import {
  launchFromNotification,
  listPhoneNotifications,
  setAirplaneMode,
  signInAs,
  tapNotification,
  updateDeviceSettings,
} from './support/deviceControls';
import { expect, test } from './support/fixtures';
import type { Page } from '@playwright/test';

/** A phone announces only what arrives after its first look at the Inbox. */
async function openEmptyInbox(page: Page) {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
}

test('an assigned job sends the driver a push that opens Job detail', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone(company.driver);
  await openEmptyInbox(page);

  const job = await createJob(company.office, { driverId: company.driver.id });
  await tapNotification(page, 'New job #1001');

  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await expect(page.getByRole('heading', { name: '#1001' })).toBeVisible();
  await expect
    .poll(() => callApi(company.driver, 'GET', '/notifications'))
    .toMatchObject({ unreadCount: 0 });
});

test('a push that starts the app opens its job after the unlock', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone();
  await updateDeviceSettings(page, { biometricResult: 'success' });
  await signInAs(page, company.driver);
  await page.getByRole('button', { name: 'Turn on' }).click();
  await openEmptyInbox(page);
  await createJob(company.office, { driverId: company.driver.id });

  await updateDeviceSettings(page, { biometricResult: 'failed' });
  await launchFromNotification(page, 'New job #1001');
  await expect(page.getByText('Not recognized')).toBeVisible();
  await updateDeviceSettings(page, { biometricResult: 'success' });
  await page.getByRole('button', { name: /^Unlock/ }).click();

  await expect(page.getByRole('heading', { name: '#1001' })).toBeVisible();
});

test('the Inbox fills at a reconnect when notifications are denied', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone(company.driver);
  await updateDeviceSettings(page, { notificationPermission: 'denied' });
  await openEmptyInbox(page);
  await setAirplaneMode(page, true);
  await createJob(company.office, { driverId: company.driver.id });

  await setAirplaneMode(page, false);

  await expect(page.getByRole('button', { name: /^Unread\. New job #1001/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toContainText('1');
  expect(await listPhoneNotifications(page)).toEqual([]);
});
