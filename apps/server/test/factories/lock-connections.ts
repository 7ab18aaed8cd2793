import { randomUUID } from 'node:crypto';
import {
  completeLockConnectionEndpoint,
  getDoorEndpoint,
  LOCK_ACCOUNT_RESULT_URL,
  startLockConnectionEndpoint,
} from '@brf/contract/modules/locks';
import { callControlRoute } from '../clients/control-client.ts';
import { fetchPage } from '../clients/fetch-page.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestResident,
  type TestUser,
} from './members.ts';

export type TestConnection = Awaited<ReturnType<typeof connectTestAccount>>;

export function getTestDoor({ apiClient }: TestUser) {
  return apiClient.callEndpoint(getDoorEndpoint, {});
}

export async function startTestConnection({ apiClient }: TestUser) {
  return (await apiClient.callEndpoint(startLockConnectionEndpoint, {})).url;
}

/** Signs in on the fake vendor's page, and returns the app link that follows. An empty `accountId` cancels. */
export async function submitTestAccount(pageUrl: string, accountId: string = randomUUID()) {
  const html = await (await fetchPage(`${pageUrl}&accountId=${accountId}`)).text();
  return String(new RegExp(`${LOCK_ACCOUNT_RESULT_URL}[^"]*`).exec(html)?.[0]);
}

export function completeTestConnection({ apiClient }: TestUser, resultUrl: string) {
  const resultCode = String(resultUrl.split('resultCode=')[1]);
  return apiClient.callEndpoint(completeLockConnectionEndpoint, { resultCode });
}

export async function connectTestAccount(resident: TestResident, accountId: string = randomUUID()) {
  const resultUrl = await submitTestAccount(await startTestConnection(resident), accountId);
  const { code } = await completeTestConnection(resident, resultUrl);
  const { locks, connections } = await getTestDoor(resident);
  return {
    resident,
    accountId,
    activationCode: code,
    vendorLockId: `${accountId}-lock`,
    lockId: String(locks.find(({ hasKeypad }) => hasKeypad)?.id),
    connectionId: String(connections.at(-1)?.id),
  };
}

export async function createDoorResident() {
  return createTestResident(await createTestAssociation({ modules: ['locks'] }));
}

/** Creates a resident with a connected lock account, in a new association. */
export async function createTestConnection() {
  return connectTestAccount(await createDoorResident());
}

export async function changeTestLock(
  { vendorLockId }: TestConnection,
  type: 'lock' | 'unlock' | 'keypad' | 'lowBattery' | 'offline' | 'online',
  webhook: 'sent' | 'lost' = 'sent',
) {
  await callControlRoute('/lock-changes', { lockId: vendorLockId, type, webhook });
}
