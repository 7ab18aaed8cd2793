import { reportRemarkEndpoint } from '@brf/contract/workflows/inspection-faults';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { reportRemark } from './report-remark.ts';

export function registerInspectionFaultsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(reportRemarkEndpoint, ({ actor, input }) =>
    reportRemark(dependencies, actor, input),
  );
}
