import { randomUUID } from 'node:crypto';
import type { Links } from '../../src/device/links.ts';
import type { Confirmation, System } from '../../src/device/system.ts';

export class FakeSystem implements System {
  readonly deviceName = 'Test phone';
  readonly confirmations: Confirmation[] = [];
  readonly sharedTexts: string[] = [];
  languageCodes = ['en'];
  confirmationAnswer = true;

  getLanguageCodes = () => this.languageCodes;
  createUuid = () => randomUUID();
  playHaptic = () => {};
  shareText = async (message: string) => void this.sharedTexts.push(message);
  showConfirmation = async (confirmation: Confirmation) => {
    this.confirmations.push(confirmation);
    return this.confirmationAnswer;
  };
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  hasOpenedSettings = false;
  onUrl?: (url: string) => void;

  subscribeToUrls = (onUrl: (url: string) => void) => {
    this.onUrl = onUrl;
    if (this.initialUrl !== null) {
      onUrl(this.initialUrl);
    }
    return () => {};
  };
  openDeviceSettings = async () => {
    this.hasOpenedSettings = true;
  };
}
