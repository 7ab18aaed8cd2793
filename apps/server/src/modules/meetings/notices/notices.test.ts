import { randomUUID } from 'node:crypto';
import {
  getRegisterEntryEndpoint,
  recordNoticeConsentEndpoint,
  setOwnNoticeConsentEndpoint,
} from '@brf/contract/core/registers';
import {
  cancelMeetingEndpoint,
  createAgendaItemEndpoint,
  deleteAgendaItemEndpoint,
} from '@brf/contract/modules/meetings';
import {
  getMeetingNoticesEndpoint,
  sendMeetingNoticeEndpoint,
  withdrawMeetingNoticeEndpoint,
} from '@brf/contract/modules/meetings/notices';
import { expect, test } from 'vitest';
import { runJobs, runScheduledJob } from '../../../../test/clients/control-client.ts';
import {
  createTestHousehold,
  deliverTestLetters,
  listTestLetters,
  printTestLetters,
  REFUSED_EMAIL,
} from '../../../../test/factories/delivery.ts';
import {
  addTestSecondApartment,
  createTestMeeting,
  createTestMeetingOwner,
  createTestNotifiedMeeting,
  getTestFirstItem,
  saveTestMeetingSettings,
  type TestMeeting,
} from '../../../../test/factories/meetings.ts';
import {
  createTestApartment,
  createTestAssociation,
  type TestAssociation,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { deleteTestAccount } from '../../../../test/factories/personal-data.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { deliveryPersonalDataRules } from '../../../core/delivery/personal-data.ts';
import { copyNoticeDeliveriesJob } from '../jobs.ts';

const { dependencies } = await setUpTestServer();

const RESOLUTION = { electronicNoticeResolvedOn: '2026-05-12' };

async function listNotices({ admin }: TestAssociation, meeting: TestMeeting) {
  return (await admin.apiClient.callEndpoint(getMeetingNoticesEndpoint, meeting)).notices;
}

test.each([
  { resolvedOn: '2026-05-12', hasConsented: true, prefersPaper: false, expected: 'app' },
  { resolvedOn: '2026-05-12', hasConsented: true, prefersPaper: true, expected: 'letter' },
  { resolvedOn: '2026-05-12', hasConsented: false, prefersPaper: false, expected: 'letter' },
  { resolvedOn: '2027-02-02', hasConsented: true, prefersPaper: false, expected: 'letter' },
  { resolvedOn: null, hasConsented: true, prefersPaper: false, expected: 'letter' },
])(
  'uses $expected with resolution $resolvedOn, consent $hasConsented and paper $prefersPaper',
  async ({ resolvedOn, hasConsented, prefersPaper, expected }) => {
    const { association, apiClient } = await createTestMeetingOwner({ prefersPaper });
    await saveTestMeetingSettings(association, { electronicNoticeResolvedOn: resolvedOn });
    await apiClient.callEndpoint(setOwnNoticeConsentEndpoint, { hasConsented });

    const meeting = await createTestNotifiedMeeting(association);

    expect(await listNotices(association, meeting)).toMatchObject([
      { recipients: [{ channel: expected }] },
    ]);
  },
);

test('gives an owner without consent an inbox copy', async () => {
  const owner = await createTestMeetingOwner();

  await createTestNotifiedMeeting(owner.association);

  expect(await listTestNotifications(owner)).toMatchObject([
    { title: 'Notice of the annual meeting' },
  ]);
});

test('sends one letter to the owner of two apartments', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  await addTestSecondApartment(association, entryId);

  await createTestNotifiedMeeting(association);

  expect(await listTestLetters(association)).toMatchObject([{ reason: 'no_consent' }]);
});

test('prints the time, the location and the agenda in the letter', async () => {
  const { association } = await createTestMeetingOwner();
  await createTestNotifiedMeeting(association);

  const pages = await readPdfPages(await printTestLetters(association));

  expect(pages.join(' ')).toMatch(
    /8 mars 2027, 18:30, Gårdshuset.*Stämman öppnas.*Stämman avslutas/s,
  );
});

test('records a refused e-mail as an undelivered letter', async () => {
  const association = await createTestAssociation({ modules: ['meetings'] });
  const { entries } = await createTestHousehold(association, [{ email: REFUSED_EMAIL }]);
  await saveTestMeetingSettings(association, RESOLUTION);
  await association.admin.apiClient.callEndpoint(recordNoticeConsentEndpoint, {
    entryId: entries[0].id,
    hasConsented: true,
  });
  const meeting = await createTestNotifiedMeeting(association);

  await runJobs();

  expect(await listNotices(association, meeting)).toMatchObject([
    { recipients: [{ channel: 'letter', deliveredAt: null }] },
  ]);
});

test('withdraws the consent when the account is deleted', async () => {
  const owner = await createTestMeetingOwner();
  await owner.apiClient.callEndpoint(setOwnNoticeConsentEndpoint, { hasConsented: true });

  await deleteTestAccount(owner);

  expect(
    await owner.association.admin.apiClient.callEndpoint(getRegisterEntryEndpoint, {
      entryId: owner.entryId,
    }),
  ).toMatchObject({ noticeConsentOn: null });
});

test.each(['2027-02-28', '2027-03-16'])('refuses the notice of a meeting on %s', async (date) => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestMeeting(association, { date });

  await expect(
    association.admin.apiClient.callEndpoint(sendMeetingNoticeEndpoint, meeting),
  ).rejects.toMatchObject({ code: 'NOTICE_OUTSIDE_WINDOW' });
});

test('refuses the notice while an apartment has no owner', async () => {
  const { association } = await createTestMeetingOwner();
  await createTestApartment(association, { apartmentNumber: '77' });

  await expect(createTestNotifiedMeeting(association)).rejects.toMatchObject({
    code: 'APARTMENT_WITHOUT_OWNER',
    details: { apartmentNumber: '77' },
  });
});

test('refuses a notice that is too long to print', async () => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestMeeting(association);
  const { apiClient } = association.admin;
  const item = {
    title: 'Long',
    description: 'a'.repeat(4000),
    proposerName: 'Bo',
    reply: 'b'.repeat(2000),
  };
  for (let index = 0; index < 30; index += 1) {
    await apiClient.callEndpoint(createAgendaItemEndpoint, {
      ...meeting,
      ...item,
      id: randomUUID(),
    });
  }

  await expect(apiClient.callEndpoint(sendMeetingNoticeEndpoint, meeting)).rejects.toMatchObject({
    code: 'AGENDA_FULL',
  });
});

test('sends the notice once for concurrent requests', async () => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestMeeting(association);

  await Promise.all(
    [1, 2].map(() => association.admin.apiClient.callEndpoint(sendMeetingNoticeEndpoint, meeting)),
  );

  expect(await listTestLetters(association)).toHaveLength(1);
});

test('makes the agenda read-only', async () => {
  const { association } = await createTestMeetingOwner();
  const item = await getTestFirstItem(association, await createTestNotifiedMeeting(association));

  await expect(
    association.admin.apiClient.callEndpoint(deleteAgendaItemEndpoint, item),
  ).rejects.toMatchObject({ code: 'MEETING_STATUS_CONFLICT' });
});

test('keeps the record of a withdrawn notice', async () => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestNotifiedMeeting(association);
  await deliverTestLetters(association);

  await association.admin.apiClient.callEndpoint(withdrawMeetingNoticeEndpoint, meeting);
  await association.admin.apiClient.callEndpoint(sendMeetingNoticeEndpoint, meeting);

  expect(await listNotices(association, meeting)).toMatchObject([
    { withdrawnAt: null, recipients: [{ deliveredAt: null }] },
    { withdrawnAt: expect.any(String), recipients: [{ deliveredAt: expect.any(String) }] },
  ]);
});

test('replaces a waiting notice with a letter about the cancellation', async () => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestNotifiedMeeting(association);

  await association.admin.apiClient.callEndpoint(cancelMeetingEndpoint, meeting);

  expect(await listTestLetters(association)).toMatchObject([
    { heading: 'Föreningsstämman är inställd' },
  ]);
});

test('keeps the record after the deliveries have expired', async () => {
  const { association } = await createTestMeetingOwner();
  const meeting = await createTestNotifiedMeeting(association);
  await deliverTestLetters(association);
  await runScheduledJob(copyNoticeDeliveriesJob);

  await deliveryPersonalDataRules.deleteExpiredRows?.(
    dependencies.database,
    new Date('2028-03-01'),
  );

  expect(await listNotices(association, meeting)).toMatchObject([
    { recipients: [{ name: 'Alva Sjöberg', deliveredAt: expect.any(String) }] },
  ]);
});
