import { randomUUID } from 'node:crypto';
import type { Fields, StripeRouter } from './stripe-router.ts';
import {
  STRIPE_FEE_ORE,
  StripeApiError,
  sumMovements,
  type Event,
  type Movement,
  type Payment,
  type StripeState,
  type Transfer,
} from './stripe-state.ts';

const MIN_CHARGE_ORE = 300;

function createMovement(fields: Fields, maxAmount: number, status = 'succeeded'): Movement {
  const amount = Number(fields.amount);
  if (!(amount > 0 && amount <= maxAmount)) {
    throw new StripeApiError(`amount ${amount} is not from 1 to ${maxAmount}`);
  }
  const metadata = {
    transferId: fields['metadata[transferId]'],
    attempt: fields['metadata[attempt]'],
  };
  return { id: randomUUID(), amount, status, metadata };
}

function renderSession({ transfers }: StripeState, payment: Payment, expand = '') {
  const { id, amount, currency, status, intentStatus, hasBalanceTransaction } = payment;
  const transaction = expand.includes('balance_transaction') ? { fee: STRIPE_FEE_ORE } : id;
  const charge = {
    id,
    transfer_group: transfers.some(({ group }) => group === id) ? id : null,
    balance_transaction: hasBalanceTransaction ? transaction : null,
  };
  const latestCharge = expand.includes('latest_charge') ? charge : id;
  const intent = {
    status: intentStatus,
    latest_charge: intentStatus === 'succeeded' ? latestCharge : null,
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

export function addCheckoutRoutes(router: StripeRouter, state: StripeState) {
  router.addPostRoute('/v1/checkout/sessions', ({ body, accountId }) => {
    if (accountId !== null) {
      state.assertCapability(accountId, 'merchant');
    }
    const amount = Number(body['line_items[0][price_data][unit_amount]']);
    if (amount < MIN_CHARGE_ORE) {
      throw new StripeApiError(`The amount must be at least ${MIN_CHARGE_ORE}`);
    }
    const payment: Payment = {
      id: `cs_${randomUUID()}`,
      accountId,
      amount,
      currency: body['line_items[0][price_data][currency]'],
      status: 'open',
      intentStatus: 'requires_payment_method',
      hasBalanceTransaction: true,
      refundStatus: 'succeeded',
      refunds: [],
      disputes: [],
    };
    state.payments.set(payment.id, payment);
    return renderSession(state, payment);
  });
  router.addPostRoute('/v1/checkout/sessions/:id/expire', ({ params, accountId }) => {
    const payment = state.getPayment(params.id, accountId);
    if (payment.status !== 'open') {
      throw new StripeApiError('Only an open Checkout Session can be expired');
    }
    payment.status = 'expired';
    return renderSession(state, payment);
  });
  router.addGetRoute('/v1/checkout/sessions/:id', ({ params, query, accountId }) =>
    renderSession(state, state.getPayment(params.id, accountId), query['expand[0]']),
  );
  router.addGetRoute('/v1/checkout/sessions', ({ query, accountId }) => ({
    data: [...state.payments.values()]
      .filter((payment) => payment.id === query.payment_intent && payment.accountId === accountId)
      .map((payment) => renderSession(state, payment)),
  }));
}

export function addChargeRoutes(router: StripeRouter, state: StripeState) {
  router.addPostRoute('/v1/refunds', ({ body, accountId }) => {
    const { amount, refunds, refundStatus, disputes } = state.getPayment(body.charge, accountId);
    if (disputes.some(({ status }) => status === 'needs_response')) {
      throw new StripeApiError('The charge is disputed');
    }
    const refund = createMovement(body, amount - sumMovements(refunds), refundStatus);
    refunds.push(refund);
    return refund;
  });
  router.addGetRoute('/v1/refunds', ({ query, accountId }) => ({
    data: state.getPayment(query.charge ?? query.payment_intent, accountId).refunds,
  }));
  router.addGetRoute('/v1/disputes', ({ query, accountId }) => ({
    data: state.getPayment(query.payment_intent, accountId).disputes,
  }));
  router.addGetRoute('/v1/events', ({ query, accountId }) =>
    renderEventPage(
      state.events.filter(({ account = null }) => account === accountId),
      query,
    ),
  );
}

export function addTransferRoutes(router: StripeRouter, state: StripeState) {
  function getTransfer(transferId: string): Transfer {
    const transfer = state.transfers.find(({ id }) => id === transferId);
    if (transfer === undefined) {
      throw new StripeApiError(`No such transfer: ${transferId}`, 404);
    }
    return transfer;
  }

  router.addPostRoute('/v1/transfers', ({ body }) => {
    const { destination, source_transaction: sourceId } = body;
    state.assertCapability(destination, 'recipient');
    const availableOre = state.hasPlatformBalance ? Infinity : 0;
    const maxAmount = sourceId ? state.getPayment(sourceId, null).amount : availableOre;
    const group = sourceId ?? body.transfer_group;
    const transfer = { ...createMovement(body, maxAmount), destination, group, reversals: [] };
    state.transfers.unshift(transfer);
    return transfer;
  });
  router.addPostRoute('/v1/transfers/:id/reversals', ({ params, body }) => {
    const { amount, reversals } = getTransfer(params.id);
    const reversal = createMovement(body, amount - sumMovements(reversals));
    reversals.push(reversal);
    return reversal;
  });
  router.addGetRoute('/v1/transfers', ({ query }) => ({
    data: state.transfers
      .filter(({ group }) => group === query.transfer_group)
      .map((transfer) => ({ ...transfer, amount_reversed: sumMovements(transfer.reversals) })),
  }));
  router.addGetRoute('/v1/transfers/:id/reversals', ({ params }) => ({
    data: getTransfer(params.id).reversals,
  }));
}
