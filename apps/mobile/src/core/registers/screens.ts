import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ApartmentHistoryScreen, ApartmentRegisterScreen } from './apartment-register-screens.tsx';
import { EditPledgeScreen, NewPledgeScreen } from './pledge-form-screens.tsx';
import { EditRegisterEntryScreen, NewRegisterEntryScreen } from './register-entry-form-screens.tsx';
import { RegisterEntryScreen } from './register-entry-screen.tsx';
import { RegistersScreen } from './registers-screen.tsx';

export type RegistersParamList = {
  Registers: undefined;
  ApartmentRegister: { apartmentId: string };
  ApartmentHistory: { apartmentId: string };
  NewRegisterEntry: { householdId: string };
  RegisterEntry: { entryId: string };
  EditRegisterEntry: { entryId: string };
  NewPledge: { apartmentId: string };
  EditPledge: { pledgeId: string };
};

export const registersScreens: ScreenDefinitions<RegistersParamList> = {
  Registers: {
    component: RegistersScreen,
    titleKey: 'registers.title',
    path: 'admin/registers',
    access: 'read_registers',
  },
  ApartmentRegister: {
    component: ApartmentRegisterScreen,
    titleKey: 'registers.detailsAndPledges',
    path: 'admin/apartments/:apartmentId/register',
    access: 'read_registers',
  },
  ApartmentHistory: {
    component: ApartmentHistoryScreen,
    titleKey: 'registers.otherPersons',
    path: 'admin/apartments/:apartmentId/history',
    access: 'read_registers',
  },
  NewRegisterEntry: {
    component: NewRegisterEntryScreen,
    titleKey: 'registers.person',
    path: 'admin/households/:householdId/persons/new',
    access: 'manage_registers',
  },
  RegisterEntry: {
    component: RegisterEntryScreen,
    titleKey: 'registers.person',
    path: 'admin/register-entries/:entryId',
    access: 'manage_registers',
  },
  EditRegisterEntry: {
    component: EditRegisterEntryScreen,
    titleKey: 'registers.person',
    path: 'admin/register-entries/:entryId/edit',
    access: 'manage_registers',
  },
  NewPledge: {
    component: NewPledgeScreen,
    titleKey: 'registers.pledge',
    path: 'admin/apartments/:apartmentId/pledges/new',
    access: 'manage_registers',
  },
  EditPledge: {
    component: EditPledgeScreen,
    titleKey: 'registers.pledge',
    path: 'admin/pledges/:pledgeId',
    access: 'manage_registers',
  },
};
