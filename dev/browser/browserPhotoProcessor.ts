import type { FileStorage } from '../../services/device/fileStorage';
import { getStoredPhotoSize, type PhotoProcessor } from '../../services/device/photoProcessor';
import { drawJpeg } from './canvas';

export function createBrowserPhotoProcessor(files: FileStorage): PhotoProcessor {
  return {
    async storeAsJpeg(sourceUri, name) {
      const response = await fetch(sourceUri);
      const image = await createImageBitmap(await response.blob());
      const size = getStoredPhotoSize(image);
      const jpegUri = drawJpeg(size, (context) =>
        context.drawImage(image, 0, 0, size.width, size.height),
      );
      image.close();
      await files.moveFrom(jpegUri, name);
    },
  };
}
