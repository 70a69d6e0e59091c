import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { createNativeMap } from '../../../../services/device/native/nativeMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
] as const)(
  '%s with hasAndroidMapsKey=%s gives isAvailable=%s',
  (platform, hasAndroidMapsKey, isAvailable) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Constants.expoConfig!.extra = { hasAndroidMapsKey };

    expect(createNativeMap().isAvailable).toBe(isAvailable);
  },
);

test('a marker is placed at its coordinates', async () => {
  const map = createNativeMap();
  const position = { lat: 31.7, lng: -103.6 };
  const marker = { id: '1', position, accessibilityLabel: 'Accident', content: <View /> };

  await render(
    <map.View region={{ ...position, latSpan: 1, lngSpan: 1 }} markers={[marker]} isDark />,
  );

  expect(screen.getByLabelText('Accident')).toHaveProp('coordinate', {
    latitude: 31.7,
    longitude: -103.6,
  });
});
