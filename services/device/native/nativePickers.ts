import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MIME_TYPES } from '../mimeTypes';
import type { DocumentKind, Pickers } from '../pickers';
import { readPhotoMetadata } from './photoMetadata';
import { createNativeUploadPart } from './uploadPart';

const ACCEPTED_MIME_TYPES: Record<DocumentKind, string[]> = {
  pdf: [MIME_TYPES.pdf],
  // Android's document providers disagree about the type of a CSV file.
  spreadsheet: [
    MIME_TYPES.xlsx,
    MIME_TYPES.csv,
    'text/comma-separated-values',
    'application/vnd.ms-excel',
    'text/plain',
  ],
};

export const nativePickers: Pickers = {
  async pickDocument(kind) {
    const { assets } = await getDocumentAsync({ type: ACCEPTED_MIME_TYPES[kind] });
    const document = assets?.[0];
    if (document === undefined) {
      return null;
    }
    return {
      name: document.name,
      sizeBytes: document.size ?? new File(document.uri).size,
      uploadPart: createNativeUploadPart(document.uri, document.name),
    };
  },
  async pickPhotos(maxCount) {
    // The library reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) {
      return [];
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      exif: true,
    });
    // Older Android pickers ignore `selectionLimit`.
    return (assets ?? [])
      .slice(0, maxCount)
      .map(({ uri, exif }) => ({ uri, ...readPhotoMetadata(exif ?? {}) }));
  },
};
