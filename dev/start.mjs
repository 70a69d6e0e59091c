// @ts-check
/** `npm run dev`: starts the API, the Celery worker and the dev entry, and ends them together. */
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('.env')) {
  process.loadEnvFile();
}

const apiUrl = `http://localhost:${process.env.API_PORT ?? '8000'}`;
const appPort = process.env.APP_PORT ?? '8081';

/**
 * @param {string} checkCommand
 * @param {string} failureMessage
 * @returns {void}
 */
function requirePrerequisite(checkCommand, failureMessage) {
  if (spawnSync(checkCommand, { shell: true, stdio: 'ignore' }).status !== 0) {
    console.error(failureMessage);
    process.exit(1);
  }
}

requirePrerequisite('poetry --version', 'Poetry is not on PATH. Install Poetry 2, then try again.');
requirePrerequisite(
  'poetry -C server run python -c "import fastapi, celery"',
  "The server's packages are not installed. Run: poetry -C server install",
);

console.log(`App: http://localhost:${appPort}\nAPI: ${apiUrl}\nCtrl-C stops both.\n`);

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C server run python -m dev.serve' },
    { name: 'worker', command: 'poetry -C server run python -m dev.worker' },
    {
      name: 'app',
      command: `expo start dev --port ${appPort}`,
      // The browser entry needs neither Expo's servers nor its desktop debugger.
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
