import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons/icon-button.tsx';

export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      count={hasUnread ? unreadCount : undefined}
      colour={hasUnread ? 'primary' : 'text'}
      isFilled={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
