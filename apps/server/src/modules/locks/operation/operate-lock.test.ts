import { randomUUID } from 'node:crypto';
import { listLockEventsEndpoint } from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import {
  runScheduledJob,
  setFakeBehaviour,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  createTestDoor,
  getTestLock,
  listGatewayCommands,
  sendTestCommand,
  type TestDoor,
} from '../../../../test/factories/locks.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import type { LockGateway } from '../../../integrations/lock-gateway/lock-gateway.ts';
import { deleteOldLockDataJob } from '../jobs.ts';
import { operateLock } from './operate-lock.ts';

const server = await setUpTestServer();

async function listEvents({ resident }: TestDoor) {
  return (await resident.apiClient.callEndpoint(listLockEventsEndpoint, {})).items;
}

function unlockThroughGateway({ resident, lockId }: TestDoor, lockGateway: LockGateway | null) {
  return operateLock(
    { ...server.dependencies, lockGateway },
    {
      id: randomUUID(),
      associationId: resident.association.id,
      householdId: resident.householdId,
      lockId,
      action: 'unlock',
      requester: { membershipId: resident.membershipId },
      requestedBy: 'uid',
    },
  );
}

/** Resolves when the command is sent. The command never continues, as if its process had crashed. */
function startUnfinishedCommand(door: TestDoor) {
  return new Promise<void>((onSent) => {
    void unlockThroughGateway(door, { sendCommand: () => new Promise(() => onSent()) });
  });
}

test('a new lock has an unknown state', async () => {
  const { resident } = await createTestDoor();

  expect(await getTestLock(resident)).toMatchObject({ state: 'unknown', confirmedAt: null });
});

test.each([
  ['lock', 'locked'],
  ['unlock', 'unlocked'],
] as const)('a confirmed %s gives the state %s', async (action, state) => {
  const door = await createTestDoor();

  await sendTestCommand(door, action);

  expect(await getTestLock(door.resident)).toMatchObject({
    state,
    confirmedAt: expect.stringContaining('2027-02-01T08:00'),
  });
});

test('the log has the requester, the action, the time and the result', async () => {
  const door = await createTestDoor();

  await sendTestCommand(door, 'unlock');

  expect(await listEvents(door)).toMatchObject([
    {
      requesterName: 'Alva Sjöberg',
      action: 'unlock',
      createdAt: expect.stringContaining('2027-02-01T08:00'),
      result: 'ok',
    },
  ]);
});

test('the event is committed before the command is sent', async () => {
  const door = await createTestDoor();

  await startUnfinishedCommand(door);

  expect(await listEvents(door)).toMatchObject([{ action: 'unlock', result: 'pending' }]);
});

test('a crash mid-command leaves the state unknown and keeps the time of the last confirmation', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');
  await setServerTime('2027-02-01T09:00:00Z');
  await startUnfinishedCommand(door);

  await setServerTime('2027-02-01T09:00:13Z');

  expect(await getTestLock(door.resident)).toMatchObject({
    state: 'unknown',
    latestResult: 'no_response',
    confirmedAt: expect.stringContaining('2027-02-01T08:00'),
  });
});

test('the lock accepts commands again after a crash', async () => {
  const door = await createTestDoor();
  await startUnfinishedCommand(door);
  await setServerTime('2027-02-01T08:00:13Z');

  expect(await sendTestCommand(door, 'lock')).toEqual({ result: 'ok' });
});

test('one command per lock runs at a time', async () => {
  const door = await createTestDoor();
  await setFakeBehaviour('lockGateway', { delayMs: 1500 });

  const results = await countResults([1, 2, 3].map(() => sendTestCommand(door, 'unlock')));

  expect(results).toEqual({ OK: 1, LOCK_BUSY: 2 });
  expect(await listGatewayCommands(door)).toHaveLength(1);
});

test('a repeated request is not sent again', async () => {
  const door = await createTestDoor();
  const commandId = randomUUID();
  await sendTestCommand(door, 'unlock', commandId);

  expect(await sendTestCommand(door, 'unlock', commandId)).toEqual({ result: 'ok' });
  expect(await listGatewayCommands(door)).toHaveLength(1);
});

test('a jammed lock is not shown as locked', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');
  await setFakeBehaviour('lockGateway', { isFailing: true });

  await sendTestCommand(door, 'lock');

  expect(await getTestLock(door.resident)).toMatchObject({
    state: 'unknown',
    latestResult: 'jammed',
  });
});

test.each<[string, LockGateway | null, string]>([
  ['an unavailable lock', { sendCommand: async () => 'unavailable' }, 'unavailable'],
  ['a lock that does not move', { sendCommand: async () => 'locked' }, 'jammed'],
  ['a server without a gateway', null, 'unavailable'],
])('%s gives an unknown state', async (_cause, gateway, latestResult) => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');

  await unlockThroughGateway(door, gateway);

  expect(await getTestLock(door.resident)).toMatchObject({ state: 'unknown', latestResult });
});

test('events are deleted after 30 days', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'unlock');
  await setServerTime('2027-02-01T10:00:00Z');
  await sendTestCommand(door, 'lock');
  await setServerTime('2027-03-03T09:00:00Z');

  await runScheduledJob(deleteOldLockDataJob);

  expect(await listEvents(door)).toMatchObject([{ action: 'lock' }]);
});
