import { associationsMenuItems } from '../core/associations/menu-items.ts';
import { auditLogMenuItems } from '../core/audit-log/menu-items.ts';
import { billingMenuItems, billingSettingsItems } from '../core/billing/menu-items.ts';
import { deliveryMenuItems } from '../core/delivery/menu-items.ts';
import { householdsMenuItems } from '../core/households/menu-items.ts';
import { registersMenuItems } from '../core/registers/menu-items.ts';
import { suppliersMenuItems } from '../core/suppliers/menu-items.ts';
import { applicationsMenuItems } from '../modules/applications/menu-items.ts';
import { bookingsMenuItems } from '../modules/bookings/menu-items.ts';
import { consumptionMenuItems } from '../modules/consumption/menu-items.ts';
import { contactsMenuItems } from '../modules/contacts/menu-items.ts';
import { documentsMenuItems } from '../modules/documents/menu-items.ts';
import { dutiesMenuItems } from '../modules/duties/menu-items.ts';
import { eventsMenuItems } from '../modules/events/menu-items.ts';
import { faultsMenuItems } from '../modules/faults/menu-items.ts';
import { feesMenuItems } from '../modules/fees/menu-items.ts';
import { forumMenuItems } from '../modules/forum/menu-items.ts';
import { groceriesMenuItems } from '../modules/groceries/menu-items.ts';
import { gymMenuItems } from '../modules/gym/menu-items.ts';
import { inspectionsMenuItems } from '../modules/inspections/menu-items.ts';
import { locksMenuItems } from '../modules/locks/menu-items.ts';
import { marketplaceMenuItems } from '../modules/marketplace/menu-items.ts';
import { meetingsMenuItems } from '../modules/meetings/menu-items.ts';
import { messagesMenuItems } from '../modules/messages/menu-items.ts';
import { serviceOrdersMenuItems } from '../modules/service-orders/menu-items.ts';
import { spacesMenuItems } from '../modules/spaces/menu-items.ts';
import type { GroupedMenuItem, MenuItem } from '../navigation/screen-definition.ts';
import { accountingMenuItems } from './accounting/menu-items.ts';
import { associationDataMenuItems } from './association-data/menu-items.ts';
import { calendarMenuItems } from './calendar/menu-items.ts';
import { membershipsMenuItems } from './memberships/menu-items.ts';
import { moderationMenuItems } from './moderation/menu-items.ts';
import { moduleSettingsMenuItems } from './module-settings/menu-items.ts';

/** A group shows its items in this order. */
const menuItems: GroupedMenuItem[] = [
  ...billingMenuItems,
  ...accountingMenuItems,
  ...feesMenuItems,
  ...billingSettingsItems,
  ...householdsMenuItems,
  ...registersMenuItems,
  ...forumMenuItems,
  ...calendarMenuItems,
  ...eventsMenuItems,
  ...meetingsMenuItems,
  ...deliveryMenuItems,
  ...locksMenuItems,
  ...bookingsMenuItems,
  ...faultsMenuItems,
  ...inspectionsMenuItems,
  ...dutiesMenuItems,
  ...messagesMenuItems,
  ...documentsMenuItems,
  ...applicationsMenuItems,
  ...spacesMenuItems,
  ...consumptionMenuItems,
  ...contactsMenuItems,
  ...gymMenuItems,
  ...marketplaceMenuItems,
  ...serviceOrdersMenuItems,
  ...suppliersMenuItems,
  ...groceriesMenuItems,
  ...membershipsMenuItems,
  ...moderationMenuItems,
  ...associationsMenuItems,
  ...moduleSettingsMenuItems,
  ...auditLogMenuItems,
  ...associationDataMenuItems,
];

export function listMenuItems(group: GroupedMenuItem['group']): MenuItem[] {
  return menuItems.filter((item) => item.group === group);
}
