import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DevicePermission, PermissionStatus } from '../services/device/permission';
import { useServices } from './useServices';

export interface PermissionState {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Checks again whenever the screen is returned to, since the user may have been in Settings. */
export function usePermission(permission: DevicePermission): PermissionState {
  const { appState } = useServices().device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const checkStatus = (): void => void permission.getStatus().then(setStatus);
      checkStatus();
      return appState.subscribe(checkStatus);
    }, [appState, permission]),
  );

  const request = useCallback(async () => {
    const requestedStatus = await permission.request();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permission]);

  return { status, request };
}
