import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeStorage } from '../../../../dev/standIns/fakeStorage';
import { createNativePushGateway } from '../../../../services/device/native/nativePushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const MESSAGE = { id: 'n1', title: 'New job', body: 'Shaker tank', deepLink: '/jobs/1' };
const TAP_RESPONSE = {
  notification: {
    request: {
      identifier: 'n1',
      content: { title: 'New job', body: 'Shaker tank', data: { deepLink: '/jobs/1' } },
    },
  },
} as unknown as Notifications.NotificationResponse;

function mockPermission(granted: boolean) {
  const response = { granted, canAskAgain: false } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
}

function startApp(storage = createFakeStorage()) {
  const gateway = createNativePushGateway(storage);
  const handleTap = jest.fn();
  gateway.onTap(handleTap);
  return { gateway, handleTap };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  mockPermission(true);
});

test('Android gets its channel before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPermission(false);

  await startApp().gateway.register();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

test('a message is shown as a local notification with its deep link', async () => {
  await startApp().gateway.show(MESSAGE);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject(
    TAP_RESPONSE.notification.request,
  );
});

test('without the permission, a message is received but not shown', async () => {
  mockPermission(false);
  const { gateway } = startApp();
  const handleReceive = jest.fn();
  gateway.onReceive(handleReceive);

  await gateway.show(MESSAGE);

  expect(handleReceive).toHaveBeenCalledWith(MESSAGE);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap reaches the handler', () => {
  const { handleTap } = startApp();

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP_RESPONSE);

  expect(handleTap.mock.calls).toEqual([[MESSAGE]]);
});

test('the tap that launched the app reaches only the first handler', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const { gateway, handleTap } = startApp();
  const laterHandler = jest.fn();

  gateway.onTap(laterHandler);

  expect(handleTap.mock.calls).toEqual([[MESSAGE]]);
  expect(laterHandler).not.toHaveBeenCalled();
});

test('a tap that the system replays at the next launch is ignored', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const storage = createFakeStorage();
  startApp(storage);

  expect(startApp(storage).handleTap).not.toHaveBeenCalled();
});
