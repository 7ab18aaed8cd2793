import { ApiError } from '@brf/contract/errors';
import { emailSchema } from '@brf/contract/values/fields';
import { deletionBlockerSchema } from '@brf/contract/workflows/personal-data';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { redeemEmailCode, sendEmailCode } from '../../core/accounts/email-codes.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { deleteAccount } from './delete-account.ts';
import { personalDataTranslations } from './translations.ts';

const renderPage = loadTemplate(new URL('deletion-page.eta', import.meta.url));

const formSchema = z.object({ email: z.string().max(254), code: z.string().max(20).optional() });

interface PageState {
  step: 'email' | 'code' | 'done';
  email?: string;
  errorMessages?: string[];
}

function sendDeletionPage(
  reply: FastifyReply,
  { step, email = '', errorMessages = [] }: PageState,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const texts = personalDataTranslations[language].deletionPage;
  const bodyHtml = renderPage({ texts, step, email, errorMessages });
  return sendPage(reply, { language, title: texts.title, bodyHtml });
}

async function handleSubmission(
  dependencies: Dependencies,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { email, code } = parseInput(formSchema.extend({ email: emailSchema }), request.body);
  const scope = { email, purpose: 'deleteAccount' } as const;
  if (code === undefined) {
    await sendEmailCode(dependencies, scope, {
      language: getPageLanguage(request),
      ipAddress: request.ip,
    });
    return sendDeletionPage(reply, { step: 'code', email });
  }

  await redeemEmailCode(dependencies, { ...scope, code }, async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
    await deleteAccount(transaction, dependencies, user.id);
  });
  return sendDeletionPage(reply, { step: 'done' });
}

/** Shows the submitted step again, with its input and the reason for the failure. */
function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const texts = personalDataTranslations[getPageLanguage(request)].deletionPage;
  const message = new Map(Object.entries(texts.errors)).get(error.code);
  if (!(error instanceof ApiError) || message === undefined) {
    throw error;
  }
  const form = formSchema.safeParse(request.body).data;
  const blockers = z.array(deletionBlockerSchema).parse(error.details.blockers ?? []);
  sendDeletionPage(reply.code(error.status), {
    step: form?.code === undefined ? 'email' : 'code',
    email: form?.email,
    errorMessages: [message, ...blockers.map((blocker) => texts.blockers[blocker])],
  });
}

export function registerDeletionPage(app: FastifyInstance, dependencies: Dependencies): void {
  app.get('/delete-account', (_request, reply) => sendDeletionPage(reply, { step: 'email' }));
  app.post('/delete-account', { errorHandler: handlePageError }, (request, reply) =>
    handleSubmission(dependencies, request, reply),
  );
}
