import {
  commonFaultLink,
  faultLink,
  faultQueueLink,
  faultsLink,
} from '@brf/contract/modules/faults';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ApartmentFaultsScreen } from './apartment-faults-screen.tsx';
import { CaretakersScreen, InviteCaretakerScreen } from './caretaker-screens.tsx';
import { CommonFaultScreen } from './common-fault-screen.tsx';
import { FaultScreen } from './fault-screen.tsx';
import { FaultsScreen } from './faults-screen.tsx';
import { FaultQueueScreen } from './handling/fault-queue-screen.tsx';
import { ForwardFaultScreen } from './handling/forward-fault-screen.tsx';
import { NewStaffFaultScreen } from './handling/new-staff-fault-screen.tsx';
import { NewFaultScreen } from './new-fault-screen.tsx';

export type FaultsParamList = {
  Faults: { view?: 'own' | 'common' } | undefined;
  NewFault: undefined;
  Fault: { faultId: string; entryId?: string };
  CommonFault: { faultId: string };
  NewStaffFault: undefined;
  ForwardFault: { faultId: string };
  FaultQueue: undefined;
  ApartmentFaults: { apartmentId: string };
  Caretakers: undefined;
  InviteCaretaker: undefined;
};

export const faultsScreens: ScreenDefinitions<FaultsParamList> = {
  Faults: {
    component: FaultsScreen,
    titleKey: 'faults.title',
    path: faultsLink.pattern,
    access: 'resident',
    module: 'faults',
  },
  NewFault: {
    component: NewFaultScreen,
    titleKey: 'faults.report',
    path: 'faults/new',
    access: 'member',
    module: 'faults',
  },
  Fault: {
    component: FaultScreen,
    titleKey: 'faults.fault',
    path: faultLink.pattern,
    access: 'member',
    module: 'faults',
  },
  CommonFault: {
    component: CommonFaultScreen,
    titleKey: 'faults.fault',
    path: commonFaultLink.pattern,
    access: 'member',
    module: 'faults',
  },
  NewStaffFault: {
    component: NewStaffFaultScreen,
    titleKey: 'faults.report',
    path: 'admin/faults/new',
    access: 'handle_faults',
    module: 'faults',
  },
  ForwardFault: {
    component: ForwardFaultScreen,
    titleKey: 'faults.forward',
    access: 'handle_faults',
    module: 'faults',
  },
  FaultQueue: {
    component: FaultQueueScreen,
    titleKey: 'faults.queue',
    path: faultQueueLink.pattern,
    access: 'handle_faults',
    module: 'faults',
  },
  ApartmentFaults: {
    component: ApartmentFaultsScreen,
    titleKey: 'faults.title',
    access: 'handle_faults',
    module: 'faults',
  },
  Caretakers: {
    component: CaretakersScreen,
    titleKey: 'faults.caretakers',
    path: 'admin/caretakers',
    access: 'manage_roles',
    module: 'faults',
  },
  InviteCaretaker: {
    component: InviteCaretakerScreen,
    titleKey: 'faults.newCaretaker',
    path: 'admin/caretakers/new',
    access: 'manage_roles',
    module: 'faults',
  },
};
