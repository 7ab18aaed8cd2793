import { idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { askHouseholds, remindHouseholds } from './ask-households.ts';
import { sendInspectorMail, sendInspectorMailJob } from './inspector/links.ts';
import { lockRound, selectActiveRounds } from './rounds.ts';

/** Asks the households that a move, a sublet or a lapsed consent has left without a question. */
export const askHouseholdsJob = defineScheduledJob('ask-inspection-households', '*/10 * * * *');
export const remindHouseholdsJob = defineScheduledJob('remind-inspection-households', '0 9 * * *');

const notifyRoundJob = defineJob(
  'notify-inspection-round',
  z.object({ associationId: idSchema, roundId: idSchema, sendsReminders: z.boolean() }),
  { getGroupId: ({ associationId }) => associationId },
);

async function enqueueRoundJobs(
  { database, clock, jobQueue }: Dependencies,
  sendsReminders: boolean,
): Promise<void> {
  const rounds = await selectActiveRounds(database, clock.now())
    .where(
      sql<string>`(select max(date) from inspection_windows where round_id = inspection_rounds.id)`,
      '>=',
      selectLocalDate(clock.now()),
    )
    .execute();
  const payloads = rounds.map(({ associationId, roundId }) => ({
    associationId,
    roundId,
    sendsReminders,
  }));
  await jobQueue.enqueueJobs(database, notifyRoundJob, payloads);
}

export async function registerInspectionsJobs(dependencies: Dependencies): Promise<void> {
  const { database, clock, jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(askHouseholdsJob, () =>
    enqueueRoundJobs(dependencies, false),
  );
  await jobQueue.registerScheduledJob(remindHouseholdsJob, () =>
    enqueueRoundJobs(dependencies, true),
  );
  await jobQueue.registerJob(sendInspectorMailJob, (payload) =>
    sendInspectorMail(dependencies, payload),
  );
  await jobQueue.registerJob(notifyRoundJob, ({ associationId, roundId, sendsReminders }) =>
    database.transaction().execute(async (transaction) => {
      await lockRound(transaction, associationId, roundId);
      const day = await selectActiveRounds(transaction, clock.now())
        .where('inspectionRounds.id', '=', roundId)
        .executeTakeFirst();
      if (day === undefined) {
        return;
      }
      await askHouseholds(transaction, dependencies, day);
      if (sendsReminders) {
        await remindHouseholds(transaction, dependencies, day);
      }
    }),
  );
}
