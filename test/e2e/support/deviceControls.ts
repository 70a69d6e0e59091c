import { expect, type Page } from '@playwright/test';

import type { Credentials, DeviceSettings } from '../../../dev/controls/deviceControls';
import type { PushMessage } from '../../../services/device/pushGateway';

async function waitForDeviceControls(page: Page): Promise<void> {
  if (page.url() === 'about:blank') {
    await page.goto('/');
  }
  await page.waitForFunction(() => 'deviceControls' in window);
}

/** The settings survive a reload, which is an app restart. */
export async function updateDeviceSettings(
  page: Page,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await waitForDeviceControls(page);
  await page.evaluate((value) => window.deviceControls.updateSettings(value), changes);
}

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await updateDeviceSettings(page, { isAirplaneMode: isEnabled });
}

export async function signInAs(page: Page, { email, password }: Credentials): Promise<void> {
  await waitForDeviceControls(page);
  await page.evaluate((value) => window.deviceControls.signIn(value), { email, password });
}

/** Returns the phone's notification list, oldest first. */
export async function listPhoneNotifications(page: Page): Promise<PushMessage[]> {
  await waitForDeviceControls(page);
  return page.evaluate(() => window.deviceControls.listNotifications());
}

/** Waits for a notification whose title or body contains `text`. */
export async function waitForNotification(page: Page, text: string): Promise<PushMessage> {
  const findMessage = async () =>
    (await listPhoneNotifications(page)).find(({ title, body }) =>
      `${title}\n${body}`.includes(text),
    );
  await expect.poll(findMessage, `a notification containing "${text}"`).toBeDefined();
  return (await findMessage())!;
}

export async function tapNotification(page: Page, text: string): Promise<void> {
  const message = await waitForNotification(page, text);
  await page.evaluate((value) => window.deviceControls.tapNotification(value), message);
}

/** Ends the app and starts it again by a tap on the notification. */
export async function launchFromNotification(page: Page, text: string): Promise<void> {
  const message = await waitForNotification(page, text);
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate((value) => window.deviceControls.launchFromNotification(value), message),
  ]);
}
