import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import { NavigationIndependentTree } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import type { TestUser } from '../../server/test/factories/members.ts';
import type { DeviceServices } from '../src/device/device-services.ts';
import { App } from '../src/shell/app.tsx';
import { FakeDeviceAuthentication } from './device/device-authentication.ts';
import { FakeFiles, FakePickers } from './device/files.ts';
import { FakeMonitoring } from './device/monitoring.ts';
import { FakePush } from './device/push.ts';
import { FakeStorage } from './device/storage.ts';
import { FakeCalendar, FakeLinks, FakeSystem } from './device/system.ts';
import { createTestNetwork } from './test-network.ts';

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Creates a phone with fake device services. It is signed in if `user` is given. */
export async function createTestPhone(user?: TestUser) {
  const deviceServices = {
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    cacheStorage: new FakeStorage(),
    files: new FakeFiles(),
    pickers: new FakePickers(),
    links: new FakeLinks(),
    calendar: new FakeCalendar(),
    push: new FakePush(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    system: new FakeSystem(),
    monitoring: new FakeMonitoring(),
    release: { appVersion: '1.0.0', storeUrl: 'https://store.example.com/min-brf' },
    DateTimePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    PdfViewer: ({ uri }) => <View accessible aria-label="PDF" testID={uri} />,
  } satisfies DeviceServices;
  if (user !== undefined) {
    await deviceServices.secureStorage.setItem('session-token', user.token);
    await deviceServices.keyValueStorage.setItem('membership-id', user.membershipId ?? '');
  }
  return {
    ...deviceServices,
    network: await createTestNetwork(),
    getStoredText: () =>
      deviceServices.keyValueStorage.getStoredText() + deviceServices.cacheStorage.getStoredText(),
  };
}

export function TestApp({ phone }: { phone: TestPhone }) {
  // A test can render two phones in one process, each with links of its own.
  return (
    <NavigationIndependentTree>
      <App serverUrl={phone.network.serverUrl} deviceServices={phone} />
    </NavigationIndependentTree>
  );
}

/** Starts the whole app, from a link to `path` if one is given. */
export async function startApp(phone: TestPhone, path?: string) {
  phone.links.initialUrl = path === undefined ? null : `${APP_URL_PREFIX}${path}`;
  await render(<TestApp phone={phone} />);
}

/** Starts the whole app on a new phone. */
export async function renderApp(user?: TestUser, path?: string) {
  const phone = await createTestPhone(user);
  await startApp(phone, path);
  return phone;
}

export async function restartApp(phone: TestPhone, path?: string) {
  await screen.unmount();
  await startApp(phone, path);
}

/** The query cache is written with a delay. */
export async function waitUntilStored(phone: TestPhone, text: string) {
  await waitFor(() => expect(phone.getStoredText()).toContain(text));
}
