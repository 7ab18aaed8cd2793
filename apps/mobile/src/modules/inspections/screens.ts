import { ownVisitLink, ownVisitsLink, roundLink } from '@brf/contract/modules/inspections';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { OwnVisitScreen, OwnVisitsScreen } from './own-visit-screens.tsx';
import { EditRoundScreen, NewRoundScreen, RevisitScreen } from './round-form-screens.tsx';
import { RoundScreen } from './round-screen.tsx';
import { RecordAnswerScreen, RoundVisitScreen } from './round-visit-screens.tsx';
import { RoundsScreen } from './rounds-screen.tsx';

export type InspectionsParamList = {
  OwnVisits: undefined;
  OwnVisit: { visitId: string };
  Rounds: undefined;
  NewRound: undefined;
  Round: { roundId: string };
  EditRound: { roundId: string };
  Revisit: { roundId: string };
  RoundVisit: { visitId: string };
  RecordAnswer: { visitId: string; householdId: string };
};

const household = { access: 'household', module: 'inspections' } as const;
const staff = { access: 'handle_faults', module: 'inspections' } as const;
const board = { access: 'manage_facilities', module: 'inspections' } as const;

export const inspectionsScreens: ScreenDefinitions<InspectionsParamList> = {
  OwnVisits: {
    ...household,
    component: OwnVisitsScreen,
    titleKey: 'inspections.title',
    path: ownVisitsLink.pattern,
  },
  OwnVisit: {
    ...household,
    component: OwnVisitScreen,
    titleKey: 'inspections.inspection',
    path: ownVisitLink.pattern,
  },
  Rounds: {
    ...staff,
    component: RoundsScreen,
    titleKey: 'inspections.rounds',
    path: 'admin/inspections',
  },
  NewRound: { ...board, component: NewRoundScreen, titleKey: 'inspections.newRound' },
  Round: {
    ...staff,
    component: RoundScreen,
    titleKey: 'inspections.round',
    path: roundLink.pattern,
  },
  EditRound: { ...board, component: EditRoundScreen, titleKey: 'inspections.round' },
  Revisit: { ...board, component: RevisitScreen, titleKey: 'inspections.revisit' },
  RoundVisit: { ...staff, component: RoundVisitScreen, titleKey: 'inspections.inspection' },
  RecordAnswer: { ...staff, component: RecordAnswerScreen, titleKey: 'inspections.recordAnswer' },
};
