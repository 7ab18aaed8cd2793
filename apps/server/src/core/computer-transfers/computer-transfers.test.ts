import { signOutEndpoint } from '@brf/contract/core/accounts';
import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import {
  deleteComputerTransferEndpoint,
  downloadComputerUploadEndpoint,
  getComputerTransferEndpoint,
} from '@brf/contract/core/computer-transfers';
import { uploadPhotoEndpoint } from '@brf/contract/core/files';
import {
  createInviteLettersEndpoint,
  importApartmentsEndpoint,
  listApartmentsEndpoint,
} from '@brf/contract/core/households';
import {
  downloadApartmentExtractEndpoint,
  downloadMemberRegisterEndpoint,
} from '@brf/contract/core/registers';
import { importMeterReadingsEndpoint } from '@brf/contract/modules/consumption';
import { idSchema } from '@brf/contract/values/fields';
import { exportPersonalDataEndpoint } from '@brf/contract/workflows/personal-data';
import { pino } from 'pino';
import { beforeEach, expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import {
  createTestComputerTransfer,
  createTestComputerUpload,
  TEST_REGISTER,
  uploadFromComputer,
} from '../../../test/factories/computer-transfers.ts';
import {
  addTestHome,
  createTestApartment,
  createTestAssociation,
  createTestResident,
  createTestResidentOfficer,
  createTestUser,
  setTestModuleEnabled,
  type TestResident,
} from '../../../test/factories/members.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const logLines: string[] = [];
const server = await setUpTestServer({
  logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
});
const { database, fileStorage } = server.dependencies;

// Every test has the same client address.
beforeEach(async () => {
  await database.deleteFrom('attempts').execute();
});

function submitCode(code: string, path = '/pc') {
  return fetch(server.urls.serverUrl + path, {
    method: 'POST',
    headers: { 'accept-language': 'en' },
    body: new URLSearchParams({ code }),
  });
}

async function getDownloadStatus(code: string) {
  const response = await submitCode(code, '/pc/download');
  await response.arrayBuffer();
  return response.status;
}

async function createRegisterDownload() {
  const officer = await createTestResidentOfficer(await createTestAssociation(), 'board_member');
  return {
    officer,
    ...(await createTestComputerTransfer(officer, downloadMemberRegisterEndpoint)),
  };
}

async function createStoredUpload() {
  const officer = await createTestResidentOfficer(await createTestAssociation(), 'board_member');
  const transfer = await createTestComputerUpload(officer);
  const { fileKey } = await database
    .selectFrom('computerTransfers')
    .select('fileKey')
    .where('id', '=', transfer.transferId)
    .executeTakeFirstOrThrow();
  return { officer, ...transfer, fileKey: idSchema.parse(fileKey) };
}

function endOffice({ association, membershipId }: TestResident) {
  return association.admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId,
    role: 'resident',
  });
}

test('the page downloads the file with the stored input', async () => {
  const { association, apartment } = await createTestResident(undefined, {
    apartmentNumber: '1102',
  });
  const { code } = await createTestComputerTransfer(
    association.admin,
    downloadApartmentExtractEndpoint,
    { apartmentId: apartment.id },
  );

  const response = await submitCode(code.toLowerCase(), '/pc/download');

  expect(String(await readPdfPages(Buffer.from(await response.arrayBuffer())))).toContain('1102');
});

test('a user without a membership downloads their personal data', async () => {
  const { code } = await createTestComputerTransfer(
    await createTestUser(),
    exportPersonalDataEndpoint,
  );

  expect(await getDownloadStatus(code)).toBe(200);
});

test('one of three concurrent downloads succeeds', async () => {
  const { code } = await createRegisterDownload();

  const statuses = await Promise.all([code, code, code].map(getDownloadStatus));

  expect(statuses.toSorted((first, second) => first - second)).toEqual([200, 404, 404]);
});

test('a failed download leaves the code valid', async () => {
  const association = await createTestAssociation();
  const { code } = await createTestComputerTransfer(association.admin, createInviteLettersEndpoint);
  expect(await getDownloadStatus(code)).toBe(409);

  await createTestApartment(association);

  expect(await getDownloadStatus(code)).toBe(200);
});

test("the input cannot name another association's record", async () => {
  const { admin } = await createTestAssociation();
  const { apartment } = await createTestResident();
  const { code } = await createTestComputerTransfer(admin, downloadApartmentExtractEndpoint, {
    apartmentId: apartment.id,
  });

  expect(await getDownloadStatus(code)).toBe(404);
});

test('the app fetches an upload with its name', async () => {
  const { officer, transferId } = await createStoredUpload();

  const { fileName } = await officer.apiClient.callEndpoint(getComputerTransferEndpoint, {
    transferId,
  });
  const { content } = await officer.apiClient.downloadFile(downloadComputerUploadEndpoint, {
    transferId,
  });

  expect([fileName, content.toString()]).toEqual(['lägenheter.csv', TEST_REGISTER]);
});

test('an upload imports nothing', async () => {
  const { admin } = await createTestAssociation();
  const { code } = await createTestComputerTransfer(admin);

  expect((await uploadFromComputer(code)).status).toBe(200);

  expect(await admin.apiClient.callEndpoint(listApartmentsEndpoint, {})).toMatchObject({
    items: [],
  });
});

test('a code accepts one upload', async () => {
  const { code } = await createStoredUpload();

  expect((await uploadFromComputer(code)).status).toBe(404);
});

test("a file above the import's limit is refused, and leaves the code valid", async () => {
  const { code } = await createTestComputerTransfer((await createTestAssociation()).admin);

  const response = await uploadFromComputer(
    code,
    'a'.repeat(2 * importApartmentsEndpoint.maxUploadBytes),
  );

  expect(await response.text()).toContain('The file is larger than 5 MB.');
  expect((await uploadFromComputer(code)).status).toBe(200);
});

test('a truncated upload is refused, and leaves the code valid', async () => {
  const { code } = await createTestComputerTransfer((await createTestAssociation()).admin);
  const form = new FormData();
  form.set('code', code);
  form.set('file', new File([TEST_REGISTER.repeat(20)], 'register.csv'));
  const encodedForm = new Response(form);

  const response = await fetch(`${server.urls.serverUrl}/pc/upload`, {
    method: 'POST',
    headers: encodedForm.headers,
    body: (await encodedForm.text()).slice(0, -100),
  });

  expect(response.status).toBe(400);
  expect((await uploadFromComputer(code)).status).toBe(200);
});

test('a download code accepts no upload', async () => {
  const { code } = await createRegisterDownload();

  expect((await uploadFromComputer(code)).status).toBe(404);
});

test('an upload code offers no download', async () => {
  const { code } = await createTestComputerTransfer((await createTestAssociation()).admin);

  expect(await getDownloadStatus(code)).toBe(404);
});

test.each([
  ['a JSON endpoint', listApartmentsEndpoint, 'ROUTE_NOT_FOUND'],
  ["a resident's upload", uploadPhotoEndpoint, 'ROUTE_NOT_FOUND'],
  ['an import without the permission', importApartmentsEndpoint, 'FORBIDDEN'],
  ['a download without the permission', downloadMemberRegisterEndpoint, 'FORBIDDEN'],
  ['a download with invalid input', downloadInvoiceEndpoint, 'INVALID_INPUT'],
])('creates no code for %s', async (_description, endpoint, code) => {
  await expect(
    createTestComputerTransfer(await createTestResident(), endpoint),
  ).rejects.toMatchObject({ code });
});

test.each([
  { time: '2027-02-01T08:09:59Z', expectedStatus: 200 },
  { time: '2027-02-01T08:10:01Z', expectedStatus: 404 },
])('a code lasts 10 minutes: $time gives $expectedStatus', async ({ time, expectedStatus }) => {
  const { code } = await createRegisterDownload();

  await setServerTime(time);

  expect(await getDownloadStatus(code)).toBe(expectedStatus);
});

test.each<[string, (officer: TestResident, transferId: string) => Promise<unknown>]>([
  ['the session ends', ({ apiClient }) => apiClient.callEndpoint(signOutEndpoint, {})],
  ['the office ends', endOffice],
  ['the session switches to another membership', addTestHome],
  ['the session creates another code', (officer) => createTestComputerTransfer(officer)],
  [
    'the app cancels it',
    ({ apiClient }, transferId) =>
      apiClient.callEndpoint(deleteComputerTransferEndpoint, { transferId }),
  ],
])('a code ends when %s', async (_description, endCode) => {
  const { officer, code, transferId } = await createRegisterDownload();

  await endCode(officer, transferId);

  const response = await submitCode(code, '/pc/download');
  expect(await response.text()).toContain('no longer valid');
});

test('a code ends when its module is disabled', async () => {
  const { admin } = await createTestAssociation({ modules: ['consumption'] });
  const { code } = await createTestComputerTransfer(admin, importMeterReadingsEndpoint);

  await setTestModuleEnabled(admin, 'consumption', false);

  expect((await uploadFromComputer(code)).status).toBe(403);
});

test('an upload cannot be fetched after the office has ended', async () => {
  const { officer, transferId } = await createStoredUpload();

  await endOffice(officer);

  await expect(
    officer.apiClient.downloadFile(downloadComputerUploadEndpoint, { transferId }),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('refuses even a valid code after 20 wrong ones from the address', async () => {
  const { code } = await createRegisterDownload();

  await Promise.all(Array.from({ length: 20 }, () => getDownloadStatus('AAAA-AAAA-AAAA')));

  expect(await getDownloadStatus(code)).toBe(429);
});

test('a code allows five attempts', async () => {
  const { code } = await createTestComputerTransfer(
    (await createTestAssociation()).admin,
    createInviteLettersEndpoint,
  );

  const statuses = await Array.fromAsync(Array(6).fill(code), getDownloadStatus);

  expect(statuses).toEqual([409, 409, 409, 409, 409, 429]);
});

test('the code is in no table, with or without its separators', async () => {
  const { code } = await createStoredUpload();

  expect(await listMatchingTables(database, code.replaceAll('-', '-?'))).toEqual([]);
});

test('the code is not logged', async () => {
  const { code } = await createStoredUpload();

  expect(logLines.join('')).toContain('/pc/upload');
  expect(logLines.join('')).not.toContain(code);
});

test('deleting the transfer deletes its file', async () => {
  const { officer, transferId, fileKey } = await createStoredUpload();

  await officer.apiClient.callEndpoint(deleteComputerTransferEndpoint, { transferId });

  await expect(fileStorage.openFile(fileKey)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('an upload is deleted at its expiry, also after a sign-out', async () => {
  const { officer, fileKey } = await createStoredUpload();
  await officer.apiClient.callEndpoint(signOutEndpoint, {});

  await setServerTime('2027-02-01T08:10:01Z');
  await runJobs();

  await expect(fileStorage.openFile(fileKey)).rejects.toMatchObject({ code: 'ENOENT' });
});
