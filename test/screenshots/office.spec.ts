import type { Page } from '@playwright/test';

import { pressButton } from '../e2e/support/actions';
import { callApi, createJob } from '../e2e/support/api';
import { setAirplaneMode, signInAs, updateDeviceSettings } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
}

/** Opens the first job that matches `search` and whose card mentions `cardText`. */
async function openJob(page: Page, search: string, cardText: RegExp) {
  await page.goto('/history');
  await page.getByRole('searchbox').fill(search);
  await page.getByRole('button', { name: cardText }).first().click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

test('Board', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.admin);
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await captureVariants(page, 'office/board');

  await pressButton(page, /^Assigned: /);
  await captureScreen(page, 'office/board-filtered');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'office/board-offline');
});

test('screens of a company with no jobs', async ({ company, openPhone }) => {
  const page = await openPhone();
  // Sign-in opens the Board, whose response would otherwise be saved before the loading capture.
  const boardUrlPattern = `${API_URL}/board*`;
  await page.route(boardUrlPattern, (route) => route.abort());
  await signInAs(page, company.admin);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureLoadingAndError(page, 'office/board', { appPath: '/board', apiPath: '/board' });
  await page.unroute(boardUrlPattern);

  await page.reload();
  await expect(page.getByText('Next steps')).toBeVisible();
  await captureVariants(page, 'office/board-empty');

  await captureLoadingAndError(page, 'office/history', { appPath: '/history', apiPath: '/jobs' });
  await pressButton(page, 'Retry');
  await expect(page.getByText('No finished jobs yet')).toBeVisible();
  await captureScreen(page, 'office/history-empty');

  const jobPath = `/jobs/${crypto.randomUUID()}`;
  await captureLoadingAndError(page, 'office/job', { appPath: jobPath, apiPath: jobPath });
  await pressButton(page, 'Retry');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'office/job-unavailable');
});

test('history', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office, '/history');
  await expect(page.getByRole('button', { name: /^#\d+.*Approved/ }).first()).toBeVisible();
  await captureScreen(page, 'office/history');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'office/history-no-results');

  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('pump');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'office/history-offline');
});

test('Job detail awaiting approval', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office);
  await openJob(page, 'Doghouse', /Doghouse · Awaiting approval/);
  await captureVariants(page, 'office/job-awaiting-approval');

  await pressButton(page, 'Open photo 1');
  await captureScreen(page, 'office/job-photo');
  await pressButton(page, 'Close photo');

  for (const [button, name] of [
    ['Approve ticket', 'approve'],
    ['Reject', 'reject'],
    ['More actions', 'menu'],
  ]) {
    await pressButton(page, button);
    await captureScreen(page, `office/job-${name}`);
    await pressButton(page, 'Close');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await scrollToHeading(page, 'Timeline');
  await captureScreen(page, 'office/job-timeline');

  await setAirplaneMode(page, true);
  await scrollToHeading(page, 'Details');
  await captureScreen(page, 'office/job-offline');
});

test('Job detail in its other statuses', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office);
  await openJob(page, 'BOP stack', /BOP stack.* · Returned/);
  await captureScreen(page, 'office/job-returned');

  await openJob(page, '', / · Approved/);
  await captureScreen(page, 'office/job-approved');

  await openJob(page, 'Mud pump', /Mud pump skid · In progress/);
  await captureScreen(page, 'office/job-flagged');

  await pressButton(page, /^Reassign/);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen(page, 'office/job-reassign');
});

test('Job detail after a colleague’s change', async ({ company, openPhone }) => {
  const job = await createJob(company.office);
  const page = await openPhone(company.office, `/jobs/${job.id}`);
  await pressButton(page, 'Assign driver');
  await page.getByRole('radio', { name: company.driver.name }).click();
  await callApi(company.admin, 'POST', `/jobs/${job.id}/cancel`);
  await pressButton(page, /^Assign to /);
  await expect(page.getByText('This job just changed:')).toBeVisible();
  await captureScreen(page, 'office/job-changed');

  await pressButton(page, 'Close');
  await captureScreen(page, 'office/job-cancelled');
});

test('Job detail and history for a driver', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver);
  await openJob(page, 'Generator', /Generator house · In progress/);
  await captureScreen(page, 'office/job-for-driver');

  await page.goto('/history');
  await expect(page.getByRole('button', { name: /^#\d+.*Approved/ }).first()).toBeVisible();
  await captureScreen(page, 'driver/history');
});

test('job form', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office);
  await pressButton(page, 'New job');
  await expect(page.getByRole('textbox', { name: 'Customer' })).toBeVisible();
  await captureVariants(page, 'office/job-form');

  await pressButton(page, 'Create job');
  await captureScreen(page, 'office/job-form-errors');

  await updateDeviceSettings(page, { locationPermission: 'denied' });
  await pressButton(page, 'Use my position');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'office/job-form-location-denied');

  await page.getByRole('textbox', { name: 'Width' }).fill('10');
  await page.getByRole('textbox', { name: 'Height' }).fill('9-6');
  await scrollToHeading(page, 'Load');
  await captureScreen(page, 'office/job-form-oversize');

  await pressButton(page, /^Date: /);
  await captureScreen(page, 'office/job-form-date');
  await pressButton(page, 'Done');
  await pressButton(page, /^Time /);
  await captureScreen(page, 'office/job-form-time');
  await pressButton(page, 'Done');

  await setAirplaneMode(page, true);
  await scrollToHeading(page, 'Dispatch');
  await captureScreen(page, 'office/job-form-offline');

  await pressButton(page, 'Go back');
  await captureScreen(page, 'office/job-form-discard');
});

test('long names', async ({ openPhone }) => {
  const { admin } = await createLongNameCompany();
  const page = await openPhone(admin);
  await expect(page.getByText('Not seen yet')).toBeVisible();
  await captureScreen(page, 'office/board-long-names');

  await pressButton(page, /^#1001/);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await captureScreen(page, 'office/job-long-names');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'office/job-form-long-names');

  await pressButton(page, 'Go back');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Duplicate/);
  await page.getByRole('textbox', { name: 'Number of loads' }).fill('30');
  await captureScreen(page, 'office/job-form-rig-move');
});
