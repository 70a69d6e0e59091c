import { Directory, File as DeviceFile, Paths } from 'expo-file-system';

import { createNativeFileStorage } from '../../../services/device/native/nativeFileStorage';
import { getPhotoFileName } from '../../../services/queue/photoFiles';
import {
  createQueueTestApp,
  FIRST_JOB,
  relaunchApp,
  setOnline,
  type QueueTestApp,
} from '../../support/queue';

/** The phone's file storage, with upload parts read from their URI as its network stack does. */
function createFileStorage() {
  const files = createNativeFileStorage();
  const createUploadPart = (name: string) =>
    new File([new DeviceFile(files.getUri(name)).textSync()], name);
  return { ...files, createUploadPart };
}

async function createAppWithQueuedPhoto() {
  const app = await createQueueTestApp({ isOnline: false });
  const capturedFile = new DeviceFile(Paths.cache, 'capture.jpg');
  capturedFile.write('page 1');
  await createFileStorage().moveFrom(capturedFile.uri, getPhotoFileName('photo-1'));
  app.services.queue.enqueue({ kind: 'waybill', job: FIRST_JOB, photos: [{ id: 'photo-1' }] });
  return app;
}

async function relaunchOnline(app: QueueTestApp) {
  Object.assign(app.device.files, createFileStorage());
  await setOnline(await relaunchApp(app), true);
}

afterEach(() => jest.restoreAllMocks());

it('sends a queued photo after the system has emptied the cache directory', async () => {
  const app = await createAppWithQueuedPhoto();
  Paths.cache.list().forEach((entry) => entry.delete());

  await relaunchOnline(app);

  expect(app.server.records[0]?.photos).toEqual({ 'photo-1': 'page 1' });
});

it('sends a queued photo after an app update has moved the document directory', async () => {
  const app = await createAppWithQueuedPhoto();
  const newDocumentDirectory = new Directory(Paths.document, 'updated-container');
  const newFilesDirectory = new Directory(newDocumentDirectory, 'files');
  newFilesDirectory.create({ intermediates: true });
  await new DeviceFile(Paths.document, 'files', 'photo-1.jpg').move(newFilesDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);

  await relaunchOnline(app);

  expect(app.server.records[0]?.photos).toEqual({ 'photo-1': 'page 1' });
});
