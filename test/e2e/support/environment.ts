import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const SMTP_PORT = process.env.E2E_SMTP_PORT ?? '8125';
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const MAIL_DIRECTORY = path.join(CACHE_DIRECTORY, 'maildir');

export function getDatabaseUrl() {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/winchline_dev',
  );
  url.pathname += '_e2e';
  return url.toString();
}

export function findChromiumPath() {
  const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => executableNames.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}
