import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { UserBlocksScreen } from './user-blocks-screen.tsx';

export type UserBlocksParamList = {
  UserBlocks: undefined;
};

export const userBlocksScreens: ScreenDefinitions<UserBlocksParamList> = {
  UserBlocks: {
    component: UserBlocksScreen,
    titleKey: 'userBlocks.title',
    path: 'me/blocked',
    access: 'resident',
  },
};
