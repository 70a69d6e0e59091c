/**
 * Files in one directory that the system never purges. Persist a file's name, never its URI: the
 * directory's path changes with app updates. A name has an extension and no `/`.
 */
export interface FileStorage {
  /** Moves a temporary file into the storage, replacing any file of that name. */
  moveFrom(sourceUri: string, name: string): Promise<void>;
  /** Replaces any file of that name. An interrupted write leaves no partial file. */
  writeBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  exists(name: string): boolean;
  listNames(): string[];
  /** Does nothing for a missing file. */
  remove(name: string): Promise<void>;
  /** A URI that an image component can display during this launch. */
  getUri(name: string): string;
  /** A value for `FormData.append` whose file name is `name`. */
  createUploadPart(name: string): Blob;
}
