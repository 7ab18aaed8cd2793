import { randomUUID } from 'node:crypto';
import type { createPersonalInviteEndpoint } from '@brf/contract/core/registers';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import { idSchema, languageSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { generateCode, hashCode } from '../../../infrastructure/secrets.ts';
import { recordAuditEvent } from '../../audit-log/record-audit-event.ts';
import { hasNotExitedBy, selectEntries } from '../../registers/read-entries.ts';
import { lockApartments } from '../apartments/save-apartments.ts';
import { isInviteOpen } from '../household.ts';
import { householdsTranslations } from '../translations.ts';
import { listInviteRecipients } from './invite-recipients.ts';
import { generateInvite, getInviteUrl, insertInvites, issueInvite } from './invites.ts';

const MAILINGS_PER_ASSOCIATION = { name: 'invite-mailings', maxCountPerHour: 5 };

export const sendInviteMailJob = defineJob(
  'send-invite-mail',
  z.object({ associationId: idSchema, inviteId: idSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

export async function createPersonalInvite(
  dependencies: Dependencies,
  actor: MemberActor,
  { id, entryId }: ParsedInput<typeof createPersonalInviteEndpoint>,
): Promise<EndpointResult<typeof createPersonalInviteEndpoint>> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const { householdId, personId, apartmentNumber } = await selectEntries(
      transaction,
      actor.associationId,
    )
      .where('id', '=', entryId)
      .where('relation', '<>', 'subtenant')
      .where(hasNotExitedBy(actor.today))
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { entryId }));
    const invite = await issueInvite(transaction, dependencies, actor, {
      id,
      householdId,
      personId,
      issuer: 'admin',
    });
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'invite_created',
      apartmentNumber,
    );
    return { ...invite, apartmentNumber };
  });
}

export async function queueInviteMails(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  persons: { householdId: string; personId: string }[],
): Promise<void> {
  const { associationId } = actor;
  const invites = persons.map(({ householdId, personId }) =>
    generateInvite(dependencies, actor, {
      id: randomUUID(),
      householdId,
      personId,
      issuer: 'admin',
      channel: 'mail',
    }),
  );
  await insertInvites(transaction, dependencies.clock, actor, invites, 'invite_mails_queued');
  await dependencies.jobQueue.enqueueJobs(
    transaction,
    sendInviteMailJob,
    invites.map(({ values }) => ({ associationId, inviteId: values.id })),
  );
}

/** Skips an owner whose e-mail invite is less than a day old, so a repeated request sends nothing. */
export async function sendInviteMails(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ mailCount: number }> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  await recordAttempt(dependencies, MAILINGS_PER_ASSOCIATION, associationId);
  return database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, associationId);
    const recentInvites = await transaction
      .selectFrom('invites')
      .select('personId')
      .where('associationId', '=', associationId)
      .where('channel', '=', 'mail')
      .where('revokedAt', 'is', null)
      .where('createdAt', '>', addMilliseconds(clock.now(), -DAY_MS))
      .execute();
    const invitedPersonIds = new Set(recentInvites.map(({ personId }) => personId));
    const owners = (await listInviteRecipients(transaction, actor)).flatMap(({ owner, channel }) =>
      channel === 'mail' && owner !== null && !invitedPersonIds.has(owner.personId) ? [owner] : [],
    );
    await queueInviteMails(transaction, dependencies, actor, owners);
    return { mailCount: owners.length };
  });
}

/** Gives the invite a new code, because a job's payload must not hold one. */
export async function sendInviteMail(
  { database, clock, mailer, secretKey, publicUrl }: Dependencies,
  inviteId: string,
): Promise<void> {
  const invite = await database
    .selectFrom('invites')
    .innerJoin('persons', 'persons.id', 'invites.personId')
    .innerJoin('associations', 'associations.id', 'invites.associationId')
    .select([
      'persons.name',
      'email',
      'isProtected',
      'associations.name as associationName',
      'timeZone',
      'expiresAt',
    ])
    .where('invites.id', '=', inviteId)
    .where(isInviteOpen(clock.now()))
    .executeTakeFirst();
  if (invite === undefined) {
    return;
  }

  const code = generateCode();
  await database
    .updateTable('invites')
    .set({ codeHash: hashCode(secretKey, code) })
    .where('id', '=', inviteId)
    .execute();
  const expiryDate = getLocalDate(invite.expiresAt, invite.timeZone);
  // The apartment number is omitted, so a mail to a wrong address is not enough to join.
  const sections = languageSchema.options.map((language) => {
    const texts = householdsTranslations[language];
    return [
      texts.formatGreeting(invite.isProtected ? '' : invite.name),
      texts.introduction,
      texts.steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
      `${texts.codeLabel}: ${code}\n${getInviteUrl(publicUrl, code)}`,
      texts.formatValidity(formatDate(expiryDate, language)),
    ].join('\n\n');
  });
  await mailer.sendMail({
    to: invite.email,
    subject: householdsTranslations.sv.formatWelcome(invite.associationName),
    text: sections.join('\n\n\n'),
  });
}
