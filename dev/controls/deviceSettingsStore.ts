import { createStore } from 'zustand/vanilla';

import { DEFAULT_POSITION } from '../standIns/fakeLocation';
import type { DeviceSettings } from './deviceControls';

const STORAGE_KEY = 'deviceSettings';

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  isInBackground: false,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationPermission: 'granted',
  position: DEFAULT_POSITION,
  biometricResult: 'unavailable',
};

function loadSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export const deviceSettings = createStore(loadSettings);

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const settings = { ...deviceSettings.getState(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  deviceSettings.setState(settings);
}

// The panel and the app are separate documents. This event carries a change to the other one.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) {
    deviceSettings.setState(loadSettings());
  }
});
