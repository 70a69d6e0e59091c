import { expect, type Page } from '@playwright/test';

export interface RigChoice {
  truck: string;
  /** Defaults to "No trailer". */
  trailer?: string;
}

export async function pressContinue(page: Page) {
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Goes from "Accept job", on the Jobs tab or Job detail, to the measurements. */
export async function chooseRig(page: Page, { truck, trailer = 'No trailer' }: RigChoice) {
  await page.getByRole('button', { name: 'Accept job' }).click();
  await page.getByRole('radio', { name: truck }).click();
  await pressContinue(page);
  await page.getByRole('radio', { name: trailer }).click();
  await pressContinue(page);
  await expect(page.getByRole('heading', { name: 'Verify measurements' })).toBeVisible();
}

export async function acknowledgeOversize(page: Page) {
  await page.getByRole('checkbox', { name: 'I understand there is no permit' }).click();
}

export async function pressConfirm(page: Page) {
  await page.getByRole('button', { name: 'Confirm and go' }).click();
}

/** Goes from the measurements to the Jobs tab, where the job is now the current one. */
export async function finishWizard(page: Page) {
  await pressContinue(page);
  await pressConfirm(page);
  await expect(page.getByRole('button', { name: 'Capture waybill' })).toBeVisible();
}

/** Accepts a legal load with the estimated measurements. */
export async function runWizard(page: Page, rig: RigChoice) {
  await chooseRig(page, rig);
  await finishWizard(page);
}
