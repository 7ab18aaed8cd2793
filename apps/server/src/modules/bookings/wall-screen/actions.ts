import { randomUUID } from 'node:crypto';
import { ApiError, hasErrorCode } from '@brf/contract/errors';
import { getViewName } from '@brf/contract/modules/bookings/week-table';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Booker } from '../bookings.ts';
import { cancelBooking, finishBooking } from '../cancel-booking.ts';
import { reserveSlot } from '../create-booking.ts';
import { listSlots, type SlotRow } from '../slots/slots.ts';
import { describeSlot } from '../translations.ts';
import { describeError } from './describe-error.ts';
import { lockWallSession, signIn, type WallSession } from './sessions.ts';
import { wallScreenTranslations } from './translations.ts';
import {
  findRooms,
  getViewer,
  listScreenBookings,
  renderStep,
  renderWeek,
  type Message,
  type PageContext,
} from './views.ts';

interface SignedInContext extends PageContext {
  session: WallSession;
}

function getBooker({ screen, session, language }: SignedInContext): Booker {
  return { ...screen, language, householdId: session.householdId, membershipId: null };
}

function describeRequestedSlot(context: PageContext): string | undefined {
  const { request, screen, language } = context;
  const rooms = findRooms(context);
  if (rooms === undefined || request.startsAt === undefined || request.endsAt === undefined) {
    return undefined;
  }
  const interval = { startsAt: new Date(request.startsAt), endsAt: new Date(request.endsAt) };
  return describeSlot({ ...screen, ...interval, resourceName: getViewName(rooms) }, language);
}

/** Returns the requested hours in any room: the household's own slot, else a free one. */
async function findRequestedSlot(context: PageContext): Promise<SlotRow> {
  const { dependencies, request, screen } = context;
  const rooms = findRooms(context);
  const { startsAt, endsAt } = request;
  if (rooms === undefined || startsAt === undefined || endsAt === undefined) {
    throw new ApiError('SLOT_NOT_OFFERED');
  }
  const { slots } = await listSlots(dependencies, getViewer(context), {
    resourceId: rooms[0].id,
    date: getLocalDate(new Date(startsAt), screen.timeZone),
    dayCount: 1,
  });
  const candidates = slots.filter(
    (slot) =>
      rooms.some(({ id }) => id === slot.resourceId) &&
      slot.startsAt.getTime() === Date.parse(startsAt) &&
      slot.endsAt.getTime() === Date.parse(endsAt),
  );
  const slot =
    candidates.find(({ status }) => status === 'own') ??
    candidates.find(({ status }) => status === 'free');
  if (slot === undefined) {
    throw new ApiError(candidates.length > 0 ? 'SLOT_TAKEN' : 'SLOT_NOT_OFFERED');
  }
  return slot;
}

async function renderBookings(context: SignedInContext, message?: Message): Promise<string> {
  return renderStep(context, {
    step: 'bookings',
    heading: wallScreenTranslations[context.language].ownBookings,
    message,
    bookings: await listScreenBookings(context, context.session.householdId),
  });
}

/** A repeated request finds its own slot, and books nothing. */
async function bookSlot(context: SignedInContext): Promise<string> {
  const { dependencies, screen, session, language } = context;
  const texts = wallScreenTranslations[language];
  const { status, resourceId, startsAt, endsAt } = await findRequestedSlot(context);
  if (status === 'own') {
    return renderBookings(context, { tone: 'success', text: texts.alreadyBooked });
  }
  const booking = await dependencies.database.transaction().execute(async (transaction) => {
    await lockWallSession(transaction, dependencies.clock.now(), screen, session);
    const reservation = await reserveSlot(transaction, dependencies, getBooker(context), {
      id: randomUUID(),
      resourceId,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
    });
    // The board can set a price during this request.
    if (reservation.booking.priceOre > 0) {
      throw new ApiError('SLOT_NOT_OFFERED');
    }
    return reservation.booking;
  });
  return renderStep(context, {
    step: 'result',
    heading: texts.booked,
    message: { tone: 'success', text: describeSlot(booking, language) },
  });
}

async function releaseSlot(context: SignedInContext, action: 'cancel' | 'finish'): Promise<string> {
  const { dependencies, request, session, language } = context;
  const bookings = await listScreenBookings(context, session.householdId);
  const booking = bookings.find(({ id }) => id === request.bookingId);
  if (booking === undefined) {
    return renderBookings(context);
  }
  const releaseBooking = action === 'cancel' ? cancelBooking : finishBooking;
  await releaseBooking(dependencies, getBooker(context), booking.id);
  return renderStep(context, {
    step: 'result',
    heading: wallScreenTranslations[language].released[action],
    message: { tone: 'success', text: booking.text },
  });
}

async function runSignedInAction(context: SignedInContext): Promise<string> {
  const { request, language } = context;
  const { action, startsAt, endsAt } = request;
  if (action === 'chooseSlot') {
    const texts = wallScreenTranslations[language];
    return renderStep(context, {
      step: 'confirm',
      heading: describeRequestedSlot(context) ?? texts.book,
      submitLabel: texts.book,
      fields: { action: 'book', startsAt, endsAt },
    });
  }
  try {
    if (action === 'cancel' || action === 'finish') {
      return await releaseSlot(context, action);
    }
    return await (action === 'book' ? bookSlot(context) : renderBookings(context));
  } catch (error) {
    const message = describeError(error, language);
    const isAtLimit = hasErrorCode(error, 'BOOKING_LIMIT_REACHED');
    return action === 'book' && !isAtLimit
      ? renderWeek(context, message)
      : renderBookings(context, message);
  }
}

/** The form repeats the action, so that signing in also books the chosen slot. */
async function renderSignIn(
  context: PageContext,
  step: 'signIn' | 'choosePin',
  message?: Message,
): Promise<string> {
  const { dependencies, request, screen, language } = context;
  const texts = wallScreenTranslations[language];
  const { startsAt, endsAt, apartmentNumber, pin } = request;
  const slotText = describeRequestedSlot(context);
  const apartmentWithLetters = await dependencies.database
    .selectFrom('apartments')
    .select('id')
    .where('associationId', '=', screen.associationId)
    .where('normalisedNumber', '~', '\\D')
    .limit(1)
    .executeTakeFirst();
  return renderStep(context, {
    step,
    message,
    heading: slotText ?? texts.ownBookings,
    submitLabel: slotText === undefined ? texts.continue : texts.book,
    apartmentNumber,
    hasLettersInNumbers: apartmentWithLetters !== undefined,
    fields: {
      action: slotText === undefined ? 'listBookings' : 'book',
      startsAt,
      endsAt,
      ...(step === 'choosePin' && { apartmentNumber, pin }),
    },
  });
}

/** Runs an action that needs a household, and signs it in first if the request has credentials. */
export async function runHouseholdAction(context: PageContext): Promise<string> {
  const { dependencies, request, screen, session, language } = context;
  const { apartmentNumber, pin, newPin } = request;
  if (session !== null) {
    return runSignedInAction({ ...context, session });
  }
  if (apartmentNumber === undefined || pin === undefined) {
    return renderSignIn(context, 'signIn');
  }
  let newSession: WallSession | null;
  try {
    newSession = await signIn(dependencies, screen, { apartmentNumber, pin }, newPin);
  } catch (error) {
    return renderSignIn(context, 'signIn', describeError(error, language));
  }
  return newSession === null
    ? renderSignIn(context, 'choosePin')
    : runSignedInAction({ ...context, session: newSession });
}
