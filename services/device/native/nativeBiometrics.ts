import * as LocalAuthentication from 'expo-local-authentication';

import type { AuthenticationResult, Biometrics } from '../biometrics';

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

async function showPrompt(
  options: LocalAuthentication.LocalAuthenticationOptions,
): Promise<AuthenticationResult> {
  const result = await LocalAuthentication.authenticateAsync(options);
  return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
}

export const nativeBiometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await LocalAuthentication.isEnrolledAsync())) {
      return null;
    }
    const sensorTypes = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return sensorTypes.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face';
  },
  authenticate: (promptMessage) =>
    showPrompt({ promptMessage, disableDeviceFallback: true, fallbackLabel: 'Use password' }),
  authenticateWithPasscode: (promptMessage) =>
    showPrompt({ promptMessage, disableDeviceFallback: false }),
};
