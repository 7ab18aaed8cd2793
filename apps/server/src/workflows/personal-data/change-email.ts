import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { languageSchema } from '@brf/contract/values/fields';
import type { changeEmailEndpoint } from '@brf/contract/workflows/personal-data';
import { z } from 'zod';
import { redeemEmailCode, sendEmailCode } from '../../core/accounts/email-codes.ts';
import { lockUser, saveEmail } from '../../core/accounts/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { personalDataTranslations } from './translations.ts';

const REQUESTS_PER_USER = { name: 'email-change-requests', maxCountPerHour: 10 };

const emailChangeSchema = z.object({
  previousEmail: z.string(),
  newEmail: z.string(),
  language: languageSchema,
});

export const announceEmailChangeJob = defineJob('announce-email-change', emailChangeSchema, {
  // `REQUESTS_PER_USER` limits these jobs.
  getGroupId: () => null,
});

export async function requestEmailChange(
  dependencies: Dependencies,
  { userId, language }: Actor,
  email: string,
  ipAddress: string,
): Promise<void> {
  const user = await dependencies.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.email === email) {
    throw new ApiError('EMAIL_UNCHANGED');
  }
  await recordAttempt(dependencies, REQUESTS_PER_USER, userId);
  await sendEmailCode(
    dependencies,
    { email, userId, purpose: 'changeEmail' },
    { language, ipAddress },
  );
}

export async function changeEmail(
  dependencies: Dependencies,
  actor: Actor,
  { email, code }: ParsedInput<typeof changeEmailEndpoint>,
): Promise<void> {
  const { userId, language } = actor;
  const scopedCode = { email, code, userId, purpose: 'changeEmail' } as const;
  await redeemEmailCode(dependencies, scopedCode, async (transaction) => {
    const { email: previousEmail } = await lockUser(transaction, actor);

    await saveEmail(transaction, userId, email);
    await dependencies.jobQueue.enqueueJob(transaction, announceEmailChangeJob, {
      previousEmail,
      newEmail: email,
      language,
    });
    await publishChange(transaction, { userId, topic: 'session' });
  });
}

export async function announceEmailChange(
  { mailer }: Dependencies,
  { previousEmail, newEmail, language }: z.infer<typeof emailChangeSchema>,
): Promise<void> {
  const { subject, formatText } = personalDataTranslations[language].emailChanged;
  await mailer.sendMail({ to: previousEmail, subject, text: formatText(newEmail) });
}
