import { ApiError, type ErrorCode } from '@brf/contract/errors';
import { createTextSchema, type Language } from '@brf/contract/values/fields';
import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { sendFile, type Router } from '../../infrastructure/http/router.ts';
import { COMPUTER_PAGE_PATH } from './computer-transfers.ts';
import { generateComputerDownload, getTransferByCode, storeComputerUpload } from './redeem-code.ts';
import { computerTransfersTranslations } from './translations.ts';

const renderPage = loadTemplate(new URL('computer-page.eta', import.meta.url));

const codeSchema = createTextSchema(40);
const codeFormSchema = z.object({ code: codeSchema });
/** The form has the code before the file, so the code is checked before the file is read. */
const filePartSchema = z.object({
  filename: createTextSchema(255),
  fields: z.object({ code: z.object({ value: codeSchema }) }),
});

/** They share one message, so the page does not reveal whether a code has existed. */
const INVALID_CODE_ERRORS = new Set<ErrorCode>([
  'NOT_FOUND',
  'ROUTE_NOT_FOUND',
  'UNAUTHENTICATED',
  'FORBIDDEN',
  'MODULE_DISABLED',
]);

type PageState =
  | { step: 'code'; errorMessage?: string }
  | { step: 'upload' | 'download'; code: string; associationName: string | null }
  | { step: 'uploaded' };

function sendComputerPage(reply: FastifyReply, state: PageState): FastifyReply {
  const language = getPageLanguage(reply.request);
  const texts = computerTransfersTranslations[language];
  const bodyHtml = renderPage({ ...state, texts, pagePath: COMPUTER_PAGE_PATH });
  return sendPage(reply, { language, title: texts.pageTitle, bodyHtml });
}

function getErrorMessage({ code, details }: ApiError, language: Language): string {
  const texts = computerTransfersTranslations[language];
  if (code === 'TOO_MANY_ATTEMPTS') {
    return texts.tooManyAttempts;
  }
  if (code === 'FILE_TOO_LARGE') {
    return texts.formatFileTooLarge(Number(details.maxMegabytes));
  }
  return INVALID_CODE_ERRORS.has(code) ? texts.codeInvalid : texts.failed;
}

function handlePageError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
  sendComputerPage(reply.code(error.status), {
    step: 'code',
    errorMessage: getErrorMessage(error, getPageLanguage(request)),
  });
}

async function receiveFile(
  dependencies: Dependencies,
  router: Router,
  request: FastifyRequest,
): Promise<void> {
  const part = await request.file().catch((cause: unknown) => {
    throw new ApiError('INVALID_INPUT', { issues: ['body: Invalid multipart data'] }, { cause });
  });
  if (part === undefined) {
    throw new ApiError('INVALID_INPUT', { issues: ['file: Required'] });
  }
  try {
    const { filename, fields } = parseInput(filePartSchema, part);
    const transfer = await getTransferByCode(dependencies, router, {
      code: fields.code.value,
      ipAddress: request.ip,
    });
    await storeComputerUpload(dependencies, router, transfer, {
      fileName: filename,
      content: part.file,
    });
  } finally {
    // A browser shows the response only after it has sent the whole body.
    part.file.resume();
  }
}

export function registerComputerPage(router: Router, dependencies: Dependencies): void {
  // The plugin limits the multipart parser and the error handler to these routes.
  router.app.register(
    async (app) => {
      // `storeComputerUpload` applies the size limit, which depends on the code.
      await app.register(multipart, {
        limits: { files: 1, fields: 1, fieldSize: 100, fileSize: Infinity },
      });
      app.setErrorHandler(handlePageError);

      app.get('/', (_request, reply) => sendComputerPage(reply, { step: 'code' }));
      app.post('/', async (request, reply) => {
        const { code } = parseInput(codeFormSchema, request.body);
        const { direction, associationName } = await getTransferByCode(dependencies, router, {
          code,
          ipAddress: request.ip,
        });
        return sendComputerPage(reply, { step: direction, code, associationName });
      });
      app.post('/upload', async (request, reply) => {
        await receiveFile(dependencies, router, request);
        return sendComputerPage(reply, { step: 'uploaded' });
      });
      app.post('/download', async (request, reply) => {
        const { code } = parseInput(codeFormSchema, request.body);
        const transfer = await getTransferByCode(dependencies, router, {
          code,
          ipAddress: request.ip,
        });
        return sendFile(
          reply,
          await generateComputerDownload(dependencies, router, transfer, request.ip),
        );
      });
    },
    { prefix: COMPUTER_PAGE_PATH },
  );
}
