import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Alert, Platform, Share } from 'react-native';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface System {
  deviceName: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  createUuid: () => string;
  playHaptic: (result: 'success' | 'error') => void;
  showConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showAlert: (title: string, message: string) => void;
  copyText: (text: string) => Promise<unknown>;
  shareText: (message: string) => Promise<void>;
}

export const expoSystem: System = {
  deviceName: Constants.deviceName?.slice(0, 100) || Platform.OS,
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  createUuid: randomUUID,
  playHaptic(result) {
    void notificationAsync(
      result === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  },
  showConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  showAlert: (title, message) => Alert.alert(title, message),
  copyText: (text) => setStringAsync(text),
  async shareText(message) {
    await Share.share({ message });
  },
};
