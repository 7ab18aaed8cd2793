import { ApiError } from '@brf/contract/errors';
import { formatAmount } from '@brf/contract/values/money';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { loadTemplate, sendPage } from '../../src/infrastructure/http/pages.ts';
import { parseInput } from '../../src/infrastructure/http/parse-input.ts';
import type {
  NewProviderPayment,
  ProviderPayment,
} from '../../src/integrations/payment-provider/payment-provider.ts';
import type { FakeAccounts } from './fake-accounts.ts';
import { TEST_CARDS } from './fake-payment-provider-cards.ts';

const renderCardPage = loadTemplate(new URL('fake-payment-provider-page.eta', import.meta.url));
const ONBOARDING_FORM_HTML = '<form method="post"><button>Complete onboarding</button></form>';

interface ProviderState {
  payments: Map<string, NewProviderPayment & Pick<ProviderPayment, 'status'>>;
  accounts: FakeAccounts;
  submitCard(reference: string, cardNumber: string): Promise<void>;
}

interface PageRoute {
  Params: { reference: string };
}

function getRecord<Value>(records: Map<string, Value>, reference: string): Value {
  const record = records.get(reference);
  if (record === undefined) {
    throw new ApiError('NOT_FOUND', { reference });
  }
  return record;
}

export function registerProviderPages(app: FastifyInstance, provider: ProviderState): void {
  app.get<PageRoute>('/fake-provider/pay/:reference', ({ params }, reply) => {
    const payment = getRecord(provider.payments, params.reference);
    const amount = formatAmount(payment.amountOre);
    const bodyHtml = renderCardPage({ payment, amount, cards: TEST_CARDS });
    return sendPage(reply, { language: 'en', title: 'Test payment', bodyHtml });
  });
  app.post<PageRoute>('/fake-provider/pay/:reference', async ({ params, body }, reply) => {
    const { returnUrl } = getRecord(provider.payments, params.reference);
    const { cardNumber } = parseInput(z.object({ cardNumber: z.string() }), body);
    await provider.submitCard(params.reference, cardNumber);
    return reply.redirect(returnUrl, 303);
  });

  app.get('/fake-provider/onboarding/:reference', (_request, reply) =>
    sendPage(reply, { language: 'en', title: 'Test onboarding', bodyHtml: ONBOARDING_FORM_HTML }),
  );
  app.post<PageRoute>('/fake-provider/onboarding/:reference', ({ params }, reply) => {
    const { returnUrl } = getRecord(provider.accounts.byId, params.reference);
    provider.accounts.activateAccount(params.reference);
    return reply.redirect(returnUrl, 303);
  });
  app.get<PageRoute>('/fake-provider/dashboard/:reference', ({ params }, reply) => {
    const balanceOre = provider.accounts.byId.get(params.reference)?.balanceOre ?? 0;
    const bodyHtml = `<p>Balance: ${formatAmount(balanceOre)}</p>`;
    return sendPage(reply, { language: 'en', title: 'Test payout account', bodyHtml });
  });
}
