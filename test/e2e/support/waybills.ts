import { expect, type Page } from '@playwright/test';

/** Takes photos on the open camera screen until it holds `photoCount`, starting from none. */
export async function takePhotos(page: Page, photoCount: number) {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await page.getByRole('button', { name: 'Take photo' }).click();
    await expect(
      page.getByRole('button', { name: `Delete photo ${photoNumber}`, exact: true }),
    ).toBeVisible();
  }
}

/** Draws two looping strokes of 22 points across most of the pad. */
export async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  await pad.hover();
  const box = (await pad.boundingBox())!;

  for (const startRatio of [0.14, 0.54]) {
    for (let index = 0; index < 22; index++) {
      const xRatio = startRatio + index * 0.014 + 0.035 * Math.sin(index);
      const yRatio = 0.45 + (0.26 - index * 0.009) * Math.cos(index);
      await page.mouse.move(box.x + box.width * xRatio, box.y + box.height * yRatio);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

/** Completes the open signature screen. */
async function signWaybill(page: Page, signerName = 'R. Dunlap') {
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill(signerName);
  await drawSignature(page);
  await page.getByRole('button', { name: 'Submit waybill' }).click();
}

/** Goes from the open camera screen to a submitted signature. */
export async function captureAndSignWaybill(page: Page, photoCount = 1) {
  await takePhotos(page, photoCount);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await signWaybill(page);
}
