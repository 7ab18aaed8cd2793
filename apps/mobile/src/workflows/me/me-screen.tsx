import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSignOut } from '../../api/session-context.ts';
import { useBankIdSettingsItems } from '../../core/bank-id/menu-items.ts';
import { LeaderboardNameSwitch } from '../../modules/consumption/leaderboard-name-switch.tsx';
import { contactsSettingsItems } from '../../modules/contacts/menu-items.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { moderationSettingsItems } from '../moderation/menu-items.ts';
import { FormerResidentSection } from '../move-out/former-resident-section.tsx';
import { personalDataSettingsItems } from '../personal-data/menu-items.ts';

const menuItems: MenuItem[] = [
  { screen: 'Household', titleKey: 'households.household', icon: UsersRound },
  { screen: 'Memberships', titleKey: 'accounts.memberships', icon: Building },
];

const settingsItems: MenuItem[] = [
  ...contactsSettingsItems,
  { screen: 'NotificationSettings', titleKey: 'notifications.title', icon: Bell },
  { screen: 'Language', titleKey: 'accounts.language', icon: Languages },
  { screen: 'Devices', titleKey: 'accounts.devices', icon: Smartphone },
  ...moderationSettingsItems,
  ...personalDataSettingsItems,
];

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const { user } = useSession();
  const signOut = useSignOut();
  const bankIdItems = useBankIdSettingsItems();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('accounts.signOutQuestion'),
      message: t('accounts.signOutMessage'),
      confirmLabel: t('accounts.signOut'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ScrollScreen>
      <Text variant="title">{t('accounts.me')}</Text>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <FormerResidentSection />
      <Menu items={menuItems} />
      <Menu title={t('accounts.settings')} items={[...bankIdItems, ...settingsItems]} />
      <ListGroup>
        <LeaderboardNameSwitch />
      </ListGroup>
      <Button variant="danger" label={t('accounts.signOut')} onPress={confirmSignOut} />
    </ScrollScreen>
  );
}
