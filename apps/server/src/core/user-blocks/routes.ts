import {
  blockUserEndpoint,
  listUserBlocksEndpoint,
  unblockUserEndpoint,
} from '@brf/contract/core/user-blocks';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { blockUser, listUserBlocks, unblockUser } from './user-blocks.ts';

export function registerUserBlocksRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listUserBlocksEndpoint, ({ actor, input }) =>
    listUserBlocks(dependencies, actor, input.cursor),
  );
  router.registerRoute(blockUserEndpoint, ({ actor, input }) =>
    blockUser(dependencies, actor, input.membershipId),
  );
  router.registerRoute(unblockUserEndpoint, ({ actor, input }) =>
    unblockUser(dependencies, actor, input.blockId),
  );
}
