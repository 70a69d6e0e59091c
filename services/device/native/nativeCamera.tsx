import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, CameraFacing, CameraPreviewProps } from '../camera';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

function NativeCameraPreview({
  ref,
  facing,
  isFlashOn,
  isActive,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraDevice = useCameraDevice(facing);
  const hasFlash = cameraDevice?.hasFlash ?? false;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  // A flip configures the running session again without starting it again.
  const [configuredFacing, setConfiguredFacing] = useState<CameraFacing | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const isReady = isRunning && configuredFacing === facing;
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) {
      reportReady({ hasFlash });
    }
  }, [isReady, hasFlash]);

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<string> {
      const flashMode = isFlashOn && hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      // Given a position that has no camera, the library calls `onError`.
      device={cameraDevice ?? facing}
      outputs={[photoOutput]}
      isActive={isActive}
      // A mirrored photo of a waybill is unreadable.
      mirrorMode="off"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onConfigured={() => setConfiguredFacing(facing)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  permission: {
    getStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    request: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  },
  Preview: NativeCameraPreview,
};
