import type { LocationProvider, TrackingHandler } from '../../services/device/location';
import type { Coordinates } from '../../utils/coordinates';
import { createEmitter } from '../../utils/emitter';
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
  const movements = createEmitter<Coordinates>();
  let { position = DEFAULT_POSITION } = options;
  let isTracking = false;
  let trackingHandler: TrackingHandler | undefined;

  async function isGranted(): Promise<boolean> {
    return (await permission.getStatus()) === 'granted';
  }

  return {
    permission,
    getCurrentPosition: async () => ((await isGranted()) ? position : null),
    watchPosition(listener) {
      if (position !== null) {
        listener(position);
      }
      return movements.subscribe(listener);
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
      position = nextPosition;
      if (nextPosition === null) {
        return;
      }
      movements.emit(nextPosition);
      if (isTracking) {
        await trackingHandler?.(nextPosition);
      }
    },
    isTracking: () => isTracking,
  };
}
