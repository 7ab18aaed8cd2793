import { describe, expect, test } from 'vitest';
import { FakeLockVendor } from '../../../dev/fakes/fake-lock-vendor.ts';
import type { FakeService } from '../../../dev/fakes/fake-service.ts';
import { startFakeSeam } from '../../../test/external-services/seam.ts';
import { systemClock } from '../../infrastructure/clock.ts';
import type { LockVendor, TurnEvent } from './lock-vendor.ts';

const TIMEOUT_MS = 2000;
const RETURN_URL = 'https://brf.example/return';
const WINDOW = { validFrom: new Date('2037-02-01T08:00Z'), validTo: new Date('2037-02-01T10:00Z') };
const MANUAL_UNLOCK: TurnEvent = {
  id: 'event-1',
  lockId: 'lock-1',
  occurredAt: new Date('2027-02-01T08:00Z'),
  subject: 'turn',
  action: 'unlock',
  method: 'manual',
  keypadCodeId: null,
};

interface Implementation {
  vendor: LockVendor;
  /** Its `requests` are the lock commands. */
  service: FakeService<unknown>;
  connectAccount: (pageId: string) => unknown;
  manualUnlockWebhook: { body: string; headers: Record<string, string> };
}

async function startStandIn(): Promise<Implementation> {
  const vendor = new FakeLockVendor('https://brf.example', systemClock, TIMEOUT_MS);
  return {
    vendor,
    service: vendor,
    connectAccount: (pageId) => vendor.connectAccount(pageId, 'account'),
    manualUnlockWebhook: vendor.createWebhookRequest(MANUAL_UNLOCK),
  };
}

async function startSeam(): Promise<Implementation> {
  const seam = await startFakeSeam(TIMEOUT_MS);
  const manualUnlockWebhook = seam.signEvent({
    event_id: 'event-1',
    event_type: 'lock.unlocked',
    device_id: 'lock-1',
    method: 'manual',
    occurred_at: '2027-02-01T08:00:00Z',
  });
  return { ...seam, manualUnlockWebhook };
}

describe.each([
  ['the stand-in', startStandIn],
  ['the Seam adapter', startSeam],
])('%s', (_name, startImplementation) => {
  async function connectLock() {
    const implementation = await startImplementation();
    const { vendor } = implementation;
    const { id: pageId } = await vendor.createConnectPage(RETURN_URL);
    await implementation.connectAccount(pageId);
    const accountId = String(await vendor.findConnectedAccountId(pageId));
    const lockId = String((await vendor.listLocks(accountId))[0]?.id);
    const command = { lockId, action: 'unlock', requestedBy: 'uid' } as const;
    return { ...implementation, accountId, lockId, command };
  }

  test('has no account before the sign-in on its page', async () => {
    const { vendor } = await startImplementation();

    const page = await vendor.createConnectPage(RETURN_URL);

    expect(await vendor.findConnectedAccountId(page.id)).toBeNull();
  });

  test("lists only the account's locks", async () => {
    const { vendor, accountId } = await connectLock();

    expect(await vendor.listLocks(accountId)).toMatchObject([
      { hasKeypad: true, batteryPercent: 100 },
    ]);
  });

  test.each([
    ['lock', 'locked', true],
    ['unlock', 'unlocked', false],
  ] as const)('confirms a command to %s', async (action, state, isLocked) => {
    const { vendor, accountId, command } = await connectLock();

    expect(await vendor.sendCommand({ ...command, action })).toBe(state);
    expect(await vendor.listLocks(accountId)).toMatchObject([{ isLocked }]);
  });

  test('refuses a command for an unknown lock', async () => {
    const { vendor, command } = await connectLock();

    expect(await vendor.sendCommand({ ...command, lockId: 'unknown' })).toBe('unavailable');
  });

  test.each([
    ['fails', { isFailing: true, delayMs: 0 }],
    ['times out', { isFailing: false, delayMs: TIMEOUT_MS + 1000 }],
  ])('sends a command once and throws when the service %s', async (_cause, behaviour) => {
    const { vendor, service, command } = await connectLock();
    service.behaviour = behaviour;

    await expect(vendor.sendCommand(command)).rejects.toThrow();

    expect(service.requests).toHaveLength(1);
  });

  test('throws on a read when the service fails', async () => {
    const { vendor, service, lockId } = await connectLock();
    service.behaviour.isFailing = true;

    await expect(vendor.listKeypadCodes(lockId)).rejects.toThrow();
  });

  test('lists a keypad code under its reference', async () => {
    const { vendor, lockId } = await connectLock();

    const { id, digits } = await vendor.createKeypadCode({ ...WINDOW, lockId, reference: 'a' });

    expect(digits).toMatch(/^\d{4,}$/);
    expect(await vendor.listKeypadCodes(lockId)).toMatchObject([{ id, reference: 'a' }]);
  });

  test('refuses a keypad code for an unknown lock', async () => {
    const { vendor } = await startImplementation();

    const request = vendor.createKeypadCode({ ...WINDOW, lockId: 'unknown', reference: 'a' });

    await expect(request).rejects.toThrow();
  });

  test('deletes a keypad code, and accepts a repeat', async () => {
    const { vendor, lockId } = await connectLock();
    const { id } = await vendor.createKeypadCode({ ...WINDOW, lockId, reference: 'a' });

    await vendor.deleteKeypadCode(id);
    await vendor.deleteKeypadCode(id);

    expect(await vendor.listKeypadCodes(lockId)).toEqual([]);
  });

  test('deletes an account, and accepts a repeat', async () => {
    const { vendor, accountId } = await connectLock();

    await vendor.deleteAccount(accountId);
    await vendor.deleteAccount(accountId);

    expect(await vendor.listLocks(accountId)).toEqual([]);
  });

  test('reads a signed event', async () => {
    const { vendor, manualUnlockWebhook: webhook } = await startImplementation();

    expect(vendor.verifyWebhook(Buffer.from(webhook.body), webhook.headers)).toEqual(MANUAL_UNLOCK);
  });

  test('refuses an event whose body has been changed', async () => {
    const { vendor, manualUnlockWebhook: webhook } = await startImplementation();
    const body = Buffer.from(webhook.body.replace('lock-1', 'lock-2'));

    expect(() => vendor.verifyWebhook(body, webhook.headers)).toThrow(/signature/);
  });
});
