import * as ExpoSecureStore from 'expo-secure-store';
import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from '../keyValueStorage';
import type { SecureStore } from '../secureStore';

const INSTALLATION_ID_KEY = 'installationId';

function getOrCreateInstallationId(storage: KeyValueStorage): string {
  const installationId = storage.getString(INSTALLATION_ID_KEY) ?? createUuid();
  storage.setString(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function createNativeSecureStore(storage: KeyValueStorage): SecureStore {
  const options: ExpoSecureStore.SecureStoreOptions = {
    // Background tasks read the tokens while the phone is locked.
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // The Keychain survives an uninstall and `storage` does not, so a reinstall starts empty.
    keychainService: `winchline.${getOrCreateInstallationId(storage)}`,
  };
  return {
    getString: (key) => ExpoSecureStore.getItemAsync(key, options),
    setString: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
    remove: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}
