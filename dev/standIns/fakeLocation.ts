import { createStore } from 'zustand/vanilla';

import type { LocationProvider, TrackingHandler } from '../../services/device/location';
import type { Coordinates } from '../../utils/coordinates';
import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';

/** On Highway 302, between Mentone and Kermit. */
export const DEFAULT_POSITION: Coordinates = { lat: 31.7815, lng: -103.346 };

export interface FakeLocationOptions extends FakePermissionOptions {
  /** Null is a phone without a fix. */
  position?: Coordinates | null;
}

export interface FakeLocation extends LocationProvider {
  permission: FakePermission;
  /** Resolves once the tracking handler, if tracking is on, has finished. */
  setPosition(position: Coordinates | null): Promise<void>;
  isTracking(): boolean;
}

export function createFakeLocation(options: FakeLocationOptions = {}): FakeLocation {
  const permission = createFakePermission(options);
  const { position: initialPosition = DEFAULT_POSITION } = options;
  const position = createStore(() => initialPosition);
  let isTracking = false;
  let trackingHandler: TrackingHandler | undefined;

  async function isGranted(): Promise<boolean> {
    return (await permission.getStatus()) === 'granted';
  }

  return {
    permission,
    getCurrentPosition: async () => ((await isGranted()) ? position.getState() : null),
    watchPosition(listener) {
      function reportFix(fix: Coordinates | null): void {
        if (fix !== null) {
          listener(fix);
        }
      }
      reportFix(position.getState());
      return position.subscribe(reportFix);
    },
    async startTracking() {
      if (!(await isGranted())) {
        throw new Error('startTracking was called without the location permission');
      }
      isTracking = true;
    },
    async stopTracking() {
      isTracking = false;
    },
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    async setPosition(nextPosition) {
      position.setState(nextPosition);
      if (nextPosition !== null && isTracking) {
        await trackingHandler?.(nextPosition);
      }
    },
    isTracking: () => isTracking,
  };
}
