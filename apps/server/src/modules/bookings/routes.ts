import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  finishBookingEndpoint,
  getBookingEndpoint,
  getBookingOverviewEndpoint,
  getResourceEndpoint,
  listRoomsEndpoint,
  listSlotsEndpoint,
  setWaitlistEntryEndpoint,
} from '@brf/contract/modules/bookings';
import {
  cancelBookingAsAdminEndpoint,
  createApartmentBookingEndpoint,
  createBlockEndpoint,
  createResourceEndpoint,
  deleteBlockEndpoint,
  downloadWeekSheetEndpoint,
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
} from './admin/admin-bookings.ts';
import { createBlock, deleteBlock, listBlocks, previewBlock } from './admin/blocks.ts';
import { renderWeekSheet } from './admin/week-sheet.ts';
import { getHouseholdBooking } from './bookings.ts';
import { cancelBooking, finishBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import {
  createResource,
  getResource,
  listResources,
  listRooms,
  updateResource,
} from './resources.ts';
import { getBookingOverview } from './slots/overview.ts';
import { listSlots } from './slots/slots.ts';
import { setWaitlistEntry } from './slots/waitlist.ts';
import { registerWallScreenRoutes } from './wall-screen/routes.ts';

export function registerBookingsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getBookingOverviewEndpoint, ({ actor }) =>
    getBookingOverview(dependencies, actor),
  );
  router.registerRoute(getResourceEndpoint, ({ actor, input }) =>
    getResource(dependencies.database, actor, input.resourceId),
  );
  router.registerRoute(listRoomsEndpoint, ({ actor, input }) =>
    listRooms(dependencies.database, actor, input.resourceId),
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
  router.registerRoute(finishBookingEndpoint, ({ actor, input }) =>
    finishBooking(dependencies, actor, input.bookingId),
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
    cancelBookingAsAdmin(dependencies, actor, input),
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
  router.registerDownloadRoute(downloadWeekSheetEndpoint, ({ actor, input }) =>
    renderWeekSheet(dependencies, actor, input),
  );

  registerWallScreenRoutes(router, dependencies);
}
