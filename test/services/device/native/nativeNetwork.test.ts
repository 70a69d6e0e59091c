import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createFakeAppState } from '../../../../dev/standIns/fakeAppState';
import { createNativeAppState } from '../../../../services/device/native/nativeAppState';
import { createNativeNetwork } from '../../../../services/device/native/nativeNetwork';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const library = jest.mocked(NetInfo);

function createNetwork(appState = createFakeAppState()) {
  return createNativeNetwork('https://api.example.com', appState);
}

beforeEach(() => jest.clearAllMocks());

describe('network', () => {
  test('reachability is checked against this server', () => {
    createNetwork();

    expect(library.configure.mock.lastCall?.[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  test.each([
    ['application/json', true],
    ['text/html', false],
  ])('a 200 response of type %s gives reachable=%s', async (contentType, isReachable) => {
    createNetwork();
    const response = {
      status: 200,
      headers: new Headers({ 'content-type': contentType }),
    } as Response;

    expect(await library.configure.mock.lastCall?.[0].reachabilityTest?.(response)).toBe(
      isReachable,
    );
  });

  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('the state %j gives online=%s', (state, isOnline) => {
    const network = createNetwork();

    library.addEventListener.mock.lastCall?.[0](state as NetInfoState);

    expect(network.isOnline()).toBe(isOnline);
  });

  test('the state is read again when the app returns to the foreground', () => {
    const appState = createFakeAppState({ isActive: false });
    createNetwork(appState);

    appState.setActive(true);

    expect(library.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('app state', () => {
  test.each([
    ['inactive', true],
    ['background', false],
  ] as const)('the state %s gives active=%s', (state, isActive) => {
    const appState = createNativeAppState();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(appState.isActive()).toBe(isActive);
  });
});
