import { confirmPaymentEndpoint, startPaymentEndpoint } from '@brf/contract/core/billing';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { registerPaymentWebhook } from './payment-webhook.ts';
import { confirmPayment, startPayment } from './start-payment.ts';

export function registerSettlementRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(startPaymentEndpoint, ({ actor, input }) =>
    startPayment(dependencies, actor, input.invoiceId),
  );
  router.registerRoute(confirmPaymentEndpoint, ({ actor, input }) =>
    confirmPayment(dependencies, actor, input.invoiceId),
  );
  registerPaymentWebhook(router.app, dependencies);
}
