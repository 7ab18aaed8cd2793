import {
  deleteContactEndpoint,
  getVisibilityEndpoint,
  listContactsEndpoint,
  listEmergencyContactsEndpoint,
  updateContactEndpoint,
} from '@brf/contract/modules/contacts';
import { expect, test } from 'vitest';
import {
  createTestContact,
  enableTestVisibility,
  setTestPhone,
} from '../../../test/factories/contacts.ts';
import { createTestCaretaker } from '../../../test/factories/faults.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { createTestSupplier } from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listContacts(member: TestUser, search?: string) {
  const { items } = await member.apiClient.callEndpoint(listContactsEndpoint, { search });
  return items;
}

test('listing, e-mail and phone are off by default', async () => {
  const { apiClient } = await createTestResident();

  expect(await apiClient.callEndpoint(getVisibilityEndpoint, {})).toEqual({
    isListed: false,
    showsEmail: false,
    showsPhone: false,
  });
});

test('an unlisted resident is absent even with e-mail and phone switched on', async () => {
  const resident = await createTestResident();

  await enableTestVisibility(resident, ['showsEmail', 'showsPhone']);

  expect(await listContacts(resident.association.admin)).toEqual([]);
});

test.each([
  { setting: 'showsPhone', shownField: 'phone', hiddenField: 'email' },
  { setting: 'showsEmail', shownField: 'email', hiddenField: 'phone' },
] as const)(
  'with only $setting, the response has no $hiddenField',
  async ({ setting, shownField, hiddenField }) => {
    const resident = await createTestResident();
    await setTestPhone(resident, '070-123 45 67');
    await enableTestVisibility(resident, ['isListed', setting]);

    const [contact] = await listContacts(resident.association.admin);

    expect(contact).toHaveProperty(shownField);
    expect(contact).not.toHaveProperty(hiddenField);
  },
);

test("the association's contacts precede the neighbours", async () => {
  const resident = await createTestResident();
  await enableTestVisibility(resident, ['isListed']);
  await createTestContact(resident.association, { kind: 'caretaker' });
  await createTestContact(resident.association, { kind: 'board' });
  await createTestContact(resident.association, { kind: 'emergency' });

  const contacts = await listContacts(resident);

  expect(contacts.map(({ kind }) => kind)).toEqual([
    'emergency',
    'board',
    'caretaker',
    'neighbour',
  ]);
});

test('the second page continues with the next kind', async () => {
  const resident = await createTestResident();
  await enableTestVisibility(resident, ['isListed']);
  await Promise.all(Array.from({ length: 50 }, () => createTestContact(resident.association)));
  const { nextCursor } = await resident.apiClient.callEndpoint(listContactsEndpoint, {});

  const { items } = await resident.apiClient.callEndpoint(listContactsEndpoint, {
    cursor: String(nextCursor),
  });

  expect(items).toMatchObject([{ name: resident.name }]);
});

test('a caretaker sees the board but not the neighbours', async () => {
  const resident = await createTestResident();
  await enableTestVisibility(resident, ['isListed']);
  await createTestContact(resident.association);

  expect(await listContacts(await createTestCaretaker(resident.association))).toMatchObject([
    { kind: 'board' },
  ]);
});

test.each([
  ['SJÖ', 'Alva Sjöberg'],
  ['1102', 'Alva Sjöberg'],
  ['treasurer', 'Eva Holm'],
])('a search for %s finds %s', async (search, name) => {
  const resident = await createTestResident(undefined, { apartmentNumber: '1102' });
  await enableTestVisibility(resident, ['isListed']);
  await createTestContact(resident.association);

  expect(await listContacts(resident, search)).toMatchObject([{ name }]);
});

test('an edited phone number is stored as E.164', async () => {
  const association = await createTestAssociation();
  const contact = await createTestContact(association);

  await association.admin.apiClient.callEndpoint(updateContactEndpoint, {
    ...contact,
    version: 1,
    contactId: contact.id,
    phone: '070-123 45 67',
  });

  expect(await listContacts(association.admin)).toMatchObject([{ phone: '+46701234567' }]);
});

test('an admin deletes a contact', async () => {
  const association = await createTestAssociation();
  const contact = await createTestContact(association);

  await association.admin.apiClient.callEndpoint(deleteContactEndpoint, { contactId: contact.id });

  expect(await listContacts(association.admin)).toEqual([]);
});

test('an emergency contact requires a phone number', async () => {
  await expect(
    createTestContact(await createTestAssociation(), { kind: 'emergency', phone: '' }),
  ).rejects.toMatchObject({ code: 'EMERGENCY_PHONE_MISSING' });
});

test("the directory has none of another association's entries", async () => {
  const { admin } = await createTestAssociation({ modules: ['service-orders'] });
  const otherAssociation = await createTestAssociation({ modules: ['service-orders'] });
  await createTestContact(otherAssociation);
  await createTestSupplier(otherAssociation);
  await enableTestVisibility(await createTestResident(otherAssociation), ['isListed']);

  expect(await listContacts(admin)).toEqual([]);
});

test("a resident gets only their own association's emergency contacts", async () => {
  const resident = await createTestResident();
  const { id } = await createTestContact(resident.association, { kind: 'emergency' });
  await createTestContact(await createTestAssociation(), { kind: 'emergency' });

  const contacts = await resident.apiClient.callEndpoint(listEmergencyContactsEndpoint, {});

  expect(contacts).toMatchObject([{ id }]);
});
