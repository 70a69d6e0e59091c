import type { Coordinates } from '../../utils/coordinates';

/** `spreadsheet` is CSV or XLSX. */
export type DocumentKind = 'pdf' | 'spreadsheet';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** A value for `FormData.append`, usable more than once. */
  uploadPart: Blob;
}

export interface PickedPhoto {
  /** A temporary URI to pass to `PhotoProcessor.storeAsJpeg`. */
  uri: string;
  /** From the photo's own metadata, never the phone's current position. */
  position: Coordinates | null;
  /** ISO 8601, from the photo's own metadata. */
  takenAt: string | null;
}

export interface Pickers {
  /** Resolves with null when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
  /** Resolves with at most `maxCount` photos, and none when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}
