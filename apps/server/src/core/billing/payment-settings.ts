import type { getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import {
  getAssociationPayeeId,
  getPayee,
  refreshOnboardingStatus,
  startPayeeOnboarding,
} from './payees.ts';

export async function getPaymentSettings(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getPaymentSettingsEndpoint>> {
  const payeeId = await getAssociationPayeeId(dependencies.database, actor.associationId);
  const { bankgiro } = await getPayee(dependencies.database, payeeId);
  return { bankgiro, onboardingStatus: await refreshOnboardingStatus(dependencies, payeeId) };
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
  const onboarding = await startPayeeOnboarding(dependencies, payeeId);
  await database
    .transaction()
    .execute((transaction) =>
      recordAuditEvent(transaction, clock, actor, 'payee_onboarding_started', ''),
    );
  return onboarding;
}
