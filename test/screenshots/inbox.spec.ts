import { setAirplaneMode, signInAs, updateDeviceSettings } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('inbox', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver, '/inbox');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await captureVariants(page, 'inbox/inbox');

  await updateDeviceSettings(page, { notificationPermission: 'denied' });
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'inbox/inbox-offline-permission-denied');
});

test('office inbox', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.admin, '/inbox');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await captureScreen(page, 'inbox/inbox-office');
});

test('inbox with long names', async ({ openPhone }) => {
  const page = await openPhone((await createLongNameCompany()).driver, '/inbox');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await captureScreen(page, 'inbox/inbox-long-names');
});

test('inbox without notifications', async ({ company, openPhone }) => {
  const page = await openPhone();
  // The Inbox is saved at sign-in, and saved data would replace the loading and error states.
  await page.route(`${API_URL}/notifications`, (route) => route.abort());
  await signInAs(page, company.driver);
  await captureLoadingAndError(page, 'inbox/inbox', {
    appPath: '/inbox',
    apiPath: '/notifications',
  });

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'inbox/inbox-empty');
});
