import { buffer } from 'node:stream/consumers';
import {
  cancelGroceryOrderEndpoint,
  createGroceryOrderEndpoint,
  disputeGroceryOrderEndpoint,
  getGroceryOrderEndpoint,
  listGroceryOrdersEndpoint,
} from '@brf/contract/modules/groceries';
import {
  getStoreEndpoint,
  getStoreSupplierEndpoint,
  importCatalogueEndpoint,
  listCartProductsEndpoint,
  listGroceryWindowsEndpoint,
  listProductsEndpoint,
  updateStoreSettingsEndpoint,
} from '@brf/contract/modules/groceries/store';
import { refreshSupplierOnboarding } from '../../core/suppliers/onboarding.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { importCatalogue } from './catalogue/catalogue.ts';
import { listAvailableProducts, listProducts } from './catalogue/products.ts';
import { cancelGroceryOrder } from './orders/cancel-order.ts';
import { createGroceryOrder } from './orders/create-order.ts';
import { disputeGroceryOrder } from './orders/dispute-order.ts';
import { getGroceryOrder, listGroceryOrders } from './orders/orders.ts';
import { createOrderResult } from './orders/read-order.ts';
import { findStore, getAssociationStore, getStoreId, updateStoreSettings } from './store/store.ts';
import { listOpenWindows } from './store/windows.ts';

export function registerGroceriesRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  router.registerRoute(getStoreEndpoint, async ({ actor }) => ({
    store: await findStore(database, actor),
  }));
  router.registerRoute(getStoreSupplierEndpoint, async ({ actor }) => {
    const store = await getAssociationStore(database, actor, await getStoreId(database, actor));
    return refreshSupplierOnboarding(dependencies, store);
  });
  router.registerRoute(listProductsEndpoint, ({ actor, input }) =>
    listProducts(database, actor, input),
  );
  router.registerRoute(listCartProductsEndpoint, ({ actor, input }) =>
    listAvailableProducts(database, actor, input.supplierId, input.skus.split(',')),
  );
  router.registerRoute(listGroceryWindowsEndpoint, async ({ actor, input }) => {
    await getAssociationStore(database, actor, input.supplierId);
    return listOpenWindows(database, actor, input, clock.now());
  });
  router.registerRoute(updateStoreSettingsEndpoint, ({ actor, input }) =>
    updateStoreSettings(dependencies, actor, input),
  );
  router.registerUploadRoute(importCatalogueEndpoint, async ({ actor, input, upload }) => {
    const supplierId = await getStoreId(database, actor);
    return importCatalogue(dependencies, actor, supplierId, {
      ...input,
      content: await buffer(upload),
    });
  });

  router.registerRoute(createGroceryOrderEndpoint, async ({ actor, input }) =>
    createOrderResult(dependencies, await createGroceryOrder(dependencies, actor, input)),
  );
  router.registerRoute(listGroceryOrdersEndpoint, ({ actor, input }) =>
    listGroceryOrders(database, actor, input.cursor),
  );
  router.registerRoute(getGroceryOrderEndpoint, async ({ actor, input }) =>
    createOrderResult(dependencies, await getGroceryOrder(database, actor, input.orderId)),
  );
  router.registerRoute(disputeGroceryOrderEndpoint, ({ actor, input }) =>
    disputeGroceryOrder(dependencies, actor, input),
  );
  router.registerRoute(cancelGroceryOrderEndpoint, ({ actor, input }) =>
    cancelGroceryOrder(dependencies, actor, input.orderId),
  );
}
