import { callApi } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { chooseFleetList, FLEET_LIST_PATH } from '../e2e/support/fleetImport';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

function buildCsvFile(lines: string[]) {
  return { name: 'Yard list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

test('Analytics', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.admin);
  await captureLoadingAndError(page, 'analytics/analytics', {
    appPath: '/analytics',
    apiPath: '/analytics',
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Jobs per week')).toBeVisible();
  await captureVariants(page, 'analytics/analytics');

  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByText('Jobs per week')).toBeVisible();
  await captureScreen(page, 'analytics/analytics-90-days');
  await page
    .getByLabel(/: \d+ jobs?$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'analytics/analytics-drivers');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen(page, 'analytics/analytics-custom-dates');
  await page.getByRole('button', { name: 'Close' }).click();

  await setAirplaneMode(page, true);
  await captureScreen(page, 'analytics/analytics-offline');
  await page.getByRole('button', { name: 'Export tickets' }).click();
  await page.getByRole('button', { name: 'Share CSV' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'analytics/export-offline');
});

test('Analytics with no jobs', async ({ company, openPhone }) => {
  const page = await openPhone(company.admin, '/analytics');
  await expect(page.getByText('No jobs on these days')).toBeVisible();
  await captureScreen(page, 'analytics/analytics-empty');
});

test('Analytics with long names', async ({ openPhone }) => {
  const { admin, office, job } = await createLongNameCompany();
  await callApi(office, 'PATCH', `/jobs/${job.id}`, {
    version: job.version,
    scheduledAt: new Date().toISOString(),
  });
  const page = await openPhone(admin, '/analytics');
  await expect(page.getByText('Jobs per driver')).toBeVisible();
  await page
    .getByLabel(/: 1 job$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'analytics/analytics-long-names');
});

test('Fleet import', async ({ company, openPhone }) => {
  const page = await openPhone(company.office, '/units/import');
  await expect(page.getByText('Use the list you already have')).toBeVisible();
  await captureScreen(page, 'fleet-import/instructions');

  await chooseFleetList(page, buildCsvFile(['Unit #,Type,Length', 'T-1,Truck,24']));
  await expect(page.getByText(/has no column for/)).toBeVisible();
  await captureScreen(page, 'fleet-import/file-error');

  await chooseFleetList(page, FLEET_LIST_PATH);
  await expect(page.getByText('40 units ready to add')).toBeVisible();
  await captureVariants(page, 'fleet-import/preview');

  await chooseFleetList(
    page,
    buildCsvFile([
      'Unit #,Type,Length,Width,Height,Axles,Empty weight',
      'T-410,Truck,24,8.5,13.5,3,19400',
      't-410,Truck,24,8.5,13.5,3,19400',
      'F-22,Float,48,102,5,,13800',
      'C-1,Crane,30,8.5,13-Jun,4,52000',
    ]),
  );
  await expect(page.getByText('1 unit ready to add')).toBeVisible();
  await captureScreen(page, 'fleet-import/preview-problems');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Add 1 unit' }).click();
  await captureScreen(page, 'fleet-import/preview-offline');
});
