import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_COLOR = '#0D3150';
const CAMERA_PURPOSE =
  'Winchline uses the camera to photograph waybills and anything you put in a safety report.';
const PHOTOS_PURPOSE = 'Winchline adds the photos you choose to a safety report.';
const SAVE_PHOTO_PURPOSE = 'Winchline saves a waybill or safety photo when you choose Save Image.';
const FACE_ID_PURPOSE = 'Winchline uses Face ID so you can unlock it without typing your password.';
const LOCATION_PURPOSE =
  'Winchline tags your hazard alerts and safety photos with your position, and shares it with dispatch only while you have a job in progress.';

/** Release builds block cleartext traffic, so such an app could never reach its server. */
function checkReleaseApiUrl(apiUrl: string | undefined): void {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl ?? ''}; a release build needs an https:// URL`);
  }
}

/** expo-notifications always adds the remote push entitlement. Local notifications need none. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

export default function createAppConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    checkReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  const appId = process.env.APP_ID ?? 'com.winchline.app';
  const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
  const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;

  return withoutPushEntitlement({
    name: 'Winchline',
    slug: 'winchline',
    scheme: 'winchline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      // The share sheet's Save Image action needs this text.
      infoPlist: { NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_PURPOSE },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      // A backup restored to another phone would send this phone's upload queue again.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BRAND_COLOR,
      },
      // Vision Camera has no config plugin.
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-background-task',
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PURPOSE,
          photosPermission: PHOTOS_PURPOSE,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          // The library links the motion API, and App Store Connect requires a text for that alone.
          motionUsagePermission: 'Winchline does not read your motion or fitness activity.',
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
  });
}
