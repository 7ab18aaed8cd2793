import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountsScreens, type AccountsParamList } from '../core/accounts/screens.ts';
import { associationsScreens, type AssociationsParamList } from '../core/associations/screens.ts';
import { auditLogScreens, type AuditLogParamList } from '../core/audit-log/screens.ts';
import { bankIdScreens, type BankIdParamList } from '../core/bank-id/screens.ts';
import { billingScreens, type BillingParamList } from '../core/billing/screens.ts';
import { deliveryScreens, type DeliveryParamList } from '../core/delivery/screens.ts';
import { filesScreens, type FilesParamList } from '../core/files/screens.ts';
import { householdsScreens, type HouseholdsParamList } from '../core/households/screens.ts';
import {
  notificationsScreens,
  type NotificationsParamList,
} from '../core/notifications/screens.ts';
import { payeeChangesScreens, type PayeeChangesParamList } from '../core/payee-changes/screens.ts';
import { registersScreens, type RegistersParamList } from '../core/registers/screens.ts';
import { suppliersScreens, type SuppliersParamList } from '../core/suppliers/screens.ts';
import { termsOfUseScreens, type TermsOfUseParamList } from '../core/terms-of-use/screens.ts';
import { userBlocksScreens, type UserBlocksParamList } from '../core/user-blocks/screens.ts';
import {
  applicationsScreens,
  type ApplicationsParamList,
} from '../modules/applications/screens.ts';
import {
  bookingsScreens,
  bookingsTab,
  type BookingsParamList,
} from '../modules/bookings/screens.ts';
import { consumptionScreens, type ConsumptionParamList } from '../modules/consumption/screens.ts';
import { contactsScreens, type ContactsParamList } from '../modules/contacts/screens.ts';
import { documentsScreens, type DocumentsParamList } from '../modules/documents/screens.ts';
import { dutiesScreens, type DutiesParamList } from '../modules/duties/screens.ts';
import { eventsScreens, type EventsParamList } from '../modules/events/screens.ts';
import { faultsScreens, type FaultsParamList } from '../modules/faults/screens.ts';
import { feesScreens, type FeesParamList } from '../modules/fees/screens.ts';
import { forumScreens, forumTab, type ForumParamList } from '../modules/forum/screens.ts';
import { groceriesScreens, type GroceriesParamList } from '../modules/groceries/screens.ts';
import { gymScreens, type GymParamList } from '../modules/gym/screens.ts';
import { inspectionsScreens, type InspectionsParamList } from '../modules/inspections/screens.ts';
import { locksScreens, type LocksParamList } from '../modules/locks/screens.ts';
import { marketplaceScreens, type MarketplaceParamList } from '../modules/marketplace/screens.ts';
import { meetingsScreens, type MeetingsParamList } from '../modules/meetings/screens.ts';
import { messagesScreens, type MessagesParamList } from '../modules/messages/screens.ts';
import {
  serviceOrdersScreens,
  type ServiceOrdersParamList,
} from '../modules/service-orders/screens.ts';
import { spacesScreens, type SpacesParamList } from '../modules/spaces/screens.ts';
import type { ScreenDefinitions } from '../navigation/screen-definition.ts';
import { accountingScreens, type AccountingParamList } from '../workflows/accounting/screens.ts';
import {
  associationDataScreens,
  type AssociationDataParamList,
} from '../workflows/association-data/screens.ts';
import { boardScreens, boardTab, type BoardParamList } from '../workflows/board/screens.ts';
import { calendarScreens, type CalendarParamList } from '../workflows/calendar/screens.ts';
import { homeTab } from '../workflows/home/screens.ts';
import {
  inspectionFaultsScreens,
  type InspectionFaultsParamList,
} from '../workflows/inspection-faults/screens.ts';
import { meTab } from '../workflows/me/screens.ts';
import { membershipsScreens, type MembershipsParamList } from '../workflows/memberships/screens.ts';
import { moderationScreens, type ModerationParamList } from '../workflows/moderation/screens.ts';
import {
  moduleSettingsScreens,
  type ModuleSettingsParamList,
} from '../workflows/module-settings/screens.ts';
import { moveOutScreens, type MoveOutParamList } from '../workflows/move-out/screens.ts';
import {
  personalDataScreens,
  type PersonalDataParamList,
} from '../workflows/personal-data/screens.ts';
import { subletsScreens, type SubletsParamList } from '../workflows/sublets/screens.ts';

export const tabs = {
  Home: homeTab,
  Forum: forumTab,
  Bookings: bookingsTab,
  Board: boardTab,
  Me: meTab,
};

type StackParamList = AccountsParamList &
  AssociationsParamList &
  FilesParamList &
  HouseholdsParamList &
  RegistersParamList &
  DeliveryParamList &
  ForumParamList &
  NotificationsParamList &
  LocksParamList &
  BillingParamList &
  BankIdParamList &
  AssociationDataParamList &
  PayeeChangesParamList &
  MessagesParamList &
  ApplicationsParamList &
  MeetingsParamList &
  SpacesParamList &
  InspectionFaultsParamList &
  InspectionsParamList &
  DutiesParamList &
  EventsParamList &
  CalendarParamList &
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
  SubletsParamList &
  MembershipsParamList &
  ModuleSettingsParamList &
  BoardParamList &
  AuditLogParamList &
  UserBlocksParamList &
  TermsOfUseParamList &
  ModerationParamList;

export const stackScreens: ScreenDefinitions<StackParamList> = {
  ...accountsScreens,
  ...associationsScreens,
  ...filesScreens,
  ...householdsScreens,
  ...registersScreens,
  ...deliveryScreens,
  ...forumScreens,
  ...notificationsScreens,
  ...locksScreens,
  ...billingScreens,
  ...bankIdScreens,
  ...associationDataScreens,
  ...payeeChangesScreens,
  ...messagesScreens,
  ...applicationsScreens,
  ...meetingsScreens,
  ...spacesScreens,
  ...inspectionFaultsScreens,
  ...inspectionsScreens,
  ...dutiesScreens,
  ...eventsScreens,
  ...calendarScreens,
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
  ...subletsScreens,
  ...membershipsScreens,
  ...moduleSettingsScreens,
  ...boardScreens,
  ...auditLogScreens,
  ...userBlocksScreens,
  ...termsOfUseScreens,
  ...moderationScreens,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: NavigatorScreenParams<Record<keyof typeof tabs, undefined>>;
    }
  }
}
