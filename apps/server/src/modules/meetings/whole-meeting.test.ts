import { listApartmentsEndpoint } from '@brf/contract/core/households';
import {
  getApartmentRegisterEndpoint,
  getRegisterEntryEndpoint,
  mergePersonsEndpoint,
  recordNoticeConsentEndpoint,
  updateRegisterEntryEndpoint,
} from '@brf/contract/core/registers';
import { finishMeetingEndpoint } from '@brf/contract/modules/meetings';
import {
  getVotingListEndpoint,
  recordProxyEndpoint,
  setAttendanceEndpoint,
  type Vote,
} from '@brf/contract/modules/meetings/attendance';
import {
  getMeetingNoticesEndpoint,
  sendMeetingNoticeEndpoint,
} from '@brf/contract/modules/meetings/notices';
import { expect, test } from 'vitest';
import { listTestLetters } from '../../../test/factories/delivery.ts';
import {
  checkInTestOwner,
  createTestMeeting,
  PROXY_FIELDS,
  saveTestMeetingSettings,
  setMeetingDay,
} from '../../../test/factories/meetings.ts';
import { createTestAssociation, type TestAssociation } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { createTestEntry, importTestRegister } from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const NAMED_OWNERS = [
  '1;Alva Sjöberg',
  '1;Erik Sjöberg',
  '2;Samira Haddad',
  '3;Samira Haddad',
  '4;Linden AB',
  '5;Nils Berg',
  '6;Greta Holm',
  '7;Sven Ek',
  '8;Bo Ek',
  '9;Mei Chen',
];
const OTHER_NUMBERS = Array.from({ length: 75 }, (_value, index) => String(index + 10));

/** 84 apartments and 84 owners. Apartments 10 to 84 have consented to e-mail, and the others get letters. */
async function createAssociation() {
  const association = await createTestAssociation({ modules: ['meetings'] });
  const board = association.admin.apiClient;
  await importTestRegister(association, [
    'Lägenhetsnummer;Namn;E-post',
    ...NAMED_OWNERS.map((line) => `${line};`),
    ...OTHER_NUMBERS.map((number) => `${number};Owner ${number};owner${number}@example.com`),
  ]);
  const meeting = await createTestMeeting(association);
  const { votes } = await board.callEndpoint(getVotingListEndpoint, meeting);
  const entryIds = Object.fromEntries(
    votes.map(({ apartmentNumbers, id }) => [apartmentNumbers[0], id]),
  );
  const getEntry = (number: number) =>
    board.callEndpoint(getRegisterEntryEndpoint, { entryId: entryIds[number] });

  await board.callEndpoint(mergePersonsEndpoint, {
    personId: (await getEntry(2)).personId,
    duplicateId: (await getEntry(3)).personId,
  });
  await board.callEndpoint(updateRegisterEntryEndpoint, {
    ...(await getEntry(4)),
    entryId: entryIds[4],
    relation: 'owner',
    kind: 'company',
  });
  await saveTestMeetingSettings(association, { electronicNoticeResolvedOn: '2026-05-12' });
  for (const number of OTHER_NUMBERS) {
    await board.callEndpoint(recordNoticeConsentEndpoint, {
      entryId: entryIds[number],
      hasConsented: true,
    });
  }
  await board.callEndpoint(sendMeetingNoticeEndpoint, meeting);
  return { association, board, meeting, entryIds, jointOwnerId: votes[0].owners[1].entryId };
}

async function sellApartment(
  association: TestAssociation,
  apartmentNumber: string,
  buyerName: string,
) {
  const board = association.admin.apiClient;
  const { items } = await board.callEndpoint(listApartmentsEndpoint, {});
  const [apartment] = items.filter((item) => item.apartmentNumber === apartmentNumber);
  await scheduleTestMoveOut({ association, apartment }, '2027-03-01');
  const { households } = await board.callEndpoint(getApartmentRegisterEndpoint, {
    apartmentId: apartment.id,
  });
  return (
    await createTestEntry({ association, householdId: households[1].id }, { name: buyerName })
  ).entryId;
}

function describeVote({ apartmentNumbers, attendances }: Vote) {
  const attendees = attendances.map(
    ({ name, isProxy, leftAt }) => `${name}${isProxy ? ' (proxy)' : ''}${leftAt ? ' left' : ''}`,
  );
  return `${apartmentNumbers.join('+')}: ${attendees.toSorted().join(', ')}`;
}

test('reaches each of 84 owners once', async () => {
  const { association, board, meeting } = await createAssociation();

  const { notices } = await board.callEndpoint(getMeetingNoticesEndpoint, meeting);

  expect(notices[0].recipients).toHaveLength(84);
  expect(notices[0].recipients.filter(({ channel }) => channel === 'mail')).toHaveLength(75);
  expect(await listTestLetters(association)).toHaveLength(9);
});

test('gives the expected voting list for 84 apartments', async () => {
  const { association, board, meeting, entryIds, jointOwnerId } = await createAssociation();
  const buyerId = await sellApartment(association, '5', 'Maja Lind');
  await setMeetingDay();
  const checkIn = (entryId: string) => checkInTestOwner(association, meeting, entryId);
  async function checkInProxy(entryId: string, fields: object) {
    await board.callEndpoint(recordProxyEndpoint, {
      ...meeting,
      entryId,
      ...PROXY_FIELDS,
      ...fields,
    });
    await board.callEndpoint(setAttendanceEndpoint, {
      ...meeting,
      entryId,
      isProxy: true,
      status: 'present',
    });
  }
  const boEk = { relation: 'member', holderEntryId: entryIds[8] };
  const attendingNumbers = OTHER_NUMBERS.slice(0, 30);

  await Promise.all(
    [
      jointOwnerId,
      buyerId,
      ...[1, 2, 3, 8, ...attendingNumbers].map((number) => entryIds[number]),
    ].map(checkIn),
  );
  await checkInProxy(entryIds[4], { relation: 'other', holderName: 'Lena Frisk' });
  await checkInProxy(entryIds[6], boEk);
  await checkInProxy(entryIds[9], { holderName: 'Li Chen' });
  await checkIn(entryIds[9]);
  await board.callEndpoint(setAttendanceEndpoint, {
    ...meeting,
    entryId: entryIds[10],
    isProxy: false,
    status: 'left',
  });
  await board.callEndpoint(finishMeetingEndpoint, meeting);

  const { votes, ...counts } = await board.callEndpoint(getVotingListEndpoint, meeting);
  expect(counts).toEqual({
    totalCount: 83,
    presentCount: 36,
    proxyCount: 2,
    pendingRulingCount: 0,
  });
  expect(votes.filter(({ attendances }) => attendances.length > 0).map(describeVote)).toEqual([
    '1: Alva Sjöberg, Erik Sjöberg',
    '2+3: Samira Haddad',
    '4: Lena Frisk (proxy)',
    '5: Maja Lind',
    '6: Bo Ek (proxy)',
    '8: Bo Ek',
    '9: Li Chen (proxy) left, Mei Chen',
    '10: Owner 10 left',
    ...attendingNumbers.slice(1).map((number) => `${number}: Owner ${number}`),
  ]);
});

test('refuses the check-in of an owner who has sold before the meeting day', async () => {
  const { association, meeting, entryIds } = await createAssociation();
  await sellApartment(association, '5', 'Maja Lind');
  await setMeetingDay();

  await expect(checkInTestOwner(association, meeting, entryIds[5])).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
