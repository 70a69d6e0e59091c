import { getMimeType } from '../mimeTypes';

/**
 * React Native's `FormData` streams a file from a `{ uri, name, type }` object, where the DOM types
 * expect a `Blob`. Android fails the request when `type` is absent.
 */
export function createNativeUploadPart(uri: string, name: string): Blob {
  return { uri, name, type: getMimeType(name) } as unknown as Blob;
}
