import { randomUUID } from 'node:crypto';
import {
  createListingEndpoint,
  listListingsEndpoint,
  listOwnListingsEndpoint,
  removeListingEndpoint,
  setListingClosedEndpoint,
  updateListingEndpoint,
  type ListingType,
} from '@brf/contract/modules/marketplace';
import { markLoanReturnedEndpoint } from '@brf/contract/modules/marketplace/requests';
import { startSellerOnboardingEndpoint } from '@brf/contract/modules/marketplace/sales';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../../test/clients/control-client.ts';
import { uploadTestPhoto } from '../../../../test/factories/files.ts';
import {
  createTestListing,
  createTestLoan,
  createTestTraders,
  createTradersAndListing,
  getTestListing,
  LISTING_FIELDS,
  reserveTestListing,
  setTestListingPrice,
} from '../../../../test/factories/marketplace.ts';
import type { TestUser } from '../../../../test/factories/members.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

const server = await setUpTestServer();

async function listTitles(member: TestUser, filter: { type?: ListingType; search?: string } = {}) {
  const { items } = await member.apiClient.callEndpoint(listListingsEndpoint, filter);
  return items.map(({ title }) => title);
}

test.each([
  { filter: { type: 'lend' }, expected: ['Drill'] },
  { filter: { search: 'OAK' }, expected: ['Bookcase'] },
  { filter: { search: '%' }, expected: [] },
] as const)('the filter $filter finds $expected', async ({ filter, expected }) => {
  const { owner, neighbour } = await createTradersAndListing('sell');
  await createTestListing(owner, 'lend');

  expect(await listTitles(neighbour, filter)).toEqual(expected);
});

test('a repeated request creates one listing', async () => {
  const { owner, listingId } = await createTradersAndListing('give');

  await owner.apiClient.callEndpoint(createListingEndpoint, {
    id: listingId,
    ...LISTING_FIELDS.give,
  });

  expect(await listTitles(owner)).toEqual(['Plant']);
});

test('selling requires completed onboarding', async () => {
  const { owner } = await createTestTraders();
  await owner.apiClient.callEndpoint(startSellerOnboardingEndpoint, {});

  const response = owner.apiClient.callEndpoint(createListingEndpoint, {
    id: randomUUID(),
    ...LISTING_FIELDS.sell,
  });

  await expect(response).rejects.toMatchObject({ code: 'SELLER_NOT_ONBOARDED' });
});

test('an edit keeps, adds and orders photos', async () => {
  const { owner } = await createTestTraders();
  const existingPhoto = await uploadTestPhoto(owner);
  const addedPhoto = await uploadTestPhoto(owner);
  const listingId = await createTestListing(owner, 'give', { photoIds: [existingPhoto.id] });

  const { photos } = await owner.apiClient.callEndpoint(updateListingEndpoint, {
    ...LISTING_FIELDS.give,
    listingId,
    photoIds: [addedPhoto.id, existingPhoto.id],
  });

  expect(photos).toEqual([addedPhoto, existingPhoto]);
});

test('an edit cannot change the type', async () => {
  const { owner, listingId } = await createTradersAndListing('give');

  await expect(setTestListingPrice(owner, listingId, 500)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test('a closed listing is listed only among the own listings of its owner', async () => {
  const { owner, listingId } = await createTradersAndListing('give');

  await owner.apiClient.callEndpoint(setListingClosedEndpoint, { listingId, isClosed: true });

  expect(await listTitles(owner)).toEqual([]);
  expect(await owner.apiClient.callEndpoint(listOwnListingsEndpoint, {})).toMatchObject({
    items: [{ status: 'closed' }],
  });
});

test('the list omits a listing whose lending period has ended', async () => {
  const { owner } = await createTestTraders();
  await createTestListing(owner, 'lend', { terms: { type: 'lend', lendUntil: '2027-02-01' } });

  await setServerTime('2027-02-01T23:00:00Z');

  expect(await listTitles(owner)).toEqual([]);
});

test('an item cannot be bought from an owner whose membership has ended', async () => {
  const { owner, neighbour, listingId } = await createTradersAndListing('sell');
  const { database, clock } = server.dependencies;
  await database
    .updateTable('memberships')
    .set({ endedAt: clock.now() })
    .where('id', '=', owner.membershipId)
    .execute();

  await expect(reserveTestListing(neighbour, listingId)).rejects.toMatchObject({
    code: 'LISTING_UNAVAILABLE',
  });
});

test('neighbours cannot open a removed listing', async () => {
  const { admin, neighbour, listingId } = await createTradersAndListing('give');

  await admin.apiClient.callEndpoint(removeListingEndpoint, { listingId });

  await expect(getTestListing(neighbour, listingId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the owner cannot reopen a removed listing', async () => {
  const { admin, owner, listingId } = await createTradersAndListing('give');
  await admin.apiClient.callEndpoint(removeListingEndpoint, { listingId });

  const response = owner.apiClient.callEndpoint(setListingClosedEndpoint, {
    listingId,
    isClosed: false,
  });

  await expect(response).rejects.toMatchObject({ code: 'LISTING_STATUS_CONFLICT' });
});

test('a return does not restore a removed listing', async () => {
  const { admin, owner, listingId, requestId } = await createTestLoan();
  await admin.apiClient.callEndpoint(removeListingEndpoint, { listingId });

  await owner.apiClient.callEndpoint(markLoanReturnedEndpoint, { requestId });

  expect(await getTestListing(owner, listingId)).toMatchObject({ status: 'removed' });
});
