import { INVITE_PATH_PREFIX } from '@brf/contract/protocol/links';
import type { ExpoConfig } from 'expo/config';
import { parseServerUrl } from './src/server-url.ts';

const APP_IDENTIFIER = 'se.minbrf.app';
const BRAND_COLOUR = '#17604A';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Take photos for posts, listings and fault reports.',
    NSPhotoLibraryUsageDescription: 'Choose photos for posts, listings and fault reports.',
    NSCalendarsUsageDescription: 'Add events and bookings to your calendar.',
    NSFaceIDUsageDescription: 'Confirm that it is you before your door is locked or unlocked.',
  },
  sv: {
    NSCameraUsageDescription: 'Ta bilder till inlägg, annonser och felanmälningar.',
    NSPhotoLibraryUsageDescription: 'Välj bilder till inlägg, annonser och felanmälningar.',
    NSCalendarsUsageDescription: 'Lägg till aktiviteter och bokningar i din kalender.',
    NSFaceIDUsageDescription: 'Bekräfta att det är du innan din dörr låses eller låses upp.',
  },
};

// Fails a release build on the build server, before the app can fail on a phone.
if (process.env.EAS_BUILD === 'true' && process.env.EAS_BUILD_PROFILE !== 'development') {
  parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: true });
}

// Invite links open the app only for a public server, whose association files the system can fetch.
const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

const config: ExpoConfig = {
  name: 'Min BRF',
  slug: 'min-brf',
  version: '2.0.0',
  scheme: 'minbrf',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, sv: { ios: permissionTexts.sv } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    appStoreUrl: process.env.APP_STORE_URL,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_IDENTIFIER}`,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: INVITE_PATH_PREFIX }],
    })),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    // Declared by libraries but unused. The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['sv', 'en'] }],
    [
      'expo-local-authentication',
      { faceIDPermission: permissionTexts.en.NSFaceIDUsageDescription },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // Only iOS 16 requires the permission.
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOUR, defaultChannel: 'signed-out' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOUR },
    ],
    '@sentry/react-native/expo',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
