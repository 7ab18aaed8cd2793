import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export interface Links {
  /** Calls `onUrl` with the URL that started the app, if any, and with each later one. Returns a function that unsubscribes. */
  subscribeToUrls: (onUrl: (url: string) => void) => () => void;
  /** Opens another app, for a URL such as `tel:` or `mailto:`. */
  openUrl: (url: string) => Promise<unknown>;
  /** Shows a web page over the app. Resolves when the user closes it or it redirects to an app link. */
  openBrowser: (url: string) => Promise<unknown>;
  /** Like `openBrowser`, but returns the app link that starts with `resultUrl`, or null if the page was closed. */
  openAuthSession: (url: string, resultUrl: string) => Promise<string | null>;

  /** Opens the app's own page, with its permissions. */
  openDeviceSettings: () => Promise<void>;
  /** Null on iOS, which has no public URL for these settings. */
  openScreenLockSettings: (() => Promise<void>) | null;
}

export const expoLinks: Links = {
  subscribeToUrls(onUrl) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl !== null) {
      onUrl(initialUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => {
      subscription.remove();
      // The native module retains the latest URL, which the next subscriber would open again.
      Linking.clearInitialURL();
    };
  },
  openUrl: Linking.openURL,
  // An ephemeral session avoids the iOS prompt about signing in.
  openBrowser: (url) => openAuthSessionAsync(url, APP_URL_PREFIX, { preferEphemeralSession: true }),
  async openAuthSession(url, resultUrl) {
    // Without a task of its own, the browser is still on top when the BankID app returns on Android.
    const result = await openAuthSessionAsync(url, resultUrl, {
      preferEphemeralSession: true,
      createTask: false,
    });
    return result.type === 'success' ? result.url : null;
  },

  openDeviceSettings: Linking.openSettings,
  openScreenLockSettings:
    Platform.OS === 'android'
      ? () => Linking.sendIntent('android.settings.SECURITY_SETTINGS')
      : null,
};
