import { dateSchema, idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { syncSubletFees } from './requests/sublet-fees.ts';
import { sendSubletReminders } from './requests/sublet-reminders.ts';

export const reviewSubletsJob = defineScheduledJob('review-sublets', '10 7 * * *');

const reviewAssociationSubletsJob = defineJob(
  'review-association-sublets',
  z.object({ associationId: idSchema, today: dateSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

async function enqueueSubletReviews({ database, clock, jobQueue }: Dependencies): Promise<void> {
  const associations = await database
    .selectFrom('applications')
    .innerJoin('households', 'households.id', 'applications.subletId')
    .innerJoin('associations', 'associations.id', 'applications.associationId')
    .select(['applications.associationId', selectLocalDate(clock.now()).as('today')])
    .distinct()
    .where('isMoveOutPending', '=', true)
    .where(sql<boolean>`'applications' = any(enabled_modules)`)
    .execute();
  await jobQueue.enqueueJobs(database, reviewAssociationSubletsJob, associations);
}

export async function registerApplicationsJobs(dependencies: Dependencies): Promise<void> {
  const { database, jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(reviewSubletsJob, () => enqueueSubletReviews(dependencies));
  await jobQueue.registerJob(reviewAssociationSubletsJob, (day) =>
    database.transaction().execute(async (transaction) => {
      await lockApartments(transaction, day.associationId);
      // The operator can have added a price base amount.
      await syncSubletFees(transaction, day);
      await sendSubletReminders(transaction, dependencies, day);
    }),
  );
}
