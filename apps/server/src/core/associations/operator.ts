import type { DatabaseDependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import { getAssociation } from './read-association.ts';

/** Returns the actor for a CLI command on one association. */
export async function getOperatorActor(
  { database, clock }: DatabaseDependencies,
  associationId: string,
): Promise<AdminOrOperator> {
  const { timeZone } = await getAssociation(database, associationId);
  return {
    associationId,
    membershipId: null,
    timeZone,
    today: getLocalDate(clock.now(), timeZone),
  };
}
