import {
  createListingMessageEndpoint,
  getListingThreadEndpoint,
  listingThreadLink,
  listListingMessagesEndpoint,
  listListingThreadsEndpoint,
  MAX_LISTING_MESSAGE_LENGTH,
  type ListingMessage,
} from '@brf/contract/modules/marketplace/threads';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { useMembership } from '../../../api/session-context.ts';
import {
  PostingSuspendedNotice,
  useIsPostingSuspended,
} from '../../../core/accounts/posting-suspension.tsx';
import { useMarkRead } from '../../../core/notifications/use-mark-read.ts';
import { useModerationActions } from '../../../core/user-blocks/use-moderation-actions.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { translateName } from '../../../i18n/translate-name.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { ActionMenu } from '../../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../../ui/content/avatar.tsx';
import { Badge } from '../../../ui/content/badge.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Card, Row } from '../../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { SummaryRow } from '../../../ui/lists/summary-row.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { ScreenLoader } from '../../../ui/screens/scroll-screen.tsx';
import { ThreadScreen } from '../../../ui/screens/thread-screen.tsx';
import { spacing, useColours } from '../../../ui/theme.ts';

export function ListingThreadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const query = usePagedQuery(listListingThreadsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(thread) => (
          <SummaryRow
            leading={<Avatar name={thread.counterpartName} />}
            title={translateName(t, thread.counterpartName)}
            body={thread.lastMessageExcerpt ?? ''}
            maxLineCount={2}
            details={joinDetails(
              thread.listingTitle,
              thread.lastMessageAt && formatAge(thread.lastMessageAt),
            )}
            badge={thread.isUnread && <Badge label={t('marketplace.threads.unread')} />}
            onPress={() => navigation.navigate('ListingThread', { threadId: thread.id })}
          />
        )}
        empty={{
          icon: MessageCircle,
          title: t('marketplace.threads.empty'),
          message: t('marketplace.threads.emptyHint'),
        }}
      />
    </Screen>
  );
}

interface MessageBubbleProps {
  message: ListingMessage;
  counterpartName: string;
}

function MessageBubble({ message, counterpartName }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { formatDayAndTime } = useFormatters();
  const isOwn = useMembership().id === message.authorMembershipId;
  const authorName = isOwn ? t('marketplace.threads.you') : translateName(t, counterpartName);
  const moderationActions = useModerationActions(
    { contentType: 'message', contentId: message.id },
    { authorMembershipId: message.authorMembershipId, authorName },
  );
  return (
    <Row style={{ justifyContent: isOwn ? 'flex-end' : 'flex-start' }}>
      <Card
        gap="xs"
        style={{
          flexShrink: 1,
          maxWidth: '85%',
          paddingVertical: spacing.md,
          backgroundColor: isOwn ? colours.primaryMuted : colours.surface,
        }}
      >
        <Text selectable>{message.body}</Text>
        <Caption>{joinDetails(authorName, formatDayAndTime(message.createdAt))}</Caption>
      </Card>
      <ActionMenu title={t('marketplace.messageOptions')} actions={moderationActions} />
    </Row>
  );
}

export function ListingThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { threadId } = useRouteParams<'ListingThread'>();
  const threadQuery = useEndpointQuery(getListingThreadEndpoint, { threadId });
  const messagesQuery = usePagedQuery(listListingMessagesEndpoint, { threadId });
  const createMessage = useEndpointMutation(createListingMessageEndpoint);
  const isSuspended = useIsPostingSuspended();
  useMarkRead(listingThreadLink.buildPath({ threadId }), messagesQuery.data?.[0]?.id);
  return (
    <ScreenLoader query={threadQuery}>
      {({ listingId, listingTitle, counterpartName }) => (
        <ThreadScreen
          key={threadId}
          query={messagesQuery}
          header={
            <>
              <ScreenHeader title={translateName(t, counterpartName)} />
              <ListGroup>
                <ListRow
                  icon={Tag}
                  title={listingTitle}
                  onPress={() => navigation.navigate('Listing', { listingId })}
                />
              </ListGroup>
              {isSuspended && <PostingSuspendedNotice />}
            </>
          }
          renderItem={(message) => (
            <MessageBubble message={message} counterpartName={counterpartName} />
          )}
          emptyMessage={t('marketplace.threads.noMessages', { name: counterpartName })}
          composer={
            isSuspended
              ? undefined
              : {
                  label: t('marketplace.threads.write'),
                  maxLength: MAX_LISTING_MESSAGE_LENGTH,
                  onSend: (message) => createMessage({ threadId, ...message }),
                }
          }
        />
      )}
    </ScreenLoader>
  );
}
