import { accountingLink, type getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { sendNotifications } from '../notifications/send-notifications.ts';
import {
  createDashboardUrl,
  replacePayoutAccount,
  startPayeeOnboarding,
} from './payee-accounts.ts';
import { refreshOnboardingStatus } from './payee-status.ts';
import { getAssociationPayeeId, getPayee } from './payees.ts';
import { getReturnUrl } from './return-page.ts';
import { billingTranslations } from './translations.ts';

export async function getPaymentSettings(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getPaymentSettingsEndpoint>> {
  const payeeId = await getAssociationPayeeId(dependencies.database, actor.associationId);
  const { bankgiro, providerAccountId } = await getPayee(dependencies.database, payeeId);
  return {
    bankgiro,
    hasPayoutAccount: dependencies.paymentProvider !== null && providerAccountId !== null,
    onboardingStatus: await refreshOnboardingStatus(dependencies, payeeId),
  };
}

export async function updateBankgiro(
  { database, clock }: Dependencies,
  actor: MemberActor,
  bankgiro: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const payeeId = await getAssociationPayeeId(transaction, actor.associationId);
    await transaction.updateTable('payees').set({ bankgiro }).where('id', '=', payeeId).execute();
    await recordAuditEvent(transaction, clock, actor, 'bankgiro_updated', bankgiro);
    await publishChange(transaction, { associationId: actor.associationId, topic: 'payees' });
  });
}

export async function startAssociationOnboarding(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ onboardingUrl: string }> {
  const { database, clock } = dependencies;
  const payeeId = await getAssociationPayeeId(database, actor.associationId);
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

export async function replaceAssociationPayoutAccount(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<void> {
  const { associationId } = actor;
  await dependencies.database.transaction().execute(async (transaction) => {
    const payeeId = await getAssociationPayeeId(transaction, associationId);
    if (!(await replacePayoutAccount(transaction, dependencies, payeeId))) {
      return;
    }
    await recordAuditEvent(transaction, dependencies.clock, actor, 'payout_account_replaced', '');
    await sendNotifications(transaction, dependencies, [
      {
        associationId,
        recipients: { access: 'read_finance' },
        category: 'payments',
        path: accountingLink.buildPath({}),
        getText: (language) => billingTranslations[language].payoutAccountReplaced,
        sendsMail: true,
      },
    ]);
    await publishChange(transaction, { associationId, topic: 'payees' });
  });
}
