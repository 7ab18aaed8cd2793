import {
  approvePayeeChangeEndpoint,
  cancelPayeeChangeEndpoint,
  listPayeeChangesEndpoint,
} from '@brf/contract/core/payee-changes';
import type { Dependencies } from '../../../dependencies.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { registerPayeeChangePage } from './cancel-page.ts';
import { approvePayeeChange, cancelPayeeChange } from './payee-changes.ts';
import { listPayeeChanges } from './read-payee-changes.ts';

export function registerPayeeChangesRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listPayeeChangesEndpoint, ({ actor }) =>
    listPayeeChanges(dependencies, actor),
  );
  router.registerRoute(approvePayeeChangeEndpoint, ({ actor, input }) =>
    approvePayeeChange(dependencies, actor, input.changeId),
  );
  router.registerRoute(cancelPayeeChangeEndpoint, ({ actor, input }) =>
    cancelPayeeChange(dependencies, actor, input.changeId),
  );
  registerPayeeChangePage(router.app, dependencies);
}
