import { randomUUID } from 'node:crypto';
import { updateProfileEndpoint } from '@brf/contract/core/accounts';
import {
  createContactEndpoint,
  setVisibilityEndpoint,
  type ContactFields,
  type Visibility,
} from '@brf/contract/modules/contacts';
import type { TestAssociation, TestUser } from './members.ts';

export async function createTestContact(
  { admin }: TestAssociation,
  fields: Partial<ContactFields> = {},
) {
  const contact = {
    id: randomUUID(),
    kind: 'board' as const,
    name: 'Eva Holm',
    description: 'Treasurer',
    phone: '08-465 004 00',
    email: 'eva@example.com',
    ...fields,
  };
  await admin.apiClient.callEndpoint(createContactEndpoint, contact);
  return contact;
}

export async function setTestPhone(user: TestUser, phone: string) {
  await user.apiClient.callEndpoint(updateProfileEndpoint, { name: user.name, phone });
}

export async function enableTestVisibility(member: TestUser, settings: (keyof Visibility)[]) {
  for (const setting of settings) {
    await member.apiClient.callEndpoint(setVisibilityEndpoint, { setting, isEnabled: true });
  }
}
