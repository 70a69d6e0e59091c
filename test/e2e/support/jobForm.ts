import type { Page } from '@playwright/test';

import { fillFields, pressButton } from './actions';

/** Opens the job form from the Board and types in a legal load, the way a dispatcher writes it. */
export async function enterNewJob(page: Page) {
  await pressButton(page, 'New job');
  await fillFields(page, {
    Customer: 'Pecos Basin Drilling',
    Rate: '$2,400',
    Pickup: 'Rig 214, Loving County',
    'Drop-off': 'Mentone 12H, Loving County',
    'Load description': 'Doghouse',
    Length: '30 ft',
    Width: '102"',
    Height: '8’6”',
    Weight: '42,000 lb',
  });
}
