import { setServiceKeyPermissionEndpoint } from '@brf/contract/modules/faults';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../../test/clients/control-client.ts';
import {
  createTestCaretaker,
  createTestFault,
  getTestFault,
  listTestFaultEntries,
} from '../../../../test/factories/faults.ts';
import { createTestResident, type TestUser } from '../../../../test/factories/members.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function withdrawPermission({ apiClient }: TestUser, fault: { id: string }) {
  return apiClient.callEndpoint(setServiceKeyPermissionEndpoint, {
    faultId: fault.id,
    allowsServiceKey: false,
  });
}

test('a withdrawal reaches a caretaker who is not the assignee by e-mail', async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const fault = await createTestFault(resident, { allowsServiceKey: true });

  await withdrawPermission(resident, fault);
  await runJobs();

  expect(await listMails(caretaker.email)).toContainEqual(
    expect.objectContaining({ subject: 'Brf Test: The service key may no longer be used' }),
  );
});

test('a repeated withdrawal leaves one timeline entry', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident, { allowsServiceKey: true });

  await withdrawPermission(resident, fault);
  await withdrawPermission(resident, fault);

  expect(await listTestFaultEntries(resident, fault)).toMatchObject([
    { eventType: 'service_key_withdrawn', authorName: resident.name },
    { eventType: 'reported' },
  ]);
});

test('staff record a withdrawal that the household makes by phone', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident, { allowsServiceKey: true });

  await withdrawPermission(resident.association.admin, fault);

  expect(await getTestFault(resident, fault)).toMatchObject({ allowsServiceKey: false });
});
