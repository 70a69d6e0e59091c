import type { Page } from '@playwright/test';

import { acceptJob, createJob, createTruck, submitWaybill } from './support/api';
import { expect, test } from './support/fixtures';

async function addUnit(phone: Page, type: string, textsByLabel: Record<string, string>) {
  await phone.getByRole('button', { name: 'Add unit' }).click();
  await phone.getByRole('radio', { name: type, exact: true }).click();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getByRole('textbox', { name: label }).fill(text);
  }
  await phone.getByRole('button', { name: 'Save unit' }).click();
}

test('a truck and a trailer added to an empty fleet are listed as available', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.office, '/fleet');
  await expect(phone.getByRole('heading', { name: 'Add your first truck' })).toBeVisible();

  await addUnit(phone, 'Truck', {
    'Unit number': 'T-410',
    Length: '24',
    Width: '102"',
    Height: '12’6”',
    'Empty weight': '19,400 lb',
  });
  await expect(
    phone.getByRole('button', { name: 'T-410 · Available · Truck · 3 axles · 19,400 lb' }),
  ).toBeVisible();
  await addUnit(phone, 'Trailer', {
    'Unit number': 'L-08',
    Length: '53 ft 6 in',
    Width: '8-6',
    'Deck height': '2',
    'Empty weight': '21000',
  });

  await expect(
    phone.getByRole('button', { name: 'L-08 · Available · Trailer · 53′ 6″' }),
  ).toBeVisible();
  await expect(phone.getByText('2 units available · 0 in use')).toBeVisible();
});

test('the office releases a unit whose waybill is signed', async ({ company, openPhone }) => {
  const truck = await createTruck(company.office);
  const job = await createJob(company.office, { driverId: company.driver.id });
  await acceptJob(company.driver, job.id, { truckId: truck.id });
  await submitWaybill(company.driver, job.id);
  const phone = await openPhone(company.office, `/units/${truck.id}`);

  await phone.getByRole('button', { name: 'Release early' }).click();
  await phone.getByRole('button', { name: 'Release unit' }).click();

  await expect(phone.getByText('Available', { exact: true })).toBeVisible();
});

test('a retired unit moves to the Retired filter and can be restored', async ({
  company,
  openPhone,
}) => {
  await createTruck(company.office);
  const phone = await openPhone(company.office, '/fleet');
  await phone.getByRole('button', { name: 'T-410 · Available' }).click();
  await phone.getByRole('button', { name: 'Retire' }).click();
  await phone.getByRole('button', { name: 'Retire unit' }).click();

  await phone.getByRole('button', { name: 'Go back' }).click();
  await phone.getByRole('radio', { name: 'Retired' }).click();
  await phone.getByRole('button', { name: 'T-410 · Retired' }).click();
  await phone.getByRole('button', { name: 'Restore' }).click();
  await phone.getByRole('button', { name: 'Restore unit' }).click();

  await expect(phone.getByRole('button', { name: 'Retire', exact: true })).toBeVisible();
});
