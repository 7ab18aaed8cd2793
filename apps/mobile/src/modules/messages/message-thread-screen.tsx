import type { TimelineEntry } from '@brf/contract/core/timelines';
import {
  createThreadEntryEndpoint,
  downloadThreadFileEndpoint,
  getMessageThreadEndpoint,
  listThreadEntriesEndpoint,
  removeThreadEntryEndpoint,
  threadStatusSchema,
  type MessageThread,
  type ThreadEventType,
} from '@brf/contract/modules/messages';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { formatHousehold } from '../../core/households/household-field.tsx';
import { listWritableKinds } from '../../core/timelines/list-writable-kinds.ts';
import type { TimelineSource } from '../../core/timelines/timeline-entry.tsx';
import { TimelineScreen } from '../../core/timelines/timeline-screen.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { ThreadHandling } from './thread-handling.tsx';
import { ThreadStatusBadge } from './thread-row.tsx';

function describeEvent(t: TFunction, { eventType, eventValue }: TimelineEntry): string | undefined {
  if (eventType === ('household_ended' satisfies ThreadEventType)) {
    return t('messages.householdEnded');
  }
  const status = threadStatusSchema.safeParse(eventValue).data;
  return eventType === ('status' satisfies ThreadEventType) && status !== undefined
    ? t(`messages.statusEvents.${status}`)
    : undefined;
}

function ThreadHeader({ thread }: { thread: MessageThread }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{thread.subject}</Text>
        <Row gap="sm" canWrap>
          <ThreadStatusBadge thread={thread} />
          <Caption>
            {thread.isBoardView ? formatHousehold(t, thread) : t('messages.participants')}
          </Caption>
        </Row>
      </Column>
      {thread.isBoardView && <ThreadHandling thread={thread} />}
      {!thread.isBoardView && thread.status === 'closed' && (
        <Notice message={t('messages.closedHint')} />
      )}
    </>
  );
}

export function MessageThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { threadId } = useRouteParams<'MessageThread'>();
  const threadQuery = useRecordQuery(getMessageThreadEndpoint, { threadId }, threadId);
  const entriesQuery = usePagedQuery(listThreadEntriesEndpoint, { threadId });
  const source: TimelineSource = {
    recordInput: { threadId },
    createEntryEndpoint: createThreadEntryEndpoint,
    removeEntryEndpoint: removeThreadEntryEndpoint,
    downloadFileEndpoint: downloadThreadFileEndpoint,
  };

  return (
    <ScreenLoader query={threadQuery}>
      {(thread) => (
        <TimelineScreen
          key={threadId}
          query={entriesQuery}
          header={<ThreadHeader thread={thread} />}
          kinds={listWritableKinds(thread)}
          describeEvent={(entry) => describeEvent(t, entry)}
          source={source}
        />
      )}
    </ScreenLoader>
  );
}
