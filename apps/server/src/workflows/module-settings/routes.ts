import { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { listOpenRecordsEndpoint } from '@brf/contract/workflows/module-settings';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listOpenRecords } from './open-records.ts';
import { setModuleEnabled } from './set-module-enabled.ts';

export function registerModuleSettingsRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  router.registerRoute(listOpenRecordsEndpoint, ({ actor, input }) =>
    listOpenRecords(database, clock.now(), actor.associationId, input.module),
  );
  router.registerRoute(setModuleEnabledEndpoint, ({ actor, input }) =>
    setModuleEnabled(dependencies, actor, input),
  );
}
