import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export function createNativeStorage(): KeyValueStorage {
  const mmkv = new MMKVLoader().disableIndexing().initialize();
  return {
    getString: (key) => mmkv.getString(key) ?? null,
    setString(key, value) {
      if (!mmkv.setString(key, value)) {
        throw new Error(`MMKV did not write key=${key} with length=${value.length}`);
      }
    },
    remove: (key) => mmkv.removeItem(key),
  };
}
