import { meetingLink, meetingNoticeLink } from '@brf/contract/modules/meetings';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { CheckInScreen } from './attendance/check-in-screen.tsx';
import { ProxyScreen } from './attendance/proxy-screen.tsx';
import { MeetingScreen } from './meeting-screen.tsx';
import { MeetingsScreen } from './meetings-screen.tsx';
import { MeetingDecisionScreen } from './minutes/decision-screen.tsx';
import { NoticeRecordScreen } from './notices/notice-record-screen.tsx';
import { MeetingNoticeScreen } from './notices/notice-screen.tsx';
import {
  EditAgendaItemScreen,
  NewAgendaItemScreen,
  NewMotionScreen,
} from './preparation/item-form-screens.tsx';
import { AgendaItemScreen } from './preparation/item-screen.tsx';
import { EditMeetingScreen, NewMeetingScreen } from './preparation/meeting-form-screens.tsx';
import { MeetingSettingsScreen } from './preparation/settings-screen.tsx';

export type MeetingsParamList = {
  Meetings: undefined;
  BoardMeetings: undefined;
  Meeting: { meetingId: string };
  NewMeeting: undefined;
  EditMeeting: { meetingId: string };
  MeetingSettings: undefined;
  NewMotion: { meetingId: string };
  NewAgendaItem: { meetingId: string };
  AgendaItem: { meetingId: string; itemId: string };
  EditAgendaItem: { meetingId: string; itemId: string };
  MeetingNotice: { meetingId: string };
  MeetingNoticeRecord: { meetingId: string; noticeId: string };
  MeetingCheckIn: { meetingId: string };
  MeetingProxy: { meetingId: string; entryId: string };
  MeetingDecision: { meetingId: string; itemId: string };
};

const boardScreen = { access: 'manage_registers', module: 'meetings' } as const;
const ownerScreen = { access: 'owner_household', module: 'meetings' } as const;
const readerScreen = { access: 'resident_or_auditor', module: 'meetings' } as const;

export const meetingsScreens: ScreenDefinitions<MeetingsParamList> = {
  Meetings: {
    ...ownerScreen,
    component: MeetingsScreen,
    titleKey: 'meetings.title',
    path: 'meetings',
  },
  BoardMeetings: {
    ...readerScreen,
    access: 'read_registers',
    component: MeetingsScreen,
    titleKey: 'meetings.title',
    path: 'admin/meetings',
  },
  Meeting: {
    ...readerScreen,
    component: MeetingScreen,
    titleKey: 'meetings.meeting',
    path: meetingLink.pattern,
  },
  NewMeeting: { ...boardScreen, component: NewMeetingScreen, titleKey: 'meetings.plan' },
  EditMeeting: { ...boardScreen, component: EditMeetingScreen, titleKey: 'meetings.edit' },
  MeetingSettings: {
    ...boardScreen,
    component: MeetingSettingsScreen,
    titleKey: 'meetings.settings.title',
    path: 'admin/meeting-settings',
  },
  NewMotion: { ...ownerScreen, component: NewMotionScreen, titleKey: 'meetings.submitMotion' },
  NewAgendaItem: { ...boardScreen, component: NewAgendaItemScreen, titleKey: 'meetings.addItem' },
  AgendaItem: { ...readerScreen, component: AgendaItemScreen, titleKey: 'meetings.item' },
  EditAgendaItem: { ...boardScreen, component: EditAgendaItemScreen, titleKey: 'meetings.item' },
  MeetingNotice: {
    ...boardScreen,
    component: MeetingNoticeScreen,
    titleKey: 'meetings.notice.title',
    path: meetingNoticeLink.pattern,
  },
  MeetingNoticeRecord: {
    ...boardScreen,
    component: NoticeRecordScreen,
    titleKey: 'meetings.notice.record',
  },
  MeetingCheckIn: {
    ...boardScreen,
    component: CheckInScreen,
    titleKey: 'meetings.checkIn.title',
    path: 'admin/meetings/:meetingId/check-in',
  },
  MeetingProxy: { ...boardScreen, component: ProxyScreen, titleKey: 'meetings.proxy.record' },
  MeetingDecision: {
    ...boardScreen,
    component: MeetingDecisionScreen,
    titleKey: 'meetings.decision.title',
  },
};
