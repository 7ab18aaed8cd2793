import {
  changeEmailEndpoint,
  deleteAccountEndpoint,
  exportPersonalDataEndpoint,
  listDeletionBlockersEndpoint,
  requestEmailChangeEndpoint,
} from '@brf/contract/workflows/personal-data';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { changeEmail, requestEmailChange } from './change-email.ts';
import { deleteAccount } from './delete-account.ts';
import { listDeletionBlockers } from './deletion-blockers.ts';
import { registerDeletionPage } from './deletion-page.ts';
import { exportPersonalData } from './export-personal-data.ts';

export function registerPersonalDataRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerDownloadRoute(exportPersonalDataEndpoint, ({ actor }) =>
    exportPersonalData(dependencies, actor),
  );
  router.registerRoute(listDeletionBlockersEndpoint, ({ actor }) =>
    listDeletionBlockers(database, dependencies.clock.now(), actor.userId),
  );
  router.registerRoute(deleteAccountEndpoint, ({ actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteAccount(transaction, dependencies, actor.userId)),
  );
  router.registerRoute(requestEmailChangeEndpoint, ({ actor, input, ipAddress }) =>
    requestEmailChange(dependencies, actor, input.email, ipAddress),
  );
  router.registerRoute(changeEmailEndpoint, ({ actor, input }) =>
    changeEmail(dependencies, actor, input),
  );
  registerDeletionPage(router.app, dependencies);
}
