import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePickers } from '../../../../services/device/native/nativePickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

function mockPickedPhotos(...tagSets: Record<string, unknown>[]) {
  const assets = tagSets.map((exif) => ({ uri: 'file:///a.heic', width: 1, height: 1, exif }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => jest.clearAllMocks());

test('a picked document becomes an upload part with a type', async () => {
  const document = { uri: 'file:///cache/1.pdf', name: 'TX permit.PDF', size: 9, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [document] });

  expect(await nativePickers.pickDocument('pdf')).toEqual({
    name: 'TX permit.PDF',
    sizeBytes: 9,
    uploadPart: { uri: document.uri, name: 'TX permit.PDF', type: 'application/pdf' },
  });
});

test('a cancelled document picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePickers.pickDocument('spreadsheet')).toBeNull();
});

test('the photo library is not opened when no photo may be added', async () => {
  await nativePickers.pickPhotos(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('photos past the limit are dropped', async () => {
  mockPickedPhotos({}, {}, {});

  expect(await nativePickers.pickPhotos(2)).toHaveLength(2);
});

test.each([
  [
    'iOS',
    { GPSLatitude: 31.7, GPSLongitude: 103.6, GPSLongitudeRef: 'W' },
    { lat: 31.7, lng: -103.6 },
  ],
  [
    'Android',
    { GPSLatitude: 31.7, GPSLongitude: -103.6, GPSLongitudeRef: 'W' },
    { lat: 31.7, lng: -103.6 },
  ],
  ['redacted', { GPSLatitude: 0, GPSLongitude: 0 }, null],
  ['out-of-range', { GPSLatitude: 131.7, GPSLongitude: 103.6 }, null],
  ['missing', {}, null],
])('the position is read from %s GPS tags', async (_source, tags, expectedPosition) => {
  mockPickedPhotos(tags);

  expect(await nativePickers.pickPhotos(1)).toMatchObject([{ position: expectedPosition }]);
});

test.each([
  [
    { DateTimeOriginal: '2027:01:12 06:30:00', OffsetTimeOriginal: '-06:00' },
    '2027-01-12T12:30:00.000Z',
  ],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
])('the tags %j give takenAt=%s', async (tags, expectedTime) => {
  mockPickedPhotos(tags);

  expect(await nativePickers.pickPhotos(1)).toMatchObject([{ takenAt: expectedTime }]);
});
