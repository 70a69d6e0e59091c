import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppearancePreference } from '../constants/theme';
import type { KeyValueStorage } from '../services/device/keyValueStorage';

const STORAGE_KEY = 'appearance';

export type AppearanceStore = StoreApi<AppearancePreference>;

/** The choice belongs to the phone, so it also applies to the sign-in screens. */
export function createAppearanceStore(storage: KeyValueStorage): AppearanceStore {
  const savedPreference = storage.getString(STORAGE_KEY) as AppearancePreference | null;
  const store = createStore<AppearancePreference>(() => savedPreference ?? 'system');
  store.subscribe((preference) => storage.setString(STORAGE_KEY, preference));
  return store;
}
