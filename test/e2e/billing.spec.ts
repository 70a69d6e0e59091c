import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import {
  acceptJob,
  callApi,
  createJob,
  createTruck,
  submitWaybill,
  type TestCompany,
} from './support/api';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

async function createApprovedJob({ office, driver }: TestCompany, rate: string, ageInDays: number) {
  const truck = await createTruck(office, { unitNumber: `T-${ageInDays}` });
  const scheduledAt = new Date(Date.now() - ageInDays * DAY_MS).toISOString();
  const job = await createJob(office, { driverId: driver.id, rate, scheduledAt });
  await acceptJob(driver, job.id, { truckId: truck.id });
  await submitWaybill(driver, job.id);
  return callApi(office, 'POST', `/jobs/${job.id}/approve`);
}

async function shareFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('an approved ticket is shared as a PDF', async ({ company, openPhone }) => {
  const job = await createApprovedJob(company, '2400.00', 1);
  const page = await openPhone(company.office, `/jobs/${job.id}`);

  const file = await shareFile(page, 'Share ticket');

  expect(file.name).toBe('Ticket-1001.pdf');
  expect(file.text).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('the exported tickets add up to the revenue in Analytics', async ({ company, openPhone }) => {
  await createApprovedJob(company, '2400.25', 1);
  await createApprovedJob(company, '3850.50', 20);
  await createApprovedJob(company, '999.00', 40);
  const page = await openPhone(company.admin, '/analytics');
  await expect(page.getByLabel('Total revenue: $6,250.75')).toBeVisible();

  await page.getByRole('button', { name: 'Export tickets' }).click();
  const file = await shareFile(page, 'Share CSV');

  const rates = file.text
    .trim()
    .split('\r\n')
    .slice(1)
    .map((row) => Number(row.split(',').at(-1)));
  expect(rates.reduce((total, rate) => total + rate)).toBe(6250.75);
});

test('office staff export the approved tickets from the history', async ({
  company,
  openPhone,
}) => {
  await createApprovedJob(company, '2400.25', 0);
  const page = await openPhone(company.office, '/history');

  await page.getByRole('button', { name: 'Export tickets' }).click();
  const file = await shareFile(page, 'Share CSV');

  expect(file.text).toContain('2400.25');
});
