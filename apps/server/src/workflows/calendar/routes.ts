import { getAgendaEndpoint } from '@brf/contract/workflows/calendar';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getAgenda } from './get-agenda.ts';

export function registerCalendarRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getAgendaEndpoint, ({ actor }) => getAgenda(dependencies, actor));
}
