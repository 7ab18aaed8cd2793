import type { AudienceType } from '@brf/contract/modules/forum/news-fields';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Change } from '@brf/contract/protocol/changes';
import { sql, type RawBuilder } from 'kysely';
import { selectActiveMemberships } from '../../core/accounts/active-memberships.ts';
import { listRolesWith } from '../../core/accounts/roles/read-roles.ts';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange, publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';

interface AudienceValues {
  type: QueryValue<AudienceType>;
  apartmentIds: QueryValue<string[]>;
  publishedAt: QueryValue<Date>;
}

export interface Viewer {
  householdId: QueryValue<string | null>;
  canManageNews: QueryValue<boolean>;
}

export interface PostScope {
  id: string;
  associationId: string;
  audienceType: AudienceType;
  isScheduled: boolean;
}

export function getViewer(actor: MemberActor): {
  householdId: string | null;
  canManageNews: boolean;
} {
  return { householdId: actor.householdId, canManageNews: hasAccess('manage_content', actor) };
}

/** News to chosen apartments can be private, so a household that moves in later is not in its audience. */
export function isInAudience(
  { type, apartmentIds, publishedAt }: AudienceValues,
  householdId: Viewer['householdId'],
): RawBuilder<boolean> {
  const isChosen = sql`addressee.apartment_id = any(${apartmentIds}::uuid[])`;
  return sql`(${type} = 'all' or coalesce((
    select case ${type}
      when 'owners' then addressee.sublessor_id is null
      when 'entrances' then ${isChosen}
      when 'apartments' then ${isChosen} and addressee.starts_on <= ${selectLocalDate(publishedAt)}
    end
    from households addressee join associations on associations.id = addressee.association_id
    where addressee.id = ${householdId}
  ), false))`;
}

/** Decides whether the enclosing query's `posts` row exists for the viewer. */
export function isPostVisibleTo({ householdId, canManageNews }: Viewer): RawBuilder<boolean> {
  const audience: AudienceValues = {
    type: sql.ref('posts.audienceType'),
    apartmentIds: sql.ref('posts.audienceApartmentIds'),
    publishedAt: sql.ref('posts.createdAt'),
  };
  return sql`(${canManageNews} or (not posts.is_scheduled and ${isInAudience(audience, householdId)}))`;
}

/** Lists the active memberships that can read the post. */
export async function listReaderIds(
  database: Database,
  now: Date,
  post: PostScope,
): Promise<string[]> {
  const managerRoles = listRolesWith('manage_content');
  const members = await database
    .selectFrom(['posts', selectActiveMemberships(database, now)])
    .select(['membershipId', 'role', 'householdId'])
    .where('posts.id', '=', post.id)
    .where('activeMemberships.associationId', '=', post.associationId)
    .where((builder) =>
      isPostVisibleTo({
        householdId: builder.ref('activeMemberships.householdId'),
        canManageNews: builder('role', 'in', managerRoles).$castTo<boolean>(),
      }),
    )
    .execute();
  return members
    .filter((member) => hasAccess('resident', member))
    .map(({ membershipId }) => membershipId);
}

export function isVisibleToEveryone({ audienceType, isScheduled }: PostScope): boolean {
  return audienceType === 'all' && !isScheduled;
}

/** Sends a live update to the post's readers. Call it before deleting the post. */
export async function publishPostChange(
  transaction: Transaction,
  clock: Clock,
  post: PostScope,
  change: Change,
): Promise<void> {
  if (isVisibleToEveryone(post)) {
    await publishChange(transaction, { associationId: post.associationId, ...change });
    return;
  }
  const readerIds = await listReaderIds(transaction, clock.now(), post);
  await publishChangeToAudiences(
    transaction,
    readerIds.map((membershipId) => ({ membershipId })),
    change,
  );
}
