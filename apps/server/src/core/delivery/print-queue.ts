import {
  type getPrintQueueEndpoint,
  type listWaitingLettersEndpoint,
  type WaitingLetter,
} from '@brf/contract/core/delivery';
import { ApiError } from '@brf/contract/errors';
import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { hasMovedOut } from '../households/occupancy.ts';
import { LETTER_PERMISSIONS } from './notice.ts';

type Officer = Pick<MemberActor, 'associationId' | 'role' | 'householdId' | 'today'>;

export interface LetterFilter {
  sourceId?: string;
  batchId?: string;
}

interface LetterRow extends Known<WaitingLetter> {
  sourceId: string;
  batchId: string | null;
  printedAt: Date | null;
  createdAt: Date;
  floor: number;
  nationalApartmentNumber: string;
  normalisedNumber: string;
}

/** By entrance and floor. The national number gives the floor of an apartment that has none on record. */
export const LETTER_ORDER = [
  'streetAddress',
  'floor',
  'nationalApartmentNumber',
  'normalisedNumber',
  'letters.createdAt',
  'letters.id',
] as const;

/** Selects the deliveries that match the filter and that the actor has the permission to see. */
function selectDeliveries(
  database: Database,
  actor: Officer,
  { sourceId, batchId }: LetterFilter,
): SelectQueryBuilder<DB, 'deliveries', object> {
  return database
    .selectFrom('deliveries')
    .where((builder) =>
      builder.and({ 'deliveries.associationId': actor.associationId, sourceId, batchId }),
    )
    .where(
      'permission',
      'in',
      LETTER_PERMISSIONS.filter((permission) => hasAccess(permission, actor)),
    );
}

/** Throws unless the source or the batch of `filter` has a delivery that the actor may see. */
export async function assertFilterExists(
  database: Database,
  actor: Officer,
  filter: LetterFilter,
): Promise<void> {
  const { sourceId, batchId } = filter;
  if (sourceId !== undefined || batchId !== undefined) {
    await selectDeliveries(database, actor, filter)
      .select('id')
      .limit(1)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { sourceId, batchId }));
  }
}

/**
 * Excludes the letters that would reach someone else's door: those to a household that has moved out,
 * and those without a postal address to one that has not moved in yet.
 */
export function selectWaitingLetters(
  database: Database,
  actor: Officer,
  filter: LetterFilter,
): SelectQueryBuilder<DB & { letters: LetterRow }, 'letters', object> {
  const letters = selectDeliveries(database, actor, filter)
    .innerJoin('households', 'households.id', 'deliveries.householdId')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .leftJoin('persons', (join) =>
      join.onRef('persons.id', '=', 'deliveries.personId').on('isProtected', '=', false),
    )
    .select([
      'deliveries.id',
      'deliveries.createdAt',
      'sourceId',
      'batchId',
      'printedAt',
      'apartmentNumber',
      'nationalApartmentNumber',
      'normalisedNumber',
      'letterReason as reason',
      'persons.name as recipientName',
      sql`content -> 'letter' ->> 'heading'`.as('heading'),
      sql`street_address collate swedish`.as('streetAddress'),
      sql`coalesce(floor, 0)`.as('floor'),
      sql`coalesce(postal_address <> '', false)`.as('hasPostalAddress'),
      sql`batch_id is not null`.as('isPrinted'),
    ])
    .where('channel', '=', 'letter')
    .where('status', '=', sql.lit('pending'))
    .where((builder) => builder.not(hasMovedOut(builder.ref('households.id'), actor.today)))
    .where((builder) => builder('startsOn', '<=', actor.today).or('postalAddress', '<>', ''));
  return database.selectFrom(letters.$castTo<LetterRow>().as('letters'));
}

/** Counts the undelivered letters that the actor may see. The actor has `manage_content`. */
export async function countWaitingLetters(
  database: Database,
  actor: Officer,
  filter: LetterFilter = {},
): Promise<{ letterCount: number; unprintedCount: number; waitingSince: Date | null }> {
  return selectWaitingLetters(database, actor, filter)
    .select(({ fn }) => [
      fn.countAll<number>().as('letterCount'),
      fn.countAll<number>().filterWhere('isPrinted', '=', false).as('unprintedCount'),
      fn.min<Date | null>('createdAt').as('waitingSince'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listWaitingLetters(
  { database }: Dependencies,
  actor: MemberActor,
  { cursor, ...filter }: ParsedInput<typeof listWaitingLettersEndpoint>,
): Promise<Page<LetterRow>> {
  await assertFilterExists(database, actor, filter);
  return fetchPage(selectWaitingLetters(database, actor, filter).selectAll(), {
    orderBy: LETTER_ORDER,
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}

export async function getPrintQueue(
  { database }: Dependencies,
  actor: MemberActor,
  filter: LetterFilter,
): Promise<EndpointResult<typeof getPrintQueueEndpoint>> {
  await assertFilterExists(database, actor, filter);
  const { unprintedCount } = await countWaitingLetters(database, actor, filter);
  const batches = await selectWaitingLetters(database, actor, filter)
    .select(({ fn }) => ['batchId as id', 'printedAt', fn.countAll<number>().as('letterCount')])
    .where('isPrinted', '=', true)
    .groupBy(['batchId', 'printedAt'])
    .orderBy('printedAt')
    .$narrowType<{ id: NotNull; printedAt: NotNull }>()
    .execute();
  return { unprintedCount, batches };
}
