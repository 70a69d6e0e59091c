import type { FileChooser, Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

/** 40 units, below a title, with dimensions in several notations. */
export const FLEET_LIST_PATH = path.join(ROOT_DIRECTORY, 'test/fixtures/fleetList.xlsx');

export async function chooseFleetList(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^(Choose|Change).* file$/ }).click(),
  ]);
  await chooser.setFiles(file);
}
