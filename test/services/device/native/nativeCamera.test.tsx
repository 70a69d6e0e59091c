import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraViewProps } from 'react-native-vision-camera';

import type { CameraFacing, CameraHandle } from '../../../../services/device/camera';
import { nativeCamera } from '../../../../services/device/native/nativeCamera';

const mockRenderCamera = jest.fn((_props: CameraViewProps) => null);
const mockCapturePhotoToFile = jest.fn(async () => ({ filePath: '/cache/capture.jpg' }));

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockRenderCamera(props),
  useCameraDevice: (position: string) => ({ position, hasFlash: position === 'back' }),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  VisionCamera: { cameraPermissionStatus: 'restricted' },
}));

async function renderPreview(facing: CameraFacing) {
  const props = {
    ref: createRef<CameraHandle>(),
    facing,
    isFlashOn: true,
    isActive: true,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  return { props, view: await render(<nativeCamera.Preview {...props} />) };
}

async function emitCameraEvent(name: 'onConfigured' | 'onStarted') {
  await act(() => mockRenderCamera.mock.lastCall?.[0][name]?.());
}

test('a captured photo is returned as a file URI', async () => {
  const { props } = await renderPreview('back');

  expect(await props.ref.current?.capturePhoto()).toBe('file:///cache/capture.jpg');
});

test.each([
  ['back', 'on'],
  ['front', 'off'],
] as const)(
  'with the flash on, the %s camera captures with flashMode=%s',
  async (facing, flashMode) => {
    const { props } = await renderPreview(facing);

    await props.ref.current?.capturePhoto();

    expect(mockCapturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {});
  },
);

test('a configured camera is not ready until it has started', async () => {
  const { props } = await renderPreview('back');

  await emitCameraEvent('onConfigured');

  expect(props.onReady).not.toHaveBeenCalled();
});

test('a flipped camera reports its own flash', async () => {
  const { props, view } = await renderPreview('back');
  await emitCameraEvent('onConfigured');
  await emitCameraEvent('onStarted');

  await view.rerender(<nativeCamera.Preview {...props} facing="front" />);
  await emitCameraEvent('onConfigured');

  expect(props.onReady.mock.calls).toEqual([[{ hasFlash: true }], [{ hasFlash: false }]]);
});

test('a camera restricted by device management counts as denied', async () => {
  expect(await nativeCamera.permission.getStatus()).toBe('denied');
});
