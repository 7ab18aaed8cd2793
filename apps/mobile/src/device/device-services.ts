import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { PhoneCalendar } from './calendar.ts';
import type { DateTimePickerProps } from './date-time-picker.tsx';
import type { DeviceAuthentication } from './device-authentication.ts';
import type { Files } from './files.ts';
import type { Links } from './links.ts';
import type { Monitoring } from './monitoring.ts';
import type { PdfViewerProps } from './pdf-viewer.tsx';
import type { Pickers } from './pickers.ts';
import type { Push } from './push.ts';
import type { Release } from './release.ts';
import type { KeyValueStorage, SecureStorage } from './storage.ts';
import type { System } from './system.ts';

/** Everything that needs native code. An entry point passes the implementations to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  /** Excluded from backups. The operating system can clear it when storage is low. */
  cacheStorage: KeyValueStorage;
  files: Files;
  pickers: Pickers;
  links: Links;
  calendar: PhoneCalendar;
  push: Push;
  deviceAuthentication: DeviceAuthentication;
  system: System;
  monitoring: Monitoring;
  release: Release;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
