import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  getBookingEndpoint,
  getBookingOverviewEndpoint,
  getResourceEndpoint,
  listSlotsEndpoint,
  setWaitlistEntryEndpoint,
} from '@brf/contract/modules/bookings';
import {
  cancelBookingAsAdminEndpoint,
  createApartmentBookingEndpoint,
  createBlockEndpoint,
  createResourceEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  listResourceBookingsEndpoint,
  listResourcesEndpoint,
  previewBlockEndpoint,
  updateResourceEndpoint,
} from '@brf/contract/modules/bookings/admin';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  cancelBookingAsAdmin,
  createApartmentBooking,
  listResourceBookings,
} from './admin-bookings.ts';
import { createBlock, deleteBlock, listBlocks, previewBlock } from './blocks.ts';
import { getHouseholdBooking } from './bookings.ts';
import { cancelBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import { createResource, getResource, listResources, updateResource } from './resources.ts';
import { getBookingOverview, listSlots } from './slots.ts';
import { setWaitlistEntry } from './waitlist.ts';

export function registerBookingsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getBookingOverviewEndpoint, ({ actor }) =>
    getBookingOverview(dependencies, actor),
  );
  router.registerRoute(getResourceEndpoint, ({ actor, input }) =>
    getResource(dependencies.database, actor, input.resourceId),
  );
  router.registerRoute(listSlotsEndpoint, ({ actor, input }) =>
    listSlots(dependencies, actor, input),
  );
  router.registerRoute(createBookingEndpoint, ({ actor, input }) =>
    createBooking(dependencies, actor, input),
  );
  router.registerRoute(getBookingEndpoint, ({ actor, input }) =>
    getHouseholdBooking(dependencies.database, actor, input.bookingId),
  );
  router.registerRoute(cancelBookingEndpoint, ({ actor, input }) =>
    cancelBooking(dependencies, actor, input.bookingId),
  );

  router.registerRoute(setWaitlistEntryEndpoint, ({ actor, input }) =>
    setWaitlistEntry(dependencies, actor, input),
  );

  router.registerRoute(listResourcesEndpoint, ({ actor, input }) =>
    listResources(dependencies, actor, input.cursor),
  );
  router.registerRoute(createResourceEndpoint, ({ actor, input }) =>
    createResource(dependencies, actor, input),
  );
  router.registerRoute(updateResourceEndpoint, ({ actor, input }) =>
    updateResource(dependencies, actor, input),
  );
  router.registerRoute(listResourceBookingsEndpoint, ({ actor, input }) =>
    listResourceBookings(dependencies, actor, input),
  );
  router.registerRoute(createApartmentBookingEndpoint, ({ actor, input }) =>
    createApartmentBooking(dependencies, actor, input),
  );
  router.registerRoute(cancelBookingAsAdminEndpoint, ({ actor, input }) =>
    cancelBookingAsAdmin(dependencies, actor, input.bookingId),
  );
  router.registerRoute(previewBlockEndpoint, ({ actor, input }) =>
    previewBlock(dependencies, actor, input),
  );
  router.registerRoute(createBlockEndpoint, ({ actor, input }) =>
    createBlock(dependencies, actor, input),
  );
  router.registerRoute(listBlocksEndpoint, ({ actor, input }) =>
    listBlocks(dependencies, actor, input),
  );
  router.registerRoute(deleteBlockEndpoint, ({ actor, input }) =>
    deleteBlock(dependencies, actor, input.blockId),
  );
}
