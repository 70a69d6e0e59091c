import type { DeviceServices } from '../../services/device/deviceServices';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeFileStorage, type FakeFileStorage } from './fakeFileStorage';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakePickers } from './fakePickers';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFakeSecureStore, createFakeStorage } from './fakeStorage';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeSharing,
  createFakeSystemApps,
  type FakeClipboard,
  type FakeHaptics,
  type FakeSharing,
  type FakeSystemApps,
} from './fakeSystem';

export interface FakeDevice extends DeviceServices {
  appState: FakeAppState;
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  clipboard: FakeClipboard;
  files: FakeFileStorage;
  haptics: FakeHaptics;
  location: FakeLocation;
  network: FakeNetwork;
  push: FakePushGateway;
  sharing: FakeSharing;
  systemApps: FakeSystemApps;
}

/** An in-memory phone: online, with every permission granted and no biometrics enrolled. */
export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  const files = overrides.files ?? createFakeFileStorage();
  return {
    appState: createFakeAppState(),
    biometrics: createFakeBiometrics(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    files,
    haptics: createFakeHaptics(),
    imageCache: { async clear() {} },
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    photos: { storeAsJpeg: files.moveFrom },
    pickers: createFakePickers(),
    push: createFakePushGateway(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    systemApps: createFakeSystemApps(),
    ...overrides,
  };
}
