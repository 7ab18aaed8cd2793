import type { FastifyReply, FastifyRequest } from 'fastify';
import { getPageLanguage, loadTemplate, sendPage } from './pages.ts';

const renderReturnPage = loadTemplate(new URL('return-page.eta', import.meta.url));

const translations = {
  en: {
    title: 'Continue in the app',
    body: 'You can close this page. The app shows the result.',
    openApp: 'Open the app',
  },
  sv: {
    title: 'Fortsätt i appen',
    body: 'Du kan stänga den här sidan. Resultatet visas i appen.',
    openApp: 'Öppna appen',
  },
};

/** `appUrl` closes the in-app browser. The page's button is for browsers that block the refresh. */
export function sendReturnPage(
  request: FastifyRequest,
  reply: FastifyReply,
  appUrl: string,
): FastifyReply {
  const language = getPageLanguage(request);
  const texts = translations[language];
  reply.header('refresh', `0; url=${appUrl}`);
  return sendPage(reply, {
    language,
    title: texts.title,
    bodyHtml: renderReturnPage({ texts, appUrl }),
  });
}
