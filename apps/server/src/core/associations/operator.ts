import { ApiError } from '@brf/contract/errors';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';

/** Returns the actor for a CLI command on one association. */
export async function getOperatorActor(
  { database, clock }: DatabaseDependencies,
  associationId: string,
): Promise<AdminOrOperator> {
  const { timeZone } = await database
    .selectFrom('associations')
    .select('timeZone')
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { associationId }));
  return {
    associationId,
    membershipId: null,
    timeZone,
    today: getLocalDate(clock.now(), timeZone),
  };
}
