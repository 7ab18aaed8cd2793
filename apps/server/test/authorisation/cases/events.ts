import * as events from '@brf/contract/modules/events';
import { createTestEvent, TEST_EVENT_FIELDS } from '../../factories/events.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ association, householdId }: TestResident) {
  const { id, version } = await createTestEvent(association);
  return { ...TEST_EVENT_FIELDS, id, eventId: id, version, householdId, personCount: 2 };
}

const board = { access: 'manage_content', module: 'events' } as const;

export const cases = [
  defineCase(events.getEventEndpoint, { access: 'resident', module: 'events', createInput }),
  defineCase(events.setOwnSignUpEndpoint, { access: 'household', module: 'events', createInput }),
  defineCase(events.listEventsEndpoint, board),
  defineCase(events.createEventEndpoint, { ...board, createInput }),
  defineCase(events.updateEventEndpoint, { ...board, createInput }),
  defineCase(events.cancelEventEndpoint, { ...board, createInput }),
  defineCase(events.listSignUpsEndpoint, { ...board, createInput }),
  defineCase(events.setHouseholdSignUpEndpoint, { ...board, createInput }),
];
