import { randomUUID } from 'node:crypto';
import { listLockEventsEndpoint, revokeGuestAccessEndpoint } from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../../test/clients/control-client.ts';
import {
  createTestDoor,
  createTestGuestAccess,
  listGatewayCommands,
  sendTestCommand,
  unlockWithGuestCode,
} from '../../../../test/factories/locks.ts';
import { setTestModuleEnabled } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

const { database } = (await setUpTestServer()).dependencies;

async function createGuest(fields?: Parameters<typeof createTestGuestAccess>[1]) {
  const door = await createTestDoor();
  return { door, resident: door.resident, access: await createTestGuestAccess(door, fields) };
}

test('the code has 12 characters from an alphabet without ambiguous ones', async () => {
  const { access } = await createGuest();

  expect(access.code.replaceAll('-', '')).toMatch(/^[2-9A-HJKMNP-TV-Z]{12}$/);
});

test('a code ignores letter case and separators', async () => {
  const { access } = await createGuest();

  const { html } = await unlockWithGuestCode(access.code.toLowerCase().replaceAll('-', ' '));

  expect(html).toContain('The door is unlocked.');
});

test.each([
  { time: '2027-02-02T11:59:59Z', status: 403, commandCount: 0 },
  { time: '2027-02-02T12:00:00Z', status: 200, commandCount: 1 },
  { time: '2027-02-02T13:59:59Z', status: 200, commandCount: 1 },
  { time: '2027-02-02T14:00:00Z', status: 403, commandCount: 0 },
])(
  'a code for 13:00 to 15:00 in Stockholm gives status $status at $time',
  async ({ time, status, commandCount }) => {
    const { door, access } = await createGuest({ start: { date: '2027-02-02', time: '13:00' } });
    await setServerTime(time);

    expect(await unlockWithGuestCode(access.code)).toMatchObject({ status });
    expect(await listGatewayCommands(door)).toHaveLength(commandCount);
  },
);

test.each([
  [{ end: { durationHours: 7 * 24 + 1 } }, 'INVALID_INPUT'],
  [{ end: { date: '2027-02-01', time: '08:59' } }, 'GUEST_END_INVALID'],
  [{ end: { date: '2027-02-08', time: '09:01' } }, 'GUEST_END_INVALID'],
  [{ start: { date: '2027-01-31', time: '09:00' } }, 'GUEST_WINDOW_INVALID'],
  [{ start: { date: '2027-06-01', time: '09:00' } }, 'GUEST_WINDOW_INVALID'],
])('refuses the window %j', async (fields, code) => {
  await expect(createGuest(fields)).rejects.toMatchObject({ code });
});

test("an end time is in the association's time zone", async () => {
  const { access } = await createGuest({ end: { date: '2027-02-03', time: '17:30' } });

  expect(access.validTo).toBe('2027-02-03T16:30:00.000Z');
});

test('a command redirects to a page that shows the current state', async () => {
  const { door, access } = await createGuest();
  const body = new URLSearchParams({ action: 'lock', commandId: randomUUID() });
  const response = await fetch(access.url, { method: 'POST', body });
  await setServerTime('2027-02-01T08:05:00Z');
  await sendTestCommand(door, 'unlock');

  const reload = await fetch(response.url, { headers: { 'accept-language': 'en' } });

  expect(response.redirected).toBe(true);
  expect(await reload.text()).toContain('The door is unlocked.');
});

test('a household has at most 20 open accesses', async () => {
  const door = await createTestDoor();

  const results = await countResults(Array.from({ length: 21 }, () => createTestGuestAccess(door)));

  expect(results).toEqual({ OK: 20, TOO_MANY_GUESTS: 1 });
});

test('revoking invalidates the code and the link', async () => {
  const { resident, access } = await createGuest();

  await resident.apiClient.callEndpoint(revokeGuestAccessEndpoint, { guestAccessId: access.id });

  expect(await unlockWithGuestCode(access.code)).toMatchObject({ status: 403 });
  expect(await fetch(access.url)).toMatchObject({ status: 403 });
});

test('a repeated create request replaces the code and the link', async () => {
  const { door, access } = await createGuest();

  const repeatedAccess = await createTestGuestAccess(door, { id: access.id });

  expect(await unlockWithGuestCode(access.code)).toMatchObject({ status: 403 });
  expect(await fetch(access.url)).toMatchObject({ status: 403 });
  expect(await unlockWithGuestCode(repeatedAccess.code)).toMatchObject({ status: 200 });
});

test('another household cannot replace an access by reusing its id', async () => {
  const { access } = await createGuest();

  await expect(createGuest({ id: access.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });

  expect(await fetch(access.url)).toMatchObject({ status: 200 });
});

test('disabling the module invalidates guest access, also after it is enabled again', async () => {
  const { resident, access } = await createGuest();

  await setTestModuleEnabled(resident.association.admin, 'locks', false);
  await setTestModuleEnabled(resident.association.admin, 'locks', true);

  expect(await unlockWithGuestCode(access.code)).toMatchObject({ status: 403 });
});

test('guest access ends when the household moves out', async () => {
  const { resident, access } = await createGuest();

  await database
    .updateTable('households')
    .set({ endsOn: '2027-02-01' })
    .where('id', '=', resident.householdId)
    .execute();

  expect(await unlockWithGuestCode(access.code)).toMatchObject({ status: 403 });
});

test.each(['GET', 'HEAD'])('%s never operates the lock', async (method) => {
  const { door, access } = await createGuest();

  const response = await fetch(`${access.url}?action=unlock&commandId=${randomUUID()}`, { method });

  expect(response.status).toBe(200);
  expect(await listGatewayCommands(door)).toEqual([]);
});

test('the page is not cached or indexed and sends no referrer', async () => {
  const { access } = await createGuest();

  const { headers } = await fetch(access.url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
  });
});

test("the page shows the guest's name as text", async () => {
  const { access } = await createGuest({ guestName: '<b>Bo</b>' });

  const response = await fetch(access.url);

  expect(await response.text()).toContain('&lt;b&gt;Bo&lt;/b&gt;');
});

test('the household is notified when a guest unlocks', async () => {
  const { resident, access } = await createGuest();

  await unlockWithGuestCode(access.code);

  const [notification] = await listTestNotifications(resident);
  expect(notification).toMatchObject({ body: 'Plumber pressed Unlock for Front door.' });
});

test('the log names the guest', async () => {
  const { resident, access } = await createGuest();

  await unlockWithGuestCode(access.code);

  const { items } = await resident.apiClient.callEndpoint(listLockEventsEndpoint, {});
  expect(items).toMatchObject([{ requesterName: 'Plumber', isGuest: true, result: 'ok' }]);
});

test('60 wrong codes from one address block its codes but not its links', async () => {
  // The tests share one address. These attempts expire before the time at which the others run.
  await setServerTime('2027-02-01T06:00:00Z');
  const { access } = await createGuest();

  await Promise.all(Array.from({ length: 60 }, () => unlockWithGuestCode('AAAA-AAAA-AAAA')));

  expect(await unlockWithGuestCode(access.code)).toMatchObject({ status: 429 });
  expect(await fetch(access.url)).toMatchObject({ status: 200 });
});
