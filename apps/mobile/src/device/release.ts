import { appVersionSchema } from '@brf/contract/protocol/app-version';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface Release {
  appVersion: string;
  /** The app's page in the platform's store, if it has one. */
  storeUrl?: string;
}

export const expoRelease: Release = {
  appVersion: appVersionSchema.parse(Constants.expoConfig?.version),
  storeUrl: Platform.select({
    ios: Constants.expoConfig?.ios?.appStoreUrl,
    android: Constants.expoConfig?.android?.playStoreUrl,
  }),
};
