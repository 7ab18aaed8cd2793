import { cancelEventEndpoint } from '@brf/contract/modules/events';
import { getAgendaEndpoint } from '@brf/contract/workflows/calendar';
import { expect, test } from 'vitest';
import { createTestBooking, createTestResource } from '../../../test/factories/bookings.ts';
import { createResidentAndEvent } from '../../../test/factories/events.ts';
import { createTestNews, TEST_PERIOD } from '../../../test/factories/forum.ts';
import { createTestResident, setTestModuleEnabled } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test("the calendar lists events, dated news and the household's own bookings in order", async () => {
  const { resident, association, eventId } = await createResidentAndEvent();
  const resource = await createTestResource(association);
  const news = await createTestNews(association, { period: TEST_PERIOD });
  const booking = await createTestBooking(resident, resource);
  await createTestBooking(await createTestResident(association), resource, '2027-02-01T18:00:00Z');

  expect(await resident.apiClient.callEndpoint(getAgendaEndpoint, {})).toMatchObject([
    { kind: 'booking', path: `bookings/${booking.id}` },
    { kind: 'news', path: `posts/${news.id}` },
    { kind: 'event', path: `events/${eventId}`, location: 'The courtyard' },
  ]);
});

test('the calendar lists an event that started on an earlier day', async () => {
  const { resident, eventId } = await createResidentAndEvent({
    startDate: '2027-01-30',
    endDate: '2027-02-02',
  });

  expect(await resident.apiClient.callEndpoint(getAgendaEndpoint, {})).toMatchObject([
    { id: eventId },
  ]);
});

test('the calendar omits a cancelled event', async () => {
  const { resident, admin, eventId } = await createResidentAndEvent();

  await admin.apiClient.callEndpoint(cancelEventEndpoint, { eventId });

  expect(await resident.apiClient.callEndpoint(getAgendaEndpoint, {})).toEqual([]);
});

test('the calendar omits the entries of a disabled module', async () => {
  const { resident, admin } = await createResidentAndEvent();

  await setTestModuleEnabled(admin, 'events', false);

  expect(await resident.apiClient.callEndpoint(getAgendaEndpoint, {})).toEqual([]);
});
