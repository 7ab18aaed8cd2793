import { listMembersEndpoint, updateAssociationEndpoint } from '@brf/contract/core/associations';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listMembers } from './members.ts';
import { updateAssociation } from './settings.ts';

export function registerAssociationsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(updateAssociationEndpoint, ({ actor, input }) =>
    updateAssociation(dependencies, actor, input),
  );
  router.registerRoute(listMembersEndpoint, ({ actor, input }) =>
    listMembers(dependencies, actor, input),
  );
}
