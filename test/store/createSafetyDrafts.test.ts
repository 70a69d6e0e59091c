import { createFakeDevice } from '../../dev/standIns/createFakeDevice';
import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createQueue } from '../../services/queue/createQueue';
import { createSafetyDrafts } from '../../store/createSafetyDrafts';
import type { Coordinates } from '../../utils/coordinates';
import { NEAR_MISS_ANSWERS } from '../support/safetyReports';

const LIBRARY_PHOTO = { uri: 'data:image/jpeg;base64,/9j/2Q==', position: null, takenAt: null };

function launchDrafts(device = createFakeDevice(), ownerId = 'driver-1') {
  const getOwnerId = () => ownerId;
  const queue = createQueue({
    ...device,
    getOwnerId,
    canSend: () => false,
    onItemSent: jest.fn(),
    onItemRejected: jest.fn(),
  });
  return { device, queue, drafts: createSafetyDrafts({ device, queue, getOwnerId }) };
}

async function launchWithDraft() {
  const app = launchDrafts();
  app.drafts.saveAnswers('near_miss', NEAR_MISS_ANSWERS, null);
  await app.drafts.addLibraryPhotos('near_miss', [LIBRARY_PHOTO]);
  return app;
}

function failStorageWrite(): never {
  throw new Error('Storage is full');
}

test('a draft survives a restart', async () => {
  const { device } = await launchWithDraft();

  const draft = launchDrafts(device).drafts.find('near_miss');

  expect(draft).toMatchObject({ answers: NEAR_MISS_ANSWERS, photos: [expect.anything()] });
});

test('another user neither sees nor overwrites a draft', async () => {
  const { device } = await launchWithDraft();
  const otherDrafts = launchDrafts(device, 'driver-2').drafts;

  expect(otherDrafts.find('near_miss')).toBeUndefined();
  otherDrafts.saveAnswers('near_miss', {}, null);
  expect(launchDrafts(device).drafts.find('near_miss')?.answers).toEqual(NEAR_MISS_ANSWERS);
});

test('starting another category keeps the draft', async () => {
  const { drafts } = await launchWithDraft();

  drafts.saveAnswers('incident', { incident_type: 'crash' }, null);

  expect(drafts.find('near_miss')?.answers).toEqual(NEAR_MISS_ANSWERS);
});

test('a library photo never gets the position of the phone', async () => {
  const { drafts } = launchDrafts();
  const position = { lat: 32.1, lng: -103.2 };

  await drafts.addLibraryPhotos('defect', [LIBRARY_PHOTO]);
  await drafts.addLibraryPhotos('defect', [{ ...LIBRARY_PHOTO, position }]);

  expect(drafts.find('defect')?.photos).toMatchObject([{ lat: null, lng: null }, position]);
});

test('submit waits for the position of the last captured photo', async () => {
  let resolvePosition!: (position: Coordinates) => void;
  const getCurrentPosition = () =>
    new Promise<Coordinates>((resolve) => (resolvePosition = resolve));
  const { drafts, queue } = launchDrafts(
    createFakeDevice({ location: { ...createFakeLocation(), getCurrentPosition } }),
  );
  drafts.addCapturedPhoto('defect', 'photo-1');

  const submission = drafts.submit('defect');
  setTimeout(() => resolvePosition({ lat: 31.9, lng: -103.1 }));
  await submission;

  expect(queue.getItems()).toMatchObject([{ photos: [{ lat: 31.9, lng: -103.1 }] }]);
});

test('a picker that ignores its limit adds ten photos and leaves no other file', async () => {
  const { device, drafts } = launchDrafts();

  await expect(drafts.addLibraryPhotos('defect', Array(11).fill(LIBRARY_PHOTO))).rejects.toThrow();

  expect(drafts.find('defect')?.photos).toHaveLength(10);
  expect(device.files.listNames()).toHaveLength(10);
});

test('discarding deletes the photo files', async () => {
  const { device, drafts } = await launchWithDraft();

  await drafts.discard('near_miss');

  expect(device.files.listNames()).toEqual([]);
});

test('submitting twice queues one report', async () => {
  const { drafts, queue } = await launchWithDraft();

  await Promise.all([drafts.submit('near_miss'), drafts.submit('near_miss')]);

  expect(queue.getItems()).toHaveLength(1);
});

test('the draft is kept when the queue cannot store the report', async () => {
  const { device, drafts } = await launchWithDraft();
  jest.spyOn(device.storage, 'setString').mockImplementation(failStorageWrite);

  await expect(drafts.submit('near_miss')).rejects.toThrow('Storage is full');

  expect(drafts.find('near_miss')?.answers).toEqual(NEAR_MISS_ANSWERS);
});

test('a draft left by a kill during submit cannot delete the queued photos', async () => {
  const { device, drafts } = await launchWithDraft();
  const storedDrafts = device.storage.getString('safety.drafts')!;
  await drafts.submit('near_miss');
  device.storage.setString('safety.drafts', storedDrafts);

  await launchDrafts(device).drafts.discard('near_miss');

  expect(device.files.listNames()).toHaveLength(1);
});
