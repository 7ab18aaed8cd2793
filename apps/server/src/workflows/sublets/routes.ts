import {
  createBoardSubletInviteEndpoint,
  createOwnSubletInviteEndpoint,
  createSubletEndpoint,
  listApartmentSubletsEndpoint,
  listOwnSubletsEndpoint,
  setSubletEndEndpoint,
} from '@brf/contract/workflows/sublets';
import { listApartmentSublets, listOwnSublets } from '../../core/households/sublets.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { createSublet, setSubletEnd } from './record-sublets.ts';
import { createBoardSubletInvite, createOwnSubletInvite } from './sublet-invites.ts';

export function registerSubletsRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listApartmentSubletsEndpoint, ({ actor, input }) =>
    listApartmentSublets(database, actor, input.apartmentId),
  );
  router.registerRoute(listOwnSubletsEndpoint, ({ actor }) => listOwnSublets(database, actor));
  router.registerRoute(createSubletEndpoint, ({ actor, input }) =>
    createSublet(dependencies, actor, input),
  );
  router.registerRoute(setSubletEndEndpoint, ({ actor, input }) =>
    setSubletEnd(dependencies, actor, input),
  );
  router.registerRoute(createBoardSubletInviteEndpoint, ({ actor, input }) =>
    createBoardSubletInvite(dependencies, actor, input),
  );
  router.registerRoute(createOwnSubletInviteEndpoint, ({ actor, input }) =>
    createOwnSubletInvite(dependencies, actor, input),
  );
}
