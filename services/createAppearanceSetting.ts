import type { AppearancePreference } from '../constants/theme';
import { createObservableValue, type ObservableValue } from '../utils/observableValue';
import type { KeyValueStorage } from './device/keyValueStorage';

const STORAGE_KEY = 'appearance';

export type AppearanceSetting = ObservableValue<AppearancePreference>;

/** The choice belongs to the phone, so it also applies to the sign-in screens. */
export function createAppearanceSetting(storage: KeyValueStorage): AppearanceSetting {
  const savedPreference = storage.getString(STORAGE_KEY) as AppearancePreference | null;
  const setting = createObservableValue(savedPreference ?? 'system');
  setting.subscribe((preference) => storage.setString(STORAGE_KEY, preference));
  return setting;
}
