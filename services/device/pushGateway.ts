import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** The id of the Inbox notification. */
  id: string;
  title: string;
  body: string;
  deepLink: string;
}

export interface PushGateway {
  /** Prepares the phone to show notifications, prompting unless the user has already decided. */
  register(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Calls the `onReceive` handlers, and shows a local notification where that is permitted. */
  show(message: PushMessage): Promise<void>;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /**
   * A tap made while there is no handler, such as the one that launched the app, is kept and
   * delivered once to the next handler. Subscribe only when the app is unlocked and can navigate.
   */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
  /** Removes this app's notifications from the screen, so that the next user does not see them. */
  dismissAll(): Promise<void>;
}
