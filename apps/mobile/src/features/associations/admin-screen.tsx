import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { ScrollScreen } from '../../ui/scroll-screen.tsx';

const dailyItems: MenuItem[] = [{ screen: 'News', titleKey: 'forum.news', icon: Megaphone }];

const associationItems: MenuItem[] = [
  { screen: 'Apartments', titleKey: 'households.apartments', icon: DoorClosed },
  { screen: 'Members', titleKey: 'associations.members', icon: UsersRound },
  { screen: 'Modules', titleKey: 'associations.modules', icon: ToggleRight },
  { screen: 'AssociationSettings', titleKey: 'associations.settings', icon: Building },
];

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Menu title={t('associations.sections.daily')} items={dailyItems} />
      <Menu title={t('associations.sections.association')} items={associationItems} />
    </ScrollScreen>
  );
}
