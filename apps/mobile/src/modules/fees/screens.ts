import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ApartmentFeesScreen } from './apartment-fees-screen.tsx';
import { AdjustFeesScreen, DistributeFeesScreen, ImportFeesScreen } from './bulk-fee-screens.tsx';
import { NewFeeExtraScreen, NewOneOffInvoiceScreen, SetFeeScreen } from './fee-form-screens.tsx';
import { FeeRunScreen } from './fee-run-screen.tsx';
import { FeesScreen } from './fees-screen.tsx';

type ApartmentParams = { apartmentId: string; apartmentNumber: string };

export type FeesParamList = {
  FeeRun: undefined;
  DistributeFees: undefined;
  Fees: undefined;
  ImportFees: undefined;
  AdjustFees: undefined;
  ApartmentFees: { apartmentId: string };
  SetFee: ApartmentParams & { minMonth: string };
  NewFeeExtra: ApartmentParams & { minMonth: string };
  NewOneOffInvoice: ApartmentParams;
};

export const feesScreens: ScreenDefinitions<FeesParamList> = {
  Fees: {
    component: FeesScreen,
    titleKey: 'fees.title',
    path: 'admin/fees',
    access: 'read_finance',
    module: 'fees',
  },
  ImportFees: {
    component: ImportFeesScreen,
    titleKey: 'fees.import',
    path: 'admin/fees/import',
    access: 'manage_finance',
    module: 'fees',
  },
  AdjustFees: {
    component: AdjustFeesScreen,
    titleKey: 'fees.adjust',
    path: 'admin/fees/adjust',
    access: 'manage_finance',
    module: 'fees',
  },
  ApartmentFees: {
    component: ApartmentFeesScreen,
    titleKey: 'fees.monthlyFee',
    path: 'admin/fees/apartments/:apartmentId',
    access: 'read_finance',
    module: 'fees',
  },
  SetFee: {
    component: SetFeeScreen,
    titleKey: 'fees.setFee',
    access: 'manage_finance',
    module: 'fees',
  },
  NewFeeExtra: {
    component: NewFeeExtraScreen,
    titleKey: 'fees.newExtra',
    access: 'manage_finance',
    module: 'fees',
  },
  NewOneOffInvoice: {
    component: NewOneOffInvoiceScreen,
    titleKey: 'fees.oneOffInvoice',
    access: 'manage_finance',
    module: 'fees',
  },
  FeeRun: {
    component: FeeRunScreen,
    titleKey: 'fees.run.title',
    path: 'admin/fees/next-run',
    access: 'read_finance',
    module: 'fees',
  },
  DistributeFees: {
    component: DistributeFeesScreen,
    titleKey: 'fees.distribute',
    path: 'admin/fees/distribute',
    access: 'manage_finance',
    module: 'fees',
  },
};
