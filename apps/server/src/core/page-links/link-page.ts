import { hasErrorCode } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import type { PageLinkKind } from '../../infrastructure/database/schema.generated.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { getPageLink, pageLinkPaths, type PageLink } from './page-links.ts';
import { pageLinksTranslations } from './translations.ts';

const renderErrorPage = loadTemplate(new URL('link-error-page.eta', import.meta.url));

export interface LinkPageContext {
  link: PageLink;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const language = getPageLanguage(request);
  const { linkInvalid, providerUnavailable } = pageLinksTranslations[language];
  function sendErrorPage(status: number, texts: typeof linkInvalid): void {
    sendPage(reply.code(status), {
      language,
      title: texts.title,
      bodyHtml: renderErrorPage(texts),
    });
  }

  if (hasErrorCode(error, 'NOT_FOUND')) {
    sendErrorPage(404, linkInvalid);
  } else if (
    hasErrorCode(error, 'PAYMENT_PROVIDER_UNAVAILABLE') ||
    hasErrorCode(error, 'PAYMENT_PROVIDER_MISSING')
  ) {
    sendErrorPage(424, providerUnavailable);
  } else {
    throw error;
  }
}

/** Registers the page behind one kind of e-mail link. `sendResponse` runs only for a valid link. */
export function registerLinkPage(
  app: FastifyInstance,
  dependencies: Dependencies,
  kind: PageLinkKind,
  sendResponse: (context: LinkPageContext) => Promise<FastifyReply>,
): void {
  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: `${pageLinkPaths[kind]}/:token`,
    handler: async (request, reply) => {
      const link = await getPageLink(dependencies, kind, request.params.token);
      return sendResponse({ link, language: getPageLanguage(request), request, reply });
    },
    errorHandler: handlePageError,
  });
}
