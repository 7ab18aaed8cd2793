import { setTimeout as sleep } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import type { DevelopmentServer } from '../../dev/create-development-server.ts';
import type { Dependencies } from '../../src/dependencies.ts';

/** A process that is killed during this delay has caused an effect without receiving the response. */
const RESPONSE_DELAY_MS = 100;

interface ServiceCall {
  service: 'paymentProvider' | 'mailer';
  method: string;
  /** In V8's serialisation format, which keeps dates, as Base64. */
  serialisedArguments: string;
}

/** Lets other processes call this server's fakes. */
export async function addRemoteServiceRoute({ controlApp, fakes }: DevelopmentServer) {
  controlApp.post<{ Body: ServiceCall }>('/service-calls', async ({ body }) => {
    const fake = fakes[body.service];
    const callArguments = deserialize(Buffer.from(body.serialisedArguments, 'base64'));
    const result = await Reflect.get(fake, body.method).apply(fake, callArguments);
    await sleep(RESPONSE_DELAY_MS);
    return { result };
  });
}

export function createRemoteServices(
  controlUrl: string,
): Pick<Dependencies, ServiceCall['service']> {
  function createMethod(service: ServiceCall['service'], method: string) {
    return async (...callArguments: unknown[]) => {
      const serialisedArguments = serialize(callArguments).toString('base64');
      const response = await fetch(`${controlUrl}/service-calls`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ service, method, serialisedArguments }),
      });
      if (!response.ok) {
        throw new Error(`${service}.${method} returned status ${response.status}`);
      }
      const { result } = await response.json();
      return result;
    };
  }

  return {
    mailer: { sendMail: createMethod('mailer', 'sendMail') },
    paymentProvider: {
      createPayment: createMethod('paymentProvider', 'createPayment'),
      getPayment: createMethod('paymentProvider', 'getPayment'),
      cancelPayment: createMethod('paymentProvider', 'cancelPayment'),
      findCharge: createMethod('paymentProvider', 'findCharge'),
      listChangedCharges: createMethod('paymentProvider', 'listChangedCharges'),
      refundPayment: createMethod('paymentProvider', 'refundPayment'),
      createPayout: createMethod('paymentProvider', 'createPayout'),
      reversePayout: createMethod('paymentProvider', 'reversePayout'),
      createPayeeAccount: createMethod('paymentProvider', 'createPayeeAccount'),
      createOnboardingUrl: createMethod('paymentProvider', 'createOnboardingUrl'),
      createDashboardUrl: createMethod('paymentProvider', 'createDashboardUrl'),
      isAccountActive: createMethod('paymentProvider', 'isAccountActive'),
      restorePayout: createMethod('paymentProvider', 'restorePayout'),
      listBankPayouts: createMethod('paymentProvider', 'listBankPayouts'),
      // The body of the test's webhook is the payment reference.
      verifyWebhook: (rawBody) => ({ subject: 'payment', reference: rawBody.toString() }),
    },
  };
}
