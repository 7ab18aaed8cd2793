import {
  decideApplicationEndpoint,
  reopenApplicationEndpoint,
  shortenSubletEndpoint,
} from '@brf/contract/modules/applications';
import {
  cancelApartmentTransferEndpoint,
  decideApartmentTransferEndpoint,
} from '@brf/contract/modules/applications/apartment-transfers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { cancelApartmentTransfer, decideApartmentTransfer } from './decide-apartment-transfer.ts';
import { decideApplication } from './decide-application.ts';
import { reopenApplication } from './reopen-application.ts';
import { shortenSublet } from './shorten-sublet.ts';

export function registerApplicationWorkflowRoutes(
  router: Router,
  dependencies: Dependencies,
): void {
  router.registerRoute(decideApplicationEndpoint, ({ actor, input }) =>
    decideApplication(dependencies, actor, input),
  );
  router.registerRoute(reopenApplicationEndpoint, ({ actor, input }) =>
    reopenApplication(dependencies, actor, input.applicationId),
  );
  router.registerRoute(shortenSubletEndpoint, ({ actor, input }) =>
    shortenSublet(dependencies, actor, input),
  );
  router.registerRoute(decideApartmentTransferEndpoint, ({ actor, input }) =>
    decideApartmentTransfer(dependencies, actor, input),
  );
  router.registerRoute(cancelApartmentTransferEndpoint, ({ actor, input }) =>
    cancelApartmentTransfer(dependencies, actor, input.transferId),
  );
}
