import { readFileSync } from 'node:fs';
import {
  createBookingPinEndpoint,
  createWallScreenEndpoint,
  deleteWallScreenEndpoint,
  listWallScreensEndpoint,
  sendStartCodesEndpoint,
} from '@brf/contract/modules/bookings/wall-screens';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../../../dependencies.ts';
import { getPageLanguage, loadTemplate } from '../../../infrastructure/http/pages.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { runHouseholdAction } from './actions.ts';
import { describeError } from './describe-error.ts';
import { pageRequestSchema } from './page-request.ts';
import { createBookingPin } from './pins.ts';
import { resumeSession, signOut } from './sessions.ts';
import { sendStartCodes } from './start-codes.ts';
import { wallScreenTranslations } from './translations.ts';
import { renderPairing, renderWeek } from './views.ts';
import {
  createWallScreen,
  deleteWallScreen,
  findWallScreen,
  listWallScreens,
  pairWallScreen,
  WALL_SCREEN_PATH,
} from './wall-screens.ts';

const renderPage = loadTemplate(new URL('browser/page.eta', import.meta.url));
const pageScript = readFileSync(new URL('browser/page.js', import.meta.url), 'utf8');

/** Returns the next view, and the screen's token if the request has paired it. */
async function handlePageRequest(
  dependencies: Dependencies,
  httpRequest: FastifyRequest,
): Promise<{ html: string; screenToken?: string }> {
  const { database, clock } = dependencies;
  const language = getPageLanguage(httpRequest);
  const request = parseInput(pageRequestSchema, httpRequest.body);
  const { action, code, screenToken, sessionToken } = request;
  if (action === 'pair' && code !== undefined) {
    return pairWallScreen(dependencies, code, httpRequest.ip).then(
      (newToken) => ({ html: '', screenToken: newToken }),
      (error: unknown) => ({ html: renderPairing(language, describeError(error, language)) }),
    );
  }
  const screen = screenToken === undefined ? null : await findWallScreen(dependencies, screenToken);
  if (screen === null) {
    return { html: renderPairing(language) };
  }

  if (action === 'signOut' && sessionToken !== undefined) {
    await signOut(database, sessionToken);
  }
  const session =
    sessionToken === undefined
      ? null
      : await resumeSession(database, clock.now(), screen, sessionToken);
  const context = { dependencies, language, request, screen, session };
  const showsWeek = action === 'showWeek' || action === 'signOut' || screen.resources.length === 0;
  return { html: await (showsWeek ? renderWeek(context) : runHouseholdAction(context)) };
}

export function registerWallScreenRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listWallScreensEndpoint, ({ actor }) =>
    listWallScreens(dependencies, actor),
  );
  router.registerRoute(createWallScreenEndpoint, ({ actor, input }) =>
    createWallScreen(dependencies, actor, input),
  );
  router.registerRoute(deleteWallScreenEndpoint, ({ actor, input }) =>
    deleteWallScreen(dependencies, actor, input.screenId),
  );
  router.registerRoute(sendStartCodesEndpoint, ({ actor, input }) =>
    sendStartCodes(dependencies, actor, input),
  );
  router.registerRoute(createBookingPinEndpoint, ({ actor }) =>
    createBookingPin(dependencies, actor),
  );

  router.app.get(WALL_SCREEN_PATH, (request, reply) => {
    const language = getPageLanguage(request);
    const texts = wallScreenTranslations[language];
    return reply
      .type('text/html; charset=utf-8')
      .header('x-robots-tag', 'noindex, nofollow')
      .send(renderPage({ language, texts, pagePath: WALL_SCREEN_PATH }));
  });
  router.app.get(`${WALL_SCREEN_PATH}/page.js`, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(pageScript),
  );
  router.app.post(WALL_SCREEN_PATH, (request) => handlePageRequest(dependencies, request));
}
