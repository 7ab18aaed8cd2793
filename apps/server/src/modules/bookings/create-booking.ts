import { ApiError } from '@brf/contract/errors';
import type { createBookingEndpoint, Resource } from '@brf/contract/modules/bookings';
import { getCancelDeadline } from '@brf/contract/modules/bookings/schedules';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { selectHouseholdForUpdate } from '../../core/households/household.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { billBooking } from './billing.ts';
import { publishBookingChange, selectBookings, type Booker, type BookingRow } from './bookings.ts';
import { releaseExpiredHolds } from './holds.ts';
import { insertBooking, type NewBooking } from './insert-booking.ts';
import { getReminderTime } from './reminders.ts';
import { selectResources } from './resources.ts';
import { getSlotState } from './slot-state.ts';
import { getOfferedInterval } from './slots/schedule.ts';

const HOLD_DURATION_MS = 10 * MINUTE_MS;

interface BookingRequest extends ParsedInput<typeof createBookingEndpoint> {
  /** The household does not pay in the app, whatever the resource's setting. */
  isMadeByBoard?: boolean;
}

/**
 * The household's lock protects its booking limit. The shared lock on the resource makes a new
 * block wait, so that it sees every booking that it overlaps.
 */
const lockedResourceQuery = precompileQuery(
  (
    database,
    getParameter: GetParameter<
      Pick<Booker, 'associationId' | 'householdId'> & { resourceId: string }
    >,
  ) =>
    selectResources(database, { associationId: getParameter('associationId') })
      .select(
        selectHouseholdForUpdate(database, getParameter('householdId')).as('lockedHouseholdId'),
      )
      .where('id', '=', getParameter('resourceId'))
      .forKeyShare(),
);

/** Without the fees module, the board collects the price of a booking that it makes. */
function chooseBilling(
  booker: Booker,
  resource: Known<Resource>,
  { isMadeByBoard }: BookingRequest,
): 'none' | 'app' | 'notice' {
  const hasNotices = booker.enabledModules.includes('fees');
  if (resource.priceOre === 0) {
    return 'none';
  }
  if (isMadeByBoard) {
    return hasNotices ? 'notice' : 'none';
  }
  if (resource.isBilledOnNotice && !hasNotices) {
    throw new ApiError('NOTICE_BILLING_UNAVAILABLE');
  }
  return resource.isBilledOnNotice ? 'notice' : 'app';
}

function buildBooking(
  booker: Booker,
  resource: Known<Resource>,
  request: BookingRequest,
  now: Date,
): NewBooking {
  const { startsAt, endsAt, slotCount } = getOfferedInterval(resource, request, { ...booker, now });
  const billing = chooseBilling(booker, resource, request);
  const isHeld = billing === 'app';
  return {
    id: request.id,
    associationId: booker.associationId,
    resourceId: resource.id,
    householdId: booker.householdId,
    creatorMembershipId: booker.membershipId,
    status: isHeld ? 'held' : 'confirmed',
    startsAt,
    endsAt,
    nightCount: resource.schedule.type === 'nights' ? slotCount : null,
    isBilledOnNotice: billing === 'notice',
    priceOre: resource.priceOre * slotCount,
    cancelDeadline: getCancelDeadline(startsAt, resource.cancelHours),
    holdExpiresAt: isHeld ? addMilliseconds(now, HOLD_DURATION_MS) : null,
    remindAt: getReminderTime(resource, startsAt, now),
    createdAt: now,
  };
}

async function getRepeatedBooking(
  transaction: Transaction,
  now: Date,
  { associationId, householdId, membershipId }: Booker,
  { id, resourceId, startsAt, endsAt }: BookingRequest,
): Promise<BookingRow> {
  const booking = await selectBookings(transaction)
    .where('bookings.id', '=', id)
    .where('bookings.associationId', '=', associationId)
    .where('creatorMembershipId', 'is not distinct from', membershipId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { bookingId: id }));
  const hasExpired = booking.holdExpiresAt !== null && booking.holdExpiresAt <= now;
  if (booking.status === 'cancelled' || hasExpired) {
    throw new ApiError('NO_LONGER_ACTIVE', { id, status: booking.status });
  }
  assertSameContent(booking, {
    householdId,
    resourceId,
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
  return booking;
}

/** Books and bills a slot. `isNew` is false if the request repeats an earlier one. */
export async function reserveSlot(
  transaction: Transaction,
  dependencies: Dependencies,
  booker: Booker,
  request: BookingRequest,
): Promise<{ booking: BookingRow; isNew: boolean }> {
  const { associationId, householdId } = booker;
  const resource = await lockedResourceQuery.executeTakeFirstOrThrow(
    transaction,
    { associationId, householdId, resourceId: request.resourceId },
    () => new ApiError('NOT_FOUND', { resourceId: request.resourceId }),
  );
  const now = dependencies.clock.now();
  const slotState = await getSlotState(transaction, now, { ...request, householdId });
  if (slotState.isRepeat) {
    return { booking: await getRepeatedBooking(transaction, now, booker, request), isNew: false };
  }
  const newBooking = buildBooking(booker, resource, request, now);
  if (slotState.isBlocked) {
    throw new ApiError('SLOT_TAKEN', { startsAt: request.startsAt });
  }
  if (slotState.activeBookingCount >= resource.maxActivePerHousehold) {
    throw new ApiError('BOOKING_LIMIT_REACHED', { limit: resource.maxActivePerHousehold });
  }

  if (slotState.hasExpiredHolds) {
    await releaseExpiredHolds(transaction, dependencies, resource.id);
  }
  if (!(await insertBooking(transaction, newBooking))) {
    throw new ApiError('SLOT_TAKEN', { startsAt: request.startsAt });
  }
  const booking = {
    ...newBooking,
    invoiceId: null,
    isFinishedEarly: false,
    revocationReason: null,
    repaymentKind: null,
    repaidOre: 0,
    resourceName: resource.name,
    resourceKind: resource.kind,
    houseRules: resource.houseRules,
    timeZone: booker.timeZone,
  };
  await publishBookingChange(transaction, booking);
  return { booking: await billBooking(transaction, dependencies, booker, booking), isNew: true };
}

export async function createBooking(
  dependencies: Dependencies,
  booker: Booker,
  input: ParsedInput<typeof createBookingEndpoint>,
): Promise<BookingRow> {
  const { booking } = await dependencies.database
    .transaction()
    .execute((transaction) => reserveSlot(transaction, dependencies, booker, input));
  return booking;
}
