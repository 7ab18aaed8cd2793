import { joinLink } from '@brf/contract/core/households';
import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { householdsTranslations } from './translations.ts';

const renderJoinPage = loadTemplate(new URL('join-page.eta', import.meta.url));
const parametersSchema = z.object({ code: z.string().regex(/^[A-Z\d-]{14}$/) });

/** The target of an invite link. It does not query the code, so the response does not reveal whether it is valid. */
export function registerJoinPage(app: FastifyInstance): void {
  app.get('/join/:code', (request, reply) => {
    const { code } = parseInput(parametersSchema, request.params);
    const language = getPageLanguage(request);
    const texts = householdsTranslations[language];
    const bodyHtml = renderJoinPage({
      texts,
      code,
      appUrl: APP_URL_PREFIX + joinLink.buildPath({ code }),
    });
    return sendPage(reply, { language, title: texts.pageTitle, bodyHtml });
  });
}
