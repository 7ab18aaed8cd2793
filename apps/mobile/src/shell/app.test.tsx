import { screen, userEvent } from '@testing-library/react-native';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { setUpServer } from '../../test/set-up-server.ts';
import { createTestPhone, restartApp, startApp } from '../../test/test-phone.tsx';
import { parseServerUrl } from '../server-url.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

async function startOutdatedApp() {
  const phone = await createTestPhone(await createTestResident());
  phone.release.appVersion = '0.9.0';
  await startApp(phone);
  await screen.findByText('Update the app');
  return phone;
}

async function startCrashingApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createTestPhone(await createTestResident());
  jest.spyOn(phone.links, 'subscribeToUrls').mockImplementationOnce(() => {
    throw new Error('Native module failed');
  });
  await startApp(phone);
  await screen.findByText('Something went wrong');
  return phone;
}

test('an outdated app links to its store page', async () => {
  const phone = await startOutdatedApp();

  await userEvent.press(screen.getByRole('button', { name: 'Get the update' }));

  expect(phone.links.openedUrls).toEqual([phone.release.storeUrl]);
});

test('the resident is still signed in after the update', async () => {
  const phone = await startOutdatedApp();
  phone.release.appVersion = '1.0.0';

  await restartApp(phone);

  expect(await screen.findByText(/Brf Test/)).toBeOnTheScreen();
});

test('a crash is reported', async () => {
  const phone = await startCrashingApp();

  expect(phone.monitoring.errors).toEqual([new Error('Native module failed')]);
});

test('"Try again" after a crash opens Home', async () => {
  await startCrashingApp();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/Brf Test/)).toBeOnTheScreen();
});

test.each([undefined, '', 'http://brf.example.com'])(
  'a release refuses the server URL %p',
  (url) => {
    expect(() => parseServerUrl(url, { isRelease: true })).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);

test('a development build accepts an HTTP server URL', () => {
  expect(parseServerUrl('http://localhost:3000/', { isRelease: false })).toBe(
    'http://localhost:3000',
  );
});
