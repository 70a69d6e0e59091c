import { useCallback, useEffect, useState } from 'react';

import type { DevicePermission, PermissionStatus } from '../services/device/permission';
import { useIsScreenActive } from './useIsScreenActive';

export interface PermissionState {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Checks again whenever the screen is returned to, since the user may have been in Settings. */
export function usePermission(permission: DevicePermission): PermissionState {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isScreenActive) {
      void permission.getStatus().then(setStatus);
    }
  }, [permission, isScreenActive]);

  const request = useCallback(async () => {
    const requestedStatus = await permission.request();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permission]);

  return { status, request };
}
