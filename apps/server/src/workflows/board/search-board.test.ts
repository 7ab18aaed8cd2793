import { searchBoardEndpoint } from '@brf/contract/workflows/board';
import { expect, test } from 'vitest';
import { createTestResident, type TestResident } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { createTestEntry, registerTestOwner } from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function searchNames({ association }: TestResident, search: string) {
  const { items } = await association.admin.apiClient.callEndpoint(searchBoardEndpoint, { search });
  return items.map(({ name, apartmentNumber }) => name || apartmentNumber);
}

function createResident() {
  return createTestResident(undefined, {
    name: 'Alva Sjöberg',
    apartmentNumber: '1102',
    streetAddress: 'Lindvägen 12B',
  });
}

test.each([
  ['1102', ['1102', 'Alva Sjöberg', 'Greta Holm']],
  ['lindvägen 12b', ['1102', 'Alva Sjöberg', 'Greta Holm']],
  ['SJÖBERG', ['Alva Sjöberg']],
  ['holm greta', ['Greta Holm']],
  ['storgatan', ['Greta Holm']],
  ['%', []],
])('the search for %s finds %j', async (search, expectedNames) => {
  const resident = await createResident();
  await createTestEntry(resident, { name: 'Greta Holm', postalAddress: 'Storgatan 1' });
  await createTestResident(resident.association, { name: 'Nils Berg' });

  expect(await searchNames(resident, search)).toEqual(expectedNames);
});

test('a person with an account is one result', async () => {
  const resident = await createResident();
  await registerTestOwner(resident);

  expect(await searchNames(resident, 'alva')).toEqual(['Alva Sjöberg']);
});

test('marks an earlier owner as moved out', async () => {
  const seller = await createResident();
  await registerTestOwner(seller);
  await scheduleTestMoveOut(seller);

  const { items } = await seller.association.admin.apiClient.callEndpoint(searchBoardEndpoint, {
    search: 'alva',
  });

  expect(items).toMatchObject([{ apartmentId: seller.apartment.id, hasMovedOut: true }]);
});

test.each([
  ['a linked', registerTestOwner],
  ['an unlinked', createTestEntry],
])('never returns a protected person with %s account', async (_description, createEntry) => {
  const resident = await createResident();
  await createEntry(resident, { isProtected: true, postalAddress: 'Box 2820' });

  expect(await searchNames(resident, 'alva')).toEqual([]);
  expect(await searchNames(resident, 'box')).toEqual([]);
  expect(await searchNames(resident, '')).toEqual(['1102']);
});
