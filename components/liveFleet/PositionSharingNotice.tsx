import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { FlagStrip } from '../ui/FlagStrip';

/** Tells a driver with a job in progress whether dispatch can see where they are. */
export function PositionSharingNotice(): ReactElement | null {
  const { device, positionSharing } = useServices();
  const status = useStore(positionSharing);
  const isOnline = useIsOnline();

  if (status === 'off') {
    return null;
  }
  if (status === 'sharing') {
    return isOnline ? (
      <FlagStrip tone="info" icon="navigate" label="Dispatch sees your position on this job" />
    ) : (
      <FlagStrip tone="warning" icon="navigate" label="Dispatch can’t see you with no signal" />
    );
  }
  return (
    <FlagStrip
      tone="warning"
      icon="location"
      label="Location is off. Dispatch can’t see where you are."
      action={
        <ActionButton variant="text" label="Settings" onPress={device.systemApps.openSettings} />
      }
    />
  );
}
