import { idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { askHouseholds, remindHouseholds } from './ask-households.ts';
import { sendInspectorMail, sendInspectorMailJob } from './inspector/links.ts';
import { lockRound, selectActiveRounds } from './rounds.ts';
import { addNewApartments } from './windows.ts';

/** Asks the households that have no question after a move, a sublet, an ended consent or a new apartment. */
export const askHouseholdsJob = defineScheduledJob('ask-inspection-households', '*/10 * * * *');
export const remindHouseholdsJob = defineScheduledJob('remind-inspection-households', '0 9 * * *');

const roundPayloadSchema = z.object({
  associationId: idSchema,
  roundId: idSchema,
  sendsReminders: z.boolean(),
});
const notifyRoundJob = defineJob('notify-inspection-round', roundPayloadSchema, {
  getGroupId: ({ associationId }) => associationId,
});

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

function notifyRound(
  dependencies: Dependencies,
  { associationId, roundId, sendsReminders }: z.infer<typeof roundPayloadSchema>,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const round = await lockRound(transaction, associationId, roundId);
    const day = await selectActiveRounds(transaction, dependencies.clock.now())
      .where('inspectionRounds.id', '=', roundId)
      .executeTakeFirst();
    if (day === undefined) {
      return;
    }
    if (round.previousRoundId === null) {
      await addNewApartments(transaction, day);
    }
    await askHouseholds(transaction, dependencies, day);
    if (sendsReminders) {
      await remindHouseholds(transaction, dependencies, day);
    }
  });
}

export async function registerInspectionsJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(askHouseholdsJob, () =>
    enqueueRoundJobs(dependencies, false),
  );
  await jobQueue.registerScheduledJob(remindHouseholdsJob, () =>
    enqueueRoundJobs(dependencies, true),
  );
  await jobQueue.registerJob(sendInspectorMailJob, (payload) =>
    sendInspectorMail(dependencies, payload),
  );
  await jobQueue.registerJob(notifyRoundJob, (payload) => notifyRound(dependencies, payload));
}
