import type { AuthenticationResult } from '../../services/device/biometrics';
import type { PermissionStatus } from '../../services/device/permission';
import type { PushMessage } from '../../services/device/pushGateway';
import type { Coordinates } from '../../utils/coordinates';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  isInBackground: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** Null is a phone without a fix. */
  position: Coordinates | null;
  /** The result of every prompt. `unavailable` is a phone with nothing enrolled. */
  biometricResult: AuthenticationResult;
}

export interface Credentials {
  email: string;
  password: string;
}

/** What the simulator's panel and Playwright can do to the phone from outside the app. */
export interface DeviceControls {
  updateSettings(changes: Partial<DeviceSettings>): void;
  signIn(credentials: Credentials): Promise<void>;
  listNotifications(): PushMessage[];
  tapNotification(message: PushMessage): void;
  launchFromNotification(message: PushMessage): void;
}

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}
