import type { Page } from '@playwright/test';

import { fillFields, pressButton, pressSheetButton } from './support/actions';
import {
  addUser,
  callApi,
  createCompany,
  createJob,
  submitWaybill,
  type TestCompany,
} from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createJobInProgress } from './support/jobsInProgress';

function getTimeline(phone: Page) {
  return phone.getByRole('list', { name: 'Timeline' });
}

async function chooseMenuAction(phone: Page, name: string) {
  await pressButton(phone, 'More actions');
  const menu = phone.getByRole('dialog', { name: 'Job #' });
  await menu.getByRole('button', { name }).click();
  await expect(menu).toBeHidden();
}

async function createSignedJob(company: TestCompany) {
  const job = await createJobInProgress(company);
  await submitWaybill(company.driver, job.id);
  return job;
}

test("another company's job is no longer available and returns no data", async ({
  company,
  openPhone,
}) => {
  const otherCompany = await createCompany('Llano Heavy Haul');
  const otherJob = await createJob(otherCompany.office);
  const phone = await openPhone(company.admin);

  const [response] = await Promise.all([
    phone.waitForResponse(`${API_URL}/jobs/${otherJob.id}`),
    phone.goto(`/jobs/${otherJob.id}`),
  ]);

  await expect(phone.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  expect(response.status()).toBe(404);
  expect(await response.text()).not.toContain(otherJob.customer);
});

test('duplicating a job creates a 30-load rig move in one step', async ({ company, openPhone }) => {
  await createJob(company.office, { scheduledAt: '2099-01-12T13:00:00Z' });
  const phone = await openPhone(company.office);
  await pressButton(phone, /^#1001/);
  await chooseMenuAction(phone, 'Duplicate');

  await fillFields(phone, { 'Number of loads': '30' });
  await pressButton(phone, 'Create 30 jobs');

  await expect(phone.getByRole('button', { name: 'Open: 31' })).toBeVisible();
  const { items } = await callApi(company.office, 'GET', '/jobs?group=open');
  expect(items).toMatchObject(
    Array.from({ length: 31 }, (_, index) => ({
      ticketNumber: String(1001 + index),
      loadDesc: 'Generator house',
      rate: '2400.00',
    })),
  );
});

test('an assignment is not seen yet until the driver opens the job', async ({
  company,
  openPhone,
}) => {
  await createJob(company.office, { driverId: company.driver.id });
  const driverPhone = await openPhone(company.driver);
  await expect(driverPhone.getByText('Generator house')).toBeVisible();
  const officePhone = await openPhone(company.office);
  await expect(officePhone.getByText('Not seen yet')).toBeVisible();

  await driverPhone.getByText('Generator house').click();

  await expect(officePhone.getByText('Not seen yet')).toBeHidden();
});

test('a returned waybill is listed under Needs attention', async ({ company, openPhone }) => {
  await createSignedJob(company);
  const phone = await openPhone(company.office);
  await pressButton(phone, /^#1001/);

  await pressButton(phone, 'Reject');
  await pressSheetButton(phone, 'Photo is unreadable');
  await pressSheetButton(phone, 'Return to driver');

  await expect(getTimeline(phone)).toContainText('Photo is unreadable');
  await pressButton(phone, 'Go back');
  await expect(phone.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(phone.getByText('Waybill returned for correction')).toBeVisible();
});

test('rejecting and closing a job releases its truck', async ({ company, openPhone }) => {
  const job = await createSignedJob(company);
  const phone = await openPhone(company.office, `/jobs/${job.id}`);

  await pressButton(phone, 'Reject');
  await phone.getByRole('radio', { name: 'Reject and close' }).click();
  await fillFields(phone, { Reason: 'Delivered to the wrong lease' });
  await pressSheetButton(phone, 'Reject and close');

  await expect(getTimeline(phone)).toContainText('Rejected and closed');
  expect(await callApi(company.office, 'GET', `/assets/${job.truckId}`)).toMatchObject({
    status: 'available',
  });
});

test('a rolling job can be reassigned after a breakdown', async ({ company, openPhone }) => {
  await addUser(company, 'driver', 'Lupe Carrasco');
  const job = await createJobInProgress(company);
  const phone = await openPhone(company.office, `/jobs/${job.id}`);

  await pressButton(phone, 'Reassign driver');
  await phone.getByRole('radio', { name: 'Lupe Carrasco' }).click();
  await pressSheetButton(phone, 'Reassign to Lupe Carrasco');

  await expect(getTimeline(phone)).toContainText('Assigned to L. Carrasco');
});

test('a job that a colleague has just assigned is reassigned only on a second press', async ({
  company,
  openPhone,
}) => {
  await addUser(company, 'driver', 'Lupe Carrasco');
  const job = await createJob(company.office);
  const phone = await openPhone(company.office, `/jobs/${job.id}`);
  await pressButton(phone, 'Assign driver');
  await phone.getByRole('radio', { name: 'Lupe Carrasco' }).click();
  await callApi(company.admin, 'POST', `/jobs/${job.id}/assign`, { driverId: company.driver.id });

  await pressButton(phone, / to Lupe Carrasco$/);
  await expect(
    phone.getByText('This job just changed: Assigned to D. Salas, by W. Barrow'),
  ).toBeVisible();
  await pressButton(phone, 'Reassign to Lupe Carrasco');

  await expect(getTimeline(phone)).toContainText('Assigned to L. Carrasco');
});

test('unassigning reopens a job', async ({ company, openPhone }) => {
  const job = await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone(company.office, `/jobs/${job.id}`);

  await chooseMenuAction(phone, 'Unassign driver');
  await pressSheetButton(phone, 'Unassign');

  await expect(phone.getByRole('button', { name: 'Assign driver', exact: true })).toBeVisible();
});

test('a cancelled job moves from the Board to the history', async ({ company, openPhone }) => {
  await createJob(company.office);
  const phone = await openPhone(company.office);
  await pressButton(phone, /^#1001/);

  await chooseMenuAction(phone, 'Cancel job');
  await pressSheetButton(phone, 'Cancel job');

  await pressButton(phone, 'Go back');
  await pressButton(phone, 'View history');
  await expect(
    phone.getByRole('button', { name: '#1001 Generator house · Cancelled' }),
  ).toBeVisible();
});

test('search finds a job by its customer', async ({ company, openPhone }) => {
  await createJob(company.office);
  await createJob(company.office, { customer: 'Llano Energy' });
  const phone = await openPhone(company.office);
  await pressButton(phone, 'Search jobs and history');

  await phone.getByRole('searchbox').fill('llano');

  await expect(phone.getByRole('button', { name: /^#\d+/ })).toHaveText([/#1002/]);
});
