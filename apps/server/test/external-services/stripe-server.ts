import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyRequest } from 'fastify';

export const STRIPE_FEE_ORE = 330;

type Fields = Record<string, string>;
type Request = FastifyRequest<{ Body: Fields; Querystring: Fields; Params: { id: string } }>;
type Movement = { id: string; amount: number; status: string; metadata: { transferId?: string } };

/** A Checkout Session, whose id also names its PaymentIntent, charge, transfer and transfer group. */
interface Payment {
  id: string;
  amount: number;
  currency?: string;
  status: 'open' | 'complete' | 'expired';
  intentStatus: 'requires_payment_method' | 'processing' | 'succeeded';
  refunds: Movement[];
  transfers: Movement[];
  reversals: Movement[];
  disputes: { status: string; balance_transactions: { amount: number }[] }[];
}

interface Event {
  id: string;
  type: string;
  created: number;
  data: { object: object };
}

function addMovement(movements: Movement[], fields: Fields) {
  const metadata = { transferId: fields['metadata[transferId]'] };
  const movement = {
    id: randomUUID(),
    amount: Number(fields.amount),
    status: 'succeeded',
    metadata,
  };
  movements.push(movement);
  return movement;
}

function renderSession(
  { id, amount, currency, status, intentStatus, transfers }: Payment,
  expand = '',
) {
  const charge = {
    id,
    transfer_group: transfers.length > 0 ? id : null,
    balance_transaction: expand.includes('balance_transaction') ? { fee: STRIPE_FEE_ORE } : id,
  };
  const intent = {
    status: intentStatus,
    latest_charge: expand.includes('latest_charge') ? charge : id,
  };
  return {
    id,
    status,
    currency,
    amount_total: amount,
    url: `https://checkout.example.com/${id}`,
    payment_status: intentStatus === 'succeeded' ? 'paid' : 'unpaid',
    payment_intent: expand.includes('payment_intent') ? intent : id,
  };
}

function renderTransfers({ id, transfers, reversals }: Payment) {
  const reversedOre = reversals.reduce((sum, { amount }) => sum + amount, 0);
  return transfers.map(({ amount }) => ({
    id,
    amount,
    amount_reversed: reversedOre,
    reversed: reversedOre === amount,
  }));
}

function renderEventPage(events: Event[], query: Fields) {
  const types = Object.keys(query)
    .filter((key) => key.startsWith('types['))
    .map((key) => query[key]);
  const matches = events
    .slice(events.findIndex(({ id }) => id === query.starting_after) + 1)
    .filter(
      ({ type, created }) => types.includes(type) && created >= Number(query['created[gte]']),
    );
  const limit = Number(query.limit);
  return { data: matches.slice(0, limit), has_more: matches.length > limit };
}

/** Starts a local stand-in for the part of Stripe's API that the adapter uses. It is written from the SDK's types. */
export async function startStripeServer() {
  const payments = new Map<string, Payment>();
  const events: Event[] = [];
  const activeAccountIds = new Set<string>();
  const responsesByIdempotencyKey = new Map<unknown, object>();
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);

  function getPayment(id = '') {
    const payment = payments.get(id);
    if (payment === undefined) {
      throw new Error(`No such object: ${id}`);
    }
    return payment;
  }

  function addPostRoute(path: string, handleRequest: (request: Request) => object) {
    app.post(`/v1${path}`, async (request: Request) => {
      const key = request.headers['idempotency-key'] ?? randomUUID();
      const response = responsesByIdempotencyKey.get(key) ?? handleRequest(request);
      responsesByIdempotencyKey.set(key, response);
      return response;
    });
  }

  addPostRoute('/checkout/sessions', ({ body }) => {
    const payment: Payment = {
      id: `cs_${randomUUID()}`,
      amount: Number(body['line_items[0][price_data][unit_amount]']),
      currency: body['line_items[0][price_data][currency]'],
      status: 'open',
      intentStatus: 'requires_payment_method',
      refunds: [],
      transfers: [],
      reversals: [],
      disputes: [],
    };
    payments.set(payment.id, payment);
    return renderSession(payment);
  });
  addPostRoute('/checkout/sessions/:id/expire', ({ params }) => {
    const payment = getPayment(params.id);
    if (payment.status !== 'open') {
      throw new Error('Only an open Checkout Session can be expired');
    }
    payment.status = 'expired';
    return renderSession(payment);
  });
  addPostRoute('/refunds', ({ body }) => addMovement(getPayment(body.charge).refunds, body));
  addPostRoute('/transfers', ({ body }) =>
    addMovement(getPayment(body.source_transaction).transfers, body),
  );
  addPostRoute('/transfers/:id/reversals', ({ params, body }) =>
    addMovement(getPayment(params.id).reversals, body),
  );
  addPostRoute('/accounts', () => ({ id: `acct_${randomUUID()}` }));
  addPostRoute('/account_links', ({ body }) => ({
    url: `https://connect.example.com/${body.account}`,
  }));

  app.get('/v1/checkout/sessions/:id', ({ params, query }: Request) =>
    renderSession(getPayment(params.id), query['expand[0]']),
  );
  app.get('/v1/checkout/sessions', ({ query }: Request) => ({
    data: [...payments.values()]
      .filter(({ id }) => id === query.payment_intent)
      .map((payment) => renderSession(payment)),
  }));
  app.get('/v1/refunds', ({ query }: Request) => ({
    data: getPayment(query.charge ?? query.payment_intent).refunds,
  }));
  app.get('/v1/disputes', ({ query }: Request) => ({
    data: getPayment(query.payment_intent).disputes,
  }));
  app.get('/v1/events', ({ query }: Request) => renderEventPage(events, query));
  app.get('/v1/transfers', ({ query }: Request) => ({
    data: renderTransfers(getPayment(query.transfer_group)),
  }));
  app.get('/v1/transfers/:id/reversals', ({ params }: Request) => ({
    data: getPayment(params.id).reversals,
  }));
  app.get('/v1/accounts/:id', ({ params }: Request) => ({
    capabilities: { transfers: activeAccountIds.has(params.id) ? 'active' : 'inactive' },
  }));
  app.setErrorHandler<Error>(({ message }, _request, reply) =>
    reply.code(400).send({ error: { type: 'invalid_request_error', message } }),
  );

  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  return {
    clientOptions: { host: '127.0.0.1', port, protocol: 'http' } as const,
    getPayment,
    events,
    activeAccountIds,
    expireIdempotencyKeys: () => responsesByIdempotencyKey.clear(),
    stopServer: () => app.close(),
  };
}
