import { ApiError } from '../api/apiError';
import type { FileStorage } from '../device/fileStorage';
import { getPhotoFileName } from './photoFiles';
import type { QueuedPhoto, UploadItem } from './queueItem';

const REFUSED_FILE_STATUSES = [413, 415, 422];

/** One photo cannot be sent: its file is missing or, with a `rejection`, the server refused it. */
export class PhotoUploadError extends Error {
  constructor(
    readonly photoId: string,
    readonly rejection?: ApiError,
  ) {
    super(`photoId=${photoId} ${rejection ? 'was refused by the server' : 'has no local file'}`);
    this.name = 'PhotoUploadError';
  }
}

/** Posts the whole record with the given subset of its files. */
type PostRecord = (photoParts: Blob[]) => Promise<{ missingPhotoIds: string[] }>;

function selectNextPhoto(item: UploadItem, files: FileStorage): QueuedPhoto | undefined {
  // Only an item that stayed in `uploading` has a current missingPhotoIds. After a failure or a
  // restart the server may hold a photo whose reply was lost, so it is asked first.
  if (item.state !== 'uploading') {
    return undefined;
  }
  const unsentPhotos = item.photos.filter((photo) => item.missingPhotoIds?.includes(photo.id));
  const nextPhoto = unsentPhotos.find((photo) => files.exists(getPhotoFileName(photo.id)));
  if (nextPhoto === undefined && unsentPhotos[0] !== undefined) {
    throw new PhotoUploadError(unsentPhotos[0].id);
  }
  return nextPhoto;
}

/**
 * Makes the next request of a waybill or safety report: first the record alone, then one missing
 * photo at a time. Resolves with the ids that the server still lacks.
 */
export async function sendNextUploadPart(
  item: UploadItem,
  files: FileStorage,
  postRecord: PostRecord,
): Promise<string[]> {
  const photo = selectNextPhoto(item, files);
  try {
    const photoParts = photo ? [files.createUploadPart(getPhotoFileName(photo.id))] : [];
    return (await postRecord(photoParts)).missingPhotoIds;
  } catch (error) {
    if (photo && error instanceof ApiError && REFUSED_FILE_STATUSES.includes(error.status ?? 0)) {
      throw new PhotoUploadError(photo.id, error);
    }
    throw error;
  }
}
