import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import type { FileStorage } from '../fileStorage';
import { createNativeUploadPart } from './uploadPart';

export function createNativeFileStorage(): FileStorage {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });

  function getFile(name: string): File {
    return new File(directory, name);
  }

  function moveFrom(sourceUri: string, name: string): Promise<void> {
    return new File(sourceUri).move(getFile(name), { overwrite: true });
  }

  return {
    moveFrom,
    async writeBytes(name, bytes) {
      const temporaryFile = new File(Paths.cache, createUuid());
      temporaryFile.create();
      temporaryFile.write(bytes);
      await moveFrom(temporaryFile.uri, name);
    },
    exists: (name) => getFile(name).exists,
    listNames: () => directory.list().map((file) => file.name),
    async remove(name) {
      const file = getFile(name);
      if (file.exists) {
        file.delete();
      }
    },
    getUri: (name) => getFile(name).uri,
    createUploadPart: (name) => createNativeUploadPart(getFile(name).uri, name),
  };
}
