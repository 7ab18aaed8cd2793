import type { Sublet } from '@brf/contract/workflows/sublets';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { NewSubletScreen, SubletEndScreen } from './sublet-form-screens.tsx';

export type SubletsParamList = {
  NewSublet: { apartmentId: string };
  SubletEnd: Sublet;
};

export const subletsScreens: ScreenDefinitions<SubletsParamList> = {
  NewSublet: {
    component: NewSubletScreen,
    titleKey: 'sublets.title',
    path: 'admin/apartments/:apartmentId/sublets/new',
    access: 'manage_registers',
  },
  SubletEnd: {
    component: SubletEndScreen,
    titleKey: 'sublets.changeEnd',
    access: 'manage_registers',
  },
};
