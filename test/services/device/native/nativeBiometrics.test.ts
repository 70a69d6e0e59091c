import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';

import { nativeBiometrics } from '../../../../services/device/native/nativeBiometrics';

jest.mock('expo-local-authentication');

const library = jest.mocked(LocalAuthentication);

test.each([
  [true, 'face'],
  [false, null],
])('a face sensor with enrolled=%s gives the kind %s', async (isEnrolled, expectedKind) => {
  library.supportedAuthenticationTypesAsync.mockResolvedValue([
    LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION,
  ]);
  library.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await nativeBiometrics.getEnrolledKind()).toBe(expectedKind);
});

test.each([
  ['authenticate', true],
  ['authenticateWithPasscode', false],
] as const)('%s sets disableDeviceFallback=%s', async (method, disableDeviceFallback) => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  await nativeBiometrics[method]('Unlock');

  expect(library.authenticateAsync.mock.lastCall?.[0]).toMatchObject({ disableDeviceFallback });
});

test.each([
  ['authentication_failed', 'failed'],
  ['user_fallback', 'cancelled'],
  ['lockout', 'lockout'],
  ['not_enrolled', 'unavailable'],
] as const)('the error %s gives the result %s', async (error, expectedResult) => {
  library.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await nativeBiometrics.authenticate('Unlock')).toBe(expectedResult);
});

test('a prompt requested in the background is shown once the app is opened', async () => {
  library.authenticateAsync.mockClear().mockResolvedValue({ success: true });
  AppState.currentState = 'background';

  const result = nativeBiometrics.authenticate('Unlock');
  await new Promise(process.nextTick);
  expect(library.authenticateAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  expect(await result).toBe('success');
});
