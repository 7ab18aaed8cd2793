import {
  completeDutyEndpoint,
  createDutyEndpoint,
  deleteDutyEndpoint,
  downloadDutyProtocolEndpoint,
  getDutyEndpoint,
  listDutiesEndpoint,
  listDutyCompletionsEndpoint,
  listDutyHandlersEndpoint,
  undoDutyCompletionEndpoint,
  updateDutyEndpoint,
} from '@brf/contract/modules/duties';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { completeDuty, listCompletions, openProtocol, undoCompletion } from './completions.ts';
import { createDuty, deleteDuty, updateDuty } from './edit-duties.ts';
import { getDuty, listDuties, listDutyHandlers } from './read-duties.ts';

export function registerDutiesRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listDutiesEndpoint, ({ actor, input }) =>
    listDuties(database, actor, input.cursor),
  );
  router.registerRoute(getDutyEndpoint, ({ actor, input }) =>
    getDuty(database, actor, input.dutyId),
  );
  router.registerRoute(listDutyHandlersEndpoint, ({ actor }) => listDutyHandlers(database, actor));
  router.registerRoute(createDutyEndpoint, ({ actor, input }) =>
    createDuty(dependencies, actor, input),
  );
  router.registerRoute(updateDutyEndpoint, ({ actor, input }) =>
    updateDuty(dependencies, actor, input),
  );
  router.registerRoute(deleteDutyEndpoint, ({ actor, input }) =>
    deleteDuty(dependencies, actor, input.dutyId),
  );
  router.registerRoute(listDutyCompletionsEndpoint, ({ actor, input }) =>
    listCompletions(database, actor, input),
  );
  router.registerRoute(completeDutyEndpoint, ({ actor, input }) =>
    completeDuty(dependencies, actor, input),
  );
  router.registerRoute(undoDutyCompletionEndpoint, ({ actor, input }) =>
    undoCompletion(dependencies, actor, input.completionId),
  );
  router.registerStoredFileRoute(downloadDutyProtocolEndpoint, ({ actor, input }) =>
    openProtocol(dependencies, actor, input.completionId),
  );
}
