import { randomUUID } from 'node:crypto';
import {
  addCertificateEndpoint,
  createApplicationEntryEndpoint,
  createPaperApplicationEndpoint,
  downloadApplicationDecisionEndpoint,
  getApplicationEndpoint,
  reopenApplicationEndpoint,
  requestInformationEndpoint,
  setNoiseNoticeEndpoint,
  withdrawApplicationEndpoint,
} from '@brf/contract/modules/applications';
import { listDocumentsEndpoint } from '@brf/contract/modules/documents';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { describe, expect, test } from 'vitest';
import {
  approveTestApplication,
  createApplicationInput,
  createTestApplicant,
  createTestApplication,
  decideTestApplication,
  RENOVATION,
} from '../../../test/factories/applications.ts';
import { createTestHousehold, printTestLetters } from '../../../test/factories/delivery.ts';
import { uploadTestDocument } from '../../../test/factories/files.ts';
import {
  createTestResident,
  createTestResidentAdmin,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { registerTestOwner } from '../../../test/factories/registers.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function getApplication({ apiClient }: TestUser, { applicationId }: { applicationId: string }) {
  return apiClient.callEndpoint(getApplicationEndpoint, { applicationId });
}

async function readDecision({ apiClient }: TestUser, { applicationId }: { applicationId: string }) {
  const { content } = await apiClient.downloadFile(downloadApplicationDecisionEndpoint, {
    applicationId,
  });
  return (await readPdfPages(content)).join(' ');
}

describe('an application', () => {
  test('returns to the board when the applicant answers its question', async () => {
    const resident = await createTestApplicant();
    const { applicationId } = await createTestApplication(resident);
    const text = { applicationId, kind: 'message' as const, photoIds: [], attachmentIds: [] };
    await resident.association.admin.apiClient.callEndpoint(requestInformationEndpoint, {
      applicationId,
      id: randomUUID(),
      body: 'Which course?',
    });
    const { tasks } = await resident.apiClient.callEndpoint(getHomeEndpoint, {});

    await resident.apiClient.callEndpoint(createApplicationEntryEndpoint, {
      ...text,
      id: randomUUID(),
      body: 'Law',
    });

    expect(tasks).toMatchObject([{ id: applicationId, actionLabel: 'Answer' }]);
    expect(await getApplication(resident, text)).toMatchObject({ status: 'submitted' });
  });

  test("cannot be decided by a board member in the applicant's household", async () => {
    const { association } = await createTestApplicant();
    const officer = await createTestResidentAdmin(association);
    const application = await createTestApplication(officer);

    const request = decideTestApplication({ ...association, admin: officer }, application);

    await expect(request).rejects.toMatchObject({ code: 'CASE_IS_OWN' });
  });

  test('is refused from a registered co-resident', async () => {
    const resident = await createTestApplicant();
    await registerTestOwner(resident, { relation: 'co_resident' });

    await expect(createTestApplication(resident)).rejects.toMatchObject({
      code: 'APPLICANT_NOT_OWNER',
    });
  });

  test('cannot be refused without a reason', async () => {
    const resident = await createTestApplicant();
    const application = await createTestApplication(resident);

    const request = decideTestApplication(resident.association, application, { status: 'refused' });

    await expect(request).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('cannot be approved after its withdrawal', async () => {
    const resident = await createTestApplicant();
    const application = await createTestApplication(resident);
    await resident.apiClient.callEndpoint(withdrawApplicationEndpoint, application);

    const request = decideTestApplication(resident.association, application);

    await expect(request).rejects.toMatchObject({ code: 'APPLICATION_STATUS_CONFLICT' });
  });

  test('has a dated PDF with the reason for its refusal', async () => {
    const resident = await createTestApplicant();
    const application = await createTestApplication(resident);

    await decideTestApplication(resident.association, application, {
      status: 'refused',
      decisionText: 'A fourth year',
    });

    expect(await readDecision(resident, application)).toMatch(
      /1 February 2027.*refused.*A fourth year/s,
    );
  });

  test('on paper gets its decision as a letter', async () => {
    const { association } = await createTestApplicant();
    const { apartment } = await createTestHousehold(association, [{ name: 'Greta Holm' }]);
    const input = { ...createApplicationInput(), apartmentId: apartment.id };
    await association.admin.apiClient.callEndpoint(createPaperApplicationEndpoint, input);

    await decideTestApplication(association, { ...input, applicationId: input.id });

    expect((await readPdfPages(await printTestLetters(association))).join()).toMatch(
      /Greta Holm.*beviljat/s,
    );
  });

  test('is withdrawn when its household moves out', async () => {
    const resident = await createTestApplicant();
    const application = await createTestApplication(resident);

    await scheduleTestMoveOut(resident);

    expect(await getApplication(resident.association.admin, application)).toMatchObject({
      status: 'withdrawn',
    });
  });
});

describe('an approved renovation', () => {
  const listBinder = async ({ apiClient }: TestResident) =>
    (await apiClient.callEndpoint(listDocumentsEndpoint, { scope: 'apartment' })).items.map(
      ({ title }) => title,
    );

  test('leaves its decision and certificates to the next owner', async () => {
    const resident = await createTestApplicant();
    const { applicationId } = await approveTestApplication(resident, RENOVATION);
    const { id: fileId } = await uploadTestDocument(resident, 'Våtrumsintyg.pdf');
    await resident.apiClient.callEndpoint(addCertificateEndpoint, { applicationId, fileId });

    const buyer = await sellTestApartment(resident);

    expect(await listBinder(buyer)).toEqual(['Beslut 2027-02-01', 'Våtrumsintyg']);
  });

  test('loses its filed decision when that is revoked', async () => {
    const resident = await createTestApplicant();
    const application = await approveTestApplication(resident, RENOVATION);

    await resident.association.admin.apiClient.callEndpoint(reopenApplicationEndpoint, application);

    expect(await listBinder(resident)).toEqual([]);
  });
});

describe('a notice of noisy work', () => {
  const period = { firstDay: '2027-02-08', lastDay: '2027-02-09' };

  test('reaches only the same entrance', async () => {
    const resident = await createTestApplicant();
    const neighbour = await createTestResident(resident.association);
    const otherEntrance = await createTestResident(resident.association, {
      streetAddress: 'Lindvägen 2',
    });

    await resident.apiClient.callEndpoint(setNoiseNoticeEndpoint, period);

    expect(await listTestNotifications(neighbour)).toMatchObject([
      { title: 'Noisy work in your entrance' },
    ]);
    expect(await listTestNotifications(otherEntrance)).toEqual([]);
  });

  test('replaces the earlier one', async () => {
    const resident = await createTestApplicant();
    const neighbour = await createTestResident(resident.association);
    await resident.apiClient.callEndpoint(setNoiseNoticeEndpoint, period);

    await resident.apiClient.callEndpoint(setNoiseNoticeEndpoint, {
      ...period,
      lastDay: '2027-02-12',
    });

    expect(await listTestNotifications(neighbour)).toMatchObject([
      { body: expect.stringContaining('12 February') },
    ]);
  });
});
