import { randomUUID } from 'node:crypto';
import type { SpaceType } from '@brf/contract/core/space-types';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { deleteDeliveries, deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { deleteNotifications } from '../../core/notifications/notification-sources.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { getSpaceSettings } from './settings.ts';
import { createSpaceNotice, type SpaceLabel } from './space-notices.ts';

// The caller of each function that writes has locked the ledger.

export type OfferRow = Selectable<DB['spaceOffers']> &
  SpaceLabel & { monthlyPriceOre: number; startsOn: string };

/** The first day from `today` on which the enclosing query's `spaces` row has no holder. Null if that is unknown. */
export function selectFirstFreeDay(today: string): RawBuilder<string | null> {
  return sql`(
    select case when count(*) = count(ends_on) then greatest(max(ends_on), ${today}::date) end
    from space_contracts where space_id = spaces.id and ends_on is distinct from starts_on
  )`;
}

export function selectOffers(
  database: Database,
  { associationId, today }: AssociationDay,
): SelectQueryBuilder<DB, 'spaceOffers' | 'spaces', OfferRow> {
  return database
    .selectFrom('spaceOffers')
    .innerJoin('spaces', 'spaces.id', 'spaceOffers.spaceId')
    .selectAll('spaceOffers')
    .select([
      'type',
      'spaceNumber',
      'monthlyPriceOre',
      selectFirstFreeDay(today).$notNull().as('startsOn'),
    ])
    .where('spaceOffers.associationId', '=', associationId);
}

/** Withdraws the offers' letters too. */
export async function closeOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  offers: OfferRow[],
  status: 'accepted' | 'declined' | 'expired' | 'withdrawn',
): Promise<void> {
  for (const offer of offers) {
    await transaction
      .updateTable('spaceOffers')
      .set({ status })
      .where('id', '=', offer.id)
      .execute();
    await deleteDeliveries(transaction, { associationId: offer.associationId, sourceId: offer.id });
    await deleteNotifications(transaction, offer.id);
    // A household that never received the offer needs no notice of its end.
    if ((status === 'expired' || status === 'withdrawn') && offer.expiresOn !== null) {
      await deliverNotices(transaction, dependencies, [
        createSpaceNotice(offer, (texts) => texts.offerEnded[status]),
      ]);
    }
  }
}

export async function withdrawSpaceOffer(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  spaceId: string,
): Promise<void> {
  const offers = await selectOffers(transaction, day)
    .where('spaceId', '=', spaceId)
    .where('status', '=', 'pending')
    .execute();
  await closeOffers(transaction, dependencies, offers, 'withdrawn');
}

/** A household that is moving out is passed over. */
export function selectEligibleEntries(
  database: Database,
  associationId: string,
): SelectQueryBuilder<
  DB,
  'spaceQueueEntries' | 'households',
  { id: string; householdId: string; type: SpaceType }
> {
  return database
    .selectFrom('spaceQueueEntries')
    .innerJoin('households', 'households.id', 'spaceQueueEntries.householdId')
    .select(['spaceQueueEntries.id', 'householdId', 'type'])
    .where('spaceQueueEntries.associationId', '=', associationId)
    .where('households.endsOn', 'is', null)
    .orderBy('joinedOn')
    .orderBy('sequenceNumber');
}

/** Gives each space that is or becomes free to the first entry that has no other offer, and has not passed on this vacancy. */
async function createOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
): Promise<void> {
  const { associationId, today } = day;
  const entries = await selectEligibleEntries(transaction, associationId).execute();
  const spaces = await transaction
    .selectFrom('spaces')
    .select((builder) => [
      'id',
      'type',
      builder
        .selectFrom('spaceContracts')
        .select('spaceContracts.id')
        .whereRef('spaceId', '=', 'spaces.id')
        .whereRef('endsOn', '>', 'startsOn')
        .orderBy('startsOn', 'desc')
        .limit(1)
        .as('previousContractId'),
    ])
    .where('associationId', '=', associationId)
    .where('isOffered', '=', true)
    .where(selectFirstFreeDay(today), 'is not', null)
    .orderBy(selectFirstFreeDay(today))
    .orderBy('sortKey')
    .execute();
  const earlierOffers = await selectOffers(transaction, day)
    .where('status', 'in', ['pending', 'declined', 'expired'])
    .where('queueEntryId', 'is not', null)
    .execute();
  const pendingOffers = earlierOffers.filter(({ status }) => status === 'pending');
  const offeredIds = new Set(
    pendingOffers.flatMap(({ spaceId, queueEntryId }) => [spaceId, queueEntryId]),
  );
  const passedKeys = new Set(
    earlierOffers.map((offer) =>
      [offer.spaceId, offer.previousContractId, offer.queueEntryId].join(),
    ),
  );

  const { offerDayCount } = await getSpaceSettings(transaction, day);
  for (const { id: spaceId, type, previousContractId } of spaces) {
    const entry = entries.find(
      (candidate) =>
        candidate.type === type &&
        !offeredIds.has(candidate.id) &&
        !passedKeys.has([spaceId, previousContractId, candidate.id].join()),
    );
    if (entry === undefined || offeredIds.has(spaceId)) {
      continue;
    }
    offeredIds.add(entry.id);
    const id = randomUUID();
    await transaction
      .insertInto('spaceOffers')
      .values({
        id,
        associationId,
        spaceId,
        previousContractId,
        householdId: entry.householdId,
        queueEntryId: entry.id,
        createdAt: dependencies.clock.now(),
      })
      .execute();
    const offer = await selectOffers(transaction, day)
      .where('spaceOffers.id', '=', id)
      .executeTakeFirstOrThrow();
    await deliverNotices(transaction, dependencies, [
      {
        ...createSpaceNotice(offer, (texts, language) =>
          texts.formatOffer(
            formatDate(offer.startsOn, language),
            formatAmount(offer.monthlyPriceOre),
            offerDayCount,
          ),
        ),
        sendsMail: true,
      },
    ]);
  }
}

/** The time to answer starts when every letter and e-mail of the offer has been delivered. */
async function startAnswerPeriods(transaction: Transaction, day: AssociationDay): Promise<void> {
  const { offerDayCount } = await getSpaceSettings(transaction, day);
  await transaction
    .updateTable('spaceOffers')
    .set({ expiresOn: addDays(day.today, offerDayCount) })
    .where('associationId', '=', day.associationId)
    .where('status', '=', 'pending')
    .where('expiresOn', 'is', null)
    .where(
      sql<boolean>`not exists (select from deliveries where source_id = space_offers.id and deliveries.status = 'pending')`,
    )
    .execute();
}

/** Ends the expired offers and makes new ones. It is idempotent. */
export async function advanceOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
): Promise<void> {
  const expiredOffers = await selectOffers(transaction, day)
    .where('status', '=', 'pending')
    .where('expiresOn', '<', day.today)
    .execute();
  await closeOffers(transaction, dependencies, expiredOffers, 'expired');
  await createOffers(transaction, dependencies, day);
  await startAnswerPeriods(transaction, day);
  await publishChange(transaction, { associationId: day.associationId, topic: 'spaces' });
}
