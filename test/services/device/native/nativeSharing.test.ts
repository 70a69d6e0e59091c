import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFakeFileStorage } from '../../../../dev/standIns/fakeFileStorage';
import { createNativeSharing } from '../../../../services/device/native/nativeSharing';
import {
  nativeClipboard,
  nativeHaptics,
  nativeSystemApps,
} from '../../../../services/device/native/nativeSystem';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking');
jest.mock('expo-sharing');

function createSharing(platform = Platform.OS) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeSharing(createFakeFileStorage());
}

beforeEach(() => jest.clearAllMocks());

test('a shared file carries its type', async () => {
  await createSharing().shareFile('tickets.csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/tickets.csv', {
    mimeType: 'text/csv',
  });
});

test('iOS opens a PDF in the share sheet', async () => {
  await createSharing('ios').openPdf('permit.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/permit.pdf', {
    mimeType: 'application/pdf',
  });
});

test('Android opens a PDF in a viewer that is granted read access', async () => {
  await createSharing('android').openPdf('permit.pdf');

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.VIEW',
    expect.objectContaining({ type: 'application/pdf', flags: 1 }),
  );
});

test('Android without a PDF viewer falls back to the share sheet', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await createSharing('android').openPdf('permit.pdf');

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a phone number is dialed without its punctuation', async () => {
  await nativeSystemApps.callPhone('+1 (432) 555-0111');

  expect(openURL).toHaveBeenCalledWith('tel:+14325550111');
});

test('text is copied to the clipboard', async () => {
  await nativeClipboard.copyText('K7M2QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('a success haptic is the system success feedback', () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  nativeHaptics.play('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
