import {
  assignFaultEndpoint,
  createFaultEndpoint,
  createFaultMessageEndpoint,
  downloadFaultPhotoEndpoint,
  getFaultEndpoint,
  listApartmentFaultsEndpoint,
  listCommonFaultsEndpoint,
  listFaultAssigneesEndpoint,
  listFaultEventsEndpoint,
  listFaultQueueEndpoint,
  listOwnFaultsEndpoint,
  setFaultFollowedEndpoint,
  setFaultStatusEndpoint,
  setServiceKeyPermissionEndpoint,
  withdrawFaultEndpoint,
} from '@brf/contract/modules/faults';
import {
  inviteCaretakerEndpoint,
  listCaretakersEndpoint,
} from '@brf/contract/modules/faults/caretakers';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listAssignees } from './assignees.ts';
import { inviteCaretaker, listCaretakers } from './caretakers.ts';
import { listCommonFaults, setFaultFollowed } from './common-faults.ts';
import { createFaultMessage, listFaultEvents } from './fault-events.ts';
import { assignFault, setFaultStatus } from './handle-faults.ts';
import {
  downloadFaultPhoto,
  getFault,
  listApartmentFaults,
  listFaultQueue,
  listOwnFaults,
} from './read-faults.ts';
import { createFault, setServiceKeyPermission, withdrawFault } from './report-faults.ts';

export function registerFaultsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listOwnFaultsEndpoint, ({ actor, input }) =>
    listOwnFaults(dependencies, actor, input.cursor),
  );
  router.registerRoute(getFaultEndpoint, ({ actor, input }) =>
    getFault(dependencies.database, actor, input.faultId),
  );
  router.registerRoute(listApartmentFaultsEndpoint, ({ actor, input }) =>
    listApartmentFaults(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadFaultPhotoEndpoint, ({ actor, input }) =>
    downloadFaultPhoto(dependencies, actor, input),
  );
  router.registerRoute(createFaultEndpoint, ({ actor, input }) =>
    createFault(dependencies, actor, input),
  );
  router.registerRoute(setServiceKeyPermissionEndpoint, ({ actor, input }) =>
    setServiceKeyPermission(dependencies, actor, input),
  );
  router.registerRoute(withdrawFaultEndpoint, ({ actor, input }) =>
    withdrawFault(dependencies, actor, input.faultId),
  );
  router.registerRoute(listFaultEventsEndpoint, ({ actor, input }) =>
    listFaultEvents(dependencies, actor, input),
  );
  router.registerRoute(createFaultMessageEndpoint, ({ actor, input }) =>
    createFaultMessage(dependencies, actor, input),
  );
  router.registerRoute(listCommonFaultsEndpoint, ({ actor, input }) =>
    listCommonFaults(dependencies, actor, input),
  );
  router.registerRoute(setFaultFollowedEndpoint, ({ actor, input }) =>
    setFaultFollowed(dependencies, actor, input),
  );

  router.registerRoute(listFaultQueueEndpoint, ({ actor, input }) =>
    listFaultQueue(dependencies, actor, input),
  );
  router.registerRoute(setFaultStatusEndpoint, ({ actor, input }) =>
    setFaultStatus(dependencies, actor, input),
  );
  router.registerRoute(listFaultAssigneesEndpoint, ({ actor }) =>
    listAssignees(dependencies.database, actor),
  );
  router.registerRoute(assignFaultEndpoint, ({ actor, input }) =>
    assignFault(dependencies, actor, input),
  );

  router.registerRoute(listCaretakersEndpoint, ({ actor, input }) =>
    listCaretakers(dependencies, actor, input.cursor),
  );
  router.registerRoute(inviteCaretakerEndpoint, ({ actor, input }) =>
    inviteCaretaker(dependencies, actor, input),
  );
}
