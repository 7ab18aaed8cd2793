import { cancelEventEndpoint, setHouseholdSignUpEndpoint } from '@brf/contract/modules/events';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { createTestHousehold, listTestLetters } from '../../../test/factories/delivery.ts';
import {
  createResidentAndEvent,
  getTestEvent,
  setTestSignUp,
  updateTestEvent,
} from '../../../test/factories/events.ts';
import { setTestModuleEnabled } from '../../../test/factories/members.ts';
import { listTestNotificationTitles } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { sendEventRemindersJob } from './jobs.ts';

await setUpTestServer();

const SATURDAY = { startDate: '2027-02-06' };
const REMINDER_TIME = '2027-02-05T09:00:00Z';

async function runReminderJob(time: string) {
  await setServerTime(time);
  await runScheduledJob(sendEventRemindersJob);
}

test("an event's times are in the association's time zone, also in summer", async () => {
  const { resident, eventId } = await createResidentAndEvent();

  expect(await getTestEvent(resident, eventId)).toMatchObject({
    startsAt: '2027-04-17T08:00:00.000Z',
  });
});

test('an event cannot end before it starts', async () => {
  await expect(createResidentAndEvent({ endTime: '09:00' })).rejects.toMatchObject({
    code: 'EVENT_PERIOD_INVALID',
  });
});

test('a signed-up household gets one reminder', async () => {
  const { resident, eventId } = await createResidentAndEvent(SATURDAY);
  await setTestSignUp(resident, eventId, 1);

  await runReminderJob(REMINDER_TIME);
  await runReminderJob('2027-02-05T09:05:00Z');

  expect(await listTestNotificationTitles(resident)).toEqual([
    'Reminder: Cleaning day',
    'In the calendar: Cleaning day',
  ]);
});

test('a household that has not signed up gets no reminder', async () => {
  const { resident } = await createResidentAndEvent(SATURDAY);

  await runReminderJob(REMINDER_TIME);

  expect(await listTestNotificationTitles(resident)).toEqual(['In the calendar: Cleaning day']);
});

test('every resident is reminded of an event without a sign-up', async () => {
  const { resident } = await createResidentAndEvent({ ...SATURDAY, hasSignUp: false });

  await runReminderJob(REMINDER_TIME);

  expect(await listTestNotificationTitles(resident)).toContain('Reminder: Cleaning day');
});

test('a disabled module sends no reminder', async () => {
  const { resident, admin } = await createResidentAndEvent({ ...SATURDAY, hasSignUp: false });
  await setTestModuleEnabled(admin, 'events', false);

  await runReminderJob(REMINDER_TIME);

  expect(await listTestNotificationTitles(resident)).toEqual(['In the calendar: Cleaning day']);
});

test('a moved event replaces its notifications and is reminded again', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent(SATURDAY);
  await setTestSignUp(resident, eventId, 1);
  await runReminderJob(REMINDER_TIME);

  await updateTestEvent(admin, eventId, { startDate: '2027-02-13' });
  await runReminderJob('2027-02-12T09:00:00Z');

  expect(await listTestNotificationTitles(resident)).toEqual([
    'Reminder: Cleaning day',
    'New time or place: Cleaning day',
  ]);
});

test('a corrected title changes the inbox without a new notification', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent();

  await updateTestEvent(admin, eventId, { title: 'Spring cleaning' });

  expect(await listTestNotificationTitles(resident)).toEqual(['In the calendar: Spring cleaning']);
});

test('a cancellation is announced and stops the reminder', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent(SATURDAY);
  await setTestSignUp(resident, eventId, 1);

  await admin.apiClient.callEndpoint(cancelEventEndpoint, { eventId });
  await runReminderJob(REMINDER_TIME);

  expect(await listTestNotificationTitles(resident)).toEqual(['Cancelled: Cleaning day']);
});

async function createEventWithPaperSignUp() {
  const { association, admin, eventId } = await createResidentAndEvent();
  const { householdId } = await createTestHousehold(association, [{ name: 'Gunnel Ek' }]);
  await admin.apiClient.callEndpoint(setHouseholdSignUpEndpoint, {
    eventId,
    householdId,
    personCount: 1,
  });
  return { association, admin, eventId };
}

test('a corrected title changes a waiting letter about a new location', async () => {
  const { association, admin, eventId } = await createEventWithPaperSignUp();
  await updateTestEvent(admin, eventId, { location: 'The attic' });

  await updateTestEvent(
    admin,
    eventId,
    { location: 'The attic', title: 'Spring cleaning' },
    FIRST_VERSION + 1,
  );

  expect(await listTestLetters(association)).toMatchObject([
    { heading: expect.stringContaining('Spring cleaning') },
  ]);
});

test('a signed-up household without the app gets a letter about a cancellation', async () => {
  const { association, admin, eventId } = await createEventWithPaperSignUp();

  await admin.apiClient.callEndpoint(cancelEventEndpoint, { eventId });

  expect(await listTestLetters(association)).toMatchObject([{ heading: 'Inställt: Cleaning day' }]);
});

test('the next event is an upcoming board task', async () => {
  const { admin, eventId } = await createResidentAndEvent();

  const { upcomingTasks } = await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});

  expect(upcomingTasks).toContainEqual(
    expect.objectContaining({
      title: 'Cleaning day',
      dueOn: '2027-04-17',
      path: `events/${eventId}`,
    }),
  );
});
