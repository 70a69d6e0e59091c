import 'react-native-mmkv-storage/jest/mmkvJestSetup';

import * as ExpoSecureStore from 'expo-secure-store';

import { createFakeStorage } from '../../../../dev/standIns/fakeStorage';
import { createNativeSecureStore } from '../../../../services/device/native/nativeSecureStore';
import { createNativeStorage } from '../../../../services/device/native/nativeStorage';

jest.mock('expo-secure-store');

describe('key-value storage', () => {
  beforeAll(() =>
    jest.requireActual('react-native-mmkv-storage/jest/dist/jest/memoryStore').mock(),
  );

  test('a written value is read back', () => {
    const storage = createNativeStorage();

    storage.setString('queue', '[1]');

    expect(storage.getString('queue')).toBe('[1]');
  });

  test('a removed value reads as null', () => {
    const storage = createNativeStorage();
    storage.setString('queue', '[1]');

    storage.remove('queue');

    expect(storage.getString('queue')).toBeNull();
  });
});

describe('secure store', () => {
  const { getItemAsync, setItemAsync } = jest.mocked(ExpoSecureStore);

  beforeEach(() => {
    const keychain = new Map<string, string>();
    setItemAsync.mockImplementation(async (key, value, options) => {
      keychain.set(options?.keychainService + key, value);
    });
    getItemAsync.mockImplementation(
      async (key, options) => keychain.get(options?.keychainService + key) ?? null,
    );
  });

  test('a value survives a restart', async () => {
    const storage = createFakeStorage();
    await createNativeSecureStore(storage).setString('token', 'secret');

    expect(await createNativeSecureStore(storage).getString('token')).toBe('secret');
  });

  test('a value left in the Keychain is not read after a reinstall', async () => {
    await createNativeSecureStore(createFakeStorage()).setString('token', 'secret');

    expect(await createNativeSecureStore(createFakeStorage()).getString('token')).toBeNull();
  });

  test('a failed read rejects instead of reporting an absent value', async () => {
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(createNativeSecureStore(createFakeStorage()).getString('token')).rejects.toThrow(
      'not allowed',
    );
  });
});
