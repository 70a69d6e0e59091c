import { Directory, File, Paths } from 'expo-file-system';

import { createNativeFileStorage } from '../../../../services/device/native/nativeFileStorage';

function createCachedFile(content: string): string {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write(content);
  return file.uri;
}

afterEach(() => new Directory(Paths.document, 'files').delete());

test('a moved file is in the document directory', async () => {
  await createNativeFileStorage().moveFrom(createCachedFile('photo'), 'a.jpg');

  expect(new File(Paths.document, 'files', 'a.jpg').textSync()).toBe('photo');
});

test('files are listed by relative name after a restart', async () => {
  await createNativeFileStorage().moveFrom(createCachedFile('photo'), 'a.jpg');

  expect(createNativeFileStorage().listNames()).toEqual(['a.jpg']);
});

test('written bytes replace the earlier file', async () => {
  const files = createNativeFileStorage();
  await files.writeBytes('permit.pdf', Uint8Array.of(1, 2, 3));

  await files.writeBytes('permit.pdf', Uint8Array.of(4));

  expect([...new File(files.getUri('permit.pdf')).bytesSync()]).toEqual([4]);
});

test('a file can be removed twice', async () => {
  const files = createNativeFileStorage();
  await files.writeBytes('a.jpg', Uint8Array.of(1));

  await files.remove('a.jpg');
  await files.remove('a.jpg');

  expect(files.exists('a.jpg')).toBe(false);
});

test('an upload part has a URI, a name and a type', () => {
  const files = createNativeFileStorage();

  expect(files.createUploadPart('a.jpg')).toEqual({
    uri: files.getUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
