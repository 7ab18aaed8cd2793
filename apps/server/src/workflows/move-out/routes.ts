import {
  changeMoveOutDateEndpoint,
  getMoveOutEndpoint,
  listPayoutsEndpoint,
  previewMoveOutEndpoint,
  scheduleMoveOutEndpoint,
  undoMoveOutEndpoint,
} from '@brf/contract/workflows/move-out';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { changeMoveOutDate, undoMoveOut } from './change-move-out.ts';
import { listPayouts } from './payouts.ts';
import { getMoveOut, previewMoveOut, scheduleMoveOut } from './schedule-move-out.ts';

export function registerMoveOutRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getMoveOutEndpoint, ({ actor, input }) =>
    getMoveOut(dependencies, actor, input.apartmentId),
  );
  router.registerRoute(previewMoveOutEndpoint, ({ actor, input }) =>
    previewMoveOut(dependencies, actor, input),
  );
  router.registerRoute(scheduleMoveOutEndpoint, ({ actor, input }) =>
    scheduleMoveOut(dependencies, actor, input),
  );
  router.registerRoute(changeMoveOutDateEndpoint, ({ actor, input }) =>
    changeMoveOutDate(dependencies, actor, input),
  );
  router.registerRoute(undoMoveOutEndpoint, ({ actor, input }) =>
    undoMoveOut(dependencies, actor, input.apartmentId),
  );

  router.registerRoute(listPayoutsEndpoint, ({ actor, input }) =>
    listPayouts(dependencies, actor, input.cursor),
  );
}
