import { buffer } from 'node:stream/consumers';
import {
  answerOwnOfferEndpoint,
  assignSpaceEndpoint,
  createSpaceEndpoint,
  deleteSpaceEndpoint,
  getOwnSpacesEndpoint,
  getSpaceEndpoint,
  getSpaceSettingsEndpoint,
  importSpaceQueueEndpoint,
  importSpacesEndpoint,
  listConvertibleExtrasEndpoint,
  listSpaceQueueEndpoint,
  listSpacesEndpoint,
  recordOfferAnswerEndpoint,
  setContractEndEndpoint,
  setOwnNoticeEndpoint,
  setOwnQueueEntryEndpoint,
  setQueueEntryEndpoint,
  updateSpaceEndpoint,
  updateSpaceSettingsEndpoint,
} from '@brf/contract/modules/spaces';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { assignSpace, setContractEnd, setOwnNotice } from './edit-contracts.ts';
import { answerOffer, setOwnQueueEntry, setQueueEntry } from './edit-queues.ts';
import { createSpace, deleteSpace, updateSpace } from './edit-spaces.ts';
import { importSpaceQueue, importSpaces } from './import-spaces.ts';
import {
  getOwnSpaces,
  getSpace,
  listConvertibleExtras,
  listSpaceQueue,
  listSpaces,
} from './read-spaces.ts';
import { getSpaceSettings, updateSpaceSettings } from './settings.ts';

export function registerSpacesRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(getOwnSpacesEndpoint, ({ actor }) => getOwnSpaces(database, actor));
  router.registerRoute(setOwnQueueEntryEndpoint, ({ actor, input }) =>
    setOwnQueueEntry(dependencies, actor, input),
  );
  router.registerRoute(answerOwnOfferEndpoint, ({ actor, input }) =>
    answerOffer(dependencies, actor, 'household', input),
  );
  router.registerRoute(setOwnNoticeEndpoint, ({ actor, input }) =>
    setOwnNotice(dependencies, actor, input),
  );
  router.registerRoute(listSpacesEndpoint, ({ actor, input }) =>
    listSpaces(database, actor, input),
  );
  router.registerRoute(getSpaceEndpoint, ({ actor, input }) =>
    getSpace(database, actor, input.spaceId),
  );
  router.registerRoute(createSpaceEndpoint, ({ actor, input }) =>
    createSpace(dependencies, actor, input),
  );
  router.registerRoute(updateSpaceEndpoint, ({ actor, input }) =>
    updateSpace(dependencies, actor, input),
  );
  router.registerRoute(deleteSpaceEndpoint, ({ actor, input }) =>
    deleteSpace(dependencies, actor, input.spaceId),
  );
  router.registerRoute(listConvertibleExtrasEndpoint, ({ actor, input }) =>
    listConvertibleExtras(database, actor, input.apartmentId),
  );
  router.registerRoute(assignSpaceEndpoint, ({ actor, input }) =>
    assignSpace(dependencies, actor, input),
  );
  router.registerRoute(setContractEndEndpoint, ({ actor, input }) =>
    setContractEnd(dependencies, actor, input),
  );
  router.registerRoute(recordOfferAnswerEndpoint, ({ actor, input }) =>
    answerOffer(dependencies, actor, 'board', input),
  );
  router.registerRoute(listSpaceQueueEndpoint, ({ actor, input }) =>
    listSpaceQueue(database, actor, input),
  );
  router.registerRoute(setQueueEntryEndpoint, ({ actor, input }) =>
    setQueueEntry(dependencies, actor, input),
  );
  router.registerRoute(getSpaceSettingsEndpoint, ({ actor }) => getSpaceSettings(database, actor));
  router.registerRoute(updateSpaceSettingsEndpoint, ({ actor, input }) =>
    updateSpaceSettings(dependencies, actor, input),
  );
  router.registerUploadRoute(importSpacesEndpoint, async ({ actor, input, upload }) =>
    importSpaces(dependencies, actor, { ...input, content: await buffer(upload) }),
  );
  router.registerUploadRoute(importSpaceQueueEndpoint, async ({ actor, input, upload }) =>
    importSpaceQueue(dependencies, actor, { ...input, content: await buffer(upload) }),
  );
}
