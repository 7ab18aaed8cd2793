import { randomUUID } from 'node:crypto';
import { ApiError, hasErrorCode } from '@brf/contract/errors';
import { lockActionSchema, type LockAction } from '@brf/contract/modules/locks';
import { idSchema } from '@brf/contract/values/fields';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { limitFailures } from '../../../infrastructure/attempt-limits.ts';
import { formatLocalTime } from '../../../infrastructure/calendar.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../../infrastructure/http/pages.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import { hashCode, hashToken } from '../../../infrastructure/secrets.ts';
import { listLocksWithState, type LockState } from '../operation/lock-states.ts';
import { operateLock } from '../operation/operate-lock.ts';
import { locksTranslations } from '../translations.ts';
import { selectOpenGuestAccesses, type OpenGuestAccess } from './open-guest-accesses.ts';

// A wrong code identifies no account or lock, so the address is the only subject to limit.
const FAILURES_PER_ADDRESS = { name: 'guest-code-failures-per-address', maxCountPerHour: 60 };

const renderCodePage = loadTemplate(new URL('guest-code-page.eta', import.meta.url));
const renderDoorPage = loadTemplate(new URL('guest-door-page.eta', import.meta.url));

const parametersSchema = z.object({ token: z.string().default('') });
const querySchema = z.object({ code: z.string().max(40).default('') });
const formSchema = z.object({ commandId: idSchema, action: lockActionSchema });

async function getGuestAccess(
  { database, clock }: Dependencies,
  column: 'codeHash' | 'tokenHash',
  hash: Buffer,
): Promise<OpenGuestAccess> {
  return selectOpenGuestAccesses(database, clock.now())
    .where(column, '=', hash)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
}

async function sendGuestCommand(
  dependencies: Dependencies,
  { id, associationId, householdId, lockId, guestName }: OpenGuestAccess,
  command: { id: string; action: LockAction },
): Promise<void> {
  try {
    await operateLock(dependencies, {
      ...command,
      associationId,
      householdId,
      lockId,
      requester: { guestName },
      requestedBy: `guest:${id}`,
    });
  } catch (error) {
    // The page then shows that another command is pending.
    if (!hasErrorCode(error, 'LOCK_BUSY')) {
      throw error;
    }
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
  { state, latestResult, confirmedAt }: LockState,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const texts = locksTranslations[language];
  const bodyHtml = renderDoorPage({
    texts,
    access,
    status: latestResult === null || latestResult === 'ok' ? state : latestResult,
    isConfirmed: state !== 'unknown',
    confirmedTime: confirmedAt && formatLocalTime(confirmedAt, access.timeZone, language),
    endTime: formatLocalTime(access.validTo, access.timeZone, language),
    // Each form has its own command id, so a double tap sends one command.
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
  const { code } = parseInput(querySchema, request.query);
  if (token === '' && code === '' && request.method !== 'POST') {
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
  // Link previews send GET and HEAD, which therefore never carry a command.
  if (request.method === 'POST') {
    const { commandId, action } = parseInput(formSchema, request.body);
    await sendGuestCommand(dependencies, access, { id: commandId, action });
    // The browser's history then holds only GET requests, and each shows the current state.
    const path = token === '' ? `/guest?code=${encodeURIComponent(code)}` : `/guest/${token}`;
    return reply.redirect(path, 303);
  }
  const [lock] = await listLocksWithState(
    dependencies.database,
    dependencies.clock.now(),
    access.householdId,
    sql<boolean>`locks.id = ${access.lockId}`,
  );
  if (lock === undefined) {
    throw new ApiError('NOT_FOUND');
  }
  return sendDoorPage(reply, access, lock);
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
