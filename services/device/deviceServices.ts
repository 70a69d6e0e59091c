import type { AppStateMonitor } from './appState';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { FileStorage } from './fileStorage';
import type { ImageCache } from './imageCache';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './location';
import type { MapProvider } from './map';
import type { Network } from './network';
import type { PhotoProcessor } from './photoProcessor';
import type { Pickers } from './pickers';
import type { PushGateway } from './pushGateway';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { Clipboard, Haptics, SystemApps } from './system';

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface DeviceServices {
  appState: AppStateMonitor;
  biometrics: Biometrics;
  camera: Camera;
  clipboard: Clipboard;
  files: FileStorage;
  haptics: Haptics;
  imageCache: ImageCache;
  location: LocationProvider;
  map: MapProvider;
  network: Network;
  photos: PhotoProcessor;
  pickers: Pickers;
  push: PushGateway;
  secureStore: SecureStore;
  sharing: Sharing;
  storage: KeyValueStorage;
  systemApps: SystemApps;
}
