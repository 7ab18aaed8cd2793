import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { MoveOutScreen } from './move-out-screen.tsx';
import { PayoutsScreen } from './payouts-screen.tsx';
import { TakeoverDateScreen } from './takeover-date-screen.tsx';

export type MoveOutParamList = {
  MoveOut: { apartmentId: string };
  TakeoverDate: { apartmentId: string };
  Payouts: undefined;
};

export const moveOutScreens: ScreenDefinitions<MoveOutParamList> = {
  MoveOut: {
    component: MoveOutScreen,
    titleKey: 'moveOut.title',
    path: 'admin/apartments/:apartmentId/move-out',
    access: 'manage_registers',
  },
  TakeoverDate: {
    component: TakeoverDateScreen,
    titleKey: 'moveOut.changeDate',
    path: 'admin/apartments/:apartmentId/move-out/date',
    access: 'manage_registers',
  },
  Payouts: {
    component: PayoutsScreen,
    titleKey: 'moveOut.payouts',
    path: 'payouts',
    access: 'payer',
  },
};
