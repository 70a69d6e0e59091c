const PHOTO_MAX_EDGE_PX = 2000;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface PhotoProcessor {
  /**
   * Re-encodes a captured or picked image as a JPEG of at most `PHOTO_MAX_EDGE_PX` on its long edge
   * and puts it in the `FileStorage` as `name`. The temporary file at `sourceUri` is removed.
   * Concurrent calls run one at a time.
   */
  storeAsJpeg(sourceUri: string, name: string): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size at which an image is stored. A small image is never enlarged. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
