import type { homeBookingsSchema } from '@brf/contract/bookings';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function getHomeBookings(
  _dependencies: Dependencies,
  _actor: MemberActor,
): Promise<z.input<typeof homeBookingsSchema>> {
  return null;
}
