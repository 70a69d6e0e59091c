import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../utils/readonlyStore';
import type { Biometrics } from '../device/biometrics';
import type { KeyValueStorage } from '../device/keyValueStorage';

const MAX_FAILED_PROMPTS = 3;
const PREFERENCES_KEY = 'biometricLock.preferences';
const FAILURE_COUNT_KEY = 'biometricLock.failureCount';

export type BiometricPreference = 'enabled' | 'disabled' | 'undecided';
type PreferencesByUserId = Partial<Record<string, BiometricPreference>>;
export type UnlockResult = 'success' | 'failed' | 'cancelled' | 'passwordRequired';

/** This phone's biometric unlock: each user's choice, and the count of failed prompts. */
export interface BiometricLock {
  preferences: ReadonlyStore<PreferencesByUserId>;
  setPreference(userId: string, preference: BiometricPreference): void;
  authenticate(): Promise<UnlockResult>;
  resetFailureCount(): void;
}

export function createBiometricLock(
  biometrics: Biometrics,
  storage: KeyValueStorage,
): BiometricLock {
  const preferences = createStore<PreferencesByUserId>(() =>
    JSON.parse(storage.getString(PREFERENCES_KEY) ?? '{}'),
  );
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
    preferences,
    setPreference(userId, preference) {
      const nextPreferences = { ...preferences.getState(), [userId]: preference };
      storage.setString(PREFERENCES_KEY, JSON.stringify(nextPreferences));
      preferences.setState(nextPreferences);
    },
    authenticate,
    resetFailureCount: () => storage.remove(FAILURE_COUNT_KEY),
  };
}
