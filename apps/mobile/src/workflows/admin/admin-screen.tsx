import BookUser from 'lucide-react-native/icons/book-user';
import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { billingAdminItems } from '../../core/billing/menu-items.ts';
import { suppliersAdminItems } from '../../core/suppliers/menu-items.ts';
import { bookingsAdminItems } from '../../modules/bookings/menu-items.ts';
import { consumptionAdminItems } from '../../modules/consumption/menu-items.ts';
import { contactsAdminItems } from '../../modules/contacts/menu-items.ts';
import { documentsAdminItems } from '../../modules/documents/menu-items.ts';
import { faultsAdminItems } from '../../modules/faults/menu-items.ts';
import { feesAdminItems } from '../../modules/fees/menu-items.ts';
import { groceriesAdminItems } from '../../modules/groceries/menu-items.ts';
import { gymAdminItems } from '../../modules/gym/menu-items.ts';
import { marketplaceAdminItems } from '../../modules/marketplace/menu-items.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { accountingAdminItems } from '../accounting/menu-items.ts';
import { moderationAdminItems } from '../moderation/menu-items.ts';

const dailyItems: MenuItem[] = [
  { screen: 'News', titleKey: 'forum.news', icon: Megaphone },
  ...faultsAdminItems,
  ...documentsAdminItems,
  ...consumptionAdminItems,
  ...bookingsAdminItems,
];

const financeItems: MenuItem[] = [
  ...accountingAdminItems,
  ...feesAdminItems,
  ...gymAdminItems,
  ...billingAdminItems,
];

const moderationItems: MenuItem[] = [...marketplaceAdminItems, ...moderationAdminItems];

const associationItems: MenuItem[] = [
  { screen: 'Apartments', titleKey: 'households.apartments', icon: DoorClosed },
  { screen: 'Registers', titleKey: 'registers.title', icon: BookUser },
  { screen: 'Members', titleKey: 'memberships.members', icon: UsersRound },
  { screen: 'Modules', titleKey: 'moduleSettings.modules', icon: ToggleRight },
  { screen: 'AssociationSettings', titleKey: 'associations.settings', icon: Building },
  ...contactsAdminItems,
  ...suppliersAdminItems,
  ...groceriesAdminItems,
];

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Menu title={t('admin.sections.daily')} items={dailyItems} />
      <Menu title={t('admin.sections.finance')} items={financeItems} />
      <Menu title={t('admin.sections.moderation')} items={moderationItems} />
      <Menu title={t('admin.sections.association')} items={associationItems} />
    </ScrollScreen>
  );
}
