import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ChangeEmailScreen } from './change-email-screen.tsx';
import { DeleteAccountScreen, PrivacyScreen } from './privacy-screens.tsx';

export type PersonalDataParamList = {
  Privacy: undefined;
  DeleteAccount: undefined;
  ChangeEmail: undefined;
};

export const personalDataScreens: ScreenDefinitions<PersonalDataParamList> = {
  Privacy: {
    component: PrivacyScreen,
    titleKey: 'personalData.privacy.title',
    path: 'me/privacy',
    access: 'user',
  },
  DeleteAccount: {
    component: DeleteAccountScreen,
    titleKey: 'personalData.deletion.title',
    path: 'me/delete-account',
    access: 'user',
  },
  ChangeEmail: {
    component: ChangeEmailScreen,
    titleKey: 'personalData.email.title',
    path: 'me/email',
    access: 'user',
  },
};
