import { listApartmentsEndpoint } from '@brf/contract/core/households';
import { listOwnersEndpoint, mergePersonsEndpoint } from '@brf/contract/core/registers';
import { expect, test } from 'vitest';
import { createTestAssociation } from '../../../test/factories/members.ts';
import { getTestRegister, importTestRegister } from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const HEADER = 'Lägenhetsnummer;Namn;E-post;Postadress;Ägarandel';

async function importOwners(rows: string[]) {
  const association = await createTestAssociation();
  return { association, result: await importTestRegister(association, [HEADER, ...rows]) };
}

test.each([
  'Lägenhetsnummer;Namn;E-post;Telefon;Postadress;Ägarandel;Våning;Rum;Yta;Andelstal;Insats',
  'apartmentNumber;name;email;phone;postalAddress;ownershipShare;floor;roomCount;areaSquareMetres;participationShare;contribution',
])('stores each column of %s', async (header) => {
  const association = await createTestAssociation();

  await importTestRegister(association, [
    header,
    '7;Åsa Öst;ASA@example.com;070-123 45 67;Box 1, 111 22 Visby;100;2;2,5;62,5;1,2345;48 000',
  ]);

  const { items } = await association.admin.apiClient.callEndpoint(listApartmentsEndpoint, {});
  expect(items).toMatchObject([
    {
      floor: 2,
      roomCount: 2.5,
      areaSquareMetres: 62.5,
      participationShare: 1.2345,
      contributionOre: 4_800_000,
    },
  ]);
  expect((await getTestRegister(association, '7')).entries).toMatchObject([
    {
      name: 'Åsa Öst',
      email: 'asa@example.com',
      phone: '+46701234567',
      postalAddress: 'Box 1, 111 22 Visby',
      effectiveShare: 100,
    },
  ]);
});

test('joins Förnamn and Efternamn', async () => {
  const association = await createTestAssociation();

  await importTestRegister(association, ['Lägenhetsnummer;Förnamn;Efternamn', '7;Åsa;Öst']);

  expect((await getTestRegister(association, '7')).entries).toMatchObject([{ name: 'Åsa Öst' }]);
});

test.each([
  { cells: ['75', '25'], shares: [75, 25] },
  { cells: ['75 %', '25%'], shares: [75, 25] },
  { cells: ['3/4', '1/4'], shares: [75, 25] },
  { cells: ['0,75', '0,25'], shares: [75, 25] },
  { cells: ['75', ''], shares: [75, 25] },
  { cells: ['', ''], shares: [50, 50] },
])('reads the shares $cells as $shares', async ({ cells, shares }) => {
  const { association } = await importOwners([`7;Anna Ek;;;${cells[0]}`, `7;Bo Ek;;;${cells[1]}`]);

  const { entries } = await getTestRegister(association, '7');
  expect(entries.map(({ effectiveShare }) => effectiveShare)).toEqual(shares);
});

test.each([
  ['Anna Ek', 'individual'],
  ['Fastighets AB Tor', 'company'],
  ['Bo Eks dödsbo', 'estate'],
  ['HSB Brf Linden', 'association'],
  ['Bostadsrättsföreningen Linden', 'association'],
  ['Föreningen', 'association'],
])('infers that %s has the kind %s', async (name, kind) => {
  const { association } = await importOwners([`7;${name};;;`]);

  expect((await getTestRegister(association, '7')).entries).toMatchObject([{ kind }]);
});

test('refuses shares that do not total 100 percent', async () => {
  await expect(importOwners(['7;Anna Ek;;;60', '7;Bo Ek;;;60'])).rejects.toMatchObject({
    code: 'ROW_SHARES_INVALID',
  });
});

test.each([
  {
    variant: 'one name and e-mail',
    rows: ['7;Anna Ek;a@example.com', '8;anna ek;a@example.com'],
    ownerCount: 1,
  },
  {
    variant: 'one name and postal address',
    rows: ['7;Anna Ek;;Box 1 Visby', '8;Anna Ek;;Box 1, Visby'],
    ownerCount: 1,
  },
  { variant: 'one name and no address', rows: ['7;Anna Ek', '8;Anna Ek'], ownerCount: 2 },
  {
    variant: 'two names and one e-mail',
    rows: ['7;Anna Ek;ek@example.com', '7;Bo Ek;ek@example.com'],
    ownerCount: 2,
  },
])('rows with $variant are $ownerCount owners', async ({ rows, ownerCount }) => {
  expect((await importOwners(rows)).result.ownerCount).toBe(ownerCount);
});

test('flags equal names that are separate persons', async () => {
  expect((await importOwners(['7;Anna Ek', '8;Anna Ek'])).result.duplicateNames).toEqual([
    'Anna Ek',
  ]);
});

test('a merge makes two namesakes one member with both apartments', async () => {
  const { apiClient } = (await importOwners(['7;Anna Ek', '8;Anna Ek'])).association.admin;
  const [person, duplicate] = (await apiClient.callEndpoint(listOwnersEndpoint, {})).items;

  await apiClient.callEndpoint(mergePersonsEndpoint, {
    personId: person.id,
    duplicateId: duplicate.id,
  });

  expect((await apiClient.callEndpoint(listOwnersEndpoint, {})).items).toMatchObject([
    { apartmentNumbers: ['7', '8'], namesake: null },
  ]);
});

test('a second import of the same file changes nothing', async () => {
  const rows = ['7;Anna Ek;;;1/3', '7;Bo Ek;;;2/3', '8;Anna Ek'];
  const { association } = await importOwners(rows);

  expect(await importTestRegister(association, [HEADER, ...rows])).toMatchObject({
    updatedCount: 0,
    unchangedCount: 2,
    ownerCount: 3,
  });
});

test('a file does not replace an owner', async () => {
  const { association } = await importOwners(['7;Anna Ek']);

  const result = await importTestRegister(association, [HEADER, '7;Maja Holm']);

  expect(result.ownerConflicts).toEqual(['7']);
  expect((await getTestRegister(association, '7')).entries).toMatchObject([{ name: 'Anna Ek' }]);
});
