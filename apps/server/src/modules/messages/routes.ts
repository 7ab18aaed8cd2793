import {
  assignThreadEndpoint,
  createThreadEntryEndpoint,
  createThreadToBoardEndpoint,
  createThreadToHouseholdEndpoint,
  downloadThreadFileEndpoint,
  getMessageThreadEndpoint,
  listOwnThreadsEndpoint,
  listThreadAssigneesEndpoint,
  listThreadEntriesEndpoint,
  listThreadQueueEndpoint,
  removeThreadEntryEndpoint,
  setThreadStatusEndpoint,
} from '@brf/contract/modules/messages';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createMessageThread } from './create-thread.ts';
import { assignThread, listThreadAssignees, setThreadStatus } from './handle-threads.ts';
import { getMessageThread, listOwnThreads, listThreadQueue } from './read-threads.ts';
import {
  createThreadEntry,
  downloadThreadFile,
  listThreadEntries,
  removeThreadEntry,
} from './thread-entries.ts';

export function registerMessagesRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listOwnThreadsEndpoint, ({ actor, input }) =>
    listOwnThreads(dependencies, actor, input.cursor),
  );
  router.registerRoute(listThreadQueueEndpoint, ({ actor, input }) =>
    listThreadQueue(dependencies, actor, input),
  );
  router.registerRoute(getMessageThreadEndpoint, ({ actor, input }) =>
    getMessageThread(dependencies.database, actor, input.threadId),
  );
  router.registerRoute(createThreadToBoardEndpoint, ({ actor, input }) =>
    createMessageThread(dependencies, actor, 'household', {
      ...input,
      householdId: actor.householdId,
    }),
  );
  router.registerRoute(createThreadToHouseholdEndpoint, ({ actor, input }) =>
    createMessageThread(dependencies, actor, 'board', input),
  );
  router.registerRoute(listThreadEntriesEndpoint, ({ actor, input }) =>
    listThreadEntries(dependencies, actor, input),
  );
  router.registerRoute(createThreadEntryEndpoint, ({ actor, input }) =>
    createThreadEntry(dependencies, actor, input),
  );
  router.registerRoute(removeThreadEntryEndpoint, ({ actor, input }) =>
    removeThreadEntry(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadThreadFileEndpoint, ({ actor, input }) =>
    downloadThreadFile(dependencies, actor, input),
  );
  router.registerRoute(setThreadStatusEndpoint, ({ actor, input }) =>
    setThreadStatus(dependencies, actor, input),
  );
  router.registerRoute(listThreadAssigneesEndpoint, ({ actor, input }) =>
    listThreadAssignees(dependencies, actor, input.threadId),
  );
  router.registerRoute(assignThreadEndpoint, ({ actor, input }) =>
    assignThread(dependencies, actor, input),
  );
}
