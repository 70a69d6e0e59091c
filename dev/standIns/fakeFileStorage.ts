import type { FileStorage } from '../../services/device/fileStorage';
import { getMimeType } from '../../services/device/mimeTypes';

export interface FakeFileStorage extends FileStorage {
  readBytes(name: string): Uint8Array<ArrayBuffer>;
}

/** Keeps files in memory. A moved file's content is the text of its source URI. */
export function createFakeFileStorage(): FakeFileStorage {
  const contentsByName = new Map<string, Uint8Array<ArrayBuffer>>();

  function readBytes(name: string): Uint8Array<ArrayBuffer> {
    const bytes = contentsByName.get(name);
    if (bytes === undefined) {
      throw new Error(`No stored file has name=${name}`);
    }
    return bytes;
  }

  async function writeBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    contentsByName.set(name, bytes);
  }

  return {
    readBytes,
    writeBytes,
    moveFrom: (sourceUri, name) => writeBytes(name, new TextEncoder().encode(sourceUri)),
    exists: (name) => contentsByName.has(name),
    listNames: () => [...contentsByName.keys()],
    async remove(name) {
      contentsByName.delete(name);
    },
    getUri: (name) => `file:///documents/${name}`,
    createUploadPart: (name) => new File([readBytes(name)], name, { type: getMimeType(name) }),
  };
}
