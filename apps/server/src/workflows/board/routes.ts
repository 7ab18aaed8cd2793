import { listBoardTasksEndpoint, searchBoardEndpoint } from '@brf/contract/workflows/board';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listBoardTasks } from './list-board-tasks.ts';
import { searchBoard } from './search-board.ts';

export function registerBoardRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  router.registerRoute(listBoardTasksEndpoint, ({ actor }) =>
    listBoardTasks(database, { ...actor, now: clock.now() }, actor.language),
  );
  router.registerRoute(searchBoardEndpoint, ({ actor, input }) =>
    searchBoard(dependencies, actor, input),
  );
}
