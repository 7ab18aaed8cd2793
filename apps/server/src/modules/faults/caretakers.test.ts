import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import { getFaultEndpoint, listFaultQueueEndpoint } from '@brf/contract/modules/faults';
import {
  listCaretakersEndpoint,
  removeCaretakerEndpoint,
} from '@brf/contract/modules/faults/caretakers';
import { hasAccess } from '@brf/contract/protocol/access';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import { contractEndpoints } from '../../../test/contract-endpoints.ts';
import {
  assignTestFault,
  createTestCaretaker,
  createTestFault,
  inviteTestCaretaker,
  setTestFaultStatus,
} from '../../../test/factories/faults.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestUser,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a repeated invite sends one e-mail', async () => {
  const association = await createTestAssociation();
  const { email } = await inviteTestCaretaker(association);

  await inviteTestCaretaker(association, email);
  await runJobs();

  expect(await listMails(email)).toMatchObject([
    { subject: 'Brf Test: Du är inbjuden som fastighetsskötare' },
  ]);
});

test("an invite does not reveal the name of the address's account", async () => {
  const association = await createTestAssociation();
  const { email } = await createTestUser({ name: 'Private Person' });

  await inviteTestCaretaker(association, email);

  const { items } = await association.admin.apiClient.callEndpoint(listCaretakersEndpoint, {});
  expect(items).toMatchObject([{ name: 'Jonas Falk', email }]);
});

test('the audit log has the name in the invite', async () => {
  const resident = await createTestResident();
  const { association } = resident;
  const { id: membershipId, email } = await inviteTestCaretaker(association);
  const caretaker = { ...(await createTestUser({ email, name: 'Private Person' })), membershipId };
  const fault = await createTestFault(resident);

  await setTestFaultStatus({ ...association, admin: caretaker }, fault, 'resolved');

  const { items } = await association.admin.apiClient.callEndpoint(listAuditEventsEndpoint, {});
  expect(items[0]).toMatchObject({ action: 'fault_status_changed', actorName: 'Jonas Falk' });
});

test('an invite does not demote an admin', async () => {
  const association = await createTestAssociation();

  await expect(inviteTestCaretaker(association, association.admin.email)).rejects.toMatchObject({
    code: 'CARETAKER_IS_ADMIN',
  });
});

test('a caretaker has access to no module except faults, contacts and inspections', () => {
  const modules = contractEndpoints
    .filter(({ endpoint }) => endpoint.access !== 'public')
    .filter(({ endpoint }) => hasAccess(endpoint.access, { role: 'caretaker', householdId: null }))
    .flatMap(({ endpoint }) => endpoint.module ?? []);

  expect(new Set(modules)).toEqual(new Set(['faults', 'contacts', 'inspections']));
});

test('a removed caretaker loses access', async () => {
  const association = await createTestAssociation();
  const caretaker = await createTestCaretaker(association);

  await association.admin.apiClient.callEndpoint(removeCaretakerEndpoint, {
    membershipId: caretaker.membershipId,
  });

  await expect(caretaker.apiClient.callEndpoint(listFaultQueueEndpoint, {})).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test("removing a caretaker unassigns the caretaker's open faults", async () => {
  const association = await createTestAssociation();
  const { apiClient } = association.admin;
  const caretaker = await createTestCaretaker(association);
  const fault = await createTestFault(caretaker, { location: 'common' });
  await assignTestFault(association, fault, caretaker);

  await apiClient.callEndpoint(removeCaretakerEndpoint, { membershipId: caretaker.membershipId });

  expect(await apiClient.callEndpoint(getFaultEndpoint, { faultId: fault.id })).toMatchObject({
    assigneeName: null,
  });
});
