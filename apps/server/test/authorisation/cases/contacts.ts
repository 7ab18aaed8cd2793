import * as contacts from '@brf/contract/modules/contacts';
import { createTestContact } from '../../factories/contacts.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ association }: TestResident) {
  const contact = await createTestContact(association);
  return { ...contact, contactId: contact.id, version: 1 };
}

const resident = { access: 'resident', module: 'contacts' } as const;
const admin = { module: 'contacts', createInput } as const;

export const cases = [
  defineCase(contacts.listContactsEndpoint, { access: 'member', module: 'contacts' }),
  defineCase(contacts.listEmergencyContactsEndpoint, { access: 'member' }),
  defineCase(contacts.getContactEndpoint, { ...admin, access: 'manage_content' }),
  defineCase(contacts.createContactEndpoint, { ...admin, access: 'manage_content' }),
  defineCase(contacts.updateContactEndpoint, { ...admin, access: 'manage_content' }),
  defineCase(contacts.deleteContactEndpoint, { ...admin, access: 'manage_content' }),
  defineCase(contacts.getVisibilityEndpoint, resident),
  defineCase(contacts.setVisibilityEndpoint, resident),
];
