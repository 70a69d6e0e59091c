import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../../services/device/camera';
import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';

export interface FakeCameraOptions extends FakePermissionOptions {
  /** Returns the image that the camera points at next. */
  createPhotoUri?(): string;
}

export interface FakeCamera extends Camera {
  permission: FakePermission;
}

/** As on most phones, only the back camera has a flash. */
export function createFakeCamera(options: FakeCameraOptions = {}): FakeCamera {
  let photoCount = 0;
  const createPhotoUri =
    options.createPhotoUri ?? ((): string => `file:///cache/capture-${++photoCount}.jpg`);

  function Preview({ ref, facing, isActive, onReady }: CameraPreviewProps): ReactElement {
    const [photoUri, setPhotoUri] = useState(createPhotoUri);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      if (isActive) {
        reportReady({ hasFlash: facing === 'back' });
      }
    }, [facing, isActive]);

    useImperativeHandle(ref, () => ({
      async capturePhoto(): Promise<string> {
        if (!isActive) {
          throw new Error('capturePhoto was called with isActive=false');
        }
        setPhotoUri(createPhotoUri());
        return photoUri;
      },
    }));

    return (
      <Image
        accessibilityLabel={`${facing} camera preview`}
        source={{ uri: photoUri }}
        style={[StyleSheet.absoluteFill, facing === 'front' && styles.mirrored]}
      />
    );
  }

  return { permission: createFakePermission(options), Preview };
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
