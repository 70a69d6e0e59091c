import { expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import PostalMime from 'postal-mime';

import { MAIL_DIRECTORY } from './environment';

async function findMail(recipient: string) {
  const inboxDirectory = path.join(MAIL_DIRECTORY, 'new');
  const messages = await Promise.all(
    readdirSync(inboxDirectory).map((name) =>
      PostalMime.parse(readFileSync(path.join(inboxDirectory, name))),
    ),
  );
  return messages.find((message) => message.to?.some(({ address }) => address === recipient));
}

/** Waits until the local SMTP server has received a message for `recipient`. */
export async function waitForMail(recipient: string) {
  await expect.poll(() => findMail(recipient), { timeout: 60_000 }).toBeDefined();
  const { subject = '', text = '' } = (await findMail(recipient))!;
  return { subject, text };
}
