import { randomUUID } from 'node:crypto';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { redeemInviteEndpoint } from '@brf/contract/core/households';
import { downloadDocumentEndpoint } from '@brf/contract/modules/documents';
import { getFaultEndpoint } from '@brf/contract/modules/faults';
import { issueSubletActivationCodeEndpoint } from '@brf/contract/modules/locks';
import {
  createBoardSubletInviteEndpoint,
  createOwnSubletInviteEndpoint,
  setSubletEndEndpoint,
  type Sublet,
} from '@brf/contract/workflows/sublets';
import { describe, expect, test } from 'vitest';
import { listMails, runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import { createTestApartmentDocument } from '../../../test/factories/documents.ts';
import { createTestFault } from '../../../test/factories/faults.ts';
import { createTestFeeInvoice, createTestFeePayer } from '../../../test/factories/fees.ts';
import {
  addTestDoor,
  approveTestDevice,
  createTestDoor,
  createTestGuestAccess,
  sendTestCommand,
} from '../../../test/factories/locks.ts';
import {
  createTestResident,
  createTestUser,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { createTestSublet, createTestSubtenant } from '../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function getRole({ apiClient }: TestUser) {
  return (await apiClient.callEndpoint(getSessionEndpoint, {})).membership?.role;
}

function endSublet({ association, householdId }: TestResident, endsOn: string) {
  return association.admin.apiClient.callEndpoint(setSubletEndEndpoint, {
    subletId: householdId,
    endsOn,
  });
}

/** Returns the owner's door, and the same door for a subtenant whose phone is approved. */
async function createSubletDoor(fields: Partial<Sublet> = {}) {
  const ownerDoor = await createTestDoor();
  const subtenant = await createTestSubtenant(ownerDoor.resident, fields);
  const { code } = await ownerDoor.resident.apiClient.callEndpoint(
    issueSubletActivationCodeEndpoint,
    { subletId: subtenant.householdId },
  );
  await approveTestDevice(subtenant, code);
  return { ownerDoor, subtenantDoor: { ...ownerDoor, resident: subtenant } };
}

describe('the period', () => {
  test.each([
    { time: '2027-02-28T22:59:00Z', expectedRole: undefined },
    { time: '2027-02-28T23:00:00Z', expectedRole: 'subtenant' },
    { time: '2027-06-30T22:00:00Z', expectedRole: 'former_resident' },
  ])('gives the role $expectedRole at $time without a job', async ({ time, expectedRole }) => {
    const subtenant = await createTestSubtenant(await createTestResident(), {
      startsOn: '2027-03-01',
    });

    await setServerTime(time);

    expect(await getRole(subtenant)).toBe(expectedRole);
  });

  test("ends with the owner's move-out", async () => {
    const owner = await createTestResident();
    const subtenant = await createTestSubtenant(owner);

    await scheduleTestMoveOut(owner);

    expect(await getRole(subtenant)).toBe('former_resident');
  });

  test("gives no access after the owner's move-out date, without a job", async () => {
    const owner = await createTestResident();
    const subtenant = await createTestSubtenant(owner);
    await scheduleTestMoveOut(owner, '2027-03-01');

    await setServerTime('2027-03-01T08:00:00Z');

    expect(await getRole(subtenant)).toBeUndefined();
  });

  test('an early end notifies the subtenant by e-mail', async () => {
    const subtenant = await createTestSubtenant(await createTestResident());

    await endSublet(subtenant, '2027-02-01');
    await runJobs();

    expect((await listMails(subtenant.email)).at(-1)?.text).toContain('31 January 2027');
  });

  test('cannot overlap another sublet', async () => {
    const owner = await createTestResident();
    await createTestSublet(owner);

    await expect(
      createTestSublet(owner, { startsOn: '2027-06-30', endsOn: '2027-09-01' }),
    ).rejects.toMatchObject({ code: 'SUBLET_OVERLAP' });
  });
});

describe('privacy', () => {
  test('the monthly fee is invoiced to the owner only', async () => {
    const owner = await createTestFeePayer();
    const subtenant = await createTestSubtenant(owner);

    await createTestFeeInvoice(owner);

    expect(await listTestInvoices(owner)).toHaveLength(1);
    expect(await listTestInvoices(subtenant)).toEqual([]);
  });

  test('a subtenant cannot open a document that stays with the apartment', async () => {
    const owner = await createTestResident();
    const { id: documentId } = await createTestApartmentDocument(owner, {
      staysWithApartment: true,
    });
    const { apiClient } = await createTestSubtenant(owner);

    await expect(
      apiClient.downloadFile(downloadDocumentEndpoint, { documentId }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test("the owner cannot open a subtenant's fault report", async () => {
    const owner = await createTestResident();
    const { id: faultId } = await createTestFault(await createTestSubtenant(owner));

    await expect(owner.apiClient.callEndpoint(getFaultEndpoint, { faultId })).rejects.toMatchObject(
      { code: 'NOT_FOUND' },
    );
  });

  test('the owner cannot join the sublet', async () => {
    const owner = await createTestResident();
    const { id: subletId } = await createTestSublet(owner);
    const invite = await owner.apiClient.callEndpoint(createOwnSubletInviteEndpoint, {
      id: randomUUID(),
      subletId,
    });

    await expect(owner.apiClient.callEndpoint(redeemInviteEndpoint, invite)).rejects.toMatchObject({
      code: 'ALREADY_HOUSEHOLD_MEMBER',
    });
  });

  test('the board cannot invite a subtenant if the owner has an account', async () => {
    const owner = await createTestResident();
    const { id: subletId } = await createTestSublet(owner);

    await expect(
      owner.association.admin.apiClient.callEndpoint(createBoardSubletInviteEndpoint, {
        id: randomUUID(),
        subletId,
      }),
    ).rejects.toMatchObject({ code: 'SUBLESSOR_HAS_MEMBERS' });
  });
});

describe('the door', () => {
  test("opens for a subtenant with the code from the owner's phone", async () => {
    const { subtenantDoor } = await createSubletDoor();

    expect(await sendTestCommand(subtenantDoor, 'unlock')).toEqual({ result: 'ok' });
  });

  test("the owner's unapproved phone cannot issue the code", async () => {
    const { resident } = await createTestDoor();
    const { id: subletId } = await createTestSublet(resident);
    const { apiClient } = await createTestUser({ email: resident.email });

    await expect(
      apiClient.callEndpoint(issueSubletActivationCodeEndpoint, { subletId }),
    ).rejects.toMatchObject({ code: 'DEVICE_NOT_APPROVED' });
  });

  test('refuses the owner while the whole apartment is sublet', async () => {
    const { ownerDoor } = await createSubletDoor();

    await expect(sendTestCommand(ownerDoor, 'unlock')).rejects.toMatchObject({
      code: 'DOOR_SUBLET',
    });
  });

  test('opens for the owner while a room is sublet', async () => {
    const { ownerDoor } = await createSubletDoor({ isWholeApartment: false });

    expect(await sendTestCommand(ownerDoor, 'unlock')).toEqual({ result: 'ok' });
  });

  test('opens for the owner while no subtenant has joined', async () => {
    const door = await createTestDoor();
    await createTestSublet(door.resident);

    expect(await sendTestCommand(door, 'unlock')).toEqual({ result: 'ok' });
  });

  test("refuses the owner's earlier guest while the whole apartment is sublet", async () => {
    const door = await createTestDoor();
    const { url } = await createTestGuestAccess(door);

    await createTestSubtenant(door.resident);

    expect((await fetch(url)).ok).toBe(false);
  });

  test("refuses the subtenant's guest after the sublet", async () => {
    const { subtenantDoor } = await createSubletDoor();
    const { url } = await createTestGuestAccess(subtenantDoor);

    await endSublet(subtenantDoor.resident, '2027-02-01');

    expect((await fetch(url)).ok).toBe(false);
  });

  test("a new lock removes the subtenant's approval", async () => {
    const { ownerDoor, subtenantDoor } = await createSubletDoor();

    await addTestDoor(ownerDoor.resident);

    await expect(sendTestCommand(subtenantDoor, 'unlock')).rejects.toMatchObject({
      code: 'DEVICE_NOT_APPROVED',
    });
  });
});
