import type { TimelineEntry } from '@brf/contract/core/timelines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQueryState } from '../../ui/lists/paged-list.tsx';
import { ThreadScreen } from '../../ui/screens/thread-screen.tsx';
import { TimelineEntryView, type TimelineEntryHandlers } from './timeline-entry.tsx';
import { useTimelineComposer, type TimelineComposerOptions } from './use-timeline-composer.tsx';

interface TimelineScreenProps extends TimelineEntryHandlers, TimelineComposerOptions {
  query: PagedQueryState<TimelineEntry>;
  /** Describes the record that owns the timeline. */
  header: ReactNode;
}

/** A record's messages, notes and events, with an input for the next message or note. */
export function TimelineScreen({
  query,
  header,
  kinds,
  onSend,
  ...handlers
}: TimelineScreenProps): ReactNode {
  const { t } = useTranslation();
  const composer = useTimelineComposer({ kinds, onSend });
  return (
    <ThreadScreen
      query={query}
      header={header}
      renderItem={(entry) => <TimelineEntryView entry={entry} {...handlers} />}
      emptyMessage={t('timelines.empty')}
      composer={composer}
    />
  );
}
