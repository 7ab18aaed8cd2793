import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectHouseholdBookings, type BookingRow } from './bookings.ts';

export async function getHomeBookings(
  { database, clock }: Dependencies,
  actor: MemberActor,
): Promise<BookingRow[]> {
  if (!actor.enabledModules.includes('bookings')) {
    return [];
  }
  return selectHouseholdBookings(database, clock.now(), actor.householdId).limit(1).execute();
}
