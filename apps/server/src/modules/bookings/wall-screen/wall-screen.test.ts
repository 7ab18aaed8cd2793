import { getBookingOverviewEndpoint } from '@brf/contract/modules/bookings';
import {
  createBookingPinEndpoint,
  deleteWallScreenEndpoint,
  sendStartCodesEndpoint,
} from '@brf/contract/modules/bookings/wall-screens';
import { expect, test } from 'vitest';
import { setServerTime, testServerUrls } from '../../../../test/clients/control-client.ts';
import {
  createResidentAndResource,
  createTestBooking,
  createTestResource,
  getTestSlot,
  NIGHTS_SCHEDULE,
} from '../../../../test/factories/bookings.ts';
import {
  createTestHousehold,
  listTestLetters,
  printTestLetters,
} from '../../../../test/factories/delivery.ts';
import { createTestNews } from '../../../../test/factories/forum.ts';
import { scheduleTestMoveOut } from '../../../../test/factories/move-out.ts';
import { createTestWallScreen } from '../../../../test/factories/wall-screens.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const BOOK_SLOT = {
  action: 'book',
  startsAt: '2027-02-01T17:00:00Z',
  endsAt: '2027-02-01T18:00:00Z',
};
const WRONG_PIN_TEXT = 'the PIN is wrong';

async function postPage(
  fields: Record<string, string>,
): Promise<{ html: string; screenToken: string }> {
  const response = await fetch(`${testServerUrls.serverUrl}/screen`, {
    method: 'POST',
    headers: { 'accept-language': 'en' },
    body: new URLSearchParams(fields),
  });
  return response.json();
}

async function createPairedScreen() {
  const { resident, resource } = await createResidentAndResource();
  const { association } = resident;
  const { screenId, code } = await createTestWallScreen(association, [resource]);
  const { screenToken } = await postPage({ action: 'pair', code });
  const credentials = await resident.apiClient.callEndpoint(createBookingPinEndpoint, {});
  const loadView = async (fields: Record<string, string> = {}) =>
    (await postPage({ screenToken, action: 'showWeek', ...fields })).html;
  const signIn = async () => {
    const html = await loadView({ action: 'listBookings', ...credentials });
    return String(html.match(/data-session-token="(.+?)"/)?.[1]);
  };
  return { resident, association, resource, screenId, code, credentials, loadView, signIn };
}

async function createScreenAndLetter() {
  const screen = await createPairedScreen();
  const { association } = screen;
  const { apartment } = await createTestHousehold(association, [{ name: 'Greta Holm' }]);
  await association.admin.apiClient.callEndpoint(sendStartCodesEndpoint, {
    apartmentId: apartment.id,
  });
  const [page] = await readPdfPages(await printTestLetters(association));
  const pin = String(page.match(/Startkod\s*(\d{6})/)?.[1]);
  return { ...screen, startCredentials: { apartmentNumber: apartment.apartmentNumber, pin } };
}

test('a pairing code works once', async () => {
  const { code } = await createPairedScreen();

  expect(await postPage({ action: 'pair', code })).toEqual({
    html: expect.stringContaining('wrong or has expired'),
  });
});

test('a pairing code expires after 30 minutes', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { code, expiresAt } = await createTestWallScreen(resident.association, [resource]);
  await setServerTime(expiresAt);

  expect(await postPage({ action: 'pair', code })).not.toHaveProperty('screenToken');
});

test('refuses a screen for a resource that is booked by night', async () => {
  const { resident, resource } = await createResidentAndResource({ schedule: NIGHTS_SCHEDULE });

  await expect(createTestWallScreen(resident.association, [resource])).rejects.toMatchObject({
    code: 'RESOURCE_NOT_FOR_WALL_SCREEN',
  });
});

test('a revoked screen shows the pairing form', async () => {
  const { association, screenId, loadView } = await createPairedScreen();

  await association.admin.apiClient.callEndpoint(deleteWallScreenEndpoint, { screenId });

  expect(await loadView()).toContain('Connect this screen');
});

test('the week shows a booking without its holder', async () => {
  const { resident, resource, loadView } = await createPairedScreen();
  await createTestBooking(resident, resource);

  const html = await loadView();

  expect(html).toContain('Booked');
  expect(html).not.toContain(resident.name);
});

test('the week shows only flagged news for everyone', async () => {
  const { association, loadView } = await createPairedScreen();
  await createTestNews(association, { title: 'Public', isOnWallScreen: true });
  await createTestNews(association, { title: 'Unflagged' });
  await createTestNews(association, {
    title: 'Owners',
    isOnWallScreen: true,
    audience: { type: 'owners', ids: [] },
  });

  expect((await loadView()).match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Public</h2>']);
});

test('a household books with its apartment number and PIN', async () => {
  const { resident, resource, credentials, loadView } = await createPairedScreen();

  await loadView({ ...BOOK_SLOT, ...credentials });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'own' });
});

test('a household cancels its booking', async () => {
  const { resident, resource, loadView, signIn } = await createPairedScreen();
  const { id: bookingId } = await createTestBooking(resident, resource);

  await loadView({ action: 'cancel', bookingId, sessionToken: await signIn() });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('a screen does not cancel a booking of a resource that it does not show', async () => {
  const { resident, association, loadView, signIn } = await createPairedScreen();
  const otherResource = await createTestResource(association);
  const { id: bookingId } = await createTestBooking(resident, otherResource);

  await loadView({ action: 'cancel', bookingId, sessionToken: await signIn() });

  expect(await getTestSlot(resident, otherResource)).toMatchObject({ status: 'own' });
});

test("the limit applies, and the page lists the household's bookings", async () => {
  const { resident, resource, credentials, loadView } = await createPairedScreen();
  await createTestBooking(resident, resource, '2027-02-02T10:00:00Z');
  await createTestBooking(resident, resource, '2027-02-03T10:00:00Z');

  expect(await loadView({ ...BOOK_SLOT, ...credentials })).toMatch(
    /as many bookings.*Cancel booking/s,
  );
});

test('five wrong PINs make the right one fail', async () => {
  const { credentials, loadView } = await createPairedScreen();
  await Promise.all(
    Array.from({ length: 5 }, () => loadView({ ...BOOK_SLOT, ...credentials, pin: '1' })),
  );

  expect(await loadView({ ...BOOK_SLOT, ...credentials })).toContain('Too many wrong attempts');
});

test('a session books nothing after the sign-out', async () => {
  const { resident, resource, loadView, signIn } = await createPairedScreen();
  const sessionToken = await signIn();

  await loadView({ action: 'signOut', sessionToken });
  await loadView({ ...BOOK_SLOT, sessionToken });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('a session books nothing after three idle minutes', async () => {
  const { resident, resource, loadView, signIn } = await createPairedScreen();
  const sessionToken = await signIn();

  await setServerTime('2027-02-01T08:03:00Z');
  await loadView({ ...BOOK_SLOT, sessionToken });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('the PIN ends with the household', async () => {
  const { resident, credentials, loadView } = await createPairedScreen();

  await scheduleTestMoveOut(resident);

  expect(await loadView({ ...BOOK_SLOT, ...credentials })).toContain(WRONG_PIN_TEXT);
});

test('a start code books nothing until a PIN is chosen', async () => {
  const { resident, resource, startCredentials, loadView } = await createScreenAndLetter();

  expect(await loadView({ ...BOOK_SLOT, ...startCredentials })).toContain('Choose four digits');
  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('a start code expires after 60 days', async () => {
  const { startCredentials, loadView } = await createScreenAndLetter();

  await setServerTime('2027-04-03T08:00:00Z');

  expect(await loadView({ action: 'listBookings', ...startCredentials })).toContain(WRONG_PIN_TEXT);
});

test('the chosen PIN replaces the start code and its stored letter', async () => {
  const { association, startCredentials, loadView } = await createScreenAndLetter();

  await loadView({ ...BOOK_SLOT, ...startCredentials, newPin: '1948' });

  expect(await loadView({ action: 'listBookings', ...startCredentials, pin: '1948' })).toContain(
    'Cancel booking',
  );
  expect(await loadView({ action: 'listBookings', ...startCredentials })).toContain(WRONG_PIN_TEXT);
  expect(await listTestLetters(association)).toEqual([]);
});

test('sending to all omits households with the app or a valid code', async () => {
  const { association } = await createScreenAndLetter();
  await createTestHousehold(association, [{ name: 'Sven Ek' }]);

  expect(await association.admin.apiClient.callEndpoint(sendStartCodesEndpoint, {})).toEqual({
    appCount: 0,
    mailCount: 0,
    letterCount: 1,
  });
});

test('residents see no screen until one is paired', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestWallScreen(resident.association, [resource]);

  expect(await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {})).toMatchObject({
    hasWallScreen: false,
  });
});
