import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AdminScreen } from './admin-screen.tsx';
import { ApartmentScreen } from './apartment-screen.tsx';

export type AdminParamList = {
  Admin: undefined;
  Apartment: { apartmentId: string };
};

export const adminScreens: ScreenDefinitions<AdminParamList> = {
  Admin: {
    component: AdminScreen,
    titleKey: 'admin.title',
    path: 'admin',
    access: 'open_board_area',
  },
  Apartment: {
    component: ApartmentScreen,
    titleKey: 'households.apartment',
    path: 'admin/apartments/:apartmentId',
    access: 'read_registers',
  },
};
