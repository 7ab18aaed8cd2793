import { PRIVACY_SECTIONS, privacyTexts } from '@brf/contract/legal/privacy';
import { TERMS_SECTIONS, termsOfUseTexts } from '@brf/contract/legal/terms-of-use';
import { INVITE_PATH_PREFIX } from '@brf/contract/protocol/links';
import type { Language } from '@brf/contract/values/fields';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { getPageLanguage, loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import type { Router } from '../../infrastructure/http/router.ts';

const renderLegalPage = loadTemplate(new URL('legal-page.eta', import.meta.url));

function registerLegalPage<Section extends string>(
  app: FastifyInstance,
  path: string,
  sectionNames: readonly Section[],
  textsByLanguage: Record<Language, { title: string } & Record<Section, object>>,
): void {
  app.get(path, (request, reply) => {
    const language = getPageLanguage(request);
    const texts = textsByLanguage[language];
    const bodyHtml = renderLegalPage({ sections: sectionNames.map((name) => texts[name]) });
    return sendPage(reply, { language, title: texts.title, bodyHtml });
  });
}

/** Serves what the app stores require: public legal pages, and the files that let an invite link open the app. */
export function registerStorePages({ app }: Router, { publishedApps }: Dependencies): void {
  const { appleAppId, androidPackage, androidFingerprints } = publishedApps;
  registerLegalPage(app, '/privacy', PRIVACY_SECTIONS, privacyTexts);
  registerLegalPage(app, '/terms', TERMS_SECTIONS, termsOfUseTexts);

  if (appleAppId !== undefined) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [{ appIDs: [appleAppId], components: [{ '/': `${INVITE_PATH_PREFIX}*` }] }],
      },
    }));
  }
  if (androidPackage !== undefined) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
