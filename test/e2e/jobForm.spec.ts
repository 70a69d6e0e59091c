import { fillFields, pressButton, pressSheetButton } from './support/actions';
import { callApi, createJob } from './support/api';
import { setAirplaneMode } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import { enterNewJob } from './support/jobForm';
import { submitWithLostResponse } from './support/lostResponse';

test('a job typed offline is kept, and saves after reconnecting', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.office);
  await expect(phone.getByText('Next steps')).toBeVisible();
  await setAirplaneMode(phone, true);
  await enterNewJob(phone);
  await pressButton(phone, 'Create job');
  await expect(phone.getByRole('alert').filter({ hasText: 'Can’t reach Winchline' })).toBeVisible();

  await setAirplaneMode(phone, false);
  await pressButton(phone, 'Create job');

  await expect(phone.getByText('30′ 0″ × 8′ 6″ × 8′ 6″')).toBeVisible();
});

test('two dispatchers who edit one job both keep their change', async ({ company, openPhone }) => {
  const job = await createJob(company.office);
  const phone = await openPhone(company.office, `/jobs/${job.id}/edit`);
  await fillFields(phone, { Rate: '2650' });
  await callApi(company.admin, 'PATCH', `/jobs/${job.id}`, { dropoff: 'Odessa yard' });

  await pressButton(phone, 'Save changes');
  await expect(phone.getByText('Someone else changed this job')).toBeVisible();
  await pressButton(phone, 'Save changes');

  await expect(phone.getByRole('button', { name: /^#1001.* to Odessa yard/ })).toContainText(
    '$2,650',
  );
});

for (const finalCount of [2, 5]) {
  test(`a rig move of 3 loads, edited after a lost response, ends as ${finalCount} with the new driver`, async ({
    company,
    openPhone,
  }) => {
    const job = await createJob(company.office);
    const phone = await openPhone(company.office, `/jobs/new?duplicateOf=${job.id}`);
    await fillFields(phone, { 'Number of loads': '3', 'Load description': 'Rig mats' });
    await submitWithLostResponse(phone, 'Create 3 jobs', '/jobs');

    await fillFields(phone, { 'Number of loads': String(finalCount) });
    await pressButton(phone, /^Driver: /);
    await phone.getByRole('radio', { name: 'Diego Salas' }).click();
    await pressButton(phone, `Create ${finalCount} jobs`);

    await expect(phone).toHaveURL('/board');
    const { items } = await callApi(company.office, 'GET', '/jobs?isFinished=false&search=mats');
    expect(items).toMatchObject(Array(finalCount).fill({ driverId: company.driver.id }));
  });
}

test.describe('on a phone in Mountain Time', () => {
  test.use({ timezoneId: 'America/Denver' });

  test('a time chosen on the dial is in the company’s Central Time', async ({
    company,
    openPhone,
  }) => {
    const job = await createJob(company.office, { scheduledAt: '2099-01-12T13:00:00Z' });
    const phone = await openPhone(company.office, `/jobs/${job.id}/edit`);

    await pressButton(phone, /^Time /);
    const sheet = phone.getByRole('dialog');
    await sheet.getByText('PM', { exact: true }).click();
    // The dial takes the presses, not its numbers.
    await sheet.getByText('12', { exact: true }).click({ force: true });
    await sheet.getByText('30', { exact: true }).click({ force: true });
    await pressSheetButton(phone, 'Done');
    await pressButton(phone, 'Save changes');

    await expect(phone.getByText('Jan 12, 2099, 12:30 PM CT')).toBeVisible();
    expect(await callApi(company.office, 'GET', `/jobs/${job.id}`)).toMatchObject({
      scheduledAt: '2099-01-12T18:30:00Z',
    });
  });
});
