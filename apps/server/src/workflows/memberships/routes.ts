import { appointOfficerEndpoint, changeRoleEndpoint } from '@brf/contract/core/associations';
import { removeCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
import { leaveHouseholdEndpoint, removeMemberEndpoint } from '@brf/contract/workflows/move-out';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { appointOfficer, changeRole } from './offices.ts';
import { removeCaretaker } from './remove-caretaker.ts';
import { leaveHousehold, removeMember } from './remove-member.ts';

export function registerMembershipsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(changeRoleEndpoint, ({ actor, input }) =>
    changeRole(dependencies, actor, input),
  );
  router.registerRoute(appointOfficerEndpoint, ({ actor, input }) =>
    appointOfficer(dependencies, actor, input),
  );
  router.registerRoute(leaveHouseholdEndpoint, ({ actor }) => leaveHousehold(dependencies, actor));
  router.registerRoute(removeMemberEndpoint, ({ actor, input }) =>
    removeMember(dependencies, actor, input.membershipId),
  );
  router.registerRoute(removeCaretakerEndpoint, ({ actor, input }) =>
    removeCaretaker(dependencies, actor, input.membershipId),
  );
}
