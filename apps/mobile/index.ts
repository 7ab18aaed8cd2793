import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { expoCalendar } from './src/device/calendar.ts';
import { ExpoDateTimePicker } from './src/device/date-time-picker.tsx';
import { expoDeviceAuthentication } from './src/device/device-authentication.ts';
import type { DeviceServices } from './src/device/device-services.ts';
import { expoFiles } from './src/device/files.ts';
import { expoLinks } from './src/device/links.ts';
import { startSentryMonitoring } from './src/device/monitoring.ts';
import { NativePdfViewer } from './src/device/pdf-viewer.tsx';
import { expoPickers } from './src/device/pickers.ts';
import { expoPush } from './src/device/push.ts';
import { expoRelease } from './src/device/release.ts';
import {
  deleteBackedUpCopies,
  expoCacheStorage,
  expoKeyValueStorage,
  expoSecureStorage,
} from './src/device/storage.ts';
import { expoSystem } from './src/device/system.ts';
import { parseServerUrl } from './src/server-url.ts';
import { App } from './src/shell/app.tsx';

const monitoring = startSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: !__DEV__ });

const deviceServices: DeviceServices = {
  secureStorage: expoSecureStorage,
  keyValueStorage: expoKeyValueStorage,
  cacheStorage: expoCacheStorage,
  files: expoFiles,
  pickers: expoPickers,
  links: expoLinks,
  calendar: expoCalendar,
  push: expoPush,
  deviceAuthentication: expoDeviceAuthentication,
  system: expoSystem,
  monitoring,
  release: expoRelease,
  DateTimePicker: ExpoDateTimePicker,
  PdfViewer: NativePdfViewer,
};

deleteBackedUpCopies().catch(monitoring.reportError);
registerRootComponent(() => createElement(App, { serverUrl, deviceServices }));
