import { ApiError } from '@brf/contract/errors';
import type { Selectable } from 'kysely';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

type AssociationRow = Pick<
  Selectable<DB['associations']>,
  'name' | 'organisationNumber' | 'timeZone' | 'enabledModules'
>;

export function getAssociation(database: Database, associationId: string): Promise<AssociationRow> {
  return database
    .selectFrom('associations')
    .select(['name', 'organisationNumber', 'timeZone', 'enabledModules'])
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { associationId }));
}

/** Returns the current date in the association's time zone. */
export async function getAssociationDate(
  database: Database,
  clock: Clock,
  associationId: string,
): Promise<string> {
  const { timeZone } = await getAssociation(database, associationId);
  return getLocalDate(clock.now(), timeZone);
}
