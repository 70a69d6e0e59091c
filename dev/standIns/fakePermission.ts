import type { DevicePermission, PermissionStatus } from '../../services/device/permission';

export interface FakePermissionOptions {
  permission?: PermissionStatus;
  /** What the user answers when an undetermined permission is requested. */
  promptAnswer?: 'granted' | 'denied';
}

export interface FakePermission extends DevicePermission {
  setStatus(status: PermissionStatus): void;
}

export function createFakePermission({
  permission = 'granted',
  promptAnswer = 'granted',
}: FakePermissionOptions = {}): FakePermission {
  let status = permission;
  return {
    getStatus: async () => status,
    async request() {
      if (status === 'undetermined') {
        status = promptAnswer;
      }
      return status;
    },
    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
