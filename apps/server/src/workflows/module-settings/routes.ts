import { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { setModuleEnabled } from './set-module-enabled.ts';

export function registerModuleSettingsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(setModuleEnabledEndpoint, ({ actor, input }) =>
    setModuleEnabled(dependencies, actor, input),
  );
}
