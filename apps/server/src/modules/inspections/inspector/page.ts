import { readFileSync } from 'node:fs';
import { ApiError, type ErrorCode } from '@brf/contract/errors';
import { idSchema } from '@brf/contract/values/fields';
import multipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { registerLinkPage, type LinkPageContext } from '../../../core/page-links/link-page.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { sendPage } from '../../../infrastructure/http/pages.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { selectActiveRounds, type RoundDay } from '../rounds.ts';
import { getVisit, type VisitRow } from '../visits.ts';
import { renderInspectorPage, SCRIPT_PATH, type Outcome, type PageState } from './views.ts';
import { selectRoundVisits } from './visit-actions.ts';
import { applyVisitForm, MAX_REMARK_LENGTH, readVisitForm } from './visit-form.ts';

const pageScript = readFileSync(new URL('browser/page.js', import.meta.url), 'utf8');

const querySchema = z.object({
  windowId: idSchema.optional(),
  visitId: idSchema.optional(),
  outcome: z.enum(['saved', 'announced']).optional(),
  edit: z.string().optional(),
});

const OUTCOMES_BY_ERROR: Partial<Record<ErrorCode, Outcome>> = {
  INVALID_INPUT: 'remarkMissing',
  INSPECTION_NOT_TODAY: 'notToday',
  INSPECTION_VISIT_CHANGED: 'answerChanged',
  TOO_MANY_ATTEMPTS: 'tooManyAttempts',
  PHOTO_INVALID: 'photoInvalid',
  PHOTO_TOO_MANY_PIXELS: 'photoTooLarge',
  FILE_TOO_LARGE: 'photoTooLarge',
  STORAGE_LIMIT_REACHED: 'storageFull',
};

/** Returns the state to show if the action failed. After a success it redirects, so that a reload repeats nothing. */
async function handleAction(
  dependencies: Dependencies,
  router: Router,
  { request, reply, language }: LinkPageContext,
  day: RoundDay,
  visit: VisitRow,
): Promise<PageState | null> {
  const form = await readVisitForm(request);
  const ids = { windowId: visit.windowId, visitId: visit.id };
  try {
    const outcome = await applyVisitForm(dependencies, router, day, visit, form);
    reply.redirect(`?${new URLSearchParams({ ...ids, outcome }).toString()}#${visit.id}`, 303);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) {
      throw error;
    }
    reply.code(error.status);
    const remark = z.string().safeParse(form.fields.remark).data;
    return {
      ...ids,
      language,
      remark,
      outcome: OUTCOMES_BY_ERROR[error.code] ?? 'failed',
      isEditing: remark !== undefined,
    };
  } finally {
    // A browser shows the response only after it has sent the whole body.
    form.photo?.resume();
  }
}

async function handlePageRequest(
  dependencies: Dependencies,
  router: Router,
  context: LinkPageContext,
): Promise<FastifyReply> {
  const { database, clock } = dependencies;
  const { request, reply, language, link } = context;
  const day = await selectActiveRounds(database, clock.now())
    .where('inspectionRounds.id', '=', link.targetId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
  const { edit, ...query } = querySchema.safeParse(request.query).data ?? {};

  let state: PageState | null = { ...query, language, isEditing: edit !== undefined };
  if (request.method === 'POST' && state.visitId !== undefined) {
    const visit = await getVisit(selectRoundVisits(database, day), state.visitId);
    state = await handleAction(dependencies, router, context, day, visit);
  }
  return state === null
    ? reply
    : sendPage(reply, { language, ...(await renderInspectorPage(database, day, state)) });
}

export function registerInspectorPage(router: Router, dependencies: Dependencies): void {
  // The plugin limits the multipart parser to these routes.
  router.app.register(async (app) => {
    // `readChunks` applies the size limit.
    await app.register(multipart, {
      limits: { files: 1, fields: 3, fieldSize: 8 * MAX_REMARK_LENGTH, fileSize: Infinity },
    });
    app.get(SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send(pageScript));
    registerLinkPage(app, dependencies, 'inspection', (context) =>
      handlePageRequest(dependencies, router, context),
    );
  });
}
