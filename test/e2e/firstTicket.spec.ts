import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { fillFields, pressButton, pressSheetButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { enterNewJob } from './support/jobForm';
import { captureAndSignWaybill } from './support/waybills';
import { runWizard } from './support/wizard';

async function createAccount(phone: Page, name: string) {
  await fillFields(phone, {
    'Full name': name,
    Email: `${randomUUID()}@example.com`,
    Password: randomUUID(),
  });
  await pressButton(phone, 'Create account');
}

async function openTab(phone: Page, name: string) {
  await phone.getByRole('tab', { name }).click();
}

test('a new company takes its first load from sign-up to an approved ticket', async ({
  openPhone,
}) => {
  const ownerPhone = await openPhone();
  const driverPhone = await openPhone();

  const companyCode = await test.step('the owner creates the company', async () => {
    await pressButton(ownerPhone, 'Create company');
    await createAccount(ownerPhone, 'Wade Barrow');
    await fillFields(ownerPhone, { 'Company name': 'Barrow Winch Trucks' });
    await pressButton(ownerPhone, 'Create company');
    const codeText = await ownerPhone.getByLabel(/^Company code /).textContent();
    await pressButton(ownerPhone, 'Go to the Board');
    return codeText!;
  });

  await test.step('the owner adds a truck', async () => {
    await pressButton(ownerPhone, /^Add a truck/);
    await fillFields(ownerPhone, {
      'Unit number': 'T-410',
      Length: '32',
      Width: '8-6',
      Height: '12',
      'Empty weight': '19,400',
    });
    await pressButton(ownerPhone, 'Save unit');
    await expect(ownerPhone.getByRole('button', { name: 'Add a truck Done' })).toBeVisible();
  });

  await test.step('a driver joins and is approved', async () => {
    await pressButton(driverPhone, 'Join a company');
    await createAccount(driverPhone, 'Diego Salas');
    await fillFields(driverPhone, { 'Company code': companyCode });
    await pressButton(driverPhone, 'Ask to join');
    await openTab(ownerPhone, 'Company');
    await pressButton(ownerPhone, 'Approve Diego Salas');
    await pressSheetButton(ownerPhone, 'Approve');
    await expect(driverPhone.getByText('No jobs assigned')).toBeVisible();
  });

  await test.step('the owner dispatches a load', async () => {
    await openTab(ownerPhone, 'Board');
    await enterNewJob(ownerPhone);
    await pressButton(ownerPhone, /^Driver: /);
    await ownerPhone.getByRole('radio', { name: 'Diego Salas' }).click();
    await pressButton(ownerPhone, 'Create job');
    await expect(ownerPhone.getByText('Assigned to D. Salas')).toBeVisible();
  });

  await test.step('the driver accepts, photographs and signs', async () => {
    await runWizard(driverPhone, { truck: 'T-410' });
    await pressButton(driverPhone, 'Capture waybill');
    await captureAndSignWaybill(driverPhone, 2);
  });

  await test.step('the owner sees the waybill and approves the ticket', async () => {
    await expect(ownerPhone.getByRole('button', { name: 'Open photo' })).toHaveCount(2);
    await expect(ownerPhone.getByRole('img', { name: 'Signature of R. Dunlap' })).toBeVisible();
    await pressButton(ownerPhone, 'Approve ticket');
    await expect(ownerPhone.getByText('Approve #1001 for $2,400?')).toBeVisible();
    await pressSheetButton(ownerPhone, 'Approve');
    await expect(ownerPhone.getByRole('list', { name: 'Timeline' })).toContainText(
      'Ticket approved',
    );
  });

  await driverPhone.goto('/history');
  await expect(
    driverPhone.getByRole('button', { name: '#1001 Doghouse · Approved' }),
  ).toBeVisible();
});
