import { ApiError } from '@brf/contract/errors';
import {
  OPEN_FAULT_STATUSES,
  type CommonFault,
  type listCommonFaultsEndpoint,
  type setFaultFollowedEndpoint,
} from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';

function selectCommonFaults(
  database: Database,
  { associationId, membershipId }: MemberActor,
): SelectQueryBuilder<DB, 'faults', Known<CommonFault>> {
  return database
    .selectFrom('faults')
    .select([
      'id',
      'category',
      'locationDetail',
      'status',
      sql<boolean>`reporter_membership_id = ${membershipId} and not is_staff_report`.as('isOwn'),
      sql<boolean>`(select true from fault_followers where fault_id = faults.id and membership_id = ${membershipId}) is not null`.as(
        'isFollowed',
      ),
    ])
    .where('associationId', '=', associationId)
    .where('householdId', 'is', null);
}

export function getCommonFault(
  database: Database,
  actor: MemberActor,
  faultId: string,
): Promise<Known<CommonFault>> {
  return selectCommonFaults(database, actor)
    .where('id', '=', faultId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { faultId }));
}

export async function listCommonFaults(
  { database }: Dependencies,
  actor: MemberActor,
  { category, cursor }: ParsedInput<typeof listCommonFaultsEndpoint>,
): Promise<Page<Known<CommonFault>>> {
  const query = selectCommonFaults(database, actor).where('status', 'in', OPEN_FAULT_STATUSES);
  return fetchPage(category === undefined ? query : query.where('category', '=', category), {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}

export async function setFaultFollowed(
  { database }: Dependencies,
  actor: MemberActor,
  { faultId, isFollowed }: ParsedInput<typeof setFaultFollowedEndpoint>,
): Promise<void> {
  const { associationId, membershipId } = actor;
  await database.transaction().execute(async (transaction) => {
    await getCommonFault(transaction, actor, faultId);

    if (isFollowed) {
      await transaction
        .insertInto('faultFollowers')
        .values({ associationId, faultId, membershipId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await transaction
        .deleteFrom('faultFollowers')
        .where('faultId', '=', faultId)
        .where('membershipId', '=', membershipId)
        .execute();
    }
    await publishChange(transaction, { membershipId, topic: 'faults' });
  });
}
