import { randomUUID } from 'node:crypto';
import * as locks from '@brf/contract/modules/locks';
import { connectTestAccount } from '../../factories/lock-connections.ts';
import { addTestDoor, createTestGuestAccess } from '../../factories/locks.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createConnectionIdInput(owner: TestResident) {
  return { connectionId: (await connectTestAccount(owner)).connectionId };
}

const household = { access: 'household', module: 'locks' } as const;
const ownerHousehold = { access: 'owner_household', module: 'locks' } as const;
const privateRecord = { ...household, isPrivate: true, prepareCaller: addTestDoor };

export const cases = [
  defineCase(locks.getDoorEndpoint, household),
  defineCase(locks.listLockEventsEndpoint, household),
  defineCase(locks.approveDeviceEndpoint, household),
  defineCase(locks.listApprovedDevicesEndpoint, household),
  defineCase(locks.replaceActivationCodeEndpoint, {
    ...household,
    isPrivate: true,
    createInput: createConnectionIdInput,
  }),
  defineCase(locks.listGuestAccessesEndpoint, household),
  defineCase(locks.startLockConnectionEndpoint, ownerHousehold),
  defineCase(locks.completeLockConnectionEndpoint, ownerHousehold),
  defineCase(locks.disconnectLockAccountEndpoint, {
    ...ownerHousehold,
    isPrivate: true,
    createInput: createConnectionIdInput,
  }),
  defineCase(locks.sendLockCommandEndpoint, {
    ...privateRecord,
    createInput: async (owner) => ({
      id: randomUUID(),
      lockId: (await addTestDoor(owner)).lockId,
      action: 'unlock',
    }),
  }),
  defineCase(locks.removeApprovedDeviceEndpoint, {
    ...privateRecord,
    async createInput({ apiClient }) {
      const [device] = await apiClient.callEndpoint(locks.listApprovedDevicesEndpoint, {});
      return { deviceId: String(device?.id) };
    },
  }),
  defineCase(locks.createGuestAccessEndpoint, {
    ...privateRecord,
    createInput: async (owner) => ({
      id: randomUUID(),
      lockId: (await addTestDoor(owner)).lockId,
      guestName: 'Plumber',
      start: null,
      end: { durationHours: 2 },
    }),
  }),
  defineCase(locks.revokeGuestAccessEndpoint, {
    ...privateRecord,
    createInput: async (owner) => ({
      guestAccessId: (await createTestGuestAccess(await addTestDoor(owner))).id,
    }),
  }),
];
