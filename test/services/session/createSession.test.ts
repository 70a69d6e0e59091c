import { listUsers } from '../../../services/api/generated';
import { ACCESS_TOKEN_LIFETIME_SECONDS, buildSession, buildUser } from '../../support/accounts';
import { createTestApp, restartTestApp, type TestApp } from '../../support/createTestApp';
import {
  buildErrorResponse,
  buildPage,
  FakeResponse,
  type FakeRequest,
} from '../../support/fakeApi';

const INVALID_TOKEN = buildErrorResponse(401, 'invalid_token');
const INVALID_REFRESH_TOKEN = buildErrorResponse(401, 'invalid_refresh_token');

/** Makes `GET /users` refuse the access token that the app holds now. */
function revokeAccessToken({ api, services }: TestApp) {
  const revokedHeader = `Bearer ${services.session.getState().accessToken}`;
  api.handlers['GET /users'] = ({ config }: FakeRequest) =>
    config.headers.Authorization === revokedHeader ? INVALID_TOKEN : buildPage([]);
}

function expireAccessToken() {
  jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000);
}

beforeEach(() => jest.useFakeTimers());

describe('token refresh', () => {
  test('five requests that get 401 together share one refresh and all succeed', async () => {
    const app = await createTestApp();
    revokeAccessToken(app);

    const pages = await Promise.all(Array.from({ length: 5 }, () => listUsers()));

    expect(pages).toEqual(Array(5).fill(buildPage([])));
    expect(app.api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('an expired token is replaced before the request is sent', async () => {
    const app = await createTestApp();
    revokeAccessToken(app);
    expireAccessToken();

    await listUsers();

    expect(app.api.getRequests('GET /users')).toHaveLength(1);
  });

  test('a request is repeated only once', async () => {
    const { api } = await createTestApp({ handlers: { 'GET /users': INVALID_TOKEN } });

    await expect(listUsers()).rejects.toMatchObject({ status: 401 });

    expect(api.getRequests('GET /users')).toHaveLength(2);
  });

  test('a rejected refresh token signs the user out', async () => {
    const app = await createTestApp({ handlers: { 'POST /auth/refresh': INVALID_REFRESH_TOKEN } });
    revokeAccessToken(app);

    await expect(listUsers()).rejects.toThrow();

    expect(app.services.session.getState().status).toBe('signedOut');
  });

  test.each([
    ['a network error', () => Promise.reject(new Error('connection reset'))],
    ['a server error', buildErrorResponse(503, 'service_unavailable')],
    ['a rate limit', buildErrorResponse(429, 'rate_limited')],
    ['a captive portal’s 401', new FakeResponse(401, '<html></html>')],
  ])('%s during the refresh leaves the user signed in', async (_, handler) => {
    const app = await createTestApp({ handlers: { 'POST /auth/refresh': handler } });
    revokeAccessToken(app);

    await expect(listUsers()).rejects.toThrow();

    expect(app.services.session.getState().status).toBe('signedIn');
  });

  test('a refresh that ends after a sign-out does not sign the user back in', async () => {
    const { session } = (await createTestApp()).services;

    await Promise.allSettled([session.refreshAccessToken(), session.signOut()]);

    expect(session.getState().status).toBe('signedOut');
  });

  test('a request of one user is not repeated with the next user’s token', async () => {
    const { api, services } = await createTestApp();
    api.handlers['GET /users'] = async () => {
      await services.session.adopt(buildSession(buildUser({ id: 'user-2' })));
      return INVALID_TOKEN;
    };

    await expect(listUsers()).rejects.toMatchObject({ kind: 'cancelled' });

    expect(api.getRequests('GET /users')).toHaveLength(1);
  });

  test('a refresh that is rejected during a password change does not sign the user out', async () => {
    const { api, services } = await createTestApp({
      handlers: { 'POST /auth/refresh': INVALID_REFRESH_TOKEN },
    });
    api.handlers['POST /me/password'] = async () => {
      await services.session.refreshAccessToken().catch(() => undefined);
      return buildSession(buildUser());
    };
    const statuses: string[] = [];
    services.session.subscribe(({ status }) => statuses.push(status));

    await services.session.changePassword({ currentPassword: 'old', newPassword: 'new password' });

    expect(statuses).toEqual(['signedIn']);
  });
});

describe('launch', () => {
  test('offline with an expired access token, the user is signed in', async () => {
    const firstLaunch = await createTestApp({ isOnline: false });
    expireAccessToken();
    const { services } = restartTestApp(firstLaunch);

    await services.restore();
    await expect(listUsers()).rejects.toMatchObject({ kind: 'network' });

    expect(services.session.getState().accessLevel).toBe('driver');
  });

  test('after a secure store read error, the next attempt finds the session', async () => {
    const { device, services } = restartTestApp(await createTestApp());
    jest.spyOn(device.secureStore, 'getString').mockRejectedValueOnce(new Error('locked'));
    await expect(services.restore()).rejects.toThrow('locked');

    await services.restore();

    expect(services.session.getState().status).toBe('signedIn');
  });

  test('after an offline sign-out, nobody is signed in', async () => {
    const firstLaunch = await createTestApp({ isOnline: false });
    await firstLaunch.services.session.signOut();
    const { services } = restartTestApp(firstLaunch);

    await services.restore();

    expect(services.session.getState().status).toBe('signedOut');
  });
});

test('a response that arrives after the user has changed is discarded', async () => {
  const { api, services } = await createTestApp();
  api.handlers['GET /users'] = async () => {
    await services.session.signOut();
    return buildPage([buildUser()]);
  };

  await expect(listUsers()).rejects.toMatchObject({ kind: 'cancelled' });
});

test('signing out revokes the refresh token', async () => {
  const { api, services } = await createTestApp({ user: null });
  const response = buildSession(buildUser());
  await services.session.adopt(response);

  await services.session.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.getRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: response.refreshToken } },
  ]);
});

test.each([
  ['a role change', { role: 'office' }, 'office'],
  ['a deactivation', { status: 'inactive' }, 'waiting'],
] as const)('a 403 makes the app notice %s', async (_, changes, expectedAccessLevel) => {
  const changedUser = buildUser(changes);
  const { services } = await createTestApp({
    handlers: {
      'GET /users': buildErrorResponse(403, 'forbidden'),
      'GET /me': changedUser,
      'POST /auth/refresh': buildSession(changedUser),
    },
  });

  await expect(listUsers()).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.session.getState().accessLevel).toBe(expectedAccessLevel);
});
