import { addDays } from '@brf/contract/values/dates';
import type { CalendarEntry } from '../../core/features/calendar-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstant } from '../../infrastructure/calendar.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listEnabledFeatures } from '../features.ts';

const AGENDA_DAY_COUNT = 366;

export async function getAgenda(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<CalendarEntry[]> {
  const { today, timeZone } = actor;
  const range = {
    startsAt: getInstant(today, '00:00', timeZone),
    endsAt: getInstant(addDays(today, AGENDA_DAY_COUNT), '00:00', timeZone),
  };
  const entries: CalendarEntry[] = [];
  // One feature at a time, so that a request uses one connection.
  for (const feature of listEnabledFeatures(actor)) {
    entries.push(...((await feature.listCalendarEntries?.(dependencies, actor, range)) ?? []));
  }
  return entries.toSorted((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}
