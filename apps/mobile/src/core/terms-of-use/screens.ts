import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { TermsOfUseScreen } from './terms-of-use.tsx';

export type TermsOfUseParamList = {
  TermsOfUse: undefined;
};

export const termsOfUseScreens: ScreenDefinitions<TermsOfUseParamList> = {
  TermsOfUse: {
    component: TermsOfUseScreen,
    titleKey: 'termsOfUse.title',
    path: 'me/terms',
    access: 'user',
  },
};
