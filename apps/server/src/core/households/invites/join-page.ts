import { joinLink } from '@brf/contract/core/households';
import { privacyTexts } from '@brf/contract/legal/privacy';
import { termsOfUseTexts } from '@brf/contract/legal/terms-of-use';
import { APP_URL_PREFIX, INVITE_PATH_PREFIX } from '@brf/contract/protocol/links';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { PublishedApps } from '../../../dependencies.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../../infrastructure/http/pages.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import { householdsTranslations } from '../translations.ts';

const renderJoinPage = loadTemplate(new URL('join-page.eta', import.meta.url));
const parametersSchema = z.object({ code: z.string().regex(/^[A-Z\d-]{14}$/) });

/** The target of an invite link. It does not query the code, so the response does not reveal whether it is valid. */
export function registerJoinPage(
  app: FastifyInstance,
  { appStoreUrl, androidPackage }: PublishedApps,
): void {
  const playStoreUrl =
    androidPackage && `https://play.google.com/store/apps/details?id=${androidPackage}`;
  app.get(`${INVITE_PATH_PREFIX}:code`, (request, reply) => {
    const { code } = parseInput(parametersSchema, request.params);
    const language = getPageLanguage(request);
    const texts = householdsTranslations[language];
    const bodyHtml = renderJoinPage({
      texts,
      code,
      privacyTitle: privacyTexts[language].title,
      termsTitle: termsOfUseTexts[language].title,
      appStoreUrl,
      playStoreUrl,
      appUrl: APP_URL_PREFIX + joinLink.buildPath({ code }),
    });
    return sendPage(reply, { language, title: texts.pageTitle, bodyHtml });
  });
}
