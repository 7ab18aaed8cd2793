import { joinLink } from '@brf/contract/core/households';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ApartmentDetailsScreen } from './apartment-details-screen.tsx';
import { EditApartmentScreen, NewApartmentScreen } from './apartment-form-screens.tsx';
import { ApartmentsScreen } from './apartments-screen.tsx';
import { ImportApartmentsScreen } from './import-apartments-screen.tsx';
import { JoinScreen } from './join-screen.tsx';

export type HouseholdsParamList = {
  Join: { code?: string } | undefined;
  Apartments: undefined;
  NewApartment: undefined;
  EditApartment: { apartmentId: string };
  ApartmentDetails: { apartmentId: string };
  ImportApartments: undefined;
};

export const householdsScreens: ScreenDefinitions<HouseholdsParamList> = {
  Join: {
    component: JoinScreen,
    titleKey: 'households.enterInvite',
    path: joinLink.pattern,
    access: 'user',
  },
  Apartments: {
    component: ApartmentsScreen,
    titleKey: 'households.apartments',
    path: 'admin/apartments',
    access: 'read_registers',
  },
  NewApartment: {
    component: NewApartmentScreen,
    titleKey: 'households.apartment',
    path: 'admin/apartments/new',
    access: 'manage_registers',
  },
  EditApartment: {
    component: EditApartmentScreen,
    titleKey: 'households.apartment',
    path: 'admin/apartments/:apartmentId/edit',
    access: 'manage_registers',
  },
  ApartmentDetails: {
    component: ApartmentDetailsScreen,
    titleKey: 'households.details',
    path: 'admin/apartments/:apartmentId/details',
    access: 'manage_registers',
  },
  ImportApartments: {
    component: ImportApartmentsScreen,
    titleKey: 'households.importApartments',
    path: 'admin/apartments/import',
    access: 'manage_registers',
  },
};
