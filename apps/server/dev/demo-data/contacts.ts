import { randomUUID } from 'node:crypto';
import type { ContactFields } from '@brf/contract/modules/contacts';
import { updateUser } from '../../src/core/accounts/users.ts';
import { createContact } from '../../src/modules/contacts/contacts.ts';
import { setVisibility } from '../../src/modules/contacts/visibility.ts';
import { DEMO_CARETAKER_EMAIL } from './accounts.ts';
import type { DemoContext } from './demo-context.ts';

const contacts: ContactFields[] = [
  {
    kind: 'emergency',
    name: 'Fastighetsjouren',
    description: 'Akuta fel, dygnet runt',
    phone: '+46846500400',
    email: '',
  },
  {
    kind: 'board',
    name: 'Karin Lindqvist',
    description: 'Ordförande',
    phone: '+46701740605',
    email: 'bostadsrattsforeningsstyrelsen@example.com',
  },
  {
    kind: 'caretaker',
    name: 'Jonas Falk',
    description: 'Vardagar kl. 7–16',
    phone: '+46701740606',
    email: DEMO_CARETAKER_EMAIL,
  },
];

export async function seedContacts({
  dependencies,
  admin,
  neighbours,
}: DemoContext): Promise<void> {
  for (const contact of contacts) {
    await createContact(dependencies, admin, { ...contact, id: randomUUID() });
  }

  const { nils, samira, gunnel } = neighbours;
  for (const neighbour of [nils, samira, gunnel]) {
    await setVisibility(dependencies, neighbour, { setting: 'isListed', isEnabled: true });
  }
  await updateUser(dependencies, nils, { phone: '+46701740607' });
  await setVisibility(dependencies, nils, { setting: 'showsPhone', isEnabled: true });
  await setVisibility(dependencies, samira, { setting: 'showsEmail', isEnabled: true });
}
