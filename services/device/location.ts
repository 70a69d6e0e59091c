import type { Coordinates } from '../../utils/coordinates';
import type { DevicePermission } from './permission';
import type { Unsubscribe } from './subscription';

/** In the background, the app keeps running until the returned promise settles. */
export type TrackingHandler = (position: Coordinates) => Promise<void>;

export interface LocationProvider {
  permission: DevicePermission;
  /**
   * Never prompts, rejects or hangs. Resolves with null without the permission, or when there is
   * neither a fix within a few seconds nor a recent last known position.
   */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Reports the position while the app is in the foreground. Needs the permission. */
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
  /**
   * Starts updates that continue in the background, with the system's indicator or notification.
   * Rejects without the permission or from the background. Calling it again is harmless.
   */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  setTrackingHandler(handler: TrackingHandler): void;
}
