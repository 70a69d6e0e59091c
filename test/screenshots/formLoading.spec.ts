import { pressButton } from '../e2e/support/actions';
import { signInAs } from '../e2e/support/deviceControls';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen } from './support/capture';

for (const [name, role, appPath, apiPath] of [
  ['office/job-form', 'office', '/jobs/new', '/company'],
  ['company/edit', 'admin', '/company/edit', '/company'],
  ['accounts/company-ready', 'admin', '/company/ready', '/company'],
  ['permits/blanket', 'admin', '/company/blanket-permits/TX', '/company'],
  ['driver/preset-new', 'driver', '/presets/new', '/assets'],
] as const) {
  test(`${appPath} while it loads and after it fails to`, async ({ company, openPhone }) => {
    const page = await openPhone();
    // Signing in would otherwise save the response.
    await page.route(`${API_URL}${apiPath}*`, (route) => route.abort());
    await signInAs(page, company[role]);
    await captureLoadingAndError(page, name, { appPath, apiPath });
  });
}

for (const [name, collectionPath, formSegment] of [
  ['office/job-edit', '/jobs', 'edit'],
  ['permits/limits', '/permits', 'limits'],
  ['fleet/unit-edit', '/units', 'edit'],
] as const) {
  test(`${collectionPath}/[id]/${formSegment} with no record`, async ({ company, openPhone }) => {
    const page = await openPhone(company.office);
    const recordPath = `${collectionPath}/${crypto.randomUUID()}`;
    await captureLoadingAndError(page, name, {
      appPath: `${recordPath}/${formSegment}`,
      apiPath: recordPath.replace('/units', '/assets'),
    });
    await pressButton(page, 'Retry');
    await expect(page.getByText('No longer available')).toBeVisible();
    await captureScreen(page, `${name}-unavailable`);
  });
}
