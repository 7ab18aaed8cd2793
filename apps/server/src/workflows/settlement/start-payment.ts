import { getRemainingOre } from '@brf/contract/core/billing';
import { ApiError, hasErrorCode } from '@brf/contract/errors';
import type { InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import { getInvoice, type InvoiceResult } from '../../core/billing/invoices/read-invoices.ts';
import { checkAccountJob } from '../../core/billing/payees/payee-status.ts';
import { callProvider } from '../../core/billing/payees/payees.ts';
import { findPendingPayment, type PaymentRow } from '../../core/billing/payments.ts';
import {
  findOrCreatePendingPayment,
  recordPaymentFailure,
  saveAuthorisation,
} from '../../core/billing/provider-payments.ts';
import { getReturnUrl } from '../../core/billing/return-page.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { ProviderRefusalError } from '../../integrations/payment-provider/payment-provider.ts';
import { cancelPayment } from './reconcile-payments.ts';
import { settlePayment } from './settle-payment.ts';

function throwPaymentError(cause: unknown): never {
  throw hasErrorCode(cause, 'PAYMENT_PROVIDER_UNAVAILABLE')
    ? new ApiError('PAYMENT_NOT_COMPLETED', {}, { cause })
    : cause;
}

/** The URL is stored before anyone receives it, so a payment without a reference cannot have been charged. */
async function createAuthorisationUrl(
  dependencies: Dependencies,
  payment: PaymentRow,
  description: string,
): Promise<string> {
  const { id: paymentId, amountOre, providerAccountId: accountId } = payment;
  const returnUrl = getReturnUrl(dependencies);
  const { reference, authorisationUrl } = await callProvider(dependencies, (provider) =>
    provider.createPayment({ paymentId, accountId, amountOre, description, returnUrl }),
  ).catch(async (error: unknown) => {
    // A provider can replay its error for the same idempotency key, so a retry needs a new payment.
    await recordPaymentFailure(dependencies, payment);
    // A refusal can be the first sign of a restricted account.
    if (
      accountId !== null &&
      error instanceof Error &&
      error.cause instanceof ProviderRefusalError
    ) {
      await dependencies.jobQueue.enqueueJob(dependencies.database, checkAccountJob, { accountId });
    }
    return throwPaymentError(error);
  });
  await saveAuthorisation(dependencies.database, paymentId, {
    providerReference: reference,
    authorisationUrl,
  });
  return authorisationUrl;
}

/** Settles the pending payment, and cancels it if the amount due has changed. Returns whether it is still processing. */
async function settleEarlierAttempt(
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<boolean> {
  const payment = await findPendingPayment(dependencies.database, invoice.id);
  if (payment === undefined) {
    return false;
  }
  if (payment.amountOre !== getRemainingOre(invoice)) {
    await cancelPayment(dependencies, payment.id);
  }
  return (
    payment.providerReference !== null &&
    (await settlePayment(dependencies, payment.providerReference)) === 'processing'
  );
}

export async function startPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<{ authorisationUrl: string | null }> {
  const invoice = await getInvoice(dependencies, actor, invoiceId);
  const isProcessing = await settleEarlierAttempt(dependencies, invoice).catch(throwPaymentError);
  const payment = isProcessing ? null : await findOrCreatePendingPayment(dependencies, invoiceId);
  if (payment === null) {
    return { authorisationUrl: null };
  }
  return {
    authorisationUrl:
      payment.authorisationUrl ??
      (await createAuthorisationUrl(dependencies, payment, invoice.description)),
  };
}

export async function confirmPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<InvoiceResult> {
  const invoice = await getInvoice(dependencies, actor, invoiceId);
  await settleEarlierAttempt(dependencies, invoice).catch(throwPaymentError);
  return getInvoice(dependencies, actor, invoiceId);
}
