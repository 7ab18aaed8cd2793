import {
  BANK_ID_RESULT_URL,
  getBankIdAvailabilityEndpoint,
  getBankIdLinkEndpoint,
  linkBankIdEndpoint,
  signInWithBankIdEndpoint,
  startBankIdEndpoint,
  unlinkBankIdEndpoint,
} from '@brf/contract/core/bank-id';
import type { Dependencies } from '../../dependencies.ts';
import { sendReturnPage } from '../../infrastructure/http/return-page.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { IDENTITY_CALLBACK_PATH } from '../../integrations/identity-provider/identity-provider.ts';
import { recordCallback, startBankId } from './attempts.ts';
import { getBankIdLink, linkBankId, signInWithBankId, unlinkBankId } from './links.ts';

export function registerBankIdRoutes(router: Router, dependencies: Dependencies): void {
  const { database, identityProvider, publicUrl } = dependencies;
  router.registerRoute(getBankIdAvailabilityEndpoint, async () => ({
    isAvailable: identityProvider !== null,
  }));
  router.registerRoute(startBankIdEndpoint, ({ actor, input, ipAddress }) =>
    startBankId(dependencies, actor, { ...input, ipAddress }),
  );
  router.registerRoute(signInWithBankIdEndpoint, ({ input }) =>
    signInWithBankId(dependencies, input),
  );
  router.registerRoute(getBankIdLinkEndpoint, ({ actor }) =>
    getBankIdLink(database, dependencies, actor),
  );
  router.registerRoute(linkBankIdEndpoint, ({ actor, input }) =>
    linkBankId(dependencies, actor, input),
  );
  router.registerRoute(unlinkBankIdEndpoint, ({ actor }) => unlinkBankId(dependencies, actor));

  router.app.get(IDENTITY_CALLBACK_PATH, { exposeHeadRoute: false }, async (request, reply) => {
    const resultCode = await recordCallback(dependencies, new URL(publicUrl + request.url));
    return sendReturnPage(request, reply, `${BANK_ID_RESULT_URL}?resultCode=${resultCode}`);
  });
}
