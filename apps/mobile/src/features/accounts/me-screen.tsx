import Building from 'lucide-react-native/icons/building';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSignOut } from '../../api/session-context.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { ListGroup, ListRow } from '../../ui/list-row.tsx';
import { ScrollScreen } from '../../ui/scroll-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

const menuItems: MenuItem[] = [
  { screen: 'Household', titleKey: 'households.household', icon: UsersRound },
  { screen: 'Memberships', titleKey: 'accounts.memberships', icon: Building },
  { screen: 'Admin', titleKey: 'associations.admin', icon: ShieldCheck },
];

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const { user } = useSession();
  const signOut = useSignOut();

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
        <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
      </ListGroup>
      <Menu items={menuItems} />
      <Button variant="danger" label={t('accounts.signOut')} onPress={confirmSignOut} />
    </ScrollScreen>
  );
}
