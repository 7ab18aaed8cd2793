import { createHouseholdInviteEndpoint, revokeInviteEndpoint } from '@brf/contract/core/households';
import { cancelBookingEndpoint, createBookingEndpoint } from '@brf/contract/modules/bookings';
import { cancelEventEndpoint, createEventEndpoint } from '@brf/contract/modules/events';
import { createFaultEndpoint, withdrawFaultEndpoint } from '@brf/contract/modules/faults';
import * as forum from '@brf/contract/modules/forum';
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
import type { AuthorisationCase } from '../authorisation/authorisation-case.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import { createFixture } from './changed-values.ts';

await setUpTestServer();

// The authorisation test fails if an endpoint has no case.
const cases = Object.values<AuthorisationCase[]>(
  import.meta.glob('../authorisation/cases/*.ts', { eager: true, import: 'cases' }),
).flat();
const casesByEndpoint = new Map(cases.map((testCase) => [testCase.endpoint, testCase]));

test.each([
  ['bookingId', createBookingEndpoint, cancelBookingEndpoint],
  ['commentId', forum.createCommentEndpoint, forum.removeCommentEndpoint],
  ['eventId', createEventEndpoint, cancelEventEndpoint],
  ['faultId', createFaultEndpoint, withdrawFaultEndpoint],
  ['inviteId', createHouseholdInviteEndpoint, revokeInviteEndpoint],
  ['listingId', createListingEndpoint, removeListingEndpoint],
  ['orderId', createGroceryOrderEndpoint, cancelGroceryOrderEndpoint],
  ['orderId', createServiceOrderEndpoint, cancelServiceOrderEndpoint],
  ['postId', forum.createPostEndpoint, forum.removePostEndpoint],
  ['requestId', createListingRequestEndpoint, withdrawListingRequestEndpoint],
  ['saleId', reserveListingEndpoint, cancelReservationEndpoint],
])('refuses a repeated %s whose record has ended', async (idName, createEndpoint, endEndpoint) => {
  const { caller, input, getResultCode } = await createFixture(casesByEndpoint.get(createEndpoint));
  await getResultCode();

  await caller.apiClient.callEndpoint(endEndpoint, { [idName]: input.id });

  expect(await getResultCode()).toBe('NO_LONGER_ACTIVE');
});
