import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountingScreens, type AccountingParamList } from '../features/accounting/screens.ts';
import { accountsScreens, meTab, type AccountsParamList } from '../features/accounts/screens.ts';
import {
  associationsScreens,
  type AssociationsParamList,
} from '../features/associations/screens.ts';
import { billingScreens, type BillingParamList } from '../features/billing/screens.ts';
import {
  bookingsScreens,
  bookingsTab,
  type BookingsParamList,
} from '../features/bookings/screens.ts';
import { consumptionScreens, type ConsumptionParamList } from '../features/consumption/screens.ts';
import { contactsScreens, type ContactsParamList } from '../features/contacts/screens.ts';
import { documentsScreens, type DocumentsParamList } from '../features/documents/screens.ts';
import { faultsScreens, type FaultsParamList } from '../features/faults/screens.ts';
import { feesScreens, type FeesParamList } from '../features/fees/screens.ts';
import { filesScreens, type FilesParamList } from '../features/files/screens.ts';
import { forumScreens, forumTab, type ForumParamList } from '../features/forum/screens.ts';
import { groceriesScreens, type GroceriesParamList } from '../features/groceries/screens.ts';
import { gymScreens, type GymParamList } from '../features/gym/screens.ts';
import { homeTab } from '../features/home/screens.ts';
import { householdsScreens, type HouseholdsParamList } from '../features/households/screens.ts';
import { locksScreens, type LocksParamList } from '../features/locks/screens.ts';
import { marketplaceScreens, type MarketplaceParamList } from '../features/marketplace/screens.ts';
import { moderationScreens, type ModerationParamList } from '../features/moderation/screens.ts';
import { moveOutScreens, type MoveOutParamList } from '../features/move-out/screens.ts';
import {
  notificationsScreens,
  type NotificationsParamList,
} from '../features/notifications/screens.ts';
import {
  personalDataScreens,
  type PersonalDataParamList,
} from '../features/personal-data/screens.ts';
import {
  serviceOrdersScreens,
  type ServiceOrdersParamList,
} from '../features/service-orders/screens.ts';
import { suppliersScreens, type SuppliersParamList } from '../features/suppliers/screens.ts';
import type { ScreenDefinitions } from './screen-definition.ts';

export const tabs = { Home: homeTab, Forum: forumTab, Bookings: bookingsTab, Me: meTab };

type StackParamList = AccountsParamList &
  AssociationsParamList &
  FilesParamList &
  HouseholdsParamList &
  ForumParamList &
  NotificationsParamList &
  LocksParamList &
  BillingParamList &
  FaultsParamList &
  DocumentsParamList &
  ConsumptionParamList &
  ContactsParamList &
  FeesParamList &
  GymParamList &
  AccountingParamList &
  BookingsParamList &
  MarketplaceParamList &
  SuppliersParamList &
  ServiceOrdersParamList &
  GroceriesParamList &
  MoveOutParamList &
  PersonalDataParamList &
  ModerationParamList;

export const stackScreens: ScreenDefinitions<StackParamList> = {
  ...accountsScreens,
  ...associationsScreens,
  ...filesScreens,
  ...householdsScreens,
  ...forumScreens,
  ...notificationsScreens,
  ...locksScreens,
  ...billingScreens,
  ...faultsScreens,
  ...documentsScreens,
  ...consumptionScreens,
  ...contactsScreens,
  ...feesScreens,
  ...gymScreens,
  ...accountingScreens,
  ...bookingsScreens,
  ...marketplaceScreens,
  ...suppliersScreens,
  ...serviceOrdersScreens,
  ...groceriesScreens,
  ...moveOutScreens,
  ...personalDataScreens,
  ...moderationScreens,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: NavigatorScreenParams<Record<keyof typeof tabs, undefined>>;
    }
  }
}
