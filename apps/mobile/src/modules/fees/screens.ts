import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ApartmentFeesScreen } from './apartment-fees-screen.tsx';
import { AdjustFeesScreen, ImportFeesScreen } from './bulk-fee-screens.tsx';
import { NewFeeExtraScreen, NewOneOffInvoiceScreen, SetFeeScreen } from './fee-form-screens.tsx';
import { FeesScreen } from './fees-screen.tsx';

type ApartmentParams = { apartmentId: string; apartmentNumber: string };

export type FeesParamList = {
  Fees: undefined;
  ImportFees: undefined;
  AdjustFees: undefined;
  ApartmentFees: { apartmentId: string };
  SetFee: ApartmentParams & { minMonth: string };
  NewFeeExtra: ApartmentParams & { minMonth: string };
  NewOneOffInvoice: ApartmentParams;
};

const adminAccess = { access: 'admin', module: 'fees' } as const;

export const feesScreens: ScreenDefinitions<FeesParamList> = {
  Fees: { component: FeesScreen, titleKey: 'fees.title', path: 'admin/fees', ...adminAccess },
  ImportFees: {
    component: ImportFeesScreen,
    titleKey: 'fees.import',
    path: 'admin/fees/import',
    ...adminAccess,
  },
  AdjustFees: {
    component: AdjustFeesScreen,
    titleKey: 'fees.adjust',
    path: 'admin/fees/adjust',
    ...adminAccess,
  },
  ApartmentFees: {
    component: ApartmentFeesScreen,
    titleKey: 'fees.monthlyFee',
    path: 'admin/fees/apartments/:apartmentId',
    ...adminAccess,
  },
  SetFee: { component: SetFeeScreen, titleKey: 'fees.setFee', ...adminAccess },
  NewFeeExtra: { component: NewFeeExtraScreen, titleKey: 'fees.newExtra', ...adminAccess },
  NewOneOffInvoice: { component: NewOneOffInvoiceScreen, titleKey: 'fees.charge', ...adminAccess },
};
