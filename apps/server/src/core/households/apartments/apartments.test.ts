import {
  createApartmentEndpoint,
  getApartmentEndpoint,
  listApartmentsEndpoint,
  updateApartmentEndpoint,
} from '@brf/contract/core/households';
import { expect, test } from 'vitest';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../../test/factories/members.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('refuses a number that differs from an existing one only by leading zeros', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association, { apartmentNumber: '0901' });

  await expect(createTestApartment(association, { apartmentNumber: '901' })).rejects.toMatchObject({
    code: 'APARTMENT_NUMBER_TAKEN',
  });
});

test.each([
  { streetAddress: 'Lindvägen 2', expected: { NATIONAL_NUMBER_TAKEN: 1 } },
  { streetAddress: 'Lindvägen 4', expected: { OK: 1 } },
])(
  'a national number is unique per street address: $streetAddress gives $expected',
  async ({ streetAddress, expected }) => {
    const association = await createTestAssociation();
    await createTestApartment(association, {
      streetAddress: 'Lindvägen 2',
      nationalApartmentNumber: '1101',
    });

    const results = await countResults([
      createTestApartment(association, { streetAddress, nationalApartmentNumber: '1101' }),
    ]);

    expect(results).toEqual(expected);
  },
);

test('a repeated create request returns the original apartment', async () => {
  const association = await createTestAssociation();
  const apartment = await createTestApartment(association);

  expect(
    await association.admin.apiClient.callEndpoint(createApartmentEndpoint, apartment),
  ).toEqual(apartment);
});

test('an admin corrects the move-in date', async () => {
  const { association, apartment } = await createTestResident();
  const { apiClient } = association.admin;

  await apiClient.callEndpoint(updateApartmentEndpoint, {
    ...apartment,
    apartmentId: apartment.id,
    moveInDate: '2015-06-01',
  });

  expect(
    await apiClient.callEndpoint(getApartmentEndpoint, { apartmentId: apartment.id }),
  ).toMatchObject({ moveInDate: '2015-06-01', memberCount: 1 });
});

test.each([
  { filter: 'joined', expected: ['1'] },
  { filter: 'notJoined', expected: ['2'] },
] as const)('the filter $filter lists apartment $expected', async ({ filter, expected }) => {
  const { association } = await createTestResident(undefined, { apartmentNumber: '1' });
  await createTestApartment(association, { apartmentNumber: '2' });

  const apartments = await association.admin.apiClient.callEndpoint(listApartmentsEndpoint, {
    filter,
  });

  expect(apartments.items.map(({ apartmentNumber }) => apartmentNumber)).toEqual(expected);
});
