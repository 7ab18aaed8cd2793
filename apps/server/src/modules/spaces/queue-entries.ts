import type { SpaceType } from '@brf/contract/core/space-types';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import type { Dependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { closeOffers, selectOffers } from './offers.ts';

// The caller of each function that writes has locked the ledger.

export interface QueueMember {
  householdId: string;
  type: SpaceType;
}

export async function saveQueueEntries(
  transaction: Transaction,
  associationId: string,
  entries: (QueueMember & { joinedOn: string })[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await transaction
      .insertInto('spaceQueueEntries')
      .values(
        batch.map(({ householdId, type, joinedOn }) => ({
          associationId,
          householdId,
          type,
          joinedOn,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['householdId', 'type'])
          .doUpdateSet((builder) => ({ joinedOn: builder.ref('excluded.joinedOn') })),
      )
      .execute();
  }
}

/** The entry's pending offer gets `offerStatus`. */
export async function removeQueueEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  { householdId, type }: QueueMember,
  offerStatus: 'declined' | 'withdrawn',
): Promise<void> {
  const entryIds = transaction
    .selectFrom('spaceQueueEntries')
    .select('id')
    .where((builder) => builder.and({ householdId, type }));
  const offers = await selectOffers(transaction, day)
    .where('queueEntryId', 'in', entryIds)
    .where('status', '=', 'pending')
    .execute();
  await closeOffers(transaction, dependencies, offers, offerStatus);
  await transaction.deleteFrom('spaceQueueEntries').where('id', 'in', entryIds).execute();
}

type PositionedEntry = Selectable<DB['spaceQueueEntries']> & { position: number };

export function selectQueuePositions(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'spaceQueueEntries', PositionedEntry> {
  return database
    .selectFrom('spaceQueueEntries')
    .selectAll()
    .select(
      sql<number>`row_number() over (partition by type order by joined_on, sequence_number)`.as(
        'position',
      ),
    )
    .where('associationId', '=', associationId);
}
