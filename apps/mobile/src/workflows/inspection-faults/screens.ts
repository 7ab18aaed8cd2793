import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ReportRemarkScreen } from './report-remark-screen.tsx';

export type InspectionFaultsParamList = {
  ReportRemark: { visitId: string };
};

export const inspectionFaultsScreens: ScreenDefinitions<InspectionFaultsParamList> = {
  ReportRemark: {
    component: ReportRemarkScreen,
    titleKey: 'inspections.reportFault',
    access: 'handle_faults',
    module: 'inspections',
  },
};
