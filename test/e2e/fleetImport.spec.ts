import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { chooseFleetList, FLEET_LIST_PATH } from './support/fleetImport';

test('a 40-unit spreadsheet imports once, however often it is chosen', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone(company.admin, '/fleet');
  const importButton = page.getByRole('button', { name: /^Import/ }).first();

  await importButton.click();
  await chooseFleetList(page, FLEET_LIST_PATH);
  await page.getByRole('button', { name: 'Add 40 units' }).click();
  await expect(page.getByText(/40 units available/)).toBeVisible();
  await importButton.click();
  await chooseFleetList(page, FLEET_LIST_PATH);

  await expect(page.getByText('Nothing to add')).toBeVisible();
  expect((await callApi(company.admin, 'GET', '/assets')).items).toHaveLength(40);
});
