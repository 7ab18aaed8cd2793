import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { deleteApartmentEndpoint, listApartmentsEndpoint } from '@brf/contract/core/households';
import {
  linkAccountEndpoint,
  listOwnersEndpoint,
  updateRegisterEntryEndpoint,
} from '@brf/contract/core/registers';
import { expect, test } from 'vitest';
import { createTestAssociation, createTestResident } from '../../../test/factories/members.ts';
import {
  createTestEntry,
  importTestRegister,
  registerTestOwner,
} from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('refuses shares above 100 percent in total', async () => {
  const resident = await createTestResident();
  await createTestEntry(resident, { ownershipShare: 60 });

  await expect(
    createTestEntry(resident, { name: 'Bo Ek', ownershipShare: 50 }),
  ).rejects.toMatchObject({ code: 'SHARES_EXCEED_WHOLE' });
});

test('ending an entry leaves the access of its account', async () => {
  const owner = await createTestResident();
  const entry = await registerTestOwner(owner);

  await owner.association.admin.apiClient.callEndpoint(updateRegisterEntryEndpoint, {
    ...entry,
    relation: 'co_resident',
    endsOn: '2027-01-01',
  });

  expect((await owner.apiClient.callEndpoint(getSessionEndpoint, {})).membership).toMatchObject({
    role: 'resident',
    householdId: owner.householdId,
  });
});

test('an account of another household cannot be linked', async () => {
  const resident = await createTestResident();
  const { entryId } = await createTestEntry(resident);
  const { membershipId } = await createTestResident(resident.association);

  await expect(
    resident.association.admin.apiClient.callEndpoint(linkAccountEndpoint, {
      entryId,
      membershipId,
    }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('an apartment that was never used can be deleted with its owners', async () => {
  const association = await createTestAssociation();
  const { apiClient } = association.admin;
  await importTestRegister(association, ['Lägenhetsnummer;Namn', '7;Anna Ek']);
  const { items } = await apiClient.callEndpoint(listApartmentsEndpoint, {});

  await apiClient.callEndpoint(deleteApartmentEndpoint, { apartmentId: items[0].id });

  expect((await apiClient.callEndpoint(listApartmentsEndpoint, {})).items).toEqual([]);
  expect((await apiClient.callEndpoint(listOwnersEndpoint, {})).items).toEqual([]);
});

test('an apartment that has had a member cannot be deleted', async () => {
  const { association, apartment } = await createTestResident();

  await expect(
    association.admin.apiClient.callEndpoint(deleteApartmentEndpoint, {
      apartmentId: apartment.id,
    }),
  ).rejects.toMatchObject({ code: 'APARTMENT_IN_USE' });
});
