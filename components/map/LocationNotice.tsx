import type { ReactElement } from 'react';

import type { PermissionState } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { FlagStrip } from '../ui/FlagStrip';

/** Says what is missing without the location permission, and offers the way to grant it. */
export function LocationNotice({
  permission,
  label,
}: {
  permission: PermissionState;
  label: string;
}): ReactElement | null {
  const { systemApps } = useServices().device;
  if (permission.status === null || permission.status === 'granted') {
    return null;
  }
  const action =
    permission.status === 'denied'
      ? { label: 'Settings', onPress: systemApps.openSettings }
      : { label: 'Allow', onPress: permission.request };
  return (
    <FlagStrip
      tone="warning"
      icon="location"
      label={label}
      action={<ActionButton variant="text" {...action} />}
    />
  );
}
