import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { createFakeFileStorage } from '../../../../dev/standIns/fakeFileStorage';
import { createNativePhotoProcessor } from '../../../../services/device/native/nativePhotoProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

function mockNextImage(size = { width: 4000, height: 3000 }) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValueOnce(context as unknown as ImageManipulatorContext);
  return { context, image };
}

function storePhotos(...names: string[]) {
  const files = createFakeFileStorage();
  const processor = createNativePhotoProcessor(files);
  return Promise.allSettled(
    names.map((name) => processor.storeAsJpeg('file:///source.heic', name)),
  ).then(() => files);
}

test.each([
  ['landscape', { width: 4000, height: 3000 }, { width: 2000, height: 1500 }],
  ['portrait', { width: 3024, height: 4032 }, { width: 1500, height: 2000 }],
  ['small', { width: 800, height: 600 }, { width: 800, height: 600 }],
])('a %s photo of %j is stored at %j', async (_shape, size, expectedSize) => {
  const { context } = mockNextImage(size);

  await storePhotos('a.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a photo is encoded as a compressed JPEG', async () => {
  const { image } = mockNextImage();

  await storePhotos('a.jpg');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('the full-size original of a stored photo is removed', async () => {
  mockDeleteFile.mockClear();
  mockNextImage();

  await storePhotos('a.jpg');

  expect(mockDeleteFile.mock.calls).toEqual([['file:///source.heic']]);
});

test('a photo is released before the next one is decoded', async () => {
  const first = mockNextImage();
  const second = mockNextImage();

  await storePhotos('a.jpg', 'b.jpg');

  expect(first.context.release.mock.invocationCallOrder[0]).toBeLessThan(
    second.context.renderAsync.mock.invocationCallOrder[0]!,
  );
});

test('an unreadable photo does not stop the next one', async () => {
  mockNextImage().context.renderAsync.mockRejectedValue(new Error('Corrupt image'));
  mockNextImage();

  const files = await storePhotos('a.jpg', 'b.jpg');

  expect(files.listNames()).toEqual(['b.jpg']);
});
