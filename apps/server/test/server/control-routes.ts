// The client side of these routes is control-client.ts.
import type { ApiError } from '@brf/contract/errors';
import type { Insertable } from 'kysely';
import type { DevelopmentServer } from '../../dev/create-development-server.ts';
import { runDueJobs } from '../../dev/simulation/run-due-jobs.ts';
import { applyDeviceLanguage } from '../../src/core/accounts/language.ts';
import { createSession } from '../../src/core/accounts/sessions.ts';
import { findOrCreateUser } from '../../src/core/accounts/users.ts';
import { createAssociation } from '../../src/core/associations/create-association.ts';
import { getOperatorActor } from '../../src/core/associations/operator.ts';
import { getAssociationPayeeId, saveBankgiro } from '../../src/core/billing/payees/payees.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { DB } from '../../src/infrastructure/database/schema.generated.ts';
import { defineScheduledJob } from '../../src/infrastructure/jobs/job-queue.ts';
import { importLocks } from '../../src/modules/locks/operator/import-locks.ts';

interface TestControls {
  setTime: (time: string) => Promise<void>;
  jobClock: { now: () => number };
  logLines: string[];
}

/** Has the effect of a sign-in, without the e-mail code and its attempt limits. */
async function createTestSession(
  { database, clock }: Dependencies,
  { email, name }: { email: string; name?: string },
) {
  return database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    if (name !== undefined) {
      await applyDeviceLanguage(transaction, userId, 'en');
      await transaction
        .updateTable('users')
        .set({ name, suggestedName: '' })
        .where('id', '=', userId)
        .execute();
    }
    return createSession(transaction, clock, { userId, deviceName: 'Test phone' });
  });
}

export function registerControlRoutes(
  { controlApp, dependencies, fakes }: DevelopmentServer,
  { setTime, jobClock, logLines }: TestControls,
) {
  controlApp.setErrorHandler(({ message, code, details }: ApiError, _request, reply) =>
    reply.code(500).send({ message, code, details }),
  );
  controlApp.post<{ Body: { name: string; adminEmail: string } }>('/associations', ({ body }) =>
    createAssociation(dependencies, body),
  );
  controlApp.post<{ Body: { time: string } }>('/time', ({ body }) => setTime(body.time));
  controlApp.post<{ Body: { name?: string } }>('/jobs', async ({ body }) => {
    if (body.name !== undefined) {
      await dependencies.jobQueue.enqueueJob(
        dependencies.database,
        defineScheduledJob(body.name, ''),
        {},
      );
    }
    await runDueJobs(dependencies, jobClock);
  });
  controlApp.post<{ Body: { email: string; name?: string } }>('/sessions', ({ body }) =>
    createTestSession(dependencies, body),
  );
  // Has the effect of a payee change whose wait has ended, without its notifications.
  controlApp.post<{ Body: Insertable<DB['payeeChanges']> }>('/payee-changes', ({ body }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const now = dependencies.clock.now();
      await transaction
        .insertInto('payeeChanges')
        .values({ ...body, status: 'applied', createdAt: now, dueAt: now })
        .execute();
      if (body.kind === 'bankgiro') {
        await saveBankgiro(
          transaction,
          await getAssociationPayeeId(transaction, body.associationId),
          body.bankgiro,
        );
      }
    }),
  );
  // For tests that share a clock, and so cannot advance it by a week.
  controlApp.post<{ Body: { associationId: string } }>('/established-offices', async ({ body }) => {
    await dependencies.database
      .updateTable('roleAssignments')
      .set({ createdAt: new Date('2020-01-01') })
      .where('associationId', '=', body.associationId)
      .execute();
  });
  controlApp.post<{ Body: { email: string } }>('/mails', ({ body }) =>
    fakes.mailer.requests.filter(({ to }) => to === body.email),
  );

  controlApp.post<{ Body: { time: string } }>('/reset', async ({ body }) => {
    Object.values(fakes).forEach((fake) => fake.resetBehaviour());
    logLines.length = 0;
    await setTime(body.time);
  });

  controlApp.post<{ Body: { associationId: string; content: string } }>(
    '/locks',
    async ({ body }) => {
      const operator = await getOperatorActor(dependencies, body.associationId);
      return importLocks(dependencies, operator, {
        content: Buffer.from(body.content),
        mode: 'save',
      });
    },
  );
}
