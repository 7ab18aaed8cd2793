import { ApiError } from '@brf/contract/errors';
import { normaliseApartmentNumber } from '../../../core/households/apartments/apartment-number.ts';
import { lockHousehold } from '../../../core/households/household.ts';
import { hasAccessOn } from '../../../core/households/occupancy.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { limitFailures } from '../../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { generateToken, hashToken } from '../../../infrastructure/secrets.ts';
import { hashPin, savePin } from './pins.ts';
import type { WallScreen } from './wall-screens.ts';

/** The page signs out after 30 idle seconds. This ends a session if that request is lost. */
const SESSION_LIFETIME_MS = 2 * MINUTE_MS;
const APARTMENT_LIMIT = { name: 'wall-screen-apartment', maxCountPerHour: 5 };
const SCREEN_LIMIT = { name: 'wall-screen', maxCountPerHour: 60 };

interface Credentials {
  apartmentNumber: string;
  /** The PIN, or the start code from a letter. */
  pin: string;
}

export interface WallSession {
  token: string;
  householdId: string;
}

/** An apartment has two households during a sublet, and the PIN selects one. */
async function findHousehold(
  { database, clock, secretKey }: Dependencies,
  screen: WallScreen,
  { apartmentNumber, pin }: Credentials,
): Promise<{ householdId: string; isStartCode: boolean }> {
  const rows = await database
    .selectFrom('bookingPins')
    .innerJoin('households', 'households.id', 'householdId')
    .innerJoin('apartments', 'apartments.id', 'apartmentId')
    .select(['householdId', 'pinHash', 'startCodeHash', 'startCodeExpiresAt'])
    .where('apartments.associationId', '=', screen.associationId)
    .where('normalisedNumber', '=', normaliseApartmentNumber(apartmentNumber))
    .where(hasAccessOn(screen.today))
    .execute();
  for (const { householdId, pinHash, startCodeHash, startCodeExpiresAt } of rows) {
    const hash = hashPin(secretKey, householdId, pin);
    const isStartCodeValid = startCodeExpiresAt !== null && startCodeExpiresAt > clock.now();
    if (pinHash?.equals(hash)) {
      return { householdId, isStartCode: false };
    }
    if (isStartCodeValid && startCodeHash?.equals(hash)) {
      return { householdId, isStartCode: true };
    }
  }
  throw new ApiError('UNAUTHENTICATED');
}

/** Returns null if `credentials` has a start code and `newPin` is missing. */
export async function signIn(
  dependencies: Dependencies,
  screen: WallScreen,
  credentials: Credentials,
  newPin: string | undefined,
): Promise<WallSession | null> {
  const { database, clock } = dependencies;
  const { associationId } = screen;
  const apartmentKey = `${associationId}:${normaliseApartmentNumber(credentials.apartmentNumber)}`;
  const { householdId, isStartCode } = await limitFailures(
    dependencies,
    SCREEN_LIMIT,
    screen.id,
    () =>
      limitFailures(dependencies, APARTMENT_LIMIT, apartmentKey, () =>
        findHousehold(dependencies, screen, credentials),
      ),
  );
  if (isStartCode && newPin === undefined) {
    return null;
  }

  const token = generateToken();
  await database.transaction().execute(async (transaction) => {
    await lockHousehold(transaction, householdId);
    if (isStartCode && newPin !== undefined) {
      await savePin(
        transaction,
        dependencies,
        { associationId, householdId, membershipId: null },
        newPin,
      );
    }
    await transaction
      .updateTable('bookingPins')
      .set({
        sessionHash: hashToken(token),
        sessionExpiresAt: addMilliseconds(clock.now(), SESSION_LIFETIME_MS),
      })
      .where('householdId', '=', householdId)
      .execute();
  });
  return { token, householdId };
}

/** Extends the session, or returns null if it has ended. */
export async function resumeSession(
  database: Database,
  now: Date,
  screen: WallScreen,
  token: string,
): Promise<WallSession | null> {
  const session = await database
    .updateTable('bookingPins')
    .set({ sessionExpiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
    .where('associationId', '=', screen.associationId)
    .where('sessionHash', '=', hashToken(token))
    .where('sessionExpiresAt', '>', now)
    .returning('householdId')
    .executeTakeFirst();
  return session === undefined ? null : { ...session, token };
}

/** A move-out locks the household and deletes its PIN, so no booking is made after one. */
export async function lockWallSession(
  transaction: Transaction,
  now: Date,
  screen: WallScreen,
  { householdId, token }: WallSession,
): Promise<void> {
  await lockHousehold(transaction, householdId);
  if ((await resumeSession(transaction, now, screen, token)) === null) {
    throw new ApiError('UNAUTHENTICATED');
  }
}

export async function signOut(database: Database, token: string): Promise<void> {
  await database
    .updateTable('bookingPins')
    .set({ sessionHash: null })
    .where('sessionHash', '=', hashToken(token))
    .execute();
}
