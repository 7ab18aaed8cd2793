import { exportAssociationEndpoint } from '@brf/contract/workflows/association-data';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { exportAssociation } from './export-association.ts';

const EXPORTS_PER_ASSOCIATION = { name: 'association-exports', maxCountPerHour: 5 };

export function registerAssociationDataRoutes(router: Router, dependencies: Dependencies): void {
  router.registerDownloadRoute(exportAssociationEndpoint, async ({ actor }) => {
    await recordAttempt(dependencies, EXPORTS_PER_ASSOCIATION, actor.associationId);
    return exportAssociation(dependencies, actor);
  });
}
