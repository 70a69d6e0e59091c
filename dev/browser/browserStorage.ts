import type { KeyValueStorage } from '../../services/device/keyValueStorage';

export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getString: (key) => localStorage.getItem(keyPrefix + key),
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: (key) => localStorage.removeItem(keyPrefix + key),
  };
}
