import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fillFields, pressButton, pressSheetButton, submitSignIn } from './support/actions';
import { callApi, logIn, signUp } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

async function submitSignUp(page: Page, name: string) {
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillFields(page, {
    'Full name': name,
    Email: `${randomUUID()}@example.com`,
    Password: randomUUID(),
  });
  await pressButton(page, 'Create account');
}

test('creating a company makes the user its admin, shows its code and an empty Board', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await pressButton(page, 'Create company');
  await submitSignUp(page, 'Wade Barrow');
  await fillFields(page, { 'Company name': 'Mesquite Transport' });
  await pressButton(page, 'Create company');

  await expect(page.getByLabel(/^Company code /)).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  await pressButton(page, 'Go to the Board');
  await expect(page.getByText('No jobs yet — create one')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Company' })).toBeVisible();
});

test('a user who joins by code and is approved as a driver sees an empty Jobs tab', async ({
  company,
  openPhone,
}) => {
  const driverPage = await openPhone();
  await pressButton(driverPage, 'Join a company');
  await submitSignUp(driverPage, 'Travis Boyd');
  const typedCode = `${company.code.slice(0, 3)}-${company.code.slice(3)} `.toLowerCase();
  await fillFields(driverPage, { 'Company code': typedCode });
  await pressButton(driverPage, 'Ask to join');
  await expect(driverPage.getByText('Waiting for approval')).toBeVisible();

  const adminPage = await openPhone(company.admin, '/company');
  await pressButton(adminPage, 'Approve Travis Boyd');
  await adminPage.getByRole('radio', { name: /^Driver/ }).click();
  await pressSheetButton(adminPage, 'Approve');

  await expect(driverPage.getByText('No jobs assigned')).toBeVisible();
});

test('a declined user is told so and can try another code', async ({ company, openPhone }) => {
  const applicant = await signUp('Travis Boyd');
  await callApi(applicant, 'POST', '/companies/join', { code: company.code });
  const applicantPage = await openPhone(applicant);
  const adminPage = await openPhone(company.admin, '/company');

  await pressButton(adminPage, 'Decline Travis Boyd');
  await pressSheetButton(adminPage, 'Decline');

  await expect(applicantPage.getByText('Request declined')).toBeVisible();
  await expect(applicantPage.getByLabel('Company code')).toBeVisible();
});

test('an open app follows deactivation, reactivation and a role change', async ({
  company,
  openPhone,
}) => {
  const driverPage = await openPhone(company.driver);
  const adminPage = await openPhone(company.admin, `/company/people/${company.driver.id}`);

  await pressButton(adminPage, 'Deactivate');
  await pressSheetButton(adminPage, 'Deactivate');
  await expect(driverPage.getByText('Your account is deactivated')).toBeVisible();

  await pressButton(adminPage, 'Reactivate');
  await pressSheetButton(adminPage, 'Reactivate');
  await expect(driverPage.getByText('No jobs assigned')).toBeVisible();

  await adminPage.getByRole('radio', { name: /^Office/ }).click();
  await pressSheetButton(adminPage, 'Change role');
  await expect(driverPage.getByRole('heading', { name: 'Board' })).toBeVisible();
});

test('a forgotten password is replaced with the emailed code', async ({ company, openPhone }) => {
  const { email, id } = company.driver;
  const password = randomUUID();
  const page = await openPhone();
  await fillFields(page, { Email: email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  const [code] = (await waitForMail(email)).text.match(/\b\d{6}\b/)!;
  await fillFields(page, { Code: code, 'New password': password });
  await pressButton(page, 'Set password and sign in');

  await expect(page.getByText('No jobs assigned')).toBeVisible();
  expect((await logIn({ email, password })).id).toBe(id);
});

test('a password change keeps this phone signed in and signs out the other', async ({
  company,
  openPhone,
}) => {
  const otherPage = await openPhone();
  await submitSignIn(otherPage, company.driver);
  await expect(otherPage.getByText('No jobs assigned')).toBeVisible();
  const page = await openPhone(company.driver, '/profile/password');

  await fillFields(page, {
    'Current password': company.driver.password,
    'New password': randomUUID(),
  });
  await pressButton(page, 'Save password');

  await expect(otherPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('No jobs assigned')).toBeVisible();
});
