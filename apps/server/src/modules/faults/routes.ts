import {
  assignFaultEndpoint,
  createFaultEndpoint,
  createStaffFaultEndpoint,
  downloadFaultPhotoEndpoint,
  getCommonFaultEndpoint,
  getFaultEndpoint,
  listApartmentFaultsEndpoint,
  listCommonFaultsEndpoint,
  listFaultAssigneesEndpoint,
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
import {
  endFaultForwardingEndpoint,
  forwardFaultEndpoint,
  mergeFaultEndpoint,
  undoFaultMergeEndpoint,
} from '@brf/contract/modules/faults/handling';
import {
  createFaultEntryEndpoint,
  downloadFaultEntryFileEndpoint,
  listFaultEntriesEndpoint,
  removeFaultEntryEndpoint,
} from '@brf/contract/modules/faults/timeline';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { inviteCaretaker, listCaretakers } from './caretakers.ts';
import { registerContractorPage } from './contractors/contractor-page.ts';
import { endFaultForwarding, forwardFault } from './contractors/forwarding.ts';
import { listAssignees } from './handling/assignees.ts';
import { listFaultQueue } from './handling/fault-queue.ts';
import { assignFault, setFaultStatus } from './handling/handle-faults.ts';
import { mergeFault, undoFaultMerge } from './handling/merge-faults.ts';
import { downloadFaultPhoto, getFault, listApartmentFaults, listOwnFaults } from './read-faults.ts';
import { getCommonFault, listCommonFaults, setFaultFollowed } from './reports/common-faults.ts';
import { createFault, withdrawFault } from './reports/report-faults.ts';
import { setServiceKeyPermission } from './reports/service-key.ts';
import { createStaffFault } from './reports/staff-reports.ts';
import {
  createFaultEntry,
  downloadFaultEntryFile,
  listFaultEntries,
  removeFaultEntry,
} from './timeline/fault-entries.ts';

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
  router.registerRoute(listFaultEntriesEndpoint, ({ actor, input }) =>
    listFaultEntries(dependencies, actor, input),
  );
  router.registerRoute(createFaultEntryEndpoint, ({ actor, input }) =>
    createFaultEntry(dependencies, actor, input),
  );
  router.registerRoute(removeFaultEntryEndpoint, ({ actor, input }) =>
    removeFaultEntry(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadFaultEntryFileEndpoint, ({ actor, input }) =>
    downloadFaultEntryFile(dependencies, actor, input),
  );
  router.registerRoute(getCommonFaultEndpoint, ({ actor, input }) =>
    getCommonFault(dependencies.database, actor, input.faultId),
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
  router.registerRoute(createStaffFaultEndpoint, ({ actor, input }) =>
    createStaffFault(dependencies, actor, input),
  );
  router.registerRoute(mergeFaultEndpoint, ({ actor, input }) =>
    mergeFault(dependencies, actor, input),
  );
  router.registerRoute(undoFaultMergeEndpoint, ({ actor, input }) =>
    undoFaultMerge(dependencies, actor, input.faultId),
  );
  router.registerRoute(forwardFaultEndpoint, ({ actor, input }) =>
    forwardFault(dependencies, actor, input),
  );
  router.registerRoute(endFaultForwardingEndpoint, ({ actor, input }) =>
    endFaultForwarding(dependencies, actor, input.faultId),
  );
  registerContractorPage(router.app, dependencies);

  router.registerRoute(listCaretakersEndpoint, ({ actor, input }) =>
    listCaretakers(dependencies, actor, input.cursor),
  );
  router.registerRoute(inviteCaretakerEndpoint, ({ actor, input }) =>
    inviteCaretaker(dependencies, actor, input),
  );
}
