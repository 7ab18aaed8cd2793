import type { CalendarEntryKind } from '@brf/contract/core/calendar-entries';
import type { LinkPath } from '@brf/contract/protocol/links';

/** From `startsAt` up to, but not including, `endsAt`. */
export interface CalendarRange {
  startsAt: Date;
  endsAt: Date;
}

export interface CalendarEntry {
  /** The id of the record that `path` opens. */
  id: string;
  kind: CalendarEntryKind;
  title: string;
  startsAt: Date;
  endsAt: Date;
  /** May be empty. */
  location: string;
  path: LinkPath;
}
