import { getSessionEndpoint } from '@brf/contract/core/accounts';
import {
  confirmPaymentEndpoint,
  getInvoiceEndpoint,
  getPaymentSettingsEndpoint,
  listInvoicesEndpoint,
  startAssociationOnboardingEndpoint,
  startPaymentEndpoint,
} from '@brf/contract/core/billing';
import type { AccountEvent } from '../../dev/fakes/fake-accounts.ts';
import type { ChargeEvent } from '../../dev/fakes/fake-charge.ts';
import {
  getProviderReference,
  TEST_CARDS,
  type TestCard,
} from '../../dev/fakes/fake-payment-provider-cards.ts';
import { callControlRoute, listFakeRequests, runJobs } from '../clients/control-client.ts';
import type { TestUser } from './members.ts';

type Payer = Pick<TestUser, 'apiClient'>;

async function submitProviderForm(url: string, fields: Record<string, string>) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(fields),
  });
  const text = await response.text();
  if (response.status >= 400) {
    throw new Error(`Provider page ${url} returned status ${response.status}: ${text}`);
  }
}

/** The server detects it when it next refreshes the payee's onboarding status. */
export async function completeTestOnboarding(onboardingUrl: string) {
  await submitProviderForm(onboardingUrl, {});
}

/** Skips the waiting period. */
export async function applyTestPayeeChange({ apiClient }: Payer, kind: string, bankgiro = '') {
  const { user, membership } = await apiClient.callEndpoint(getSessionEndpoint, {});
  await callControlRoute('/payee-changes', {
    associationId: membership?.association.id,
    requesterUserId: user.id,
    kind,
    bankgiro,
  });
}

export async function onboardTestAssociation({ admin: { apiClient } }: { admin: Payer }) {
  const { onboardingStatus, canStartOnboarding } = await apiClient.callEndpoint(
    getPaymentSettingsEndpoint,
    {},
  );
  if (!canStartOnboarding) {
    await applyTestPayeeChange({ apiClient }, 'payout_account');
  }
  if (onboardingStatus !== 'completed') {
    const { onboardingUrl } = await apiClient.callEndpoint(startAssociationOnboardingEndpoint, {});
    await completeTestOnboarding(onboardingUrl);
    await apiClient.callEndpoint(getPaymentSettingsEndpoint, {});
  }
}

/** Returns the URL of the provider's card page. */
export async function startTestPayment(member: Payer, invoiceId: string) {
  const { authorisationUrl } = await member.apiClient.callEndpoint(startPaymentEndpoint, {
    invoiceId,
  });
  if (authorisationUrl === null) {
    throw new Error(`Invoice ${invoiceId} is paid or has a processing payment`);
  }
  return authorisationUrl;
}

/** Resolves after the server has handled the webhook. After `delayed`, a second card decides the result. */
export async function submitTestCard(authorisationUrl: string, card: TestCard = 'succeeds') {
  await submitProviderForm(authorisationUrl, { cardNumber: TEST_CARDS[card] });
}

export async function payTestInvoice(member: Payer, invoiceId: string) {
  await submitTestCard(await startTestPayment(member, invoiceId));
  return member.apiClient.callEndpoint(confirmPaymentEndpoint, { invoiceId });
}

/** Pays the invoice and runs the jobs. Returns the URL of the card page. */
export async function completeTestPayment(member: Payer, invoiceId: string) {
  const authorisationUrl = await startTestPayment(member, invoiceId);
  await submitTestCard(authorisationUrl);
  await runJobs();
  return authorisationUrl;
}

/** Acts at the provider, as the account's owner or the payer's bank, and runs the jobs. */
export async function sendTestChargeEvent(
  authorisationUrl: string,
  type: ChargeEvent['type'],
  fields: Partial<ChargeEvent> = {},
) {
  const reference = getProviderReference(authorisationUrl);
  await callControlRoute('/charge-events', { reference, type, ...fields });
  await runJobs();
}

/** Acts as the provider on a payee's first account, and runs the jobs. */
export async function sendTestAccountEvent(
  payeeId: string,
  type: AccountEvent['type'],
  webhook: AccountEvent['webhook'] = 'sent',
) {
  await callControlRoute('/account-events', {
    accountId: getTestAccountId(payeeId),
    type,
    webhook,
  });
  await runJobs();
}

export function getTestAccountId(payeeId: string) {
  return `account-${payeeId}-0`;
}

export function getTestInvoice(member: Payer, invoiceId: string) {
  return member.apiClient.callEndpoint(getInvoiceEndpoint, { invoiceId });
}

/** Returns the open invoices, by due date. */
export async function listTestInvoices(member: Payer) {
  const { items } = await member.apiClient.callEndpoint(listInvoicesEndpoint, { filter: 'open' });
  return items;
}

/** Returns the fake provider's ledger entries for one payment, in order. */
export async function listTestLedgerEntries(authorisationUrl: string) {
  const entries = await listFakeRequests<{
    type: string;
    paymentReference: string;
    amountOre: number;
  }>('paymentProvider');
  return entries
    .filter(({ paymentReference }) => paymentReference === getProviderReference(authorisationUrl))
    .map(({ type, amountOre }) => ({ type, amountOre }));
}
