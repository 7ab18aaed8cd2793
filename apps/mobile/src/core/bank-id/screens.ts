import { bankIdLink } from '@brf/contract/core/bank-id';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { BankIdScreen } from './bank-id-screen.tsx';

export type BankIdParamList = {
  BankId: undefined;
};

export const bankIdScreens: ScreenDefinitions<BankIdParamList> = {
  BankId: {
    component: BankIdScreen,
    titleKey: 'bankId.title',
    path: bankIdLink.pattern,
    access: 'user',
  },
};
