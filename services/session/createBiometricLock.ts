import { createEmitter } from '../../utils/emitter';
import type { Biometrics } from '../device/biometrics';
import type { KeyValueStorage } from '../device/keyValueStorage';
import type { Unsubscribe } from '../device/subscription';

const MAX_FAILED_PROMPTS = 3;
const FAILURE_COUNT_KEY = 'biometricLock.failureCount';

export type BiometricPreference = 'enabled' | 'disabled' | 'undecided';
export type UnlockResult = 'success' | 'failed' | 'cancelled' | 'passwordRequired';

/** This phone's biometric unlock: each user's choice, and the count of failed prompts. */
export interface BiometricLock {
  getPreference(userId: string): BiometricPreference;
  setPreference(userId: string, preference: BiometricPreference): void;
  /** The listener is called when a preference changes. */
  subscribe(listener: () => void): Unsubscribe;
  authenticate(): Promise<UnlockResult>;
  resetFailureCount(): void;
}

export function createBiometricLock(
  biometrics: Biometrics,
  storage: KeyValueStorage,
): BiometricLock {
  const preferenceChanges = createEmitter();
  const getPreferenceKey = (userId: string): string => `biometricLock.preference.${userId}`;
  // The count is stored, so that restarting the app does not grant more attempts.
  const getFailureCount = (): number => Number(storage.getString(FAILURE_COUNT_KEY));
  const hasAttemptsLeft = (): boolean => getFailureCount() < MAX_FAILED_PROMPTS;

  async function authenticate(): Promise<UnlockResult> {
    if (!hasAttemptsLeft()) {
      return 'passwordRequired';
    }
    const result = await biometrics.authenticate('Unlock Winchline');
    if (result === 'lockout' || result === 'unavailable') {
      return 'passwordRequired';
    }
    if (result === 'failed') {
      storage.setString(FAILURE_COUNT_KEY, String(getFailureCount() + 1));
    }
    return hasAttemptsLeft() ? result : 'passwordRequired';
  }

  return {
    getPreference: (userId) =>
      (storage.getString(getPreferenceKey(userId)) ?? 'undecided') as BiometricPreference,
    setPreference(userId, preference) {
      storage.setString(getPreferenceKey(userId), preference);
      preferenceChanges.emit();
    },
    subscribe: preferenceChanges.subscribe,
    authenticate,
    resetFailureCount: () => storage.remove(FAILURE_COUNT_KEY),
  };
}
