import type { PickedDocument, PickedPhoto, Pickers } from '../../services/device/pickers';

export interface FakePickersOptions {
  /** What the user picks. Without one, the user cancels. */
  document?: PickedDocument;
  photos?: PickedPhoto[];
}

export function createPickedDocument(file: File): PickedDocument {
  return { name: file.name, sizeBytes: file.size, uploadPart: file };
}

export function createFakePickers({ document, photos = [] }: FakePickersOptions = {}): Pickers {
  return {
    pickDocument: async () => document ?? null,
    pickPhotos: async (maxCount) => photos.slice(0, maxCount),
  };
}
