import * as bookings from '@brf/contract/modules/bookings';
import * as bookingsAdmin from '@brf/contract/modules/bookings/admin';
import * as wallScreens from '@brf/contract/modules/bookings/wall-screens';
import {
  ALL_DAY_SCHEDULE,
  createBlockInput,
  createSlotInput,
  createTestBlock,
  createTestBooking,
  createTestResource,
} from '../../factories/bookings.ts';
import type { TestResident } from '../../factories/members.ts';
import { createTestWallScreen } from '../../factories/wall-screens.ts';
import { defineCase } from '../authorisation-case.ts';

async function createResourceInput({ association, apartment }: TestResident) {
  const resource = await createTestResource(association);
  return {
    ...createBlockInput(resource),
    ...createSlotInput(resource),
    ...resource,
    date: '2027-02-01',
    apartmentId: apartment.id,
    isWaitlisted: true,
    resourceIds: [resource.id],
  };
}

async function createBookingInput(owner: TestResident) {
  const booking = await createTestBooking(owner, await createTestResource(owner.association));
  return { ...booking, bookingId: booking.id };
}

async function createStartedBookingInput(owner: TestResident) {
  const resource = await createTestResource(owner.association, { schedule: ALL_DAY_SCHEDULE });
  const booking = await owner.apiClient.callEndpoint(bookings.createBookingEndpoint, {
    ...createSlotInput(resource, '2027-01-31T23:00:00Z'),
    endsAt: '2027-02-01T23:00:00Z',
  });
  return { bookingId: booking.id };
}

const resident = { access: 'resident', module: 'bookings' } as const;
const household = { access: 'household', module: 'bookings' } as const;
const board = { access: 'manage_facilities', module: 'bookings' } as const;
const ownBooking = { ...household, isPrivate: true, createInput: createBookingInput };
const boardResource = { ...board, createInput: createResourceInput };

export const cases = [
  defineCase(bookings.getBookingOverviewEndpoint, resident),
  defineCase(bookings.getResourceEndpoint, { ...resident, createInput: createResourceInput }),
  defineCase(bookings.listRoomsEndpoint, { ...resident, createInput: createResourceInput }),
  defineCase(bookings.listSlotsEndpoint, { ...resident, createInput: createResourceInput }),
  defineCase(bookings.setWaitlistEntryEndpoint, { ...household, createInput: createResourceInput }),
  defineCase(bookings.createBookingEndpoint, ownBooking),
  defineCase(bookings.getBookingEndpoint, ownBooking),
  defineCase(bookings.cancelBookingEndpoint, ownBooking),
  defineCase(bookings.finishBookingEndpoint, {
    ...ownBooking,
    createInput: createStartedBookingInput,
  }),

  defineCase(bookingsAdmin.listResourcesEndpoint, board),
  defineCase(bookingsAdmin.createResourceEndpoint, boardResource),
  defineCase(bookingsAdmin.updateResourceEndpoint, boardResource),
  defineCase(bookingsAdmin.listResourceBookingsEndpoint, boardResource),
  defineCase(bookingsAdmin.createApartmentBookingEndpoint, boardResource),
  defineCase(bookingsAdmin.previewBlockEndpoint, boardResource),
  defineCase(bookingsAdmin.createBlockEndpoint, boardResource),
  defineCase(bookingsAdmin.listBlocksEndpoint, boardResource),
  defineCase(bookingsAdmin.cancelBookingAsAdminEndpoint, {
    ...board,
    createInput: createBookingInput,
  }),
  defineCase(bookingsAdmin.deleteBlockEndpoint, {
    ...board,
    createInput: async ({ association }) => ({
      blockId: (await createTestBlock(association, await createTestResource(association))).id,
    }),
  }),
  defineCase(bookingsAdmin.downloadWeekSheetEndpoint, boardResource),

  defineCase(wallScreens.createBookingPinEndpoint, household),
  defineCase(wallScreens.listWallScreensEndpoint, board),
  defineCase(wallScreens.createWallScreenEndpoint, boardResource),
  defineCase(wallScreens.sendStartCodesEndpoint, boardResource),
  defineCase(wallScreens.deleteWallScreenEndpoint, {
    ...board,
    createInput: async ({ association }) =>
      createTestWallScreen(association, [await createTestResource(association)]),
  }),
];
