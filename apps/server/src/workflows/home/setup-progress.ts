import type { SetupProgress } from '@brf/contract/workflows/home';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function getSetupProgress(
  { database }: Dependencies,
  { associationId }: MemberActor,
): Promise<SetupProgress> {
  return database
    .selectFrom('associations')
    .select([
      'hasChosenModules',
      sql<boolean>`organisation_number <> ''`.as('hasOrganisationNumber'),
      sql<boolean>`exists (select from apartments where association_id = ${associationId})`.as(
        'hasApartments',
      ),
      sql<boolean>`exists (select from invites where association_id = ${associationId})`.as(
        'hasInvites',
      ),
      sql<boolean>`exists (select from posts where association_id = ${associationId} and category = 'news')`.as(
        'hasNews',
      ),
    ])
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
}
