/** `denied` can only be changed in the system Settings; `undetermined` can still be requested. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface DevicePermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt unless the user has already decided. A refusal gives `denied`. */
  request(): Promise<PermissionStatus>;
}
