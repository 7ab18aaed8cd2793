import { mergePersonsEndpoint } from '@brf/contract/core/registers';
import { finishMeetingEndpoint } from '@brf/contract/modules/meetings';
import {
  downloadVotingListEndpoint,
  getVotingListEndpoint,
  recordProxyEndpoint,
  setAttendanceEndpoint,
  setVoteRulingEndpoint,
} from '@brf/contract/modules/meetings/attendance';
import { expect, test } from 'vitest';
import { createTestHousehold } from '../../../../test/factories/delivery.ts';
import {
  addTestSecondApartment,
  checkInTestOwner,
  createTestMeetingOwner,
  createTestNotifiedMeeting,
  PROXY_FIELDS,
  setMeetingDay,
} from '../../../../test/factories/meetings.ts';
import type { TestAssociation } from '../../../../test/factories/members.ts';
import { createTestEntry } from '../../../../test/factories/registers.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function startMeeting(association: TestAssociation) {
  const meeting = await createTestNotifiedMeeting(association);
  await setMeetingDay();
  const board = association.admin.apiClient;
  return { meeting, board, getList: () => board.callEndpoint(getVotingListEndpoint, meeting) };
}

test('refuses a check-in before the meeting day', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const meeting = await createTestNotifiedMeeting(association);

  await expect(checkInTestOwner(association, meeting, entryId)).rejects.toMatchObject({
    code: 'MEETING_NOT_STARTED',
  });
});

test('refuses the check-in of a co-resident', async () => {
  const owner = await createTestMeetingOwner();
  const { entryId } = await createTestEntry(owner, { relation: 'co_resident' });
  const { meeting } = await startMeeting(owner.association);

  await expect(checkInTestOwner(owner.association, meeting, entryId)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test("the association's own apartment has no vote", async () => {
  const { association } = await createTestMeetingOwner();
  await createTestHousehold(association, [{ kind: 'association' }]);

  const { getList } = await startMeeting(association);

  expect(await getList()).toMatchObject({ totalCount: 1 });
});

test('records one arrival for concurrent check-ins', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const { meeting, getList } = await startMeeting(association);

  await Promise.all([1, 2, 3].map(() => checkInTestOwner(association, meeting, entryId)));

  expect((await getList()).votes[0].attendances).toHaveLength(1);
});

test('deletes a mistaken arrival', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const { meeting, board, getList } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);

  await board.callEndpoint(setAttendanceEndpoint, {
    ...meeting,
    entryId,
    isProxy: false,
    status: 'absent',
  });

  expect((await getList()).votes[0].attendances).toEqual([]);
});

test('accepts one of two concurrent authorisations for the same holder', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const { entries } = await createTestHousehold(association, [{ name: 'Greta Holm' }]);
  const { meeting, board } = await startMeeting(association);

  const results = await countResults(
    [entryId, entries[0].id].map((id) =>
      board.callEndpoint(recordProxyEndpoint, { ...meeting, ...PROXY_FIELDS, entryId: id }),
    ),
  );

  expect(results).toEqual({ OK: 1, PROXY_LIMIT_REACHED: 1 });
});

test('refuses a proxy while an owner is present', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const { meeting, board } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);

  await expect(
    board.callEndpoint(recordProxyEndpoint, { ...meeting, ...PROXY_FIELDS, entryId }),
  ).rejects.toMatchObject({ code: 'OWNER_IS_PRESENT' });
});

test('counts one vote after a merge of two checked-in persons', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  const { entries } = await createTestHousehold(association, [{}]);
  const { meeting, board, getList } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);
  await checkInTestOwner(association, meeting, entries[0].id);

  await board.callEndpoint(mergePersonsEndpoint, { personId: entryId, duplicateId: entries[0].id });

  expect(await getList()).toMatchObject({ totalCount: 1, presentCount: 1 });
});

test.each([
  { isEntitled: true, expected: { totalCount: 2, presentCount: 1 } },
  { isEntitled: false, expected: { totalCount: 1, presentCount: 0 } },
])('applies the ruling $isEntitled to a flagged vote', async ({ isEntitled, expected }) => {
  const { association, entryId } = await createTestMeetingOwner();
  await addTestSecondApartment(association, entryId, [{ name: 'Erik Sjöberg' }]);
  const { meeting, board, getList } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);

  await board.callEndpoint(setVoteRulingEndpoint, { ...meeting, entryId, isEntitled });

  expect(await getList()).toMatchObject(expected);
});

test('refuses to finish while a represented flagged vote has no ruling', async () => {
  const { association, entryId } = await createTestMeetingOwner();
  await addTestSecondApartment(association, entryId, [{ name: 'Erik Sjöberg' }]);
  const { meeting, board } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);

  await expect(board.callEndpoint(finishMeetingEndpoint, meeting)).rejects.toMatchObject({
    code: 'VOTE_RULING_MISSING',
  });
});

test('masks a protected identity in the printed list', async () => {
  const { association, entryId } = await createTestMeetingOwner({ isProtected: true });
  const { meeting, board } = await startMeeting(association);
  await checkInTestOwner(association, meeting, entryId);

  const [text] = await readPdfPages(
    (await board.downloadFile(downloadVotingListEndpoint, meeting)).content,
  );

  expect(text).toContain('Protected identity 18:30–');
  expect(text).not.toContain('Alva');
});
