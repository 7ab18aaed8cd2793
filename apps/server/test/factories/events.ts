import { randomUUID } from 'node:crypto';
import {
  createEventEndpoint,
  getEventEndpoint,
  setOwnSignUpEndpoint,
  updateEventEndpoint,
  type EventFields,
} from '@brf/contract/modules/events';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import {
  createTestAssociation,
  createTestResident,
  type TestAssociation,
  type TestUser,
} from './members.ts';

export const TEST_EVENT_FIELDS: EventFields = {
  title: 'Cleaning day',
  description: 'Bring gloves.',
  location: 'The courtyard',
  startDate: '2027-04-17',
  startTime: '10:00',
  endDate: null,
  endTime: '14:00',
  hasSignUp: true,
  capacity: 5,
  reminderHours: 24,
};

export function createTestEvent({ admin }: TestAssociation, fields: Partial<EventFields> = {}) {
  return admin.apiClient.callEndpoint(createEventEndpoint, {
    ...TEST_EVENT_FIELDS,
    ...fields,
    id: randomUUID(),
  });
}

export async function createResidentAndEvent(fields: Partial<EventFields> = {}) {
  const association = await createTestAssociation({ modules: ['events'] });
  const resident = await createTestResident(association);
  const { id: eventId } = await createTestEvent(association, fields);
  return { resident, association, admin: association.admin, eventId };
}

export function getTestEvent(reader: TestUser, eventId: string) {
  return reader.apiClient.callEndpoint(getEventEndpoint, { eventId });
}

export async function updateTestEvent(
  officer: TestUser,
  eventId: string,
  fields: Partial<EventFields>,
  version = FIRST_VERSION,
) {
  await officer.apiClient.callEndpoint(updateEventEndpoint, {
    ...TEST_EVENT_FIELDS,
    ...fields,
    eventId,
    version,
  });
}

export function setTestSignUp(resident: TestUser, eventId: string, personCount: number) {
  return resident.apiClient.callEndpoint(setOwnSignUpEndpoint, { eventId, personCount });
}
