import { randomUUID } from 'node:crypto';
import { ApiError, hasErrorCode } from '@brf/contract/errors';
import { getTargetState, lockActionSchema, type LockAction } from '@brf/contract/modules/locks';
import { idSchema } from '@brf/contract/values/fields';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { limitFailures } from '../../../infrastructure/attempt-limits.ts';
import { formatLocalTime } from '../../../infrastructure/calendar.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../../infrastructure/http/pages.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import { hashCode, hashToken } from '../../../infrastructure/secrets.ts';
import { findOpenGuestAccesses, type OpenGuestAccess } from './open-guest-accesses.ts';
import { operateLock } from '../operation/operate-lock.ts';
import { locksTranslations } from '../translations.ts';

// A wrong code identifies no account or lock, so the address is the only subject to limit.
const FAILURES_PER_ADDRESS = { name: 'guest-code-failures-per-address', maxCountPerHour: 60 };

const renderCodePage = loadTemplate(new URL('guest-code-page.eta', import.meta.url));
const renderDoorPage = loadTemplate(new URL('guest-door-page.eta', import.meta.url));

const parametersSchema = z.object({ token: z.string().default('') });
const formSchema = z.object({
  code: z.string().max(40).default(''),
  commandId: idSchema.optional(),
  action: lockActionSchema.optional(),
});

type Outcome = keyof typeof locksTranslations.en.outcomes;

async function getGuestAccess(
  { database, clock }: Dependencies,
  column: 'codeHash' | 'tokenHash',
  hash: Buffer,
): Promise<OpenGuestAccess> {
  const [access] = await findOpenGuestAccesses(database, clock.now(), column, hash);
  if (access === undefined) {
    throw new ApiError('NOT_FOUND');
  }
  return access;
}

async function sendGuestCommand(
  dependencies: Dependencies,
  { id, associationId, householdId, lockId, guestName }: OpenGuestAccess,
  command: { id: string; action: LockAction },
): Promise<Outcome> {
  try {
    const { result } = await operateLock(dependencies, {
      ...command,
      associationId,
      householdId,
      lockId,
      requester: { guestName },
      requestedBy: `guest:${id}`,
    });
    return result === 'ok' ? getTargetState(command.action) : result;
  } catch (error) {
    if (hasErrorCode(error, 'LOCK_BUSY')) {
      return 'busy';
    }
    throw error;
  }
}

function sendCodePage(reply: FastifyReply, errorMessage?: string): FastifyReply {
  const language = getPageLanguage(reply.request);
  const texts = locksTranslations[language];
  const bodyHtml = renderCodePage({ texts, errorMessage });
  return sendPage(reply, { language, title: texts.pageTitle, bodyHtml });
}

function sendDoorPage(
  reply: FastifyReply,
  access: OpenGuestAccess,
  code: string,
  outcome?: Outcome,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const texts = locksTranslations[language];
  const bodyHtml = renderDoorPage({
    texts,
    access,
    code,
    outcome,
    isSuccess: outcome === 'locked' || outcome === 'unlocked',
    endTime: formatLocalTime(access.validTo, access.timeZone, language),
    // Each form has its own command id, so reloading the result page does not repeat the command.
    commands: ['unlock', 'lock'].map((action) => ({ action, id: randomUUID() })),
  });
  return sendPage(reply, { language, title: texts.pageTitle, bodyHtml });
}

async function handleGuestRequest(
  dependencies: Dependencies,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { token } = parseInput(parametersSchema, request.params);
  // Link previews send GET and HEAD, which therefore never carry a command.
  const { code, commandId, action } = parseInput(
    formSchema,
    request.method === 'POST' ? request.body : {},
  );
  if (token === '' && code === '') {
    return sendCodePage(reply);
  }

  const access =
    token === ''
      ? await limitFailures(dependencies, FAILURES_PER_ADDRESS, request.ip, () =>
          getGuestAccess(dependencies, 'codeHash', hashCode(dependencies.secretKey, code)),
        )
      : await getGuestAccess(dependencies, 'tokenHash', hashToken(token));
  if (!access.isActive) {
    const language = getPageLanguage(request);
    const startTime = formatLocalTime(access.validFrom, access.timeZone, language);
    return sendCodePage(reply.code(403), locksTranslations[language].formatStart(startTime));
  }
  if (commandId === undefined || action === undefined) {
    return sendDoorPage(reply, access, code);
  }
  const outcome = await sendGuestCommand(dependencies, access, { id: commandId, action });
  return sendDoorPage(reply, access, code, outcome);
}

function handleGuestError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const texts = locksTranslations[getPageLanguage(request)];
  if (hasErrorCode(error, 'TOO_MANY_ATTEMPTS')) {
    sendCodePage(reply.code(429), texts.tooManyAttempts);
  } else if (hasErrorCode(error, 'NOT_FOUND') || hasErrorCode(error, 'INVALID_INPUT')) {
    sendCodePage(reply.code(403), texts.accessInvalid);
  } else {
    throw error;
  }
}

export function registerGuestPage(app: FastifyInstance, dependencies: Dependencies): void {
  app.route({
    method: ['GET', 'POST'],
    url: '/guest/:token?',
    handler: (request, reply) => handleGuestRequest(dependencies, request, reply),
    errorHandler: handleGuestError,
  });
}
