import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { getAssociationDate } from '../../core/associations/read-association.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { deleteDeliveries, deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { deleteNotifications } from '../../core/notifications/notification-sources.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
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

/** Nobody can answer an offer while the module is disabled. The contracts and their billing continue. */
export async function withdrawAllOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  await lockLedger(transaction, associationId);
  const today = await getAssociationDate(transaction, dependencies.clock, associationId);
  const offers = await selectOffers(transaction, { associationId, today })
    .where('status', '=', 'pending')
    .execute();
  await closeOffers(transaction, dependencies, offers, 'withdrawn');
}
