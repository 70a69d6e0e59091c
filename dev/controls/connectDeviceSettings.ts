import type { FakeDevice } from '../standIns/createFakeDevice';
import type { DeviceSettings } from './deviceControls';
import { deviceSettings } from './deviceSettingsStore';

/** Calls `apply` with a setting's value now, and again whenever that value changes. */
function watchSetting<Key extends keyof DeviceSettings>(
  key: Key,
  apply: (value: DeviceSettings[Key]) => void,
): void {
  let appliedValue = deviceSettings.getState()[key];
  apply(appliedValue);
  deviceSettings.subscribe((settings) => {
    if (JSON.stringify(settings[key]) !== JSON.stringify(appliedValue)) {
      appliedValue = settings[key];
      apply(appliedValue);
    }
  });
}

export function connectDeviceSettings(device: FakeDevice): void {
  const { appState, biometrics, camera, location, network, push } = device;

  watchSetting('isAirplaneMode', (isAirplaneMode) => network.setOnline(!isAirplaneMode));
  watchSetting('isInBackground', (isInBackground) => appState.setActive(!isInBackground));
  watchSetting('position', (position) => void location.setPosition(position));
  watchSetting('biometricResult', (result) =>
    biometrics.setOptions({ result, enrolledKind: result === 'unavailable' ? null : 'face' }),
  );

  const permissionsBySetting = [
    ['cameraPermission', camera.permission],
    ['locationPermission', location.permission],
    ['notificationPermission', push.permission],
  ] as const;
  for (const [key, permission] of permissionsBySetting) {
    watchSetting(key, (status) => {
      // On a phone, the user leaves the app for Settings and comes back.
      appState.setActive(false);
      permission.setStatus(status);
      appState.setActive(!deviceSettings.getState().isInBackground);
    });
  }
}
