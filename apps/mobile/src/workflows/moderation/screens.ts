import { contentReportsLink, type ContentReference } from '@brf/contract/workflows/moderation';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ContentReportsScreen } from './content-reports-screen.tsx';
import { ReportContentScreen } from './report-content-screen.tsx';
import { SuspensionsScreen } from './suspensions-screen.tsx';

export type ModerationParamList = {
  ReportContent: ContentReference;
  ContentReports: undefined;
  Suspensions: undefined;
};

export const moderationScreens: ScreenDefinitions<ModerationParamList> = {
  ReportContent: {
    component: ReportContentScreen,
    titleKey: 'userBlocks.report',
    access: 'resident',
  },
  ContentReports: {
    component: ContentReportsScreen,
    titleKey: 'moderation.queue.title',
    path: contentReportsLink.pattern,
    access: 'moderate_content',
  },
  Suspensions: {
    component: SuspensionsScreen,
    titleKey: 'moderation.suspensions.title',
    path: 'admin/suspensions',
    access: 'moderate_content',
  },
};
