import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('in a wide window, the controls beside the phone act on the app', async ({ page }) => {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.getByRole('button', { name: 'office' }).click();
  await expect(phone.getByRole('heading', { name: 'Board' })).toBeVisible();
  await page.getByLabel('Airplane mode').selectOption('On');

  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
});
