import { PHOTO_JPEG_QUALITY, type ImageSize } from '../../services/device/photoProcessor';

/** Returns the data URI of a JPEG that `draw` paints. */
export function drawJpeg(
  size: ImageSize,
  draw: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`No 2D context for width=${size.width} height=${size.height}`);
  }
  draw(context);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}
