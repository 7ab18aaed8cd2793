import type { TimelineEntry } from '@brf/contract/core/timelines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import type { PagedQueryState } from '../../ui/lists/paged-list.tsx';
import { ThreadScreen } from '../../ui/screens/thread-screen.tsx';
import { TimelineEntryView, type TimelineSource, type TimelineTeam } from './timeline-entry.tsx';
import { useTimelineComposer, type TimelineComposerOptions } from './use-timeline-composer.tsx';

interface TimelineScreenProps extends Omit<TimelineComposerOptions, 'onSend'> {
  query: PagedQueryState<TimelineEntry>;
  source: TimelineSource;
  /** Returns undefined for an entry that is not an event of a known type. */
  describeEvent: (entry: TimelineEntry) => string | undefined;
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
  source,
  describeEvent,
}: TimelineScreenProps): ReactNode {
  const { t } = useTranslation();
  const createEntry = useEndpointMutation(source.createEntryEndpoint);
  const composer = useTimelineComposer({
    kinds,
    closedReason,
    team,
    onSend: (text) => createEntry({ ...text, ...source.recordInput }),
  });
  return (
    <ThreadScreen
      query={query}
      header={header}
      focusedItemId={focusedEntryId}
      renderItem={(entry) => (
        <TimelineEntryView
          entry={entry}
          team={team}
          source={source}
          eventDescription={describeEvent(entry)}
        />
      )}
      emptyMessage={t('timelines.empty')}
      composer={composer}
    />
  );
}
