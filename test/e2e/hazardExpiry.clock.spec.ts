import type { Page } from '@playwright/test';

import { addUser, callApi, logIn } from './support/api';
import { setAirplaneMode, signInAs } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import { listActiveHazards } from './support/hazards';

const PHONE_CLOCK_ERROR_MS = 3 * 3_600_000;

async function advanceClocks(phone: Page, minutes: number) {
  await callApi(null, 'POST', '/dev/clock/advance', { seconds: minutes * 60 });
  await phone.clock.fastForward(minutes * 60_000);
}

test.afterEach(() => callApi(null, 'POST', '/dev/clock/reset'));

test('an accident shows for 2 hours to another driver, whose phone clock is 3 hours fast', async ({
  company,
  openPhone,
}) => {
  const otherPhone = await openPhone();
  await otherPhone.clock.install({ time: Date.now() + PHONE_CLOCK_ERROR_MS });
  await signInAs(otherPhone, await addUser(company, 'driver', 'Nora Pike'));
  await otherPhone.goto('/hazards');
  await expect(otherPhone.getByText('No active alerts')).toBeVisible();
  const authorPhone = await openPhone(company.driver, '/hazards');

  await authorPhone.getByRole('button', { name: 'Report accident' }).click();
  await expect(otherPhone.getByRole('button', { name: /Accident.*2 h left/ })).toBeVisible();

  await advanceClocks(otherPhone, 115);
  await expect(otherPhone.getByRole('button', { name: /Accident.*[45] min left/ })).toBeVisible();

  // With no signal, only the phone itself can remove the alert.
  await setAirplaneMode(otherPhone, true);
  await advanceClocks(otherPhone, 5);
  await expect(otherPhone.getByText('No active alerts')).toBeVisible();
  expect(await listActiveHazards(await logIn(company.driver))).toEqual([]);
});
