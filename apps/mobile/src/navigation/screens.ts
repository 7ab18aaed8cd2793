import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AccountsParamList, accountsScreens, meTab } from '../features/accounts/screens.ts';
import {
  type AssociationsParamList,
  associationsScreens,
} from '../features/associations/screens.ts';
import { type FilesParamList, filesScreens } from '../features/files/screens.ts';
import { type ForumParamList, forumScreens, forumTab } from '../features/forum/screens.ts';
import { homeTab } from '../features/home/screens.ts';
import { type HouseholdsParamList, householdsScreens } from '../features/households/screens.ts';
import type { ScreenDefinitions } from './screen-definition.ts';

export const tabs = { Home: homeTab, Forum: forumTab, Me: meTab };

type StackParamList = AccountsParamList &
  AssociationsParamList &
  FilesParamList &
  HouseholdsParamList &
  ForumParamList;

export const stackScreens: ScreenDefinitions<StackParamList> = {
  ...accountsScreens,
  ...associationsScreens,
  ...filesScreens,
  ...householdsScreens,
  ...forumScreens,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: NavigatorScreenParams<Record<keyof typeof tabs, undefined>>;
    }
  }
}
