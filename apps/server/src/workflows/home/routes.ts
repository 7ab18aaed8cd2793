import { getHomeEndpoint } from '@brf/contract/workflows/home';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getHome } from './get-home.ts';

export function registerHomeRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getHomeEndpoint, ({ actor }) => getHome(dependencies, actor));
}
