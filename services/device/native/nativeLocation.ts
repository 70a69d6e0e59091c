import * as Location from 'expo-location';

import type { Coordinates } from '../../../utils/coordinates';
import type { LocationProvider, TrackingHandler } from '../location';
import { createExpoPermission } from './expoPermission';

export const TRACKING_TASK_NAME = 'position-tracking';

const FIX_TIMEOUT_MS = 5_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;
const TRACKING_INTERVAL_MS = 30_000;
const WATCH_DISTANCE_METERS = 50;

// Tracking that starts in the foreground needs only the "while using the app" permission, as long
// as the iOS indicator or the Android notification is showing.
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: TRACKING_INTERVAL_MS,
  deferredUpdatesInterval: TRACKING_INTERVAL_MS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position with dispatch',
    notificationBody: 'Sharing stops when the waybill is signed.',
  },
};

export interface NativeLocation extends LocationProvider {
  /** The body of the task named `TRACKING_TASK_NAME`. */
  handleTrackedLocations(locations: Location.LocationObject[]): Promise<void>;
}

function getRecentPosition(
  location: Location.LocationObject | null | undefined,
): Coordinates | null {
  if (!location || Date.now() - location.timestamp > MAX_POSITION_AGE_MS) {
    return null;
  }
  return { lat: location.coords.latitude, lng: location.coords.longitude };
}

/** The library's request has no timeout of its own, and rejects while location is switched off. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createNativeLocation(): NativeLocation {
  const permission = createExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  );
  let trackingHandler: TrackingHandler | undefined;
  let lastTrackedAt = 0;

  return {
    permission,
    async getCurrentPosition() {
      if ((await permission.getStatus()) !== 'granted') {
        return null;
      }
      return getRecentPosition(
        (await requestFix()) ?? (await Location.getLastKnownPositionAsync().catch(() => null)),
      );
    },
    watchPosition(listener) {
      const pendingSubscription = Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, distanceInterval: WATCH_DISTANCE_METERS },
        (location) => {
          const position = getRecentPosition(location);
          if (position !== null) {
            listener(position);
          }
        },
      ).catch(() => null); // With location switched off, the listener is never called.
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    // Started even when registered: Android keeps the task after it has ended the service.
    startTracking: () => Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS),
    async stopTracking() {
      if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
      }
    },
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    async handleTrackedLocations(locations) {
      const position = getRecentPosition(locations.at(-1));
      // In the foreground, iOS ignores the intervals and reports every second.
      const isDue = Math.abs(Date.now() - lastTrackedAt) >= TRACKING_INTERVAL_MS / 2;
      if (position !== null && isDue) {
        lastTrackedAt = Date.now();
        await trackingHandler?.(position);
      }
    },
  };
}
