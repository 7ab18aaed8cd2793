import { startPayeeOnboarding } from '../../src/core/billing/payees/payee-accounts.ts';
import { refreshOnboardingStatus } from '../../src/core/billing/payees/payee-status.ts';
import { getAssociationPayeeId } from '../../src/core/billing/payees/payees.ts';
import { updateBankgiro } from '../../src/core/billing/payment-settings.ts';
import { listAcceptedProviderPayments } from '../../src/core/billing/payments.ts';
import type { MemberActor } from '../../src/infrastructure/http/actor.ts';
import { settleCharge } from '../../src/workflows/settlement/settle-charge.ts';
import { confirmPayment, startPayment } from '../../src/workflows/settlement/start-payment.ts';
import { getProviderReference, TEST_CARDS } from '../fakes/fake-payment-provider-cards.ts';
import type { DemoContext } from './demo-context.ts';

export async function onboardDemoPayee(
  { dependencies, fakes }: DemoContext,
  payeeId: string,
): Promise<void> {
  const { onboardingUrl } = await startPayeeOnboarding(dependencies, payeeId);
  fakes.paymentProvider.accounts.activateAccount(getProviderReference(onboardingUrl));
  await refreshOnboardingStatus(dependencies, payeeId);
}

export async function payDemoInvoice(
  { dependencies, fakes }: DemoContext,
  actor: MemberActor,
  invoiceId: string,
): Promise<void> {
  const { authorisationUrl } = await startPayment(dependencies, actor, invoiceId);
  if (authorisationUrl !== null) {
    // A webhook would date the payment by the server's clock instead of the context's.
    const reference = getProviderReference(authorisationUrl);
    await fakes.paymentProvider.submitCard(reference, TEST_CARDS.losesWebhook);
    await confirmPayment(dependencies, actor, invoiceId);
  }
}

export async function chargeBackDemoInvoice(
  { dependencies, fakes }: DemoContext,
  invoiceId: string,
): Promise<void> {
  for (const payment of await listAcceptedProviderPayments(dependencies.database, invoiceId)) {
    const reference = String(payment.providerReference);
    await fakes.paymentProvider.applyChargeEvent({
      reference,
      type: 'disputeLost',
      amountOre: payment.amountOre,
      webhook: 'lost',
    });
    await settleCharge(dependencies, { reference, accountId: payment.providerAccountId });
  }
}

export async function seedBilling(context: DemoContext): Promise<void> {
  const { dependencies, admin } = context;
  await updateBankgiro(dependencies, admin, '999-9996');
  await onboardDemoPayee(
    context,
    await getAssociationPayeeId(dependencies.database, admin.associationId),
  );
}
