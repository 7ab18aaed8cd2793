import { LOCK_ACCOUNT_RESULT_URL } from '@brf/contract/modules/locks';
import type { DeviceServices } from '../src/device/device-services.ts';
import type { KeyValueStorage } from '../src/device/storage.ts';
import { browserDeviceAuthentication } from './browser-device-authentication.ts';
import { browserFiles, browserPickers } from './browser-files.ts';
import { browserPush } from './browser-push.ts';

// Session storage is per tab, so each tab acts as a separate phone.
const browserStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  clear: async () => sessionStorage.clear(),
};

async function openWindowUntilClosed(url: string): Promise<void> {
  const popup = open(url, '_blank', 'popup,width=390,height=720');
  while (popup !== null && !popup.closed) {
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
}

function promptForIdentity(): string {
  const personalIdNumber = prompt('Fake BankID: personal ID number', '198001019879');
  return `personalIdNumber=${personalIdNumber}&outcome=${personalIdNumber === null ? 'cancel' : 'bankId'}`;
}

function promptForLockAccount(): string {
  return `accountId=${encodeURIComponent(prompt('Fake lock vendor: account name', 'alva') ?? '')}`;
}

export const browserDeviceServices: DeviceServices = {
  secureStorage: browserStorage,
  keyValueStorage: browserStorage,
  cacheStorage: browserStorage,
  files: browserFiles,
  pickers: browserPickers,
  push: browserPush,
  deviceAuthentication: browserDeviceAuthentication,
  monitoring: { reportError: console.error },
  release: { appVersion: '2.0.0' },
  links: {
    // React Navigation reads the browser's address bar by itself.
    subscribeToUrls: () => () => {},
    openUrl: async (url) => open(url),

    openBrowser: openWindowUntilClosed,
    // A browser tab cannot receive an app link, so this submits the fake's page and reads the link from the response.
    async openAuthSession(url, resultUrl) {
      const query =
        resultUrl === LOCK_ACCOUNT_RESULT_URL ? promptForLockAccount() : promptForIdentity();
      const response = await fetch(`${url}&${query}`);
      return new RegExp(`${resultUrl}[^"]*`).exec(await response.text())?.[0] ?? null;
    },
    openDeviceSettings: async () => alert('A phone opens its settings here.'),
    openScreenLockSettings: null,
  },
  calendar: {
    async openNewEntryDialog({ title }) {
      alert(`A phone opens its calendar with “${title}” here.`);
      return 'closed';
    },
  },
  system: {
    deviceName: 'Browser preview',
    getLanguageCodes: () => navigator.languages.map((tag) => tag.slice(0, 2)),
    createUuid: () => crypto.randomUUID(),
    playHaptic() {},
    showConfirmation: async ({ title, message = '' }) => confirm(`${title}\n${message}`),
    showAlert: (title, message) => alert(`${title}\n${message}`),
    copyText: (text) => navigator.clipboard.writeText(text),
    shareText: async (message) => alert(message),
  },
  DateTimePicker: ({ mode, label, value, minDate, maxDate, onChange }) => (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  ),
  PdfViewer: ({ uri }) => (
    <embed title="PDF" type="application/pdf" src={uri} style={{ flex: 1, width: '100%' }} />
  ),
};
