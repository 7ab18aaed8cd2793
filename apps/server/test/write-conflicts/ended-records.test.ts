import { createHouseholdInviteEndpoint, revokeInviteEndpoint } from '@brf/contract/core/households';
import { cancelBookingEndpoint, createBookingEndpoint } from '@brf/contract/modules/bookings';
import { cancelEventEndpoint, createEventEndpoint } from '@brf/contract/modules/events';
import { createFaultEndpoint, withdrawFaultEndpoint } from '@brf/contract/modules/faults';
import {
  createCommentEndpoint,
  createPostEndpoint,
  removeCommentEndpoint,
  removePostEndpoint,
} from '@brf/contract/modules/forum';
import {
  cancelGroceryOrderEndpoint,
  createGroceryOrderEndpoint,
} from '@brf/contract/modules/groceries';
import { createListingEndpoint, removeListingEndpoint } from '@brf/contract/modules/marketplace';
import {
  createListingRequestEndpoint,
  withdrawListingRequestEndpoint,
} from '@brf/contract/modules/marketplace/requests';
import {
  cancelReservationEndpoint,
  reserveListingEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import {
  cancelServiceOrderEndpoint,
  createServiceOrderEndpoint,
} from '@brf/contract/modules/service-orders';
import { expect, test } from 'vitest';
import { authorisationCases } from '../authorisation/all-cases.ts';
import { createFixture } from '../authorisation/case-fixture.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

await setUpTestServer();

const casesByEndpoint = new Map(
  authorisationCases.map((testCase) => [testCase.endpoint, testCase]),
);

test.each([
  ['bookingId', createBookingEndpoint, cancelBookingEndpoint],
  ['commentId', createCommentEndpoint, removeCommentEndpoint],
  ['eventId', createEventEndpoint, cancelEventEndpoint],
  ['faultId', createFaultEndpoint, withdrawFaultEndpoint],
  ['inviteId', createHouseholdInviteEndpoint, revokeInviteEndpoint],
  ['listingId', createListingEndpoint, removeListingEndpoint],
  ['orderId', createGroceryOrderEndpoint, cancelGroceryOrderEndpoint],
  ['orderId', createServiceOrderEndpoint, cancelServiceOrderEndpoint],
  ['postId', createPostEndpoint, removePostEndpoint],
  ['requestId', createListingRequestEndpoint, withdrawListingRequestEndpoint],
  ['saleId', reserveListingEndpoint, cancelReservationEndpoint],
])('refuses a repeated %s whose record has ended', async (idName, createEndpoint, endEndpoint) => {
  const { caller, input, getResultCode } = await createFixture(casesByEndpoint.get(createEndpoint));
  await getResultCode();

  await caller.apiClient.callEndpoint(endEndpoint, { [idName]: input.id });

  expect(await getResultCode()).toBe('NO_LONGER_ACTIVE');
});
