import { fillFields, pressButton, submitSignIn } from '../e2e/support/actions';
import { callApi, signUp } from '../e2e/support/api';
import { setAirplaneMode, updateDeviceSettings } from '../e2e/support/deviceControls';
import { expect, test } from '../e2e/support/fixtures';
import { captureLoadingAndError, captureScreen, captureVariants } from './support/capture';
import { createLongNameCompany } from './support/longNames';
import { SAMPLE_ACCOUNTS } from './support/sampleAccounts';

test('sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await captureVariants(page, 'accounts/sign-in');
  await submitSignIn(page, { email: 'marco@example.com', password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts/sign-in-refused');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'accounts/forgot-password');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureScreen(page, 'accounts/reset-password');
});

test('sign-up', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Join a company');
  await captureScreen(page, 'accounts/sign-up');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-invalid');
});

test('creating a company', async ({ openPhone }) => {
  const page = await openPhone(await signUp('Wade Barrow'));
  await expect(page.getByLabel('Company code')).toBeVisible();
  await captureScreen(page, 'accounts/join');
  await page.getByRole('tab', { name: 'Create a company' }).click();
  await fillFields(page, { 'Company name': 'Mesquite Transport' });
  await captureScreen(page, 'accounts/create-company');
  await pressButton(page, 'Create company');
  await expect(page.getByRole('button', { name: 'Share code' })).toBeVisible();
  await captureVariants(page, 'accounts/company-ready');
});

test('waiting', async ({ company, openPhone }) => {
  const applicant = await signUp('Travis Boyd');
  await callApi(applicant, 'POST', '/companies/join', { code: company.code });
  const page = await openPhone(applicant);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'accounts/waiting');
  await callApi(company.admin, 'PATCH', `/users/${applicant.id}`, {
    role: 'driver',
    status: 'active',
  });
  await callApi(company.admin, 'PATCH', `/users/${applicant.id}`, { status: 'inactive' });
  await expect(page.getByText('Your account is deactivated')).toBeVisible();
  await captureScreen(page, 'accounts/waiting-deactivated');
});

test('unlock', async ({ company, openPhone }) => {
  const page = await openPhone();
  await updateDeviceSettings(page, { biometricResult: 'success' });
  await submitSignIn(page, company.driver);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'accounts/unlock-offer');
  await pressButton(page, 'Turn on');
  await updateDeviceSettings(page, { biometricResult: 'failed' });
  await page.reload();
  await expect(page.getByText('Not recognized')).toBeVisible();
  await captureScreen(page, 'accounts/unlock');
  await pressButton(page, 'Use password');
  await captureScreen(page, 'accounts/unlock-password');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'accounts/unlock-offline');
});

test('Profile', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.driver, '/profile');
  await expect(page.getByText('Upload queue')).toBeVisible();
  await captureVariants(page, 'profile/profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile/sign-out');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile/delete-account');
  await page.goto('/profile/edit');
  await expect(page.getByLabel('Full name')).toBeVisible();
  await captureScreen(page, 'profile/edit');
  await page.goto('/profile/password');
  await expect(page.getByLabel('New password')).toBeVisible();
  await captureScreen(page, 'profile/password');
  await page.goto('/company/edit');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'profile/forbidden-link');
  await page.goto('/no-such-screen');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'profile/unknown-link');
});

test('Company', async ({ openPhone }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.admin, '/company');
  await expect(page.getByText('Join requests')).toBeVisible();
  await captureVariants(page, 'company/company');
  await pressButton(page, /^Approve /);
  await captureScreen(page, 'company/approve');
  await pressButton(page, 'Not now');
  await page
    .getByRole('heading', { name: 'People' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'company/people');
  await pressButton(page, new RegExp(SAMPLE_ACCOUNTS.driver.name));
  await captureScreen(page, 'company/person');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'company/deactivate');
  await page.goto('/company');
  await pressButton(page, 'Search people');
  await page.getByRole('searchbox').fill('Zane');
  await captureScreen(page, 'company/people-no-results');
  await pressButton(page, 'Close search');
  await pressButton(page, 'Edit company');
  await expect(page.getByLabel('Company name')).toBeVisible();
  await captureScreen(page, 'company/edit');
  await pressButton(page, 'Go back');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'company/company-offline');
});

test('Company while its people load and after they fail to', async ({ company, openPhone }) => {
  const page = await openPhone(company.admin);
  await captureLoadingAndError(page, 'company/company', { appPath: '/company', apiPath: '/users' });

  const appPath = `/company/people/${crypto.randomUUID()}`;
  await captureLoadingAndError(page, 'company/person', { appPath, apiPath: '/users' });
  await pressButton(page, 'Retry');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'company/person-unavailable');
});

test('Company and Profile with long names', async ({ openPhone }) => {
  const { admin, driver } = await createLongNameCompany();
  const adminPage = await openPhone(admin, '/company');
  await adminPage.getByText(driver.name).scrollIntoViewIfNeeded();
  await captureScreen(adminPage, 'company/company-long-names');
  const driverPage = await openPhone(driver, '/profile');
  await expect(driverPage.getByText(driver.name)).toBeVisible();
  await setAirplaneMode(driverPage, true);
  await captureScreen(driverPage, 'profile/profile-long-names-offline');
});
