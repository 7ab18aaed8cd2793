import { ApiError } from '@brf/contract/errors';
import {
  answerOwnVisitEndpoint,
  cancelRoundEndpoint,
  createRoundEndpoint,
  downloadOwnVisitPhotoEndpoint,
  downloadRoundReportEndpoint,
  downloadVisitPhotoEndpoint,
  getOwnVisitEndpoint,
  getRoundEndpoint,
  getRoundVisitEndpoint,
  listOwnVisitsEndpoint,
  listRoundsEndpoint,
  listRoundVisitsEndpoint,
  recordAnswerEndpoint,
  resendInspectorLinkEndpoint,
  setRoundFinishedEndpoint,
  updateRoundEndpoint,
} from '@brf/contract/modules/inspections';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { openFile } from '../../core/files/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { type FileResponse, type Router } from '../../infrastructure/http/router.ts';
import { answerOwnVisit, recordAnswer } from './answers.ts';
import { createRound, updateRound } from './edit-rounds.ts';
import { resendInspectorLink } from './inspector/links.ts';
import { registerInspectorPage } from './inspector/page.ts';
import { getOwnVisit, listOwnVisits, selectOwnVisits } from './own-visits.ts';
import { getRound, listRounds, listRoundVisits } from './read-rounds.ts';
import { renderRoundReport } from './round-report.ts';
import { cancelRound, setRoundFinished } from './round-status.ts';
import { getVisit, selectVisits, type VisitQuery } from './visits.ts';

async function openVisitPhoto(
  dependencies: Dependencies,
  query: VisitQuery,
  { visitId, fileId, variant }: ParsedInput<typeof downloadVisitPhotoEndpoint>,
): Promise<FileResponse> {
  const { photo } = await getVisit(query, visitId);
  if (photo?.id !== fileId) {
    throw new ApiError('NOT_FOUND', { fileId });
  }
  return openFile(dependencies, fileId, variant);
}

export function registerInspectionsRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(listOwnVisitsEndpoint, ({ actor, input }) =>
    listOwnVisits(database, actor, input.cursor),
  );
  router.registerRoute(getOwnVisitEndpoint, ({ actor, input }) =>
    getOwnVisit(database, actor, input.visitId),
  );
  router.registerRoute(answerOwnVisitEndpoint, ({ actor, input }) =>
    answerOwnVisit(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadOwnVisitPhotoEndpoint, ({ actor, input }) =>
    openVisitPhoto(dependencies, selectOwnVisits(database, actor), input),
  );
  router.registerRoute(listRoundsEndpoint, ({ actor, input }) =>
    listRounds(database, actor, input.cursor),
  );
  router.registerRoute(getRoundEndpoint, ({ actor, input }) =>
    getRound(database, actor, input.roundId),
  );
  router.registerRoute(createRoundEndpoint, ({ actor, input }) =>
    createRound(dependencies, actor, input),
  );
  router.registerRoute(updateRoundEndpoint, ({ actor, input }) =>
    updateRound(dependencies, actor, input),
  );
  router.registerRoute(setRoundFinishedEndpoint, ({ actor, input }) =>
    setRoundFinished(dependencies, actor, input),
  );
  router.registerRoute(cancelRoundEndpoint, ({ actor, input }) =>
    cancelRound(dependencies, actor, input.roundId),
  );
  router.registerRoute(resendInspectorLinkEndpoint, ({ actor, input }) =>
    resendInspectorLink(dependencies, actor, input.roundId),
  );
  router.registerDownloadRoute(downloadRoundReportEndpoint, ({ actor, input }) =>
    renderRoundReport(database, actor, input.roundId),
  );
  router.registerRoute(listRoundVisitsEndpoint, ({ actor, input }) =>
    listRoundVisits(database, actor, input),
  );
  router.registerRoute(getRoundVisitEndpoint, ({ actor, input }) =>
    getVisit(selectVisits(database, actor), input.visitId),
  );
  router.registerRoute(recordAnswerEndpoint, ({ actor, input }) =>
    recordAnswer(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadVisitPhotoEndpoint, ({ actor, input }) =>
    openVisitPhoto(dependencies, selectVisits(database, actor), input),
  );
  registerInspectorPage(router, dependencies);
}
