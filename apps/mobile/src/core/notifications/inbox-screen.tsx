import {
  listNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  type InboxNotification,
} from '@brf/contract/core/notifications';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOpenPath } from '../../navigation/path-guard.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { SummaryRow } from '../../ui/lists/summary-row.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { categoryDefinitions } from './categories.ts';

function NotificationRow({ notification }: { notification: InboxNotification }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const openPath = useOpenPath();
  const markRead = useEndpointMutation(markNotificationReadEndpoint);
  const { id, category, path, title, body, isRead, createdAt } = notification;

  function openNotification(): void {
    if (!isRead) {
      // The screen opens offline too. The notification then stays unread.
      void Promise.allSettled([markRead({ notificationId: id })]);
    }
    openPath(path);
  }

  return (
    <SummaryRow
      leading={
        <IconTile icon={categoryDefinitions[category].icon} tone={isRead ? 'neutral' : 'primary'} />
      }
      title={title}
      body={body.replaceAll('\n\n', '\n')}
      details={formatAge(createdAt)}
      badge={!isRead && <Badge label={t('notifications.unread')} />}
      onPress={openNotification}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listNotificationsEndpoint, {});
  const markAllRead = useEndpointMutation(markAllNotificationsReadEndpoint);
  const hasUnread = query.data?.some(({ isRead }) => !isRead);
  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        action={
          <IconButton
            icon={Settings}
            colour="primary"
            label={t('notifications.settings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PagedList
        query={query}
        layout="rows"
        header={
          hasUnread && (
            <TextButton label={t('notifications.markAllRead')} onPress={() => markAllRead({})} />
          )
        }
        hasStatelessItems
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={{
          icon: Bell,
          title: t('notifications.noNotifications'),
          message: t('notifications.noNotificationsHint'),
        }}
      />
    </Screen>
  );
}
