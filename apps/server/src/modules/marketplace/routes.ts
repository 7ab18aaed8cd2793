import {
  createListingEndpoint,
  downloadListingPhotoEndpoint,
  getListingEndpoint,
  listListingsEndpoint,
  listOwnListingsEndpoint,
  removeListingEndpoint,
  setListingClosedEndpoint,
  updateListingEndpoint,
} from '@brf/contract/modules/marketplace';
import {
  approveListingRequestEndpoint,
  cancelLoanEndpoint,
  createListingRequestEndpoint,
  declineListingRequestEndpoint,
  listListingRequestsEndpoint,
  markLoanReturnedEndpoint,
  withdrawListingRequestEndpoint,
} from '@brf/contract/modules/marketplace/requests';
import {
  cancelReservationEndpoint,
  confirmSaleDeliveryEndpoint,
  decideSaleDisputeEndpoint,
  getSaleDisputeEndpoint,
  getSaleEndpoint,
  getSellerOnboardingEndpoint,
  listSaleDisputesEndpoint,
  listSalesEndpoint,
  refundSaleEndpoint,
  reportSaleProblemEndpoint,
  reserveListingEndpoint,
  startSellerOnboardingEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import {
  createListingMessageEndpoint,
  getListingThreadEndpoint,
  listListingMessagesEndpoint,
  listListingThreadsEndpoint,
  openListingThreadEndpoint,
} from '@brf/contract/modules/marketplace/threads';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  createListing,
  removeListing,
  setListingClosed,
  updateListing,
} from './listings/listings.ts';
import {
  downloadListingPhoto,
  getListing,
  listListings,
  listOwnListings,
} from './listings/read-listings.ts';
import { createListingRequest } from './requests/create-request.ts';
import {
  approveListingRequest,
  cancelLoan,
  declineListingRequest,
  markLoanReturned,
  withdrawListingRequest,
} from './requests/handle-requests.ts';
import { listListingRequests } from './requests/read-requests.ts';
import {
  decideSaleDispute,
  getSaleDispute,
  listSaleDisputes,
  reportSaleProblem,
} from './sales/disputes.ts';
import { confirmSaleDelivery, refundSale } from './sales/paid-sales.ts';
import { getSale, listSales } from './sales/read-sales.ts';
import { cancelReservation } from './sales/reservations.ts';
import { reserveListing } from './sales/reserve-listing.ts';
import { getSellerOnboarding, startSellerOnboarding } from './sales/sellers.ts';
import { createListingMessage, listListingMessages } from './threads/messages.ts';
import { getListingThread, listListingThreads, openListingThread } from './threads/threads.ts';

function registerListingRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listListingsEndpoint, ({ actor, input }) =>
    listListings(dependencies, actor, input),
  );
  router.registerRoute(listOwnListingsEndpoint, ({ actor, input }) =>
    listOwnListings(dependencies, actor, input.cursor),
  );
  router.registerRoute(getListingEndpoint, ({ actor, input }) =>
    getListing(dependencies.database, actor, input.listingId),
  );
  router.registerStoredFileRoute(downloadListingPhotoEndpoint, ({ actor, input }) =>
    downloadListingPhoto(dependencies, actor, input),
  );
  router.registerRoute(createListingEndpoint, ({ actor, input }) =>
    createListing(dependencies, actor, input),
  );
  router.registerRoute(updateListingEndpoint, ({ actor, input }) =>
    updateListing(dependencies, actor, input),
  );
  router.registerRoute(setListingClosedEndpoint, ({ actor, input }) =>
    setListingClosed(dependencies, actor, input),
  );
  router.registerRoute(removeListingEndpoint, ({ actor, input }) =>
    removeListing(dependencies, actor, input.listingId),
  );
}

function registerRequestRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listListingRequestsEndpoint, ({ actor, input }) =>
    listListingRequests(dependencies, actor, input.cursor),
  );
  router.registerRoute(createListingRequestEndpoint, ({ actor, input }) =>
    createListingRequest(dependencies, actor, input),
  );
  router.registerRoute(approveListingRequestEndpoint, ({ actor, input }) =>
    approveListingRequest(dependencies, actor, input.requestId),
  );
  router.registerRoute(declineListingRequestEndpoint, ({ actor, input }) =>
    declineListingRequest(dependencies, actor, input.requestId),
  );
  router.registerRoute(withdrawListingRequestEndpoint, ({ actor, input }) =>
    withdrawListingRequest(dependencies, actor, input.requestId),
  );
  router.registerRoute(cancelLoanEndpoint, ({ actor, input }) =>
    cancelLoan(dependencies, actor, input.requestId),
  );
  router.registerRoute(markLoanReturnedEndpoint, ({ actor, input }) =>
    markLoanReturned(dependencies, actor, input.requestId),
  );
}

function registerSaleRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getSellerOnboardingEndpoint, ({ actor }) =>
    getSellerOnboarding(dependencies, actor),
  );
  router.registerRoute(startSellerOnboardingEndpoint, ({ actor }) =>
    startSellerOnboarding(dependencies, actor),
  );
  router.registerRoute(reserveListingEndpoint, ({ actor, input }) =>
    reserveListing(dependencies, actor, input),
  );
  router.registerRoute(listSalesEndpoint, ({ actor, input }) =>
    listSales(dependencies, actor, input),
  );
  router.registerRoute(getSaleEndpoint, ({ actor, input }) =>
    getSale(dependencies.database, actor, input.saleId),
  );
  router.registerRoute(cancelReservationEndpoint, ({ actor, input }) =>
    cancelReservation(dependencies, actor, input.saleId),
  );
  router.registerRoute(refundSaleEndpoint, ({ actor, input }) =>
    refundSale(dependencies, actor, input.saleId),
  );
  router.registerRoute(confirmSaleDeliveryEndpoint, ({ actor, input }) =>
    confirmSaleDelivery(dependencies, actor, input.saleId),
  );
  router.registerRoute(reportSaleProblemEndpoint, ({ actor, input }) =>
    reportSaleProblem(dependencies, actor, input),
  );
  router.registerRoute(listSaleDisputesEndpoint, ({ actor, input }) =>
    listSaleDisputes(dependencies, actor, input.cursor),
  );
  router.registerRoute(getSaleDisputeEndpoint, ({ actor, input }) =>
    getSaleDispute(dependencies, actor, input.saleId),
  );
  router.registerRoute(decideSaleDisputeEndpoint, ({ actor, input }) =>
    decideSaleDispute(dependencies, actor, input),
  );
}

function registerThreadRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(openListingThreadEndpoint, ({ actor, input }) =>
    openListingThread(dependencies, actor, input),
  );
  router.registerRoute(listListingThreadsEndpoint, ({ actor, input }) =>
    listListingThreads(dependencies, actor, input.cursor),
  );
  router.registerRoute(getListingThreadEndpoint, ({ actor, input }) =>
    getListingThread(dependencies.database, actor, input.threadId),
  );
  router.registerRoute(listListingMessagesEndpoint, ({ actor, input }) =>
    listListingMessages(dependencies, actor, input),
  );
  router.registerRoute(createListingMessageEndpoint, ({ actor, input }) =>
    createListingMessage(dependencies, actor, input),
  );
}

export function registerMarketplaceRoutes(router: Router, dependencies: Dependencies): void {
  registerListingRoutes(router, dependencies);
  registerRequestRoutes(router, dependencies);
  registerSaleRoutes(router, dependencies);
  registerThreadRoutes(router, dependencies);
}
