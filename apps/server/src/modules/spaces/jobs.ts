import { dateSchema, idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { advanceOffers } from './advance-offers.ts';

export const advanceOffersJob = defineScheduledJob('advance-space-offers', '20 * * * *');

const advanceAssociationOffersJob = defineJob(
  'advance-association-space-offers',
  z.object({ associationId: idSchema, today: dateSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

/** Selects the associations with an offer to start or end, or with a free space that has a queue and no offer. */
async function enqueueOfferJobs({ database, clock, jobQueue }: Dependencies): Promise<void> {
  const today = selectLocalDate(clock.now());
  const associations = await database
    .selectFrom('associations')
    .select(['id as associationId', today.as('today')])
    .where(sql<boolean>`'spaces' = any(enabled_modules)`)
    .where(
      sql<boolean>`(
        exists (
          select from space_offers
          where association_id = associations.id and status = 'pending' and coalesce(expires_on < ${today}, true)
        ) or exists (
          select from spaces
          where association_id = associations.id and is_offered
            and exists (select from space_queue_entries where association_id = associations.id and type = spaces.type)
            and not exists (select from space_contracts where space_id = spaces.id and ends_on is null)
            and not exists (select from space_offers where space_id = spaces.id and status = 'pending')
        )
      )`,
    )
    .execute();
  await jobQueue.enqueueJobs(database, advanceAssociationOffersJob, associations);
}

export async function registerSpacesJobs(dependencies: Dependencies): Promise<void> {
  const { database, jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(advanceOffersJob, () => enqueueOfferJobs(dependencies));
  await jobQueue.registerJob(advanceAssociationOffersJob, (day) =>
    database.transaction().execute(async (transaction) => {
      await lockLedger(transaction, day.associationId);
      await advanceOffers(transaction, dependencies, day);
    }),
  );
}
