import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { registerOrderPages } from './order-pages.ts';
import { registerSupplierWebhook } from './supplier-webhook.ts';

/** Neither route checks the module, so an invoice can be credited after it is disabled. */
export function registerSupplierUpdatesRoutes(router: Router, dependencies: Dependencies): void {
  registerSupplierWebhook(router, dependencies);
  registerOrderPages(router.app, dependencies);
}
