import * as contacts from '@brf/contract/modules/contacts';
import { createTestContact } from '../../factories/contacts.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ association }: TestResident) {
  const contact = await createTestContact(association);
  return { ...contact, contactId: contact.id, version: 1 };
}

const resident = { access: 'resident', module: 'contacts' } as const;
const board = { access: 'manage_content', module: 'contacts', createInput } as const;

export const cases = [
  defineCase(contacts.listContactsEndpoint, { access: 'member', module: 'contacts' }),
  defineCase(contacts.listEmergencyContactsEndpoint, { access: 'member' }),
  defineCase(contacts.getContactEndpoint, board),
  defineCase(contacts.createContactEndpoint, board),
  defineCase(contacts.updateContactEndpoint, board),
  defineCase(contacts.deleteContactEndpoint, board),
  defineCase(contacts.getVisibilityEndpoint, resident),
  defineCase(contacts.setVisibilityEndpoint, resident),
];
