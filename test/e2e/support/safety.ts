import { expect, type Page } from '@playwright/test';

export async function chooseAnswer(page: Page, question: string, answer: string) {
  await page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: answer, exact: true })
    .click();
}

/** Takes the first photos of a report and returns to its form. */
export async function captureReportPhotos(page: Page, count: number) {
  await page.getByRole('button', { name: 'Take photos with the camera' }).click();
  for (let number = 1; number <= count; number += 1) {
    await page.getByRole('button', { name: 'Take photo', exact: true }).click();
    await expect(page.getByText(`· ${number} photo`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function fillBrakeDefect(page: Page, unitNumber: string) {
  await page.getByRole('button', { name: 'Which unit?' }).click();
  await page.getByRole('radio', { name: unitNumber }).click();
  await page.getByRole('checkbox', { name: 'Service brakes' }).click();
  await chooseAnswer(page, 'Is the unit safe to operate?', 'No');
  await chooseAnswer(page, 'Do you need roadside help?', 'No');
  await page
    .getByRole('textbox', { name: 'What did you find?' })
    .fill('Air leak at the rear chamber.');
}
