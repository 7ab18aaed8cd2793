import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { ExportAssociationScreen } from './export-screen.tsx';

export type AssociationDataParamList = {
  ExportAssociation: undefined;
};

export const associationDataScreens: ScreenDefinitions<AssociationDataParamList> = {
  ExportAssociation: {
    component: ExportAssociationScreen,
    titleKey: 'associationData.export',
    path: 'admin/export',
    access: 'manage_modules',
  },
};
