import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';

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

/** iOS also renders the app when it launches it for a background task, and refuses a prompt then. */
async function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'background') {
    await new Promise<void>((resolve) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          subscription.remove();
          resolve();
        }
      });
    });
  }
}

async function showPrompt(
  options: LocalAuthentication.LocalAuthenticationOptions,
): Promise<AuthenticationResult> {
  await waitForForeground();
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
