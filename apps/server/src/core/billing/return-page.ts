import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { billingTranslations } from './translations.ts';

const RETURN_PATH = '/return-to-app';
const renderReturnPage = loadTemplate(new URL('return-page.eta', import.meta.url));

export function getReturnUrl({ publicUrl }: Dependencies): string {
  return `${publicUrl}${RETURN_PATH}`;
}

/** The return URL of the provider's pages. A request to it does not indicate the payment status, so it shows none. */
export function registerReturnPage(app: FastifyInstance): void {
  app.get(RETURN_PATH, (request, reply) => {
    const language = getPageLanguage(request);
    const texts = billingTranslations[language].returnPage;
    const bodyHtml = renderReturnPage({ texts, appUrl: APP_URL_PREFIX });
    // The app link closes the in-app browser. The button is for browsers that block the refresh.
    reply.header('refresh', `0; url=${APP_URL_PREFIX}`);
    return sendPage(reply, { language, title: texts.title, bodyHtml });
  });
}
