import type { DeviceServices } from '../deviceServices';
import { createNativeAppState } from './nativeAppState';
import { nativeBiometrics } from './nativeBiometrics';
import { nativeCamera } from './nativeCamera';
import { createNativeFileStorage } from './nativeFileStorage';
import { nativeImageCache } from './nativeImageCache';
import { createNativeLocation, type NativeLocation } from './nativeLocation';
import { createNativeMap } from './nativeMap';
import { createNativeNetwork, type NativeNetwork } from './nativeNetwork';
import { createNativePhotoProcessor } from './nativePhotoProcessor';
import { nativePickers } from './nativePickers';
import { createNativePushGateway } from './nativePushGateway';
import { createNativeSecureStore } from './nativeSecureStore';
import { createNativeSharing } from './nativeSharing';
import { createNativeStorage } from './nativeStorage';
import { nativeClipboard, nativeHaptics, nativeSystemApps } from './nativeSystem';

export interface NativeDevice extends DeviceServices {
  location: NativeLocation;
  network: NativeNetwork;
}

export function createNativeDevice(apiUrl: string): NativeDevice {
  const appState = createNativeAppState();
  const storage = createNativeStorage();
  const files = createNativeFileStorage();
  return {
    appState,
    biometrics: nativeBiometrics,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    files,
    haptics: nativeHaptics,
    imageCache: nativeImageCache,
    location: createNativeLocation(),
    map: createNativeMap(),
    network: createNativeNetwork(apiUrl, appState),
    photos: createNativePhotoProcessor(files),
    pickers: nativePickers,
    push: createNativePushGateway(storage),
    secureStore: createNativeSecureStore(storage),
    sharing: createNativeSharing(files),
    storage,
    systemApps: nativeSystemApps,
  };
}
