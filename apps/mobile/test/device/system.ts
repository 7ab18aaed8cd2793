import { randomUUID } from 'node:crypto';
import type { PhoneCalendar, PhoneCalendarEntry } from '../../src/device/calendar.ts';
import type { Links } from '../../src/device/links.ts';
import type { Confirmation, System } from '../../src/device/system.ts';

export class FakeSystem implements System {
  readonly deviceName = 'Test phone';
  readonly confirmations: Confirmation[] = [];
  readonly alertTitles: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly copiedTexts: string[] = [];
  languageCodes = ['en'];
  confirmationAnswer = true;

  getLanguageCodes = () => this.languageCodes;
  createUuid = () => randomUUID();
  playHaptic = () => {};
  showAlert = (title: string) => void this.alertTitles.push(title);
  copyText = async (text: string) => this.copiedTexts.push(text);
  shareText = async (message: string) => void this.sharedTexts.push(message);
  showConfirmation = async (confirmation: Confirmation) => {
    this.confirmations.push(confirmation);
    return this.confirmationAnswer;
  };
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  hasOpenedSettings = false;
  hasOpenedScreenLockSettings = false;

  readonly openedUrls: string[] = [];
  readonly #listeners = new Set<(url: string) => void>();

  receiveUrl = (url: string) => this.#listeners.forEach((listener) => listener(url));

  subscribeToUrls = (onUrl: (url: string) => void) => {
    this.#listeners.add(onUrl);
    if (this.initialUrl !== null) {
      onUrl(this.initialUrl);
    }
    return () => void this.#listeners.delete(onUrl);
  };
  openUrl = async (url: string) => this.openedUrls.push(url);
  /** A test replaces this to simulate the user's actions on the page. */
  openBrowser: Links['openBrowser'] = this.openUrl;
  openAuthSession: Links['openAuthSession'] = async () => null;

  openDeviceSettings = async () => {
    this.hasOpenedSettings = true;
  };
  openScreenLockSettings: Links['openScreenLockSettings'] = async () => {
    this.hasOpenedScreenLockSettings = true;
  };
}

export class FakeCalendar implements PhoneCalendar {
  readonly entries: PhoneCalendarEntry[] = [];
  result: 'closed' | 'permission-denied' = 'closed';

  openNewEntryDialog = async (entry: PhoneCalendarEntry) => {
    this.entries.push(entry);
    return this.result;
  };
}
