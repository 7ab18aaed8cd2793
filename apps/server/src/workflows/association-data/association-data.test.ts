import { readdirSync, readFileSync } from 'node:fs';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { exportAssociationEndpoint } from '@brf/contract/workflows/association-data';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { seedDemoDataIfEmpty } from '../../../dev/demo-data/seed-demo-data.ts';
import { runCli, writeTemporaryFile } from '../../../test/clients/run-cli.ts';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import { listTestInvoices, startTestPayment } from '../../../test/factories/billing.ts';
import {
  createTestAssociationDocument,
  createTestHouseholdDocument,
} from '../../../test/factories/documents.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { TEST_PDF, uploadTestDocument } from '../../../test/factories/files.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestAssociation,
} from '../../../test/factories/members.ts';
import { createTestEntry } from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deleteAssociationRows } from './delete-association.ts';
import { selectExportedRows } from './exported-tables.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;
const environment = { FILE_DIRECTORY: server.fileDirectory };

/** These hold households' private data, secrets or derived rows. */
const OMITTED_TABLES = [
  'approvedDevices',
  'associationSuppliers',
  'boardSummaryRuns',
  'bookingPins',
  'bookmarks',
  'contentReports',
  'deliveries',
  'doorActivationCodes',
  'faultFollowers',
  'feeSchedules',
  'formerOfficers',
  'groceryOrderItems',
  'groceryOrders',
  'guestAccesses',
  'hearts',
  'importedBankPayments',
  'invites',
  'joinRequests',
  'keypadCodes',
  'leaderboardNames',
  'leakAlerts',
  'listingMessages',
  'listingPhotos',
  'listingRequests',
  'listings',
  'listingThreads',
  'lockConnections',
  'lockEvents',
  'locks',
  'inspectionRequests',
  'meetingAnswers',
  'meterMedians',
  'noiseNotices',
  'notificationPreferences',
  'notifications',
  'orderMessages',
  'paymentDisputes',
  'sales',
  'sellers',
  'serviceOrders',
  'serviceSeries',
  'timelines',
  'transfers',
  'waitlistEntries',
  'wallScreens',
];

await seedDemoDataIfEmpty(server.dependencies, server.fakes);
const demo = await database
  .selectFrom('associations')
  .select(['id', 'name'])
  .executeTakeFirstOrThrow();

async function listOwnedTables() {
  const tables = await database.introspection.getTables();
  return tables
    .filter(
      ({ schema, isView, columns }) =>
        schema === 'public' && !isView && columns.some(({ name }) => name === 'association_id'),
    )
    .map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
}

async function exportTexts({ admin }: TestAssociation) {
  const { content } = await admin.apiClient.downloadFile(exportAssociationEndpoint, {});
  return Object.fromEntries(
    Object.entries(unzipSync(content)).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

function deleteByCommand({ id, name }: { id: string; name: string }) {
  return runCli(['delete-association', '--association', id, '--confirm-name', name], environment);
}

describe('the export', () => {
  test('names every table as exported or omitted', async () => {
    const exportedTables = Object.keys(selectExportedRows(database, demo.id));

    const otherTables = (await listOwnedTables()).filter(
      (table) => !exportedTables.includes(table),
    );

    expect(otherTables.toSorted()).toEqual(OMITTED_TABLES.toSorted());
  });

  test('has no hash, which PostgreSQL prints in hexadecimal', async () => {
    const archivePath = `${writeTemporaryFile('export', '')}.zip`;

    await runCli(['export-association', '--association', demo.id, archivePath], environment);

    const tables = unzipSync(readFileSync(archivePath), {
      filter: ({ name }) => name.endsWith('.csv'),
    });
    expect(strFromU8(tables['journalLines.csv'])).toMatch(/receivables/);
    expect(
      Object.keys(tables).filter((name) => /\\x[\da-f]{32}/.test(strFromU8(tables[name]))),
    ).toEqual([]);
  });

  test("has the association's document, and not a household's", async () => {
    const resident = await createTestResident();
    const { association } = resident;

    const ownFile = await uploadTestDocument(association.admin, 'Stadgar.pdf');
    await createTestAssociationDocument(association, { title: 'Stadgar', fileId: ownFile.id });
    const privateFile = await uploadTestDocument(resident, 'Testamente.pdf');
    await createTestHouseholdDocument(resident, { title: 'Testamente', fileId: privateFile.id });

    const texts = await exportTexts(association);

    expect(texts[`files/${ownFile.id}-Stadgar.pdf`]).toBe(TEST_PDF.toString());
    expect(JSON.stringify(texts)).not.toContain('Testamente');
  });

  test("has none of another association's rows", async () => {
    expect(JSON.stringify(await exportTexts(await createTestAssociation()))).not.toContain(demo.id);
  });

  test('keeps a formula as text', async () => {
    const resident = await createTestResident();
    await createTestEntry(resident, { name: '=1+1' });

    expect((await exportTexts(resident.association))['persons.csv']).toContain(`"'=1+1"`);
  });
});

test('the list has the members, the storage and the last fee run', async () => {
  const { resident } = await createTestFeeInvoice();
  await uploadTestDocument(resident);

  const { associations } = await runCli(['list-associations']);

  expect(associations).toContainEqual({
    id: resident.association.id,
    name: 'Brf Test',
    memberCount: 2,
    storageBytes: TEST_PDF.length,
    lastActiveOn: '2027-02-01',
    lastFeeRunOn: '2027-02-01',
    failedJobCount: 0,
  });
});

describe('a deletion', () => {
  test('requires the name', async () => {
    const { id } = await createTestAssociation();

    await expect(deleteByCommand({ id, name: 'Brf Annan' })).rejects.toThrow('Nothing was deleted');
  });

  test('is refused while a payment is pending', async () => {
    const { resident, invoiceId } = await createTestFeeInvoice();
    await startTestPayment(resident, invoiceId);

    await expect(deleteByCommand(resident.association)).rejects.toThrow('1 pending payments');
  });

  test('leaves a member signed in', async () => {
    const resident = await createTestResident();

    await deleteByCommand(resident.association);

    expect(await resident.apiClient.callEndpoint(getSessionEndpoint, {})).toMatchObject({
      memberships: [],
    });
  });

  test("keeps another association's records", async () => {
    const { association } = await createTestResident();
    const other = await createTestFeeInvoice();

    await deleteByCommand(association);

    expect(await listTestInvoices(other.resident)).toHaveLength(1);
  });

  test('removes the stored files', async () => {
    const resident = await createTestResident();
    const { id } = await uploadTestDocument(resident);

    await deleteByCommand(resident.association);

    expect(readdirSync(server.fileDirectory, { recursive: true }).join()).not.toContain(id);
  });

  test('of the demo association leaves none of its rows or suppliers', async () => {
    await database
      .transaction()
      .execute((transaction) => deleteAssociationRows(transaction, demo.id));

    expect(await listMatchingTables(database, demo.id)).toEqual([]);
    expect(await database.selectFrom('suppliers').select('name').execute()).toEqual([]);
  });
});
