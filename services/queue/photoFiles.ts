import { v4 as createUuid } from 'uuid';

import type { FileStorage } from '../device/fileStorage';
import type { PhotoProcessor } from '../device/photoProcessor';
import type { QueuedPhoto } from './queueItem';

/** The server identifies an uploaded photo by this name. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Moves a captured or picked image into durable storage, and resolves with its new photo id. */
export async function storePhoto(processor: PhotoProcessor, sourceUri: string): Promise<string> {
  const photoId = createUuid();
  await processor.storeAsJpeg(sourceUri, getPhotoFileName(photoId));
  return photoId;
}

/** Returns an image source, or undefined when the phone no longer has the file. */
export function getPhotoSource(files: FileStorage, photoId: string): { uri: string } | undefined {
  const fileName = getPhotoFileName(photoId);
  return files.exists(fileName) ? { uri: files.getUri(fileName) } : undefined;
}

/** Never rejects: a file that cannot be removed only wastes space. */
export async function removePhotoFiles(
  files: FileStorage,
  photos: readonly QueuedPhoto[],
): Promise<void> {
  await Promise.allSettled(photos.map((photo) => files.remove(getPhotoFileName(photo.id))));
}
