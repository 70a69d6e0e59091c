import type { ComponentType, Ref } from 'react';

import type { DevicePermission } from './permission';

export type CameraFacing = 'back' | 'front';

export interface CameraHandle {
  /** Resolves with a temporary URI to pass to `PhotoProcessor.storeAsJpeg`. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  /** Ignored by a camera that has no flash. */
  isFlashOn: boolean;
  /** False releases the camera. Tie it to screen focus and the app being in the foreground. */
  isActive: boolean;
  /** Called when photos can be captured, and again after `facing` changes. */
  onReady(capabilities: { hasFlash: boolean }): void;
  /** Called when there is no such camera or it stops working. */
  onError(error: Error): void;
}

export interface Camera {
  permission: DevicePermission;
  /** Fills its parent, absolutely positioned. Mount it only once the permission is granted. */
  Preview: ComponentType<CameraPreviewProps>;
}
