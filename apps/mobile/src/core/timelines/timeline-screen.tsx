import type { TimelineEntry } from '@brf/contract/core/timelines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQueryState } from '../../ui/lists/paged-list.tsx';
import { ThreadScreen } from '../../ui/screens/thread-screen.tsx';
import {
  TimelineEntryView,
  type TimelineEntryHandlers,
  type TimelineTeam,
} from './timeline-entry.tsx';
import { useTimelineComposer, type TimelineComposerOptions } from './use-timeline-composer.tsx';

interface TimelineScreenProps extends TimelineEntryHandlers, TimelineComposerOptions {
  query: PagedQueryState<TimelineEntry>;
  /** Describes the record that owns the timeline. */
  header: ReactNode;
  team?: TimelineTeam;
  /** The entry to scroll to, such as the one that a notification is about. */
  focusedEntryId?: string;
}

/** A record's messages, notes and events, with an input for the next message or note. */
export function TimelineScreen({
  query,
  header,
  team = 'board',
  focusedEntryId,
  kinds,
  closedReason,
  onSend,
  ...handlers
}: TimelineScreenProps): ReactNode {
  const { t } = useTranslation();
  const composer = useTimelineComposer({ kinds, closedReason, team, onSend });
  return (
    <ThreadScreen
      query={query}
      header={header}
      focusedItemId={focusedEntryId}
      renderItem={(entry) => <TimelineEntryView entry={entry} team={team} {...handlers} />}
      emptyMessage={t('timelines.empty')}
      composer={composer}
    />
  );
}
