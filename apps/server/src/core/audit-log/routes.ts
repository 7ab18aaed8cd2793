import { listAuditEventsEndpoint } from '@brf/contract/audit-log';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listAuditEvents } from './list-audit-events.ts';

export function registerAuditLogRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listAuditEventsEndpoint, ({ actor, input }) =>
    listAuditEvents(dependencies, actor, input.cursor),
  );
}
