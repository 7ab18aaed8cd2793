import { changeRoleEndpoint } from '@brf/contract/core/associations';
import {
  getPaymentSettingsEndpoint,
  replacePayoutAccountEndpoint,
  startAssociationOnboardingEndpoint,
  updateBankgiroEndpoint,
} from '@brf/contract/core/billing';
import {
  approvePayeeChangeEndpoint,
  cancelPayeeChangeEndpoint,
  listPayeeChangesEndpoint,
} from '@brf/contract/core/payee-changes';
import { describe, expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import { onboardTestAssociation } from '../../../../test/factories/billing.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResidentOfficer,
  type TestAssociation,
  type TestUser,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { applyPayeeChangesJob } from './jobs.ts';

await setUpTestServer();

const OLD_NUMBER = '5555-5551';
const NEW_NUMBER = '999-9996';

function updateBankgiro({ apiClient }: TestUser, bankgiro: string) {
  return apiClient.callEndpoint(updateBankgiroEndpoint, { bankgiro });
}

async function getBankgiro({ admin }: TestAssociation) {
  return (await admin.apiClient.callEndpoint(getPaymentSettingsEndpoint, {})).bankgiro;
}

/** The board member has held office for eight days when this returns. */
async function createBoard() {
  const association = await createTestAssociation();
  await updateBankgiro(association.admin, OLD_NUMBER);
  const boardMember = await createTestOfficer(association, 'board_member');
  await setServerTime('2027-02-09T08:00:00Z');
  return { association, admin: association.admin, boardMember };
}

async function requestChange(admin: TestUser) {
  await updateBankgiro(admin, NEW_NUMBER);
  const [{ id }] = await admin.apiClient.callEndpoint(listPayeeChangesEndpoint, {});
  return { changeId: id };
}

async function runJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(applyPayeeChangesJob);
}

async function getCancellationUrl(email: string) {
  await runJobs();
  const [url] = (await listMails(email)).flatMap(
    ({ text }) => text.match(/http\S+payee-change\S+/) ?? [],
  );
  return url;
}

test("an association's first bankgiro number takes effect at once", async () => {
  const association = await createTestAssociation();

  await updateBankgiro(association.admin, OLD_NUMBER);

  expect(await getBankgiro(association)).toBe(OLD_NUMBER);
});

test.each([
  { time: '2027-02-12T07:59:00Z', expected: OLD_NUMBER },
  { time: '2027-02-12T08:01:00Z', expected: NEW_NUMBER },
])('a replacement waits 72 hours: at $time the number is $expected', async ({ time, expected }) => {
  const { association, admin } = await createBoard();
  await requestChange(admin);

  await runJobAt(time);

  expect(await getBankgiro(association)).toBe(expected);
});

test('a number that follows a removed one also waits', async () => {
  const { admin } = await createBoard();
  await updateBankgiro(admin, '');
  await runJobAt('2027-02-13T08:00:00Z');

  expect(await updateBankgiro(admin, NEW_NUMBER)).toEqual({ isPending: true });
});

test('a first number waits if the association has a payout account', async () => {
  const association = await createTestAssociation();
  await onboardTestAssociation(association);

  expect(await updateBankgiro(association.admin, NEW_NUMBER)).toEqual({ isPending: true });
});

test("an established board member's approval takes effect at once", async () => {
  const { association, admin, boardMember } = await createBoard();

  await boardMember.apiClient.callEndpoint(approvePayeeChangeEndpoint, await requestChange(admin));

  expect(await getBankgiro(association)).toBe(NEW_NUMBER);
});

test.each([
  { title: 'the requester', createApprover: async ({ admin }: TestAssociation) => admin },
  {
    title: 'a new board member',
    createApprover: (association: TestAssociation) => createTestOfficer(association, 'admin'),
  },
  {
    title: 'an auditor who has just joined the board',
    async createApprover(association: TestAssociation) {
      const auditor = await createTestResidentOfficer(association, 'auditor');
      await setServerTime('2027-02-20T08:00:00Z');
      await association.admin.apiClient.callEndpoint(changeRoleEndpoint, {
        membershipId: auditor.membershipId,
        role: 'board_member',
      });
      return auditor;
    },
  },
])('$title cannot approve', async ({ createApprover }) => {
  const { association, admin } = await createBoard();
  const approver = await createApprover(association);

  const request = approver.apiClient.callEndpoint(
    approvePayeeChangeEndpoint,
    await requestChange(admin),
  );

  await expect(request).rejects.toMatchObject({ code: 'PAYEE_CHANGE_APPROVER_INVALID' });
});

test('a board member who was just removed can cancel from the e-mail', async () => {
  const { association, admin, boardMember } = await createBoard();
  await admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId: String(boardMember.membershipId),
    role: 'resident',
  });
  await requestChange(admin);
  const url = await getCancellationUrl(boardMember.email);

  await fetch(url, { method: 'POST' });

  await runJobAt('2027-02-13T08:00:00Z');
  expect(await getBankgiro(association)).toBe(OLD_NUMBER);
});

test('the cancellation page names the association and the time of the change', async () => {
  const { admin, association, boardMember } = await createBoard();
  await setServerTime('2027-02-09T08:00:00Z');
  await requestChange(admin);

  const response = await fetch(await getCancellationUrl(boardMember.email), {
    headers: { 'accept-language': 'en' },
  });

  const html = await response.text();
  expect(html).toContain(association.name);
  expect(html).toContain('It takes effect on Fri 12 Feb, 09:00');
});

test('a cancelled change cannot be approved', async () => {
  const { admin, boardMember } = await createBoard();
  const change = await requestChange(admin);
  await admin.apiClient.callEndpoint(cancelPayeeChangeEndpoint, change);

  await expect(
    boardMember.apiClient.callEndpoint(approvePayeeChangeEndpoint, change),
  ).rejects.toMatchObject({
    code: 'PAYEE_CHANGE_CLOSED',
  });
});

describe('a payout account beside a bankgiro number', () => {
  const NOT_APPROVED = { code: 'PAYOUT_ACCOUNT_NOT_APPROVED' };

  async function requestPayoutAccount() {
    const board = await createBoard();
    await board.admin.apiClient.callEndpoint(replacePayoutAccountEndpoint, {});
    return board;
  }

  function startOnboarding({ apiClient }: TestUser) {
    return apiClient.callEndpoint(startAssociationOnboardingEndpoint, {});
  }

  test('cannot be created during the waiting period', async () => {
    const { admin } = await requestPayoutAccount();

    await expect(startOnboarding(admin)).rejects.toMatchObject(NOT_APPROVED);
  });

  test('can be created by its requester after the waiting period', async () => {
    const { admin } = await requestPayoutAccount();

    await runJobAt('2027-02-13T08:00:00Z');

    await expect(startOnboarding(admin)).resolves.toHaveProperty('onboardingUrl');
  });

  test('cannot be created by another officer', async () => {
    const { association } = await requestPayoutAccount();
    const treasurer = await createTestOfficer(association, 'treasurer');

    await runJobAt('2027-02-13T08:00:00Z');

    await expect(startOnboarding(treasurer)).rejects.toMatchObject(NOT_APPROVED);
  });
});

test('a role change notifies the whole board', async () => {
  const { association, boardMember } = await createBoard();

  await createTestResidentOfficer(association, 'treasurer');

  expect((await listTestNotifications(boardMember))[0]).toMatchObject({
    body: 'Bo Ek is now treasurer.',
  });
});
