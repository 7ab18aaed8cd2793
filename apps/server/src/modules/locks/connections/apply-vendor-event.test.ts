import { randomUUID } from 'node:crypto';
import { listLockEventsEndpoint } from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import {
  runScheduledJob,
  setFakeBehaviour,
  setServerTime,
  testServerUrls,
} from '../../../../test/clients/control-client.ts';
import {
  changeTestLock,
  createTestConnection,
  type TestConnection,
} from '../../../../test/factories/lock-connections.ts';
import { getTestLock, sendTestCommand } from '../../../../test/factories/locks.ts';
import { createTestSubtenant } from '../../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import {
  LOCK_WEBHOOK_PATH,
  type TurnEvent,
} from '../../../integrations/lock-vendor/lock-vendor.ts';
import { syncDueConnectionsJob } from '../jobs.ts';

const { lockVendor } = (await setUpTestServer()).fakes;

function createTurn(
  { vendorLockId: lockId }: TestConnection,
  action: TurnEvent['action'],
  time: string,
): TurnEvent {
  const fields = { id: randomUUID(), lockId, action, occurredAt: new Date(`2027-02-01T${time}Z`) };
  return { ...fields, subject: 'turn', method: 'manual', keypadCodeId: null };
}

async function listEvents({ resident }: TestConnection) {
  return (await resident.apiClient.callEndpoint(listLockEventsEndpoint, {})).items;
}

test('a manual turn changes the state and is logged', async () => {
  const connection = await createTestConnection();

  await changeTestLock(connection, 'unlock');

  expect(await getTestLock(connection.resident)).toMatchObject({ state: 'unlocked' });
  expect(await listEvents(connection)).toMatchObject([{ action: 'unlock', method: 'manual' }]);
});

test('a battery event changes the battery level', async () => {
  const connection = await createTestConnection();

  await changeTestLock(connection, 'lowBattery');

  expect(await getTestLock(connection.resident)).toMatchObject({ batteryPercent: 10 });
});

test('a repeated event is logged once', async () => {
  const connection = await createTestConnection();
  const event = createTurn(connection, 'unlock', '08:01');

  await Promise.all([lockVendor.sendEvent(event), lockVendor.sendEvent(event)]);

  expect(await listEvents(connection)).toHaveLength(1);
});

test('events apply in the order of their time', async () => {
  const connection = await createTestConnection();

  await lockVendor.sendEvent(createTurn(connection, 'unlock', '08:02'));
  await lockVendor.sendEvent(createTurn(connection, 'lock', '08:01'));

  expect(await getTestLock(connection.resident)).toMatchObject({ state: 'unlocked' });
  expect(await listEvents(connection)).toMatchObject([{ action: 'unlock' }, { action: 'lock' }]);
});

test('a command is not logged again by its event', async () => {
  const connection = await createTestConnection();

  await sendTestCommand(connection, 'unlock');

  expect(await listEvents(connection)).toMatchObject([{ method: null }]);
});

test('an event after a command without a result gives the state', async () => {
  const connection = await createTestConnection();
  await setFakeBehaviour('lockVendor', { isFailing: true });
  await sendTestCommand(connection, 'unlock');

  await lockVendor.sendEvent({ ...createTurn(connection, 'unlock', '08:01'), method: 'command' });

  expect(await getTestLock(connection.resident)).toMatchObject({
    state: 'unlocked',
    latestResult: null,
  });
});

test('an unsigned event is refused', async () => {
  const connection = await createTestConnection();

  const response = await fetch(testServerUrls.serverUrl + LOCK_WEBHOOK_PATH, {
    method: 'POST',
    body: JSON.stringify(createTurn(connection, 'unlock', '08:01')),
  });

  expect(response.status).toBe(400);
  expect(await getTestLock(connection.resident)).toMatchObject({ state: 'locked' });
});

test('the hourly sync corrects the state after a lost event', async () => {
  const connection = await createTestConnection();
  await changeTestLock(connection, 'unlock', 'lost');
  await setServerTime('2027-02-01T09:01:00Z');

  await runScheduledJob(syncDueConnectionsJob);

  expect(await getTestLock(connection.resident)).toMatchObject({ state: 'unlocked' });
});

test("an owner's log omits the turns during a sublet of the whole apartment", async () => {
  const connection = await createTestConnection();
  await createTestSubtenant(connection.resident);

  await changeTestLock(connection, 'unlock');

  expect(await listEvents(connection)).toEqual([]);
});
