import { expect, test } from 'vitest';
import { startFakeSeam } from '../../../test/external-services/seam.ts';

const TIMEOUT_MS = 2000;
/** The fake's seed has this lock. */
const lockId = 'august_device_1';
const command = { lockId, action: 'unlock', requestedBy: 'uid' } as const;
const eventFields = { event_id: 'event-1', device_id: lockId, occurred_at: '2027-02-01T08:00:00Z' };

async function startWithAttemptResult(fields: object) {
  const seam = await startFakeSeam(TIMEOUT_MS);
  seam.hooks.afterCommand = () => {
    const attemptId = String(seam.database.action_attempts.at(-1)?.action_attempt_id);
    seam.database.updateActionAttempt({ ...fields, action_attempt_id: attemptId });
  };
  return seam;
}

test('a failed action attempt means that the lock is unavailable', async () => {
  const error = { type: 'device_offline', message: 'Offline' };
  const { vendor } = await startWithAttemptResult({ status: 'error', error });

  expect(await vendor.sendCommand(command)).toBe('unavailable');
});

test('an action attempt that stays pending throws, and is not sent again', async () => {
  const { vendor, service } = await startWithAttemptResult({ status: 'pending' });

  await expect(vendor.sendCommand(command)).rejects.toThrow();

  expect(service.requests).toHaveLength(1);
});

test.each([
  [{ status: 'unset' }, 'setting'],
  [{ status: 'set' }, 'set'],
  [{ status: 'removing' }, 'removing'],
  [{ status: 'unset', errors: [{ error_code: 'failed_to_set_on_device', message: '' }] }, 'failed'],
])('an access code with %j has the status %s', async (fields: object, status) => {
  const { vendor, database } = await startFakeSeam(TIMEOUT_MS);
  const window = { validFrom: new Date('2037-02-01'), validTo: new Date('2037-02-02') };
  const { id } = await vendor.createKeypadCode({ ...window, lockId, reference: 'a' });

  database.updateAccessCode({ ...fields, access_code_id: id });

  expect(await vendor.listKeypadCodes(lockId)).toMatchObject([{ status }]);
});

test.each([
  [
    { event_type: 'lock.unlocked', method: 'keycode', access_code_id: 'code-1' },
    { action: 'unlock', method: 'keypad', keypadCodeId: 'code-1' },
  ],
  [
    { event_type: 'lock.locked', method: 'remote', action_attempt_id: 'attempt-1' },
    { action: 'lock', method: 'command' },
  ],
  [{ event_type: 'lock.locked', method: 'mobile_key' }, { method: 'other' }],
  [{ event_type: 'device.low_battery', battery_level: 0.14 }, { batteryPercent: 14 }],
  [{ event_type: 'access_code.removed_from_device' }, { subject: 'keypadCode', lockId }],
])('converts the event %j', async (fields, expectedEvent) => {
  const { vendor, signEvent } = await startFakeSeam(TIMEOUT_MS);
  const { body, headers } = signEvent({ ...eventFields, ...fields });

  expect(vendor.verifyWebhook(Buffer.from(body), headers)).toMatchObject(expectedEvent);
});

test('ignores an event type that the server does not use', async () => {
  const { vendor, signEvent } = await startFakeSeam(TIMEOUT_MS);
  const { body, headers } = signEvent({ ...eventFields, event_type: 'device.doorbell_rang' });

  expect(vendor.verifyWebhook(Buffer.from(body), headers)).toBeNull();
});

test('refuses an event that was signed an hour ago', async () => {
  const { vendor, signEvent } = await startFakeSeam(TIMEOUT_MS);
  const event = { ...eventFields, event_type: 'lock.locked' };
  const { body, headers } = signEvent(event, new Date(Date.now() - 3_600_000));

  expect(() => vendor.verifyWebhook(Buffer.from(body), headers)).toThrow(/timestamp/);
});
