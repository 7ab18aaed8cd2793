import {
  addCertificateEndpoint,
  createApplicationEntryEndpoint,
  createOwnApplicationEndpoint,
  createPaperApplicationEndpoint,
  downloadApplicationDecisionEndpoint,
  downloadApplicationFileEndpoint,
  getApplicationEndpoint,
  listApplicationEntriesEndpoint,
  listApplicationQueueEndpoint,
  listOwnApplicationsEndpoint,
  removeApplicationEntryEndpoint,
  requestInformationEndpoint,
  withdrawApplicationEndpoint,
} from '@brf/contract/modules/applications';
import type { Dependencies } from '../../../dependencies.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import {
  createApplicationEntry,
  downloadApplicationFile,
  listApplicationEntries,
  removeApplicationEntry,
  requestInformation,
} from './application-entries.ts';
import { addCertificate } from './certificates.ts';
import { createApplication } from './create-application.ts';
import { downloadApplicationDecision } from './decision-letter.ts';
import { getApplication, listApplicationQueue, listOwnApplications } from './read-applications.ts';
import { withdrawApplication } from './withdraw-application.ts';

export function registerRequestRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listOwnApplicationsEndpoint, ({ actor, input }) =>
    listOwnApplications(database, actor, input.cursor),
  );
  router.registerRoute(listApplicationQueueEndpoint, ({ actor, input }) =>
    listApplicationQueue(database, actor, input),
  );
  router.registerRoute(getApplicationEndpoint, ({ actor, input }) =>
    getApplication(database, actor, input.applicationId),
  );
  router.registerRoute(createOwnApplicationEndpoint, ({ actor, input }) =>
    createApplication(dependencies, actor, 'app', { ...input, apartmentId: actor.apartmentId }),
  );
  router.registerRoute(createPaperApplicationEndpoint, ({ actor, input }) =>
    createApplication(dependencies, actor, 'paper', input),
  );
  router.registerRoute(listApplicationEntriesEndpoint, ({ actor, input }) =>
    listApplicationEntries(database, actor, input),
  );
  router.registerRoute(createApplicationEntryEndpoint, ({ actor, input }) =>
    createApplicationEntry(dependencies, actor, input),
  );
  router.registerRoute(removeApplicationEntryEndpoint, ({ actor, input }) =>
    removeApplicationEntry(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadApplicationFileEndpoint, ({ actor, input }) =>
    downloadApplicationFile(dependencies, actor, input),
  );
  router.registerRoute(requestInformationEndpoint, ({ actor, input }) =>
    requestInformation(dependencies, actor, input),
  );
  router.registerRoute(withdrawApplicationEndpoint, ({ actor, input }) =>
    withdrawApplication(dependencies, actor, input.applicationId),
  );
  router.registerDownloadRoute(downloadApplicationDecisionEndpoint, ({ actor, input }) =>
    downloadApplicationDecision(database, actor, input.applicationId),
  );
  router.registerRoute(addCertificateEndpoint, ({ actor, input }) =>
    addCertificate(dependencies, actor, input),
  );
}
