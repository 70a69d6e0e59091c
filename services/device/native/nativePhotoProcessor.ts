import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { createSerialRunner } from '../../../utils/serialRunner';
import type { FileStorage } from '../fileStorage';
import { getStoredPhotoSize, PHOTO_JPEG_QUALITY, type PhotoProcessor } from '../photoProcessor';

async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

/** Returns the URI of a new file in the cache directory. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    context.resize(await withRenderedImage(context, getStoredPhotoSize));
    const { uri } = await withRenderedImage(context, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
    );
    return uri;
  } finally {
    context.release();
  }
}

function removeOriginal(sourceUri: string): void {
  try {
    new File(sourceUri).delete();
  } catch {
    // The photo is stored, and the system purges temporary files when space runs low.
  }
}

export function createNativePhotoProcessor(files: FileStorage): PhotoProcessor {
  // A decoded 12 MP photo takes 48 MB, so several at once can exhaust memory.
  const runSerially = createSerialRunner();
  return {
    storeAsJpeg: (sourceUri, name) =>
      runSerially(async () => {
        await files.moveFrom(await encodeJpeg(sourceUri), name);
        removeOriginal(sourceUri);
      }),
  };
}
