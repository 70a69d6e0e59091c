import { act, screen } from '@testing-library/react-native';

import { createFakeBiometrics } from '../../../dev/standIns/fakeBiometrics';
import type { AuthenticationResult } from '../../../services/device/biometrics';
import { createTestApp, restartTestApp, type TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage, NO_CONTENT } from '../../support/fakeApi';
import { buildJobSummary } from '../../support/jobs';
import { createQueueTestApp, enqueueHazard } from '../../support/queue';
import { renderApp, renderTestApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

async function createLockedApp(result: AuthenticationResult, options: TestAppOptions = {}) {
  const biometrics = createFakeBiometrics({ enrolledKind: 'face', result });
  const firstLaunch = await createTestApp({ ...options, biometrics });
  firstLaunch.services.biometricLock.setPreference('user-1', 'enabled');
  return restartTestApp(firstLaunch);
}

async function renderLockedApp(result: AuthenticationResult, options?: TestAppOptions) {
  return renderTestApp(await createLockedApp(result, options), '/profile');
}

async function submitPassword() {
  await fillFields({ Password: 'correct horse' });
  await pressButton('Unlock');
}

const findProfile = () => screen.findByRole('heading', { name: 'Profile' });

beforeEach(() => jest.useFakeTimers());

test('accepting the offer locks the next launch', async () => {
  const app = await renderApp({ biometrics: createFakeBiometrics({ enrolledKind: 'face' }) });

  await pressButton('Turn on');

  const { services } = restartTestApp(app);
  await services.restore();
  expect(services.session.getState().status).toBe('locked');
});

describe('reopening the app in a process that stayed alive', () => {
  async function reopenApp() {
    const job = buildJobSummary({ status: 'in_progress', allowedActions: ['sign'] });
    const app = await createQueueTestApp({
      biometrics: createFakeBiometrics({ enrolledKind: 'face' }),
      handlers: { 'GET /jobs': buildPage([job]), 'PUT /me/position': NO_CONTENT },
    });
    await renderTestApp(app);
    await pressButton('Turn on');
    await screen.unmount();
    app.device.biometrics.setOptions({ result: 'cancelled' });
    await renderTestApp(app);
    await screen.findByText('Welcome back');
    return app;
  }

  test('hides the user’s data until the unlock', async () => {
    const { device } = await reopenApp();
    expect(screen.queryByText('Generator house')).toBeNull();

    device.biometrics.setOptions({ result: 'success' });
    await pressButton(/^Unlock with/);

    expect(await screen.findByText('Generator house')).toBeOnTheScreen();
  });

  test('keeps sharing the position while locked', async () => {
    const { api, device } = await reopenApp();
    const position = { lat: 31.8, lng: -103.3 };

    await act(() => device.location.setPosition(position));

    expect(api.getRequests('PUT /me/position').at(-1)?.body).toEqual(position);
  });

  test('keeps sending the queue while locked', async () => {
    const app = await reopenApp();

    await act(() => enqueueHazard(app));

    expect(app.services.queue.getItems()).toMatchObject([{ kind: 'hazard', state: 'sent' }]);
  });
});

test('a phone without biometrics is offered no unlock', async () => {
  await renderApp({ path: '/profile' });
  await findProfile();

  expect(screen.queryByText(/^Unlock with/)).toBeNull();
});

test('a successful prompt with no signal opens the link that launched the app', async () => {
  await renderLockedApp('success', { isOnline: false });

  expect(await findProfile()).toBeOnTheScreen();
});

test('the third failed prompt falls back to the password', async () => {
  await renderLockedApp('failed');
  await pressButton(/^Unlock with/);
  expect(screen.queryByLabelText('Password')).toBeNull();

  await pressButton(/^Unlock with/);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('restarting the app grants no further prompts', async () => {
  const app = await createLockedApp('failed');
  for (let promptIndex = 0; promptIndex < 3; promptIndex += 1) {
    await app.services.biometricLock.authenticate();
  }
  app.device.biometrics.setOptions({ result: 'success' });

  await renderTestApp(restartTestApp(app));

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test.each(['lockout', 'unavailable'] as const)(
  'after the result %s, the password unlocks',
  async (result) => {
    await renderLockedApp(result);

    await submitPassword();

    expect(await findProfile()).toBeOnTheScreen();
  },
);

test('a wrong password does not offer the phone’s passcode', async () => {
  await renderLockedApp('lockout', {
    handlers: { 'POST /auth/login': buildErrorResponse(401, 'invalid_credentials') },
  });

  await submitPassword();

  await screen.findByText('That email and password don’t match.');
  expect(screen.queryByText('Use phone passcode')).toBeNull();
});

test('with no signal, the phone’s passcode unlocks', async () => {
  await renderLockedApp('lockout', { isOnline: false });

  await pressButton('Use phone passcode');

  expect(await findProfile()).toBeOnTheScreen();
});

test('with a signal too weak to check the password, the phone’s passcode is offered', async () => {
  await renderLockedApp('lockout', {
    handlers: { 'POST /auth/login': () => Promise.reject(new Error('connection reset')) },
  });

  await submitPassword();

  expect(await screen.findByText('Use phone passcode')).toBeOnTheScreen();
});
