import type { KeyValueStorage } from '../../services/device/keyValueStorage';
import type { SecureStore } from '../../services/device/secureStore';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key) ?? null,
    setString: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

export function createFakeSecureStore(storage = createFakeStorage()): SecureStore {
  return {
    getString: async (key) => storage.getString(key),
    setString: async (key, value) => storage.setString(key, value),
    remove: async (key) => storage.remove(key),
  };
}
