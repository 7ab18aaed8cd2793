import * as Linking from 'expo-linking';

export interface Links {
  /** Calls `onUrl` with the URL that started the app, if any, and with each later one. Returns a function that unsubscribes. */
  subscribeToUrls: (onUrl: (url: string) => void) => () => void;
  openDeviceSettings: () => Promise<void>;
}

export const expoLinks: Links = {
  subscribeToUrls(onUrl) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl !== null) {
      onUrl(initialUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
  openDeviceSettings: Linking.openSettings,
};
