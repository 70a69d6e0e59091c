import * as ExpoLocation from 'expo-location';

import {
  createNativeLocation,
  TRACKING_TASK_NAME,
} from '../../../../services/device/native/nativeLocation';

jest.mock('expo-location');
jest.useFakeTimers();

const library = jest.mocked(ExpoLocation);
const POSITION = { lat: 31.7, lng: -103.6 };

function createLocation({ ageMinutes = 0, lat = POSITION.lat } = {}) {
  return {
    coords: { latitude: lat, longitude: POSITION.lng },
    timestamp: Date.now() - ageMinutes * 60_000,
  } as ExpoLocation.LocationObject;
}

function mockPermission(response: { granted: boolean; canAskAgain?: boolean }) {
  library.getForegroundPermissionsAsync.mockResolvedValue(
    response as ExpoLocation.LocationPermissionResponse,
  );
}

async function getPositionWithoutFix(lastKnownLocation: ExpoLocation.LocationObject) {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  library.getLastKnownPositionAsync.mockResolvedValue(lastKnownLocation);
  const pendingPosition = createNativeLocation().getCurrentPosition();
  await jest.advanceTimersByTimeAsync(5_000);
  return pendingPosition;
}

function createTrackedLocation() {
  const location = createNativeLocation();
  const handler = jest.fn();
  location.setTrackingHandler(handler);
  return { location, handler };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission({ granted: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedStatus) => {
  mockPermission(response);

  expect(await createNativeLocation().permission.getStatus()).toBe(expectedStatus);
});

test('a fix is returned as coordinates', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(createLocation());

  expect(await createNativeLocation().getCurrentPosition()).toEqual(POSITION);
});

test('a request that hangs falls back to a recent position', async () => {
  expect(await getPositionWithoutFix(createLocation({ ageMinutes: 1 }))).toEqual(POSITION);
});

test('a position that is 20 minutes old is unavailable', async () => {
  expect(await getPositionWithoutFix(createLocation({ ageMinutes: 20 }))).toBeNull();
});

test('the position is unavailable while location is switched off', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  library.getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await createNativeLocation().getCurrentPosition()).toBeNull();
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  library.watchPositionAsync.mockResolvedValue({ remove });

  const unsubscribe = createNativeLocation().watchPosition(jest.fn());
  unsubscribe();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalled();
});

test('tracking is visible to the driver', async () => {
  await createNativeLocation().startTracking();

  expect(library.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      TRACKING_TASK_NAME,
      {
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: 'Sharing your position with dispatch' },
      },
    ],
  ]);
});

test('tracking that never started is not stopped', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createNativeLocation().stopTracking();

  expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('only the newest location of a batch reaches the handler', async () => {
  const { location, handler } = createTrackedLocation();

  await location.handleTrackedLocations([createLocation({ lat: 30 }), createLocation()]);

  expect(handler.mock.calls).toEqual([[POSITION]]);
});

test('a location every second reaches the handler four times a minute', async () => {
  const { location, handler } = createTrackedLocation();

  for (let second = 0; second < 60; second++) {
    await location.handleTrackedLocations([createLocation()]);
    jest.advanceTimersByTime(1000);
  }

  expect(handler).toHaveBeenCalledTimes(4);
});
