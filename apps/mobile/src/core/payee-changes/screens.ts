import { payeeChangesLink } from '@brf/contract/core/payee-changes';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { PayeeChangesScreen } from './payee-changes-screen.tsx';

export type PayeeChangesParamList = {
  PayeeChanges: undefined;
};

export const payeeChangesScreens: ScreenDefinitions<PayeeChangesParamList> = {
  PayeeChanges: {
    component: PayeeChangesScreen,
    titleKey: 'payeeChanges.title',
    path: payeeChangesLink.pattern,
    access: 'open_board_area',
  },
};
