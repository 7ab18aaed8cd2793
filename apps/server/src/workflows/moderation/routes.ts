import {
  listContentReportsEndpoint,
  listPostingStatusesEndpoint,
  reportContentEndpoint,
  resolveContentReportEndpoint,
  setPostingSuspendedEndpoint,
} from '@brf/contract/workflows/moderation';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { reportContent } from './report-content.ts';
import { listContentReports, resolveContentReport } from './report-queue.ts';
import { listPostingStatuses, setPostingSuspended } from './suspensions.ts';

export function registerModerationRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(reportContentEndpoint, ({ actor, input }) =>
    reportContent(dependencies, actor, input),
  );
  router.registerRoute(listContentReportsEndpoint, ({ actor, input }) =>
    listContentReports(dependencies, actor, input.cursor),
  );
  router.registerRoute(resolveContentReportEndpoint, ({ actor, input }) =>
    resolveContentReport(dependencies, actor, input),
  );
  router.registerRoute(listPostingStatusesEndpoint, ({ actor, input }) =>
    listPostingStatuses(dependencies, actor, input),
  );
  router.registerRoute(setPostingSuspendedEndpoint, ({ actor, input }) =>
    setPostingSuspended(dependencies, actor, input),
  );
}
