import { createFakeFileStorage, type FakeFileStorage } from '../standIns/fakeFileStorage';

function getCacheKey(name: string): string {
  return `/files?${new URLSearchParams({ name })}`;
}

/** Keeps files in memory, with a copy in the browser's Cache Storage that survives a reload. */
export async function createBrowserFileStorage(): Promise<FakeFileStorage> {
  const memoryFiles = createFakeFileStorage();
  const objectUrlsByName = new Map<string, string>();
  const cache = await caches.open('files');

  for (const request of await cache.keys()) {
    const name = new URL(request.url).searchParams.get('name');
    const response = await cache.match(request);
    if (name !== null && response !== undefined) {
      await memoryFiles.writeBytes(name, new Uint8Array(await response.arrayBuffer()));
    }
  }

  async function writeBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await cache.put(getCacheKey(name), new Response(bytes));
    await memoryFiles.writeBytes(name, bytes);
    objectUrlsByName.delete(name);
  }

  return {
    ...memoryFiles,
    writeBytes,
    async moveFrom(sourceUri, name) {
      const response = await fetch(sourceUri);
      await writeBytes(name, new Uint8Array(await response.arrayBuffer()));
    },
    async remove(name) {
      await cache.delete(getCacheKey(name));
      await memoryFiles.remove(name);
    },
    getUri(name) {
      if (!memoryFiles.exists(name)) {
        return memoryFiles.getUri(name);
      }
      const objectUrl =
        objectUrlsByName.get(name) ?? URL.createObjectURL(memoryFiles.createUploadPart(name));
      objectUrlsByName.set(name, objectUrl);
      return objectUrl;
    },
  };
}
