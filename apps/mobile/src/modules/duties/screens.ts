import { dutyLink, type DutyTemplateName } from '@brf/contract/modules/duties';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { CompleteDutyScreen } from './complete-duty-screen.tsx';
import { DutyTemplatesScreen, EditDutyScreen, NewDutyScreen } from './duty-form-screens.tsx';
import { DutiesScreen, DutyScreen } from './duty-screens.tsx';

export type DutiesParamList = {
  Duties: undefined;
  DutyTemplates: undefined;
  NewDuty: { templateName?: DutyTemplateName };
  Duty: { dutyId: string };
  EditDuty: { dutyId: string };
  CompleteDuty: { dutyId: string };
};

const board = { access: 'manage_facilities', module: 'duties' } as const;

export const dutiesScreens: ScreenDefinitions<DutiesParamList> = {
  Duties: { ...board, component: DutiesScreen, titleKey: 'duties.title', path: 'admin/duties' },
  DutyTemplates: { ...board, component: DutyTemplatesScreen, titleKey: 'duties.add' },
  NewDuty: { ...board, component: NewDutyScreen, titleKey: 'duties.add' },
  Duty: { ...board, component: DutyScreen, titleKey: 'duties.duty', path: dutyLink.pattern },
  EditDuty: { ...board, component: EditDutyScreen, titleKey: 'duties.duty' },
  CompleteDuty: { ...board, component: CompleteDutyScreen, titleKey: 'duties.complete' },
};
