import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Min BRF',
  slug: 'min-brf',
  scheme: 'minbrf',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'se.minbrf.app' },
  android: { package: 'se.minbrf.app', allowBackup: false },
  plugins: [
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['sv', 'en'] }],
    ['expo-image-picker', { microphonePermission: false }],
  ],
};

export default config;
