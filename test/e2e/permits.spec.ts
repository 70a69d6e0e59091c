import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton, pressSheetButton } from './support/actions';
import { callApi, createJob } from './support/api';
import { setAirplaneMode, waitForNotification } from './support/deviceControls';
import { expect, test } from './support/fixtures';

const PERMIT_PDF = Buffer.from('%PDF-1.4\n% TX single-trip permit\n%%EOF\n');

async function uploadPdf(page: Page, content: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Upload|Replace) PDF/);
  await (
    await fileChooser
  ).setFiles({ name: 'permit.pdf', mimeType: 'application/pdf', buffer: content });
}

async function openPdf(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Permit PDF/);
  return readFile(await (await download).path());
}

test('submitting a permit notifies the driver, and the Inbox entry opens the permit', async ({
  company,
  openPhone,
}) => {
  const job = await createJob(company.office, { loadWidthFt: 10, driverId: company.driver.id });
  const driverPage = await openPhone(company.driver, '/inbox');
  const officePage = await openPhone(company.office, '/permits');

  await pressButton(officePage, /Generator house/);
  await pressButton(officePage, 'Mark submitted');

  await waitForNotification(driverPage, 'TX permit submitted');
  await driverPage.getByText('TX permit submitted').click();
  await expect(driverPage).toHaveURL(`/permits/${job.permits[0].id}`);
  await expect(driverPage.getByLabel('Status: Submitted')).toBeVisible();
});

test('a load too wide for the Texas blanket gets a single-trip permit that opens offline', async ({
  company,
  openPhone,
}) => {
  const adminPage = await openPhone(company.admin, '/company');
  for (const name of ['Texas blanket permit', 'New Mexico blanket permit']) {
    await adminPage.getByRole('switch', { name }).click();
    await pressButton(adminPage, 'Confirm and turn on');
    await expect(adminPage.getByRole('switch', { name })).toBeChecked();
  }
  const job = await createJob(company.office, {
    pickup: 'Midland',
    dropoff: 'Carlsbad',
    routeStates: ['TX', 'NM'],
    loadWidthFt: 13,
    driverId: company.driver.id,
  });
  const driverPage = await openPhone(company.driver);

  await adminPage.getByRole('tab', { name: 'Permits' }).click();
  const texasCard = adminPage.getByRole('button', { name: /^TX.*Blanket permit/ });
  await expect(texasCard).toContainText('Does not cover this load');
  await expect(adminPage.getByRole('button', { name: /^NM.*Blanket permit/ })).not.toContainText(
    'Does not cover',
  );

  await texasCard.click();
  await pressButton(adminPage, 'Order single-trip permit');
  await pressSheetButton(adminPage, 'Order permit');
  await expect(adminPage.getByLabel('Status: Pending')).toBeVisible();
  const driverDownload = driverPage.waitForResponse(/\/media\/.*\.pdf$/);
  await uploadPdf(adminPage, PERMIT_PDF);
  await driverDownload;
  await pressButton(adminPage, 'Mark submitted');
  await pressButton(adminPage, 'Mark approved');
  await pressButton(adminPage, 'Mark issued');
  await pressSheetButton(adminPage, 'Yes, it’s issued');
  await pressButton(adminPage, 'Mark delivered');
  await waitForNotification(driverPage, 'TX permit delivered');
  expect((await callApi(company.office, 'GET', `/jobs/${job.id}`)).attentionReasons).toEqual([]);
  // The saved copy of the cache is written at most once a second.
  await driverPage.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"status":"delivered"')),
  );

  await setAirplaneMode(driverPage, true);
  await driverPage.goto(`/jobs/${job.id}`);
  await pressButton(driverPage, /Texas.*Single trip/);
  expect(await openPdf(driverPage)).toEqual(PERMIT_PDF);
});

test('a file that is not a PDF is refused and leaves the current PDF in place', async ({
  company,
  openPhone,
}) => {
  const job = await createJob(company.office, { loadWidthFt: 10 });
  const page = await openPhone(company.office, `/permits/${job.permits[0].id}`);
  await uploadPdf(page, PERMIT_PDF);
  await expect(page.getByText('Replace PDF')).toBeVisible();

  await uploadPdf(page, Buffer.from('unit,type\nT-410,truck\n'));

  await expect(page.getByText('That file isn’t a PDF')).toBeVisible();
  expect(await openPdf(page)).toEqual(PERMIT_PDF);
});

test('a blanket permit’s PDF opens once uploaded, and can be removed', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone(company.admin, '/company/blanket-permits/TX');

  await uploadPdf(page, PERMIT_PDF);
  expect(await openPdf(page)).toEqual(PERMIT_PDF);

  await pressButton(page, 'Remove PDF');
  await pressSheetButton(page, 'Remove');
  await expect(page.getByText('Upload PDF')).toBeVisible();
});

test('turning a blanket permit off leaves its jobs uncovered', async ({ company, openPhone }) => {
  await callApi(company.admin, 'PATCH', '/company', { blanketTX: true });
  const job = await createJob(company.office, { loadWidthFt: 10 });
  const page = await openPhone(company.admin, '/company');
  const blanketSwitch = page.getByRole('switch', { name: 'Texas blanket permit' });

  await blanketSwitch.click();
  await pressSheetButton(page, 'Turn off');
  await expect(blanketSwitch).not.toBeChecked();

  await page.goto(`/permits/${job.permits[0].id}`);
  await expect(page.getByText('Does not cover this load', { exact: true })).toBeVisible();
});
