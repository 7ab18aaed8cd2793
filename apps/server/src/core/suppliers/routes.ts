import {
  createSupplierEndpoint,
  deleteServiceEndpoint,
  getSupplierEndpoint,
  listSuppliersEndpoint,
  removeSupplierEndpoint,
  saveServiceEndpoint,
  sendSupplierOnboardingEndpoint,
  updateSupplierEndpoint,
} from '@brf/contract/core/suppliers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  refreshSupplierOnboarding,
  registerOnboardingPage,
  requestOnboardingMail,
} from './onboarding.ts';
import { deleteService, saveService } from './price-list.ts';
import { getAssociationSupplier, listServiceSuppliers } from './read-suppliers.ts';
import { createSupplier, removeSupplier, updateSupplier } from './suppliers.ts';

export function registerSuppliersRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listSuppliersEndpoint, ({ actor, input }) =>
    listServiceSuppliers(database, actor.associationId, input),
  );
  router.registerRoute(getSupplierEndpoint, async ({ actor, input }) =>
    refreshSupplierOnboarding(
      dependencies,
      await getAssociationSupplier(database, actor, input.supplierId),
    ),
  );
  router.registerRoute(createSupplierEndpoint, ({ actor, input }) =>
    createSupplier(dependencies, actor, input),
  );
  router.registerRoute(updateSupplierEndpoint, ({ actor, input }) =>
    updateSupplier(dependencies, actor, input),
  );
  router.registerRoute(removeSupplierEndpoint, ({ actor, input }) =>
    removeSupplier(dependencies, actor, input.supplierId),
  );
  router.registerRoute(sendSupplierOnboardingEndpoint, ({ actor, input }) =>
    requestOnboardingMail(dependencies, actor, input.supplierId),
  );
  router.registerRoute(saveServiceEndpoint, ({ actor, input }) =>
    saveService(dependencies, actor, input),
  );
  router.registerRoute(deleteServiceEndpoint, ({ actor, input }) =>
    deleteService(dependencies, actor, input),
  );
  registerOnboardingPage(router.app, dependencies);
}
