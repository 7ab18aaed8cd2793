import type { MessageThread } from '@brf/contract/modules/messages';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHousehold } from '../../core/households/household-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { SummaryRow } from '../../ui/lists/summary-row.tsx';

export function ThreadStatusBadge({
  thread: { status, isWaitingForBoard },
}: {
  thread: MessageThread;
}): ReactNode {
  const { t } = useTranslation();
  return isWaitingForBoard ? (
    <Badge label={t('messages.waiting')} tone="warning" />
  ) : (
    <Badge
      label={t(getLabelKey(`messages.statuses.${status}`))}
      tone={status === 'open' ? 'primary' : 'neutral'}
    />
  );
}

export function MessageThreadRow({ thread }: { thread: MessageThread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  return (
    <SummaryRow
      leading={<IconTile icon={MessageSquare} />}
      title={thread.subject}
      body={thread.preview}
      maxLineCount={2}
      details={joinDetails(
        thread.isBoardView && formatHousehold(t, thread),
        formatAge(thread.lastActivityAt),
        thread.assigneeName,
      )}
      badge={<ThreadStatusBadge thread={thread} />}
      onPress={() => navigation.navigate('MessageThread', { threadId: thread.id })}
    />
  );
}
