import { type getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { lockLedger } from './ledger/journal.ts';
import { requestPayeeChange } from './payee-changes/payee-changes.ts';
import { canStartOnboarding, hasHadPaymentDetails } from './payee-changes/read-payee-changes.ts';
import { createDashboardUrl, startPayeeOnboarding } from './payees/payee-accounts.ts';
import { refreshOnboardingStatus } from './payees/payee-status.ts';
import { getAssociationPayeeId, getPayee, saveBankgiro } from './payees/payees.ts';
import { getReturnUrl } from './return-page.ts';

export async function getPaymentSettings(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getPaymentSettingsEndpoint>> {
  const payeeId = await getAssociationPayeeId(dependencies.database, actor.associationId);
  const { bankgiro, providerAccountId } = await getPayee(dependencies.database, payeeId);
  return {
    bankgiro,
    hasPayoutAccount: dependencies.paymentProvider !== null && providerAccountId !== null,
    canStartOnboarding: await canStartOnboarding(dependencies.database, actor),
    onboardingStatus: await refreshOnboardingStatus(dependencies, payeeId),
  };
}

export async function updateBankgiro(
  dependencies: Dependencies,
  actor: MemberActor,
  bankgiro: string,
): Promise<{ isPending: boolean }> {
  const { associationId } = actor;
  const isPending = await dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const payee = await getPayee(
      transaction,
      await getAssociationPayeeId(transaction, associationId),
    );
    if (payee.bankgiro === bankgiro) {
      return false;
    }
    if (await hasHadPaymentDetails(transaction, associationId)) {
      return true;
    }
    await saveBankgiro(transaction, associationId, bankgiro);
    await recordAuditEvent(transaction, dependencies.clock, actor, 'bankgiro_updated', bankgiro);
    return false;
  });
  if (isPending) {
    await requestPayeeChange(dependencies, actor, { kind: 'bankgiro', bankgiro });
  }
  return { isPending };
}

export async function startAssociationOnboarding(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ onboardingUrl: string }> {
  const { database, clock } = dependencies;
  const payeeId = await getAssociationPayeeId(database, actor.associationId);
  if (!(await canStartOnboarding(database, actor))) {
    throw new ApiError('PAYOUT_ACCOUNT_NOT_APPROVED');
  }
  const { email } = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  const onboarding = await startPayeeOnboarding(
    dependencies,
    payeeId,
    getReturnUrl(dependencies),
    email,
  );
  await database
    .transaction()
    .execute((transaction) =>
      recordAuditEvent(transaction, clock, actor, 'payee_onboarding_started', ''),
    );
  return onboarding;
}

export async function openAssociationPayoutAccount(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ dashboardUrl: string }> {
  const { database, clock } = dependencies;
  const payeeId = await getAssociationPayeeId(database, actor.associationId);
  const dashboardUrl = await createDashboardUrl(dependencies, payeeId);
  await database
    .transaction()
    .execute((transaction) =>
      recordAuditEvent(transaction, clock, actor, 'payout_account_opened', ''),
    );
  return { dashboardUrl };
}
