import { randomUUID } from 'node:crypto';
import {
  approveDeviceEndpoint,
  createGuestAccessEndpoint,
  getDoorEndpoint,
  sendLockCommandEndpoint,
  type LockAction,
} from '@brf/contract/modules/locks';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import type { ReceivedCommand } from '../../dev/fakes/fake-lock-gateway.ts';
import { callControlRoute, listFakeRequests, testServerUrls } from '../clients/control-client.ts';
import { fetchPage } from '../clients/fetch-page.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestResident,
  type TestUser,
} from './members.ts';

export type TestDoor = Awaited<ReturnType<typeof addTestDoor>>;

/** The CLI hashes codes with the test server's key. */
export const LOCK_CLI_ENVIRONMENT = { SECRET_KEY: 'development-only-secret-key-0123456789' };

/** Calls the use case of `import-locks`, without the start-up time of a CLI process. */
export function importTestLocks(associationId: string, content: string) {
  return callControlRoute('/locks', { associationId, content });
}

export function createLockFile(...rows: string[]) {
  return ['apartmentNumber;lockId;name', ...rows].join('\n');
}

export function approveTestDevice({ apiClient }: TestUser, code: string) {
  return apiClient.callEndpoint(approveDeviceEndpoint, { code });
}

export async function getTestLock({ apiClient }: TestUser) {
  const [lock] = (await apiClient.callEndpoint(getDoorEndpoint, {})).locks;
  return lock;
}

/** Gives the resident's apartment a lock and approves the resident's session. */
export async function addTestDoor(resident: TestResident) {
  const gatewayLockId = randomUUID();
  const { activationCodes } = await importTestLocks(
    resident.association.id,
    createLockFile(`${resident.apartment.apartmentNumber};${gatewayLockId};Front door`),
  );
  const activationCode = String(activationCodes[0]?.code);
  await approveTestDevice(resident, activationCode);
  const lockId = String((await getTestLock(resident))?.id);
  return { resident, lockId, gatewayLockId, activationCode };
}

/** Creates a resident with a lock and an approved session, in a new association. */
export async function createTestDoor() {
  const association = await createTestAssociation({ modules: ['locks'] });
  return addTestDoor(await createTestResident(association));
}

export function sendTestCommand(
  { resident, lockId }: Pick<TestDoor, 'resident' | 'lockId'>,
  action: LockAction,
  id = randomUUID(),
) {
  return resident.apiClient.callEndpoint(sendLockCommandEndpoint, { id, lockId, action });
}

export function createTestGuestAccess(
  { resident, lockId }: Pick<TestDoor, 'resident' | 'lockId'>,
  fields: Partial<EndpointInput<typeof createGuestAccessEndpoint>> = {},
) {
  return resident.apiClient.callEndpoint(createGuestAccessEndpoint, {
    id: randomUUID(),
    lockId,
    guestName: 'Plumber',
    start: null,
    end: { durationHours: 2 },
    ...fields,
  });
}

/** Submits the guest page's Unlock form with a code. */
export async function unlockWithGuestCode(code: string) {
  const response = await fetchPage(
    `${testServerUrls.serverUrl}/guest?code=${encodeURIComponent(code)}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded', 'accept-language': 'en' },
      body: `action=unlock&commandId=${randomUUID()}`,
    },
  );
  return { status: response.status, html: await response.text() };
}

export async function listGatewayCommands({ gatewayLockId }: TestDoor) {
  const commands = await listFakeRequests<ReceivedCommand>('lockGateway');
  return commands.filter(({ lockId }) => lockId === gatewayLockId);
}
