import {
  addMeetingDocumentEndpoint,
  answerMeetingEndpoint,
  cancelMeetingEndpoint,
  createAgendaItemEndpoint,
  createMeetingEndpoint,
  deleteAgendaItemEndpoint,
  deleteMeetingDocumentEndpoint,
  downloadDraftMinutesEndpoint,
  downloadMeetingFileEndpoint,
  downloadProxyFormEndpoint,
  fileMinutesEndpoint,
  finishMeetingEndpoint,
  getMeetingEndpoint,
  getMeetingSettingsEndpoint,
  listMeetingsEndpoint,
  moveAgendaItemEndpoint,
  recordMeetingDecisionEndpoint,
  setAnnualReportFiledEndpoint,
  submitMotionEndpoint,
  updateAgendaItemEndpoint,
  updateMeetingEndpoint,
  updateMeetingSettingsEndpoint,
} from '@brf/contract/modules/meetings';
import {
  deleteProxyEndpoint,
  downloadVotingListEndpoint,
  getVotingListEndpoint,
  recordProxyEndpoint,
  setAttendanceEndpoint,
  setVoteRulingEndpoint,
} from '@brf/contract/modules/meetings/attendance';
import {
  getMeetingNoticesEndpoint,
  sendMeetingNoticeEndpoint,
  withdrawMeetingNoticeEndpoint,
} from '@brf/contract/modules/meetings/notices';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { setAttendance } from './attendance/check-in.ts';
import { deleteProxy, recordProxy } from './attendance/record-proxy.ts';
import { setVoteRuling } from './attendance/rulings.ts';
import { downloadVotingList } from './attendance/voting-list-pdf.ts';
import { getVotingList } from './attendance/voting-list.ts';
import { recordMeetingDecision } from './minutes/decisions.ts';
import { downloadDraftMinutes } from './minutes/draft-minutes.ts';
import { fileMinutes } from './minutes/file-minutes.ts';
import { finishMeeting, setAnnualReportFiled } from './minutes/finish-meeting.ts';
import { getMeetingNotices, sendMeetingNotice } from './notices/send-notice.ts';
import { withdrawMeetingNotice } from './notices/withdraw-notice.ts';
import {
  createAgendaItem,
  deleteAgendaItem,
  moveAgendaItem,
  updateAgendaItem,
} from './preparation/agenda.ts';
import { answerMeeting } from './preparation/answers.ts';
import { addMeetingDocument, deleteMeetingDocument } from './preparation/documents.ts';
import { cancelMeeting, createMeeting, updateMeeting } from './preparation/edit-meetings.ts';
import { submitMotion } from './preparation/motions.ts';
import { downloadProxyForm } from './preparation/proxy-form.ts';
import { downloadMeetingFile, getMeeting, getMeetingRow, listMeetings } from './read-meetings.ts';
import { getMeetingSettings, updateMeetingSettings } from './settings.ts';

function registerPreparationRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(getMeetingSettingsEndpoint, ({ actor }) =>
    getMeetingSettings(database, actor.associationId),
  );
  router.registerRoute(updateMeetingSettingsEndpoint, ({ actor, input }) =>
    updateMeetingSettings(dependencies, actor, input),
  );
  router.registerRoute(listMeetingsEndpoint, ({ actor, input }) =>
    listMeetings(database, actor, input.cursor),
  );
  router.registerRoute(getMeetingEndpoint, ({ actor, input }) =>
    getMeeting(database, actor, input.meetingId),
  );
  router.registerRoute(cancelMeetingEndpoint, ({ actor, input }) =>
    cancelMeeting(dependencies, actor, input.meetingId),
  );
  router.registerRoute(createMeetingEndpoint, ({ actor, input }) =>
    createMeeting(dependencies, actor, input),
  );
  router.registerRoute(updateMeetingEndpoint, ({ actor, input }) =>
    updateMeeting(dependencies, actor, input),
  );
  router.registerRoute(submitMotionEndpoint, ({ actor, input }) =>
    submitMotion(dependencies, actor, input),
  );
  router.registerRoute(createAgendaItemEndpoint, ({ actor, input }) =>
    createAgendaItem(dependencies, actor, input),
  );
  router.registerRoute(updateAgendaItemEndpoint, ({ actor, input }) =>
    updateAgendaItem(dependencies, actor, input),
  );
  router.registerRoute(moveAgendaItemEndpoint, ({ actor, input }) =>
    moveAgendaItem(dependencies, actor, input),
  );
  router.registerRoute(deleteAgendaItemEndpoint, ({ actor, input }) =>
    deleteAgendaItem(dependencies, actor, input),
  );
  router.registerRoute(addMeetingDocumentEndpoint, ({ actor, input }) =>
    addMeetingDocument(dependencies, actor, input),
  );
  router.registerRoute(deleteMeetingDocumentEndpoint, ({ actor, input }) =>
    deleteMeetingDocument(dependencies, actor, input),
  );
  router.registerRoute(answerMeetingEndpoint, ({ actor, input }) =>
    answerMeeting(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadMeetingFileEndpoint, ({ actor, input }) =>
    downloadMeetingFile(dependencies, actor, input),
  );
  router.registerDownloadRoute(downloadProxyFormEndpoint, ({ actor, input }) =>
    downloadProxyForm(database, actor, input.meetingId),
  );
}

function registerNoticeRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getMeetingNoticesEndpoint, ({ actor, input }) =>
    getMeetingNotices(dependencies, actor, input.meetingId),
  );
  router.registerRoute(sendMeetingNoticeEndpoint, ({ actor, input }) =>
    sendMeetingNotice(dependencies, actor, input.meetingId),
  );
  router.registerRoute(withdrawMeetingNoticeEndpoint, ({ actor, input }) =>
    withdrawMeetingNotice(dependencies, actor, input.meetingId),
  );
}

function registerAttendanceRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(getVotingListEndpoint, async ({ actor, input }) =>
    getVotingList(database, await getMeetingRow(database, actor, input.meetingId)),
  );
  router.registerDownloadRoute(downloadVotingListEndpoint, ({ actor, input }) =>
    downloadVotingList(database, actor, input.meetingId),
  );
  router.registerRoute(setAttendanceEndpoint, ({ actor, input }) =>
    setAttendance(dependencies, actor, input),
  );
  router.registerRoute(recordProxyEndpoint, ({ actor, input }) =>
    recordProxy(dependencies, actor, input),
  );
  router.registerRoute(deleteProxyEndpoint, ({ actor, input }) =>
    deleteProxy(dependencies, actor, input),
  );
  router.registerRoute(setVoteRulingEndpoint, ({ actor, input }) =>
    setVoteRuling(dependencies, actor, input),
  );
}

function registerMinutesRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(recordMeetingDecisionEndpoint, ({ actor, input }) =>
    recordMeetingDecision(dependencies, actor, input),
  );
  router.registerRoute(finishMeetingEndpoint, ({ actor, input }) =>
    finishMeeting(dependencies, actor, input.meetingId),
  );
  router.registerDownloadRoute(downloadDraftMinutesEndpoint, ({ actor, input }) =>
    downloadDraftMinutes(database, actor, input.meetingId),
  );
  router.registerRoute(fileMinutesEndpoint, ({ actor, input }) =>
    fileMinutes(dependencies, actor, input),
  );
  router.registerRoute(setAnnualReportFiledEndpoint, ({ actor, input }) =>
    setAnnualReportFiled(dependencies, actor, input),
  );
}

export function registerMeetingsRoutes(router: Router, dependencies: Dependencies): void {
  registerPreparationRoutes(router, dependencies);
  registerNoticeRoutes(router, dependencies);
  registerAttendanceRoutes(router, dependencies);
  registerMinutesRoutes(router, dependencies);
}
