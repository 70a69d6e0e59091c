/** The dev entry: the app in a browser, on stand-ins for the phone and against the real server. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../AppRoot';
import { createAppServices } from '../services/createAppServices';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { SystemOverlay } from './browser/SystemOverlay';
import { createDeviceControls } from './controls/createDeviceControls';
import { Simulator } from './controls/Simulator';

const MIN_SIMULATOR_WIDTH_PX = 760;

async function startApp(): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
  const device = await createBrowserDevice();
  const services = createAppServices({ device, apiUrl });
  window.deviceControls = createDeviceControls(device.push, services.session);

  registerRootComponent(() => (
    <>
      <AppRoot services={services} />
      <SystemOverlay />
    </>
  ));
}

// The simulator loads this page again in a phone-size frame, where it takes the other branch.
if (window.innerWidth >= MIN_SIMULATOR_WIDTH_PX) {
  registerRootComponent(Simulator);
} else {
  void startApp();
}
