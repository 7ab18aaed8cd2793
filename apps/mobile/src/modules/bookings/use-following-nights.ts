import {
  listSlotsEndpoint,
  type Resource,
  type Slot,
  type TimeRange,
} from '@brf/contract/modules/bookings';
import { addMonths } from '@brf/contract/values/dates';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

/** Returns the free nights that directly follow `slot`, up to the maximum stay. A stay can continue into the next month. */
export function useFollowingNights(
  { id: resourceId, schedule }: Resource,
  slot: TimeRange,
): Slot[] {
  const { getLocalDate } = useFormatters();
  const month = getLocalDate(slot.startsAt).slice(0, 7);
  const options = { enabled: schedule.type === 'nights' };
  const monthQuery = useEndpointQuery(
    listSlotsEndpoint,
    { resourceId, date: `${month}-01` },
    options,
  );
  const nextMonthQuery = useEndpointQuery(
    listSlotsEndpoint,
    { resourceId, date: `${addMonths(month, 1)}-01` },
    options,
  );
  if (schedule.type !== 'nights' || monthQuery.data === undefined) {
    return [];
  }
  const laterNights = [...monthQuery.data.slots, ...(nextMonthQuery.data?.slots ?? [])]
    .filter(({ startsAt }) => startsAt > slot.startsAt)
    .slice(0, schedule.maxNightCount - 1);
  const firstUnavailableIndex = laterNights.findIndex(({ status }) => status !== 'free');
  return firstUnavailableIndex === -1 ? laterNights : laterNights.slice(0, firstUnavailableIndex);
}
