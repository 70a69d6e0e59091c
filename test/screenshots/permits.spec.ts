import { pressButton, pressSheetButton } from '../e2e/support/actions';
import { callApi, logIn } from '../e2e/support/api';
import { setAirplaneMode } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

async function findPermitPath(query: string): Promise<string> {
  const { items } = await callApi(await logIn(SAMPLE_ACCOUNTS.office), 'GET', `/permits?${query}`);
  return `/permits/${items[0].id}`;
}

test('Permits tab', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office, '/permits');
  await expect(page.getByText(/to work, soonest first/)).toBeVisible();
  await captureVariants(page, 'permits/list');
  await pressButton(page, 'Search permits');
  await page.getByRole('searchbox').fill('crane');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'permits/list-no-results');
  await pressButton(page, 'Close search');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'permits/list-offline');
});

test('Permits tab with no data', async ({ company, openPhone }) => {
  const page = await openPhone(company.office);
  await captureLoadingAndError(page, 'permits/list', { appPath: '/permits', apiPath: '/permits' });
  await pressButton(page, 'Retry');
  await expect(page.getByText('No permits to work')).toBeVisible();
  await captureScreen(page, 'permits/list-empty');
});

test('Permit detail', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office, await findPermitPath('search=Mud pump'));
  await expect(page.getByText('Paperwork')).toBeVisible();
  await captureVariants(page, 'permits/detail');
  await page.getByText(/^Open job/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'permits/detail-job');
  await pressButton(page, /^Limits on the permit/);
  await captureScreen(page, 'permits/limits');
  await pressButton(page, 'Go back');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'permits/detail-actions');
  await pressSheetButton(page, 'Block');
  await captureScreen(page, 'permits/detail-block');
});

test('Permit detail with no signal, and with no room for its steps', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.office, await findPermitPath('status=submitted'));
  await expect(page.getByText('Paperwork')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureVariants(page, 'permits/detail-offline');
  // A browser has no font scale. A narrow window gives the layout that large text does.
  await page.setViewportSize({ width: 300, height: 650 });
  await captureScreen(page, 'permits/detail-narrow');
});

for (const [name, query] of [
  ['blocked', 'status=blocked'],
  ['not-covered', 'search=Suction tank'],
] as const) {
  test(`Permit detail, ${name}`, async ({ openPhone }) => {
    const page = await openPhone(SAMPLE_ACCOUNTS.office, await findPermitPath(query));
    await expect(page.getByText('Paperwork')).toBeVisible();
    await captureScreen(page, `permits/detail-${name}`);
  });
}

test('Permit detail with no data', async ({ company, openPhone }) => {
  const page = await openPhone(company.office);
  const permitPath = `/permits/${crypto.randomUUID()}`;
  await captureLoadingAndError(page, 'permits/detail', {
    appPath: permitPath,
    apiPath: permitPath,
  });
  await pressButton(page, 'Retry');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'permits/detail-unavailable');
});

test('the driver’s permit', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver, await findPermitPath('search=Generator'));
  await expect(page.getByText('Opens with no signal')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'permits/driver-offline');
});

test('blanket permit form', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.admin, '/company/blanket-permits/TX');
  await expect(page.getByLabel('Max width')).toBeVisible();
  await captureVariants(page, 'permits/blanket');
});

test('Permits tab with long names', async ({ openPhone }) => {
  const { office, job } = await createLongNameCompany();
  await callApi(office, 'POST', '/permits', { jobId: job.id, state: 'other' });
  const page = await openPhone(office, '/permits');
  await expect(page.getByText('1 to work')).toBeVisible();
  await captureScreen(page, 'permits/list-long-names');
});
