import { chooseLanguageEndpoint } from '@brf/contract/core/accounts';
import { appointOfficerEndpoint } from '@brf/contract/core/associations';
import { setNotificationPreferenceEndpoint } from '@brf/contract/core/notifications';
import { expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import { createTestCaretaker, createTestFault } from '../../../test/factories/faults.ts';
import {
  addTestHome,
  createTestEmail,
  createTestOfficer,
  createTestResident,
  createTestResidentOfficer,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { enqueueBoardSummariesJob } from './jobs.ts';

await setUpTestServer();

async function sendSummaries() {
  await runScheduledJob(enqueueBoardSummariesJob);
  await runJobs();
}

async function listSummaries({ email }: { email: string }) {
  const mails = await listMails(email);
  return mails.filter(({ subject }) => /waiting for the board|väntar på styrelsen/.test(subject));
}

async function createAssociationWithFault() {
  const resident = await createTestResident();
  await createTestFault(resident);
  return resident.association;
}

test('the e-mail lists what waits and what is due within 14 days', async () => {
  const association = await createAssociationWithFault();
  await scheduleTestMoveOut(
    await createTestResident(association, { apartmentNumber: '1102' }),
    '2027-02-15',
  );
  await scheduleTestMoveOut(await createTestResident(association), '2027-02-16');

  await sendSummaries();

  const [{ subject, text }] = await listSummaries(association.admin);
  expect(subject).toBe('Brf Test: What is waiting for the board');
  expect(text.split('\n\n').slice(0, -1)).toEqual([
    'Needs attention\n- New fault reports (1), since 1 February 2027',
    'Coming up\n- Takeover of apt 1102, 15 February 2027',
  ]);
});

test("the e-mail is in the officer's language", async () => {
  const { admin } = await createAssociationWithFault();
  await admin.apiClient.callEndpoint(chooseLanguageEndpoint, { language: 'sv' });

  await sendSummaries();

  expect(await listSummaries(admin)).toMatchObject([
    { text: expect.stringContaining('Nya felanmälningar (1)') },
  ]);
});

test('sends nothing when tasks are only upcoming', async () => {
  const resident = await createTestResident();
  await scheduleTestMoveOut(resident, '2027-02-10');

  await sendSummaries();

  expect(await listSummaries(resident.association.admin)).toEqual([]);
});

test('sends nothing to an auditor or a caretaker about a fault', async () => {
  const association = await createAssociationWithFault();
  const auditor = await createTestOfficer(association, 'auditor');
  const caretaker = await createTestCaretaker(association);

  await sendSummaries();

  expect([await listSummaries(auditor), await listSummaries(caretaker)]).toEqual([[], []]);
});

test('sends nothing to an officer who has never signed in', async () => {
  const { admin } = await createAssociationWithFault();
  const email = createTestEmail();
  await admin.apiClient.callEndpoint(appointOfficerEndpoint, { email, role: 'board_member' });

  await sendSummaries();

  expect(await listSummaries({ email })).toEqual([]);
});

test('sends nothing to an officer who has disabled the category', async () => {
  const { admin } = await createAssociationWithFault();
  await admin.apiClient.callEndpoint(setNotificationPreferenceEndpoint, {
    category: 'board_summary',
    isEnabled: false,
  });

  await sendSummaries();

  expect(await listSummaries(admin)).toEqual([]);
});

test('an officer with two homes gets one e-mail', async () => {
  const officer = await createTestResidentOfficer(
    await createAssociationWithFault(),
    'board_member',
  );
  await addTestHome(officer);

  await sendSummaries();

  expect(await listSummaries(officer)).toHaveLength(1);
});

test.each([
  { time: '2027-02-07T08:00:00Z', mailCount: 1 },
  { time: '2027-02-08T06:00:00Z', mailCount: 2 },
])(
  'sends one e-mail per week: a second job at $time gives $mailCount',
  async ({ time, mailCount }) => {
    const { admin } = await createAssociationWithFault();
    await sendSummaries();
    await setServerTime(time);

    await sendSummaries();

    expect(await listSummaries(admin)).toHaveLength(mailCount);
  },
);
