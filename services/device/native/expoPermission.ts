import type { PermissionResponse } from 'expo';

import type { DevicePermission } from '../permission';

export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): DevicePermission {
  return {
    async getStatus() {
      const { granted, canAskAgain } = await getPermission();
      if (granted) {
        return 'granted';
      }
      // Android also reports an expired "Only this time" grant as denied, with canAskAgain.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async request() {
      // On Android a request pauses the app even when there is nothing to ask.
      const isGranted = (await getPermission()).granted || (await requestPermission()).granted;
      return isGranted ? 'granted' : 'denied';
    },
  };
}
