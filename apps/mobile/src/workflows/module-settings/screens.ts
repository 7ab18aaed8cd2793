import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ModulesScreen } from './modules-screen.tsx';

export type ModuleSettingsParamList = {
  Modules: undefined;
};

export const moduleSettingsScreens: ScreenDefinitions<ModuleSettingsParamList> = {
  Modules: {
    component: ModulesScreen,
    titleKey: 'moduleSettings.modules',
    path: 'admin/modules',
    access: 'manage_modules',
  },
};
