// Hermes has no `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

import { AppRoot } from './AppRoot';
import { createAppServices } from './services/createAppServices';
import { createNativeDevice } from './services/device/native/createNativeDevice';
import { TRACKING_TASK_NAME } from './services/device/native/nativeLocation';

const SYNC_TASK_NAME = 'background-sync';
const SYNC_INTERVAL_MINUTES = 15;

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; see docs/device-builds.md');
}

const device = createNativeDevice(apiUrl);
const services = createAppServices({ device, apiUrl });

// The system can start the app for a task alone, with nothing rendered, so tasks are defined here.
defineTask(SYNC_TASK_NAME, async () => {
  await Promise.all([services.restore(), device.network.refreshState()]);
  await services.sync.run();
  return BackgroundTaskResult.Success;
});
defineTask<{ locations: LocationObject[] }>(TRACKING_TASK_NAME, async ({ data, error }) => {
  if (!error) {
    await services.restore();
    await device.location.handleTrackedLocations(data.locations);
  }
});
void registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES });

// `StartupGate` hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();
registerRootComponent(() => <AppRoot services={services} />);
