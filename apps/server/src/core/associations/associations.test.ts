import { getSessionEndpoint } from '@brf/contract/core/accounts';
import {
  changeRoleEndpoint,
  listMembersEndpoint,
  updateAssociationEndpoint,
} from '@brf/contract/core/associations';
import { expect, test } from 'vitest';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
  type TestUser,
} from '../../../test/factories/members.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const settings = {
  version: 1,
  name: 'Brf Eken',
  organisationNumber: '7699990003',
  timeZone: 'Europe/Helsinki',
};

function demoteSelf({ apiClient, membershipId }: TestUser) {
  return apiClient.callEndpoint(changeRoleEndpoint, { membershipId, role: 'resident' });
}

test('saves the settings with a normalised organisation number', async () => {
  const { admin } = await createTestAssociation();

  await admin.apiClient.callEndpoint(updateAssociationEndpoint, settings);

  const { membership } = await admin.apiClient.callEndpoint(getSessionEndpoint, {});
  expect(membership?.association).toMatchObject({
    ...settings,
    version: 2,
    organisationNumber: '769999-0003',
  });
});

test.each([
  { timeZone: 'Europe/Gothenburg' },
  { organisationNumber: '769999-0004' },
  { name: 'A\0B' },
])('refuses the setting %j', async (invalidSetting) => {
  const { admin } = await createTestAssociation();

  const response = admin.apiClient.callEndpoint(updateAssociationEndpoint, {
    ...settings,
    ...invalidSetting,
  });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('the last admin cannot be demoted', async () => {
  const { admin } = await createTestAssociation();

  await expect(demoteSelf(admin)).rejects.toMatchObject({ code: 'LAST_ADMIN' });
});

test('two concurrent demotions leave one admin', async () => {
  const association = await createTestAssociation();
  const secondAdmin = await createTestResidentAdmin(association);

  const results = await countResults([demoteSelf(association.admin), demoteSelf(secondAdmin)]);

  expect(results).toEqual({ OK: 1, LAST_ADMIN: 1 });
});

test('a demoted admin without a household leaves the association', async () => {
  const association = await createTestAssociation();
  await createTestResidentAdmin(association);

  await demoteSelf(association.admin);

  expect(await association.admin.apiClient.callEndpoint(getSessionEndpoint, {})).toMatchObject({
    membership: null,
    memberships: [],
  });
});

test('lists members in Swedish alphabetical order', async () => {
  const association = await createTestAssociation();
  await Promise.all(
    ['Örjan', 'Åsa', 'anna'].map((name) => createTestResident(association, { name })),
  );

  const members = await association.admin.apiClient.callEndpoint(listMembersEndpoint, {});

  expect(members.items.map(({ name }) => name)).toEqual([
    'anna',
    'Karin Lindqvist',
    'Åsa',
    'Örjan',
  ]);
});
