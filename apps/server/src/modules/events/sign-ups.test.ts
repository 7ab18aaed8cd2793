import { listSignUpsEndpoint, setHouseholdSignUpEndpoint } from '@brf/contract/modules/events';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { createTestHousehold } from '../../../test/factories/delivery.ts';
import {
  createResidentAndEvent,
  getTestEvent,
  setTestSignUp,
  updateTestEvent,
} from '../../../test/factories/events.ts';
import { createTestHouseholdMember, createTestResident } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('concurrent sign-ups do not exceed the capacity', async () => {
  const { association, admin, eventId } = await createResidentAndEvent();
  const residents = await Promise.all(
    Array.from({ length: 6 }, () => createTestResident(association)),
  );

  const results = await countResults(
    residents.map((resident) => setTestSignUp(resident, eventId, 2)),
  );

  expect(results).toEqual({ OK: 2, EVENT_FULL: 4 });
  expect(await getTestEvent(admin, eventId)).toMatchObject({ participantCount: 4 });
});

test('only one of a sign-up and a concurrent reduction of the capacity succeeds', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent();

  const results = await countResults([
    setTestSignUp(resident, eventId, 4),
    updateTestEvent(admin, eventId, { capacity: 3 }),
  ]);

  expect(results.OK).toBe(1);
});

test("a household's members share one sign-up", async () => {
  const { resident, eventId } = await createResidentAndEvent();
  const partner = await createTestHouseholdMember(resident);
  await setTestSignUp(resident, eventId, 4);

  await setTestSignUp(partner, eventId, 5);

  expect(await getTestEvent(resident, eventId)).toMatchObject({
    participantCount: 5,
    ownPersonCount: 5,
  });
});

test('a refused increase keeps the earlier sign-up', async () => {
  const { resident, eventId } = await createResidentAndEvent();
  await setTestSignUp(resident, eventId, 2);

  await expect(setTestSignUp(resident, eventId, 6)).rejects.toMatchObject({ code: 'EVENT_FULL' });

  expect(await getTestEvent(resident, eventId)).toMatchObject({ ownPersonCount: 2 });
});

test('a personCount of 0 withdraws the sign-up', async () => {
  const { resident, eventId } = await createResidentAndEvent();
  await setTestSignUp(resident, eventId, 2);

  await setTestSignUp(resident, eventId, 0);

  expect(await getTestEvent(resident, eventId)).toMatchObject({ participantCount: 0 });
});

test('the sign-up cannot be turned off while it has participants', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent();
  await setTestSignUp(resident, eventId, 1);

  await expect(updateTestEvent(admin, eventId, { hasSignUp: false })).rejects.toMatchObject({
    code: 'EVENT_HAS_PARTICIPANTS',
  });
});

test('an event without a sign-up refuses one', async () => {
  const { resident, eventId } = await createResidentAndEvent({ hasSignUp: false });

  await expect(setTestSignUp(resident, eventId, 1)).rejects.toMatchObject({
    code: 'EVENT_HAS_NO_SIGN_UP',
  });
});

test('an ended event refuses a sign-up', async () => {
  const { resident, eventId } = await createResidentAndEvent({ startDate: '2027-02-01' });

  await setServerTime('2027-02-01T13:00:00Z');

  await expect(setTestSignUp(resident, eventId, 1)).rejects.toMatchObject({ code: 'EVENT_CLOSED' });
});

test('the board signs up a household without the app', async () => {
  const { association, admin, eventId } = await createResidentAndEvent();
  const { householdId } = await createTestHousehold(association, [{ name: 'Gunnel Ek' }]);

  await admin.apiClient.callEndpoint(setHouseholdSignUpEndpoint, {
    eventId,
    householdId,
    personCount: 2,
  });

  const { items } = await admin.apiClient.callEndpoint(listSignUpsEndpoint, { eventId });
  expect(items).toMatchObject([{ householdId, personCount: 2, hasApp: false }]);
});

test('a sign-up ends with the household', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent();
  await setTestSignUp(resident, eventId, 2);

  await scheduleTestMoveOut(resident);

  expect(await getTestEvent(admin, eventId)).toMatchObject({ participantCount: 0 });
});
