import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AssociationSettingsScreen } from './association-settings-screen.tsx';

export type AssociationsParamList = {
  AssociationSettings: undefined;
};

export const associationsScreens: ScreenDefinitions<AssociationsParamList> = {
  AssociationSettings: {
    component: AssociationSettingsScreen,
    titleKey: 'associations.settings',
    path: 'admin/association',
    access: 'manage_registers',
  },
};
