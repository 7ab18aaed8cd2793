import type { TimelineEntry } from '@brf/contract/core/timelines';
import { faultStatusSchema } from '@brf/contract/modules/faults';
import { faultEventTypeSchema } from '@brf/contract/modules/faults/timeline';
import type { TFunction } from 'i18next';
import { translateName } from '../../i18n/translate-name.ts';

/** Returns undefined for an event that this version of the app does not know. */
export function describeFaultEvent(
  t: TFunction,
  formatDate: (date: string) => string,
  { eventType, eventValue }: TimelineEntry,
): string | undefined {
  const type = faultEventTypeSchema.safeParse(eventType).data;
  const value = eventValue ?? '';
  switch (type) {
    case undefined:
      return undefined;
    case 'status': {
      const status = faultStatusSchema.safeParse(value).data;
      return status && t(`faults.statusEvents.${status}`);
    }
    case 'visit_planned':
      return t('faults.events.visit_planned', { date: formatDate(value) });
    case 'assigned':
    case 'forwarded':
    case 'forwarding_ended':
      return t(`faults.events.${type}`, { name: translateName(t, value) });
    case 'reported':
    case 'reopened':
    case 'unassigned':
    case 'service_key_allowed':
    case 'service_key_withdrawn':
    case 'merged':
    case 'duplicate_added':
    case 'duplicate_removed':
      return t(`faults.events.${type}`);
  }
}
