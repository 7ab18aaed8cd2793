import { hasAccess, officeSchema } from '@brf/contract/protocol/access';
import { idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectActiveMemberships } from '../../core/accounts/active-memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { listBoardTasks } from './list-board-tasks.ts';
import { createSummaryMail } from './summary-mail.ts';

export const startBoardSummaryJob = defineJob(
  'start-board-summary',
  z.object({ associationId: idSchema }),
  {
    getGroupId: ({ associationId }) => associationId,
  },
);

/** One job per officer, so that a failed e-mail is retried without repeating the others. */
export const sendBoardSummaryJob = defineJob(
  'send-board-summary',
  z.object({ associationId: idSchema, userId: idSchema }),
  {
    getGroupId: ({ associationId }) => associationId,
  },
);

export async function enqueueBoardSummaries({ database, jobQueue }: Dependencies): Promise<void> {
  const associations = await database
    .selectFrom('associations')
    .select('id as associationId')
    .execute();
  await jobQueue.enqueueJobs(database, startBoardSummaryJob, associations);
}

/** Does nothing if the association's summary has already been started in this week. */
export async function startBoardSummary(
  { database, jobQueue, clock }: Dependencies,
  associationId: string,
): Promise<void> {
  const weekStartsOn = sql<string>`date_trunc('week', ${clock.now()}::timestamptz at time zone 'UTC')::date`;
  await database.transaction().execute(async (transaction) => {
    const startedRun = await transaction
      .insertInto('boardSummaryRuns')
      .values({ associationId, weekStartsOn })
      .onConflict((conflict) =>
        conflict
          .column('associationId')
          .doUpdateSet({ weekStartsOn })
          .where('boardSummaryRuns.weekStartsOn', '<', weekStartsOn),
      )
      .returning('associationId')
      .executeTakeFirst();
    if (startedRun === undefined) {
      return;
    }
    const officers = await transaction
      .selectFrom('roleAssignments')
      .select(['associationId', 'userId'])
      .where('associationId', '=', associationId)
      .where('role', 'in', officeSchema.options)
      .execute();
    await jobQueue.enqueueJobs(transaction, sendBoardSummaryJob, officers);
  });
}

/** Sends nothing if the office has ended, if nothing waits, or if the user has disabled it in any of their homes. */
export async function sendBoardSummary(
  { database, clock, mailer }: Dependencies,
  { associationId, userId }: { associationId: string; userId: string },
): Promise<void> {
  const now = clock.now();
  const memberships = await database
    .selectFrom(selectActiveMemberships(database, now))
    .innerJoin('memberships', 'memberships.id', 'activeMemberships.membershipId')
    .innerJoin('users', 'users.id', 'activeMemberships.userId')
    .innerJoin('associations', 'associations.id', 'activeMemberships.associationId')
    .leftJoin('notificationPreferences', (join) =>
      join
        .onRef('notificationPreferences.membershipId', '=', 'activeMemberships.membershipId')
        .on('category', '=', 'board_summary'),
    )
    .selectAll('activeMemberships')
    .select(['email', 'language', 'associations.name as associationName', 'isEnabled'])
    .where('activeMemberships.associationId', '=', associationId)
    .where('activeMemberships.userId', '=', userId)
    // Nobody has signed in to a pending membership, so its address may be mistyped.
    .where('memberships.isPending', '=', false)
    .execute();
  const officer = memberships.find((membership) => hasAccess('open_board_area', membership));
  if (officer === undefined || memberships.some(({ isEnabled }) => isEnabled === false)) {
    return;
  }
  const tasks = await listBoardTasks(database, { ...officer, now }, officer.language);
  if (tasks.waitingTasks.length > 0) {
    await mailer.sendMail(createSummaryMail(officer, tasks));
  }
}
