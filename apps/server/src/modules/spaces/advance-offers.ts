import { randomUUID } from 'node:crypto';
import type { SpaceType } from '@brf/contract/core/space-types';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { closeOffers, selectFirstFreeDay, selectOffers } from './offers.ts';
import { getSpaceSettings } from './settings.ts';
import { createSpaceNotice } from './space-notices.ts';

/** Omits a household that is moving out. */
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

interface Vacancy {
  spaceId: string;
  type: SpaceType;
  /** Distinguishes this vacancy from the space's earlier ones. */
  previousContractId: string | null;
}

/** Lists the offered spaces that are or become free, the earliest first. */
function listVacancies(
  transaction: Transaction,
  { associationId, today }: AssociationDay,
): Promise<Vacancy[]> {
  return transaction
    .selectFrom('spaces')
    .select((builder) => [
      'id as spaceId',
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
}

async function sendOffer(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  { spaceId, previousContractId }: Vacancy,
  entry: { id: string; householdId: string },
): Promise<void> {
  const id = randomUUID();
  await transaction
    .insertInto('spaceOffers')
    .values({
      id,
      associationId: day.associationId,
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
  const { offerDayCount } = await getSpaceSettings(transaction, day);
  const notice = createSpaceNotice(offer, (texts, language) =>
    texts.formatOffer(
      formatDate(offer.startsOn, language),
      formatAmount(offer.monthlyPriceOre),
      offerDayCount,
    ),
  );
  await deliverNotices(transaction, dependencies, [{ ...notice, sendsMail: true }]);
}

/** Offers each vacancy to the first entry that has no pending offer, and has not had an offer for this vacancy. */
async function createOffers(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
): Promise<void> {
  const entries = await selectEligibleEntries(transaction, day.associationId).execute();
  const vacancies = await listVacancies(transaction, day);
  const earlierOffers = await selectOffers(transaction, day)
    .where('status', 'in', ['pending', 'declined', 'expired'])
    .where('queueEntryId', 'is not', null)
    .execute();
  const pendingOffers = earlierOffers.filter(({ status }) => status === 'pending');
  const pendingSpaceIds = new Set(pendingOffers.map(({ spaceId }) => spaceId));
  const pendingEntryIds = new Set(pendingOffers.map(({ queueEntryId }) => queueEntryId));
  const getOfferKey = ({ spaceId, previousContractId }: Vacancy, entryId: string | null): string =>
    [spaceId, previousContractId, entryId].join();
  const earlierKeys = new Set(earlierOffers.map((offer) => getOfferKey(offer, offer.queueEntryId)));

  for (const vacancy of vacancies.filter(({ spaceId }) => !pendingSpaceIds.has(spaceId))) {
    const entry = entries.find(
      ({ id, type }) =>
        type === vacancy.type &&
        !pendingEntryIds.has(id) &&
        !earlierKeys.has(getOfferKey(vacancy, id)),
    );
    if (entry !== undefined) {
      pendingEntryIds.add(entry.id);
      await sendOffer(transaction, dependencies, day, vacancy, entry);
    }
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
