import { listDocumentsEndpoint } from '@brf/contract/modules/documents';
import {
  deleteDutyEndpoint,
  getDutyEndpoint,
  undoDutyCompletionEndpoint,
  updateDutyEndpoint,
  type DutyFields,
} from '@brf/contract/modules/duties';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { completeTestDuty, createTestDuty } from '../../../test/factories/duties.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
} from '../../../test/factories/members.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createDutyFixture(fields: Partial<DutyFields> = {}) {
  const association = await createTestAssociation({ modules: ['duties'] });
  const duty = await createTestDuty(association, fields);
  const { admin } = association;
  return {
    association,
    admin,
    duty,
    getDuty: () => admin.apiClient.callEndpoint(getDutyEndpoint, duty),
    listTasks: () => admin.apiClient.callEndpoint(listBoardTasksEndpoint, {}),
    listDocuments: async () =>
      (
        await admin.apiClient.callEndpoint(listDocumentsEndpoint, {
          scope: 'board',
          search: 'Lift',
        })
      ).items,
  };
}

test('completing counts the next date from the day of completion', async () => {
  const { admin, duty, getDuty } = await createDutyFixture();

  await completeTestDuty(admin, duty);

  expect(await getDuty()).toMatchObject({ lastDoneOn: '2027-01-31', dueOn: '2028-01-31' });
});

test('completing a duty with a fixed date counts from the due date', async () => {
  const { admin, duty, getDuty } = await createDutyFixture({ hasFixedDate: true });

  await completeTestDuty(admin, duty, { fileId: null });

  expect(await getDuty()).toMatchObject({ dueOn: '2028-03-01' });
});

test('the next date is the last day of a shorter month', async () => {
  const { admin, duty, getDuty } = await createDutyFixture({ intervalMonthCount: 1 });

  await completeTestDuty(admin, duty);

  expect(await getDuty()).toMatchObject({ dueOn: '2027-02-28' });
});

test("completing files the protocol in the board's binder", async () => {
  const { admin, duty, listDocuments } = await createDutyFixture();

  await completeTestDuty(admin, duty);

  expect(await listDocuments()).toMatchObject([{ title: 'Lift inspection 2027-01-31' }]);
});

test('concurrent completions complete one occurrence', async () => {
  const { admin, duty } = await createDutyFixture({ hasFixedDate: true });

  const results = await countResults([
    completeTestDuty(admin, duty),
    completeTestDuty(admin, duty),
  ]);

  expect(results).toEqual({ OK: 1, DUTY_DATE_CHANGED: 1 });
});

test('refuses a completion in the future', async () => {
  const { admin, duty } = await createDutyFixture();

  await expect(completeTestDuty(admin, duty, { doneOn: '2027-02-02' })).rejects.toMatchObject({
    code: 'DUTY_DATE_IN_FUTURE',
  });
});

test('an undo restores the dates and removes the protocol', async () => {
  const { admin, duty, getDuty, listDocuments } = await createDutyFixture();
  const completion = await completeTestDuty(admin, duty);

  await admin.apiClient.callEndpoint(undoDutyCompletionEndpoint, completion);

  expect(await getDuty()).toMatchObject({ lastDoneOn: '2026-03-01', dueOn: '2027-03-01' });
  expect(await listDocuments()).toEqual([]);
});

test('refuses to undo a completion that is not the latest', async () => {
  const { admin, duty } = await createDutyFixture();
  const completion = await completeTestDuty(admin, duty);
  await completeTestDuty(admin, { ...duty, dueOn: '2028-01-31' });

  await expect(
    admin.apiClient.callEndpoint(undoDutyCompletionEndpoint, completion),
  ).rejects.toMatchObject({ code: 'DUTY_COMPLETED_AGAIN' });
});

test('deleting a duty keeps its protocols', async () => {
  const { admin, duty, listDocuments } = await createDutyFixture();
  await completeTestDuty(admin, duty);

  await admin.apiClient.callEndpoint(deleteDutyEndpoint, duty);

  expect(await listDocuments()).toHaveLength(1);
});

test.each([
  { intervalMonthCount: 12, dueOn: '2027-04-26', taskCount: 1 },
  { intervalMonthCount: 12, dueOn: '2027-04-27', taskCount: 0 },
  { intervalMonthCount: 72, dueOn: '2027-07-31', taskCount: 1 },
  { intervalMonthCount: 72, dueOn: '2027-08-01', taskCount: 0 },
])(
  'an interval of $intervalMonthCount months and the date $dueOn give $taskCount upcoming tasks',
  async ({ taskCount, ...fields }) => {
    const { listTasks } = await createDutyFixture(fields);

    expect((await listTasks()).upcomingTasks).toHaveLength(taskCount);
  },
);

test('an overdue duty is a waiting task', async () => {
  const { listTasks } = await createDutyFixture({ dueOn: '2027-01-31' });

  expect((await listTasks()).waitingTasks).toMatchObject([{ title: 'Lift inspection' }]);
});

test('the responsible person counts only while they hold office', async () => {
  const { association, admin, duty, getDuty } = await createDutyFixture();
  const officer = await createTestOfficer(association, 'board_member', '2027-02-10');
  await admin.apiClient.callEndpoint(updateDutyEndpoint, {
    ...duty,
    responsibleId: officer.membershipId,
  });
  expect(await getDuty()).toMatchObject({ responsibleName: 'Eva Nord' });

  await setServerTime('2027-02-11T08:00:00Z');

  expect(await getDuty()).toMatchObject({ responsibleId: null, responsibleName: null });
});

test('refuses a responsible person without office', async () => {
  const { association } = await createDutyFixture();
  const { membershipId } = await createTestResident(association);

  await expect(createTestDuty(association, { responsibleId: membershipId })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
