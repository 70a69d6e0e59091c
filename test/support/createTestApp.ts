import { createFakeDevice, type FakeDevice } from '../../dev/standIns/createFakeDevice';
import { createFakeNetwork, type FakeNetworkOptions } from '../../dev/standIns/fakeNetwork';
import type { UserResponse } from '../../services/api/generated';
import { createAppServices, type AppServices } from '../../services/createAppServices';
import { createAppStores, type AppStores } from '../../store/createAppStores';
import { buildCompany, buildSession, buildUser } from './accounts';
import { buildPage, createFakeApi, NO_CONTENT, type FakeApi, type FakeHandler } from './fakeApi';

const API_URL = 'https://api.example.test';

/** Any part of the device can be replaced, as in `{ location: createFakeLocation(…) }`. */
export interface TestAppOptions
  extends
    Partial<Omit<FakeDevice, 'network'>>,
    Pick<FakeNetworkOptions, 'isOnline' | 'openSocket'> {
  /** Overrides for the signed-in user, an active driver by default. Null starts signed out. */
  user?: Partial<UserResponse> | null;
  /** Responses by route, added to those for the session, the company and an empty Inbox. */
  handlers?: Record<string, FakeHandler>;
}

export interface TestApp {
  api: FakeApi;
  device: FakeDevice;
  services: AppServices;
  stores: AppStores;
}

let runningServices: AppServices | undefined;

afterEach(() => runningServices?.sync.dispose());

function launchApp(api: FakeApi, device: FakeDevice): TestApp {
  runningServices?.sync.dispose();
  runningServices = createAppServices({ device, apiUrl: API_URL });
  return { api, device, services: runningServices, stores: createAppStores(runningServices) };
}

/** Builds the real services on a fake device and a fake API, without rendering. */
export async function createTestApp({
  user: userOverrides,
  handlers,
  isOnline = true,
  openSocket,
  ...deviceOverrides
}: TestAppOptions = {}): Promise<TestApp> {
  const user = buildUser(userOverrides ?? {});
  const api = createFakeApi({
    'POST /auth/login': () => buildSession(user),
    'POST /auth/refresh': () => buildSession(user),
    'POST /auth/logout': NO_CONTENT,
    'GET /me': user,
    'GET /company': buildCompany(),
    'GET /notifications': { ...buildPage([]), unreadCount: 0 },
    ...handlers,
  });
  const network = createFakeNetwork({ isOnline, openSocket, httpAdapter: api.httpAdapter });
  const device = createFakeDevice({ ...deviceOverrides, network });
  const app = launchApp(api, device);
  if (userOverrides !== null) {
    await app.services.session.adopt(buildSession(user));
  }
  await app.services.restore();
  return app;
}

/** New services on the same device and API, as at the next launch. Nothing is restored yet. */
export function restartTestApp({ api, device }: TestApp): TestApp {
  return launchApp(api, device);
}
