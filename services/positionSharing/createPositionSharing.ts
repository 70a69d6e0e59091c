import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '../../utils/coordinates';
import type { ReadonlyStore } from '../../utils/readonlyStore';
import { createSerialRunner } from '../../utils/serialRunner';
import { hasErrorCode, hasErrorStatus } from '../api/apiError';
import { updatePosition } from '../api/generated';
import type { DeviceServices } from '../device/deviceServices';
import { watchJobInProgress, type JobSources } from './watchJobInProgress';

/** `blocked`: a job is in progress, but the permission is missing or location is switched off. */
export type SharingStatus = 'off' | 'sharing' | 'blocked';

export type PositionSharing = ReadonlyStore<SharingStatus>;

interface PositionSharingDependencies extends JobSources {
  device: DeviceServices;
  sync: { run(): Promise<void> };
}

/** Tracks and uploads the phone's position for as long as its driver has a job in progress. */
export function createPositionSharing(dependencies: PositionSharingDependencies): PositionSharing {
  const { device, queryClient, session, sync } = dependencies;
  const { appState, location } = device;
  const hasJobInProgress = watchJobInProgress(dependencies);
  const status = createStore<SharingStatus>(() => 'off');
  const runSerially = createSerialRunner();
  // Closing Android's prompt counts as a return to the foreground, which must not prompt again.
  let hasPrompted = false;

  async function sharePosition(position: Coordinates | null): Promise<void> {
    if (position === null || !hasJobInProgress.getState()) {
      return;
    }
    try {
      await updatePosition(position);
    } catch (error) {
      // A position is never retried. A refusal means that the app missed the end of the job or of
      // the driver's access, and reloading either one stops the tracking.
      if (hasErrorCode(error, 'no_job_in_progress')) {
        await queryClient.invalidateQueries({ queryKey: ['jobs'] });
      } else if (hasErrorStatus(error, 403)) {
        await session.reloadUser().catch(() => undefined);
      }
    }
    // In the background, a position update is the app's main chance to run.
    await sync.run();
  }

  async function startSharing(): Promise<void> {
    if (!hasPrompted) {
      hasPrompted = true;
      await location.permission.request();
    }
    await location.startTracking();
    status.setState('sharing');
    void location.getCurrentPosition().then(sharePosition);
  }

  async function updateTracking(): Promise<void> {
    if (hasJobInProgress.getState() === false) {
      status.setState('off');
      await location.stopTracking();
    } else if (hasJobInProgress.getState() && appState.isActive()) {
      await startSharing().catch(() => status.setState('blocked'));
    }
  }

  location.setTrackingHandler(sharePosition);
  hasJobInProgress.subscribe(() => void runSerially(updateTracking));
  appState.subscribe(() => void runSerially(updateTracking));

  return status;
}
