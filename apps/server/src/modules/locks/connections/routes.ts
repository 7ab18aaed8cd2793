import {
  completeLockConnectionEndpoint,
  disconnectLockAccountEndpoint,
  LOCK_ACCOUNT_RESULT_URL,
  startLockConnectionEndpoint,
} from '@brf/contract/modules/locks';
import type { Dependencies } from '../../../dependencies.ts';
import { sendReturnPage } from '../../../infrastructure/http/return-page.ts';
import type { Router } from '../../../infrastructure/http/router.ts';
import { registerWebhook } from '../../../infrastructure/http/webhooks.ts';
import { LOCK_WEBHOOK_PATH } from '../../../integrations/lock-vendor/lock-vendor.ts';
import { applyVendorEvent } from './apply-vendor-event.ts';
import { recordReturn, RETURN_PATH_PREFIX, startConnection } from './attempts.ts';
import { completeConnection } from './complete-connection.ts';
import { disconnectAccount } from './end-connections.ts';

export function registerConnectionRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(startLockConnectionEndpoint, ({ actor }) =>
    startConnection(dependencies, actor),
  );
  router.registerRoute(completeLockConnectionEndpoint, ({ actor, input }) =>
    completeConnection(dependencies, actor, input.resultCode),
  );
  router.registerRoute(disconnectLockAccountEndpoint, ({ actor, input }) =>
    disconnectAccount(dependencies, actor, input.connectionId),
  );

  router.app.get<{ Params: { token: string } }>(
    `${RETURN_PATH_PREFIX}:token`,
    { exposeHeadRoute: false },
    async (request, reply) => {
      const resultCode = await recordReturn(dependencies, request.params.token);
      return sendReturnPage(request, reply, `${LOCK_ACCOUNT_RESULT_URL}?resultCode=${resultCode}`);
    },
  );

  const { lockVendor } = dependencies;
  if (lockVendor !== null) {
    registerWebhook(router.app, LOCK_WEBHOOK_PATH, {
      getVerifier: () => lockVendor,
      handleEvent: (event) => applyVendorEvent(dependencies, event),
    });
  }
}
