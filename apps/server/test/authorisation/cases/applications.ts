import { randomUUID } from 'node:crypto';
import * as applications from '@brf/contract/modules/applications';
import * as transfers from '@brf/contract/modules/applications/apartment-transfers';
import {
  createApplicationInput,
  createTestApartmentTransfer,
  createTestApplication,
  decideTestApartmentTransfer,
  decideTestApplication,
  RENOVATION,
} from '../../factories/applications.ts';
import { uploadTestDocument, uploadTestPhoto } from '../../factories/files.ts';
import {
  createTestApartment,
  createTestResident,
  type TestResident,
} from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

/** The application is a neighbour's, so `owner` has the board's view of it. */
async function createInput(owner: TestResident, fields: object = {}) {
  const application = await createTestApplication(
    await createTestResident(owner.association),
    fields,
  );
  const { applicationId } = application;
  const photo = await uploadTestPhoto(owner);
  const entry = {
    applicationId,
    kind: 'note' as const,
    body: 'Text',
    photoIds: [],
    attachmentIds: [],
  };
  const entryId = randomUUID();
  await owner.apiClient.callEndpoint(applications.createApplicationEntryEndpoint, {
    ...entry,
    id: entryId,
    photoIds: [photo.id],
  });
  return {
    ...application,
    ...entry,
    id: randomUUID(),
    entryId,
    fileId: photo.id,
    variant: 'full' as const,
    status: 'approved' as const,
    decisionText: '',
  };
}

async function createApprovedInput(owner: TestResident, fields: object = {}) {
  const input = await createInput(owner, fields);
  await decideTestApplication(owner.association, input);
  return { ...input, fileId: (await uploadTestDocument(owner)).id };
}

async function createTransferInput({ association }: TestResident) {
  const agreement = await uploadTestDocument(association.admin);
  const transfer = await createTestApartmentTransfer(
    { association, apartment: await createTestApartment(association) },
    { attachmentIds: [agreement.id] },
  );
  return { ...transfer, status: 'approved' as const, decisionText: '' };
}

async function createApprovedTransferInput(owner: TestResident) {
  const input = await createTransferInput(owner);
  await decideTestApartmentTransfer(owner.association, input);
  return input;
}

const createApartmentInput = async ({ apartment }: TestResident) => ({ apartmentId: apartment.id });

const module = 'applications';
const owner = { access: 'owner_household', module } as const;
const board = { access: 'manage_registers', module } as const;
const privateCase = { access: 'resident', module, isPrivate: true, createInput } as const;
const approvedCase = { ...privateCase, createInput: createApprovedInput };
const transferCase = { ...board, createInput: createTransferInput };
const approvedTransferCase = { ...board, createInput: createApprovedTransferInput };

export const cases = [
  defineCase(applications.listOwnApplicationsEndpoint, owner),
  defineCase(applications.listApplicationQueueEndpoint, {
    ...board,
    createInput: createApartmentInput,
  }),
  defineCase(applications.createOwnApplicationEndpoint, {
    ...owner,
    isPrivate: true,
    createInput: createTestApplication,
  }),
  defineCase(applications.createPaperApplicationEndpoint, {
    ...board,
    createInput: async ({ association }) => ({
      ...createApplicationInput(),
      apartmentId: (await createTestApartment(association)).id,
    }),
  }),
  defineCase(applications.getApplicationEndpoint, privateCase),
  defineCase(applications.listApplicationEntriesEndpoint, privateCase),
  defineCase(applications.createApplicationEntryEndpoint, privateCase),
  defineCase(applications.removeApplicationEntryEndpoint, privateCase),
  defineCase(applications.downloadApplicationFileEndpoint, privateCase),
  defineCase(applications.withdrawApplicationEndpoint, privateCase),
  defineCase(applications.requestInformationEndpoint, { ...board, createInput }),
  defineCase(applications.decideApplicationEndpoint, { ...board, createInput }),
  defineCase(applications.reopenApplicationEndpoint, {
    ...board,
    createInput: createApprovedInput,
  }),
  defineCase(applications.downloadApplicationDecisionEndpoint, approvedCase),
  defineCase(applications.shortenSubletEndpoint, approvedCase),
  defineCase(applications.addCertificateEndpoint, {
    ...privateCase,
    createInput: (caller) => createApprovedInput(caller, RENOVATION),
  }),
  defineCase(applications.getSubletFeeEndpoint, { access: 'resident', module }),
  defineCase(applications.getApplicationSettingsEndpoint, { access: 'manage_finance', module }),
  defineCase(applications.updateApplicationSettingsEndpoint, { access: 'manage_finance', module }),
  defineCase(applications.listNoiseNoticesEndpoint, { access: 'household', module }),
  defineCase(applications.setNoiseNoticeEndpoint, owner),
  defineCase(applications.deleteNoiseNoticeEndpoint, owner),

  defineCase(transfers.listApartmentTransfersEndpoint, {
    ...board,
    createInput: createApartmentInput,
  }),
  defineCase(transfers.getApartmentTransferEndpoint, transferCase),
  defineCase(transfers.createApartmentTransferEndpoint, transferCase),
  defineCase(transfers.updateApartmentTransferEndpoint, transferCase),
  defineCase(transfers.decideApartmentTransferEndpoint, transferCase),
  defineCase(transfers.cancelApartmentTransferEndpoint, transferCase),
  defineCase(transfers.downloadTransferAgreementEndpoint, transferCase),
  defineCase(transfers.inviteBuyersEndpoint, approvedTransferCase),
  defineCase(transfers.downloadMembershipDecisionEndpoint, approvedTransferCase),
  defineCase(transfers.downloadBrokerStatementEndpoint, {
    access: 'read_finance',
    module,
    createInput: createApartmentInput,
  }),
];
