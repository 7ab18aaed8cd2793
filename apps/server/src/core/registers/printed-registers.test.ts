import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import { createInviteLettersEndpoint, type ApartmentImport } from '@brf/contract/core/households';
import {
  downloadApartmentRegisterEndpoint,
  downloadMemberRegisterEndpoint,
  downloadOwnExtractEndpoint,
  listOwnersEndpoint,
} from '@brf/contract/core/registers';
import type { DownloadEndpoint, EndpointInput } from '@brf/contract/protocol/endpoint';
import { beforeAll, describe, expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  createTestAssociation,
  createTestHouseholdMember,
  createTestResident,
  createTestUser,
  type TestAssociation,
  type TestUser,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import {
  createTestEntry,
  createTestPledge,
  getTestRegister,
  importTestRegister,
  registerTestOwner,
} from '../../../test/factories/registers.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deleteExpiredDataJob } from '../../workflows/personal-data/jobs.ts';

await setUpTestServer();

async function readPdfText<E extends DownloadEndpoint>(
  { apiClient }: TestUser,
  endpoint: E,
  input: EndpointInput<E>,
) {
  const pages = await readPdfPages((await apiClient.downloadFile(endpoint, input)).content);
  return pages.join('\f');
}

describe('a register of 84 apartments', () => {
  const singleOwnerRows = Array.from({ length: 80 }, (_row, index) => {
    const email = index < 17 ? '' : `medlem${index}@example.com`;
    return `${index + 5};Lindvägen 2;Medlem ${index + 5} Berg;${email}`;
  });
  const lines = [
    'Lägenhetsnummer;Adress;Namn;E-post;Postadress;Ägarandel',
    '1;Lindvägen 2;Anna Ek;ek@example.com;;1/2',
    '1;Lindvägen 2;Bo Ek;ek@example.com;;1/2',
    '2;Lindvägen 2;Fastighets AB Tor;tor@example.com;Box 12, 111 22 Stockholm',
    '3;Lindvägen 2;Cecilia Öst;ost@example.com',
    '4;Lindvägen 2;Cecilia Öst;ost@example.com',
    ...singleOwnerRows,
  ];
  let association: TestAssociation;
  let result: ApartmentImport;

  beforeAll(async () => {
    association = await createTestAssociation();
    result = await importTestRegister(association, lines);
  });

  test('imports from one file', () => {
    expect(result).toMatchObject({ createdCount: 84, ownerCount: 84, duplicateNames: [] });
  });

  test('has a row in the member register for each holding', async () => {
    const text = await readPdfText(association.admin, downloadMemberRegisterEndpoint, {});

    expect(text.match(/2027-02-01/g)).toHaveLength(85);
    expect(text).toContain('Fastighets AB Tor Box 12, 111 22 Stockholm 2 2027-02-01');
  });

  test('has a page in the apartment register for each apartment', async () => {
    const pages = (
      await readPdfText(association.admin, downloadApartmentRegisterEndpoint, {})
    ).split('\f');

    expect(pages).toHaveLength(84);
    expect(pages[0]).toContain('Anna Ek 2027-02-01 50 %\nBo Ek 2027-02-01 50 %');
  });

  test('has an addressed invite letter for each member without e-mail', async () => {
    const pages = (await readPdfText(association.admin, createInviteLettersEndpoint, {})).split(
      '\f',
    );

    expect(pages).toHaveLength(17);
    expect(pages[0]).toContain('Medlem 5 Berg');
  });
});

describe('a protected identity', () => {
  async function createProtectedOwner() {
    const resident = await createTestResident();
    await createTestEntry(resident, { name: 'Hemlig Person', isProtected: true });
    return resident.association.admin;
  }

  test.each([downloadMemberRegisterEndpoint, createInviteLettersEndpoint])(
    'is masked in $path',
    async (endpoint) => {
      expect(await readPdfText(await createProtectedOwner(), endpoint, {})).not.toContain('Hemlig');
    },
  );

  test.each([listOwnersEndpoint, listAuditEventsEndpoint])(
    'is masked in $path',
    async (endpoint) => {
      const { items } = await (await createProtectedOwner()).apiClient.callEndpoint(endpoint, {});

      expect(items).not.toEqual([]);
      expect(JSON.stringify(items)).not.toContain('Hemlig');
    },
  );

  test('is not found by name', async () => {
    const { apiClient } = await createProtectedOwner();

    expect((await apiClient.callEndpoint(listOwnersEndpoint, { search: 'Hemlig' })).items).toEqual(
      [],
    );
  });

  test('is in the apartment register', async () => {
    expect(
      await readPdfText(await createProtectedOwner(), downloadApartmentRegisterEndpoint, {}),
    ).toContain('Hemlig Person');
  });
});

test("an owner's extract is dated and has the pledges in force", async () => {
  const owner = await createTestResident();
  await registerTestOwner(owner);
  await createTestPledge(owner);
  await createTestPledge(owner, { lender: 'Gamla Banken', releasedOn: '2024-01-01' });

  const text = await readPdfText(owner, downloadOwnExtractEndpoint, {});

  expect(text).toContain('1 February 2027');
  expect(text).toContain('Sparbanken Syd LN-4711 2021-03-01');
  expect(text).not.toContain('Gamla Banken');
});

test('a household member who is not a linked owner gets no extract', async () => {
  const owner = await createTestResident();
  await registerTestOwner(owner);

  await expect(
    readPdfText(await createTestHouseholdMember(owner), downloadOwnExtractEndpoint, {}),
  ).rejects.toMatchObject({ code: 'NOT_REGISTERED_OWNER' });
});

test('an entry survives the deletion of its account', async () => {
  const owner = await createTestResident();
  await registerTestOwner(owner);

  await deleteTestAccount(owner);

  expect(await readPdfText(owner.association.admin, downloadMemberRegisterEndpoint, {})).toContain(
    'Alva Sjöberg',
  );
});

test.each([
  { time: '2034-01-31T12:00:00Z', entryCount: 1 },
  { time: '2034-02-02T12:00:00Z', entryCount: 0 },
])('a seller of 1 February 2027 has $entryCount entries at $time', async ({ time, entryCount }) => {
  const seller = await createTestResident();
  await registerTestOwner(seller);
  await scheduleTestMoveOut(seller);

  await setServerTime(time);
  await runScheduledJob(deleteExpiredDataJob);

  const admin = {
    ...seller.association.admin,
    apiClient: (await createTestUser(seller.association.admin)).apiClient,
  };
  const { entries } = await getTestRegister(
    { ...seller.association, admin },
    seller.apartment.apartmentNumber,
  );
  expect(entries).toHaveLength(entryCount);
});

test('the member register omits the association itself', async () => {
  const association = await createTestAssociation();
  await importTestRegister(association, ['Lägenhetsnummer;Namn', '7;Anna Ek', '8;Brf Linden']);

  const text = await readPdfText(association.admin, downloadMemberRegisterEndpoint, {});

  expect(text).toContain('Anna Ek');
  expect(text).not.toContain('Brf Linden');
});
