import {
  deleteNoiseNoticeEndpoint,
  getApplicationSettingsEndpoint,
  getSubletFeeEndpoint,
  listNoiseNoticesEndpoint,
  setNoiseNoticeEndpoint,
  updateApplicationSettingsEndpoint,
} from '@brf/contract/modules/applications';
import { downloadBrokerStatementEndpoint } from '@brf/contract/modules/applications/apartment-transfers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { registerApartmentTransferRoutes } from './apartment-transfers/routes.ts';
import { downloadBrokerStatement } from './broker-statement.ts';
import { deleteHouseholdNoiseNotice, listNoiseNotices, setNoiseNotice } from './noise-notices.ts';
import { registerRequestRoutes } from './requests/routes.ts';
import { getApplicationSettings, getSubletFee, updateApplicationSettings } from './settings.ts';

/** `workflows/applications` has the decisions, which also change households. */
export function registerApplicationsRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  registerRequestRoutes(router, dependencies);
  registerApartmentTransferRoutes(router, dependencies);
  router.registerRoute(getSubletFeeEndpoint, ({ actor }) => getSubletFee(database, actor));
  router.registerRoute(getApplicationSettingsEndpoint, ({ actor }) =>
    getApplicationSettings(database, actor),
  );
  router.registerRoute(updateApplicationSettingsEndpoint, ({ actor, input }) =>
    updateApplicationSettings(dependencies, actor, input),
  );
  router.registerRoute(listNoiseNoticesEndpoint, ({ actor }) => listNoiseNotices(database, actor));
  router.registerRoute(setNoiseNoticeEndpoint, ({ actor, input }) =>
    setNoiseNotice(dependencies, actor, input),
  );
  router.registerRoute(deleteNoiseNoticeEndpoint, ({ actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteHouseholdNoiseNotice(transaction, actor.householdId)),
  );
  router.registerDownloadRoute(downloadBrokerStatementEndpoint, ({ actor, input }) =>
    downloadBrokerStatement(database, actor, input.apartmentId),
  );
}
