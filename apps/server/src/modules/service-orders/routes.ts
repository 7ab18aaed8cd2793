import {
  acceptQuoteEndpoint,
  cancelServiceOrderEndpoint,
  createServiceOrderEndpoint,
  disputeServiceOrderEndpoint,
  endServiceSeriesEndpoint,
  getServiceOfferEndpoint,
  getServiceOrderEndpoint,
  listServiceOrdersEndpoint,
  listServiceSuppliersEndpoint,
} from '@brf/contract/modules/service-orders';
import { listServiceSuppliers } from '../../core/suppliers/read-suppliers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createServiceOrder } from './create-order.ts';
import { getOfferedService, getServiceOrder, listServiceOrders } from './read-orders.ts';
import {
  acceptQuote,
  cancelServiceOrder,
  disputeServiceOrder,
  endServiceSeries,
} from './resident-actions.ts';

export function registerServiceOrdersRoutes(router: Router, dependencies: Dependencies): void {
  const { database, taxDeductionPeriods } = dependencies;
  router.registerRoute(listServiceSuppliersEndpoint, ({ actor, input }) =>
    listServiceSuppliers(database, actor.associationId, { ...input, isOnboarded: true }),
  );
  router.registerRoute(getServiceOfferEndpoint, async ({ actor, input }) => ({
    ...(await getOfferedService(database, actor, input)),
    taxDeductionPeriods,
  }));

  router.registerRoute(createServiceOrderEndpoint, ({ actor, input }) =>
    createServiceOrder(dependencies, actor, input),
  );
  router.registerRoute(listServiceOrdersEndpoint, ({ actor, input }) =>
    listServiceOrders(database, actor, input.cursor),
  );
  router.registerRoute(getServiceOrderEndpoint, ({ actor, input }) =>
    getServiceOrder(dependencies, actor, input.orderId),
  );
  router.registerRoute(acceptQuoteEndpoint, ({ actor, input }) =>
    acceptQuote(dependencies, actor, input),
  );
  router.registerRoute(cancelServiceOrderEndpoint, ({ actor, input }) =>
    cancelServiceOrder(dependencies, actor, input.orderId),
  );
  router.registerRoute(disputeServiceOrderEndpoint, ({ actor, input }) =>
    disputeServiceOrder(dependencies, actor, input),
  );
  router.registerRoute(endServiceSeriesEndpoint, ({ actor, input }) =>
    endServiceSeries(dependencies, actor, input.orderId),
  );
}
