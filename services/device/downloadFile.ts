import type { RequestOptions } from '../api/sendRequest';
import type { FileStorage } from './fileStorage';

/**
 * Stores the body of an API response as `name`. A failed request rejects with its `ApiError` and
 * leaves any earlier file of that name in place.
 *
 * @example downloadFile(files, 'permit.pdf', (options) => getMedia(key, options))
 */
export async function downloadFile(
  files: FileStorage,
  name: string,
  requestFile: (options: RequestOptions) => Promise<unknown>,
): Promise<void> {
  const body = (await requestFile({ responseType: 'arraybuffer' })) as ArrayBuffer;
  await files.writeBytes(name, new Uint8Array(body));
}
