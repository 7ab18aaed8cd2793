import type { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { ApiError, type ErrorCode } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { saveModuleEnabled } from '../../core/associations/settings.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { OptionalService } from '../../core/features/feature-definition.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { modules } from '../features.ts';
import { listOpenRecords } from './open-records.ts';

interface ServiceRule {
  isConfigured: (dependencies: Dependencies) => boolean;
  errorCode: ErrorCode;
}

const SERVICE_RULES: Record<OptionalService, ServiceRule> = {
  lockService: {
    isConfigured: ({ lockGateway, lockVendor }) => lockGateway !== null || lockVendor !== null,
    errorCode: 'LOCK_GATEWAY_MISSING',
  },
  paymentProvider: {
    isConfigured: ({ paymentProvider }) => paymentProvider !== null,
    errorCode: 'PAYMENT_PROVIDER_MISSING',
  },
};

async function endOpenRecords(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
  module: ModuleName,
): Promise<void> {
  await blockMemberWrites(transaction, associationId);
  const records = await listOpenRecords(
    transaction,
    dependencies.clock.now(),
    associationId,
    module,
  );
  const blockingKinds = records.filter(({ isBlocking }) => isBlocking).map(({ kind }) => kind);
  if (blockingKinds.length > 0) {
    throw new ApiError('MODULE_IN_USE', { module, blockingKinds });
  }
  await modules[module].disableModule?.(transaction, dependencies, associationId);
}

export async function setModuleEnabled(
  dependencies: Dependencies,
  actor: MemberActor,
  { module, isEnabled }: ParsedInput<typeof setModuleEnabledEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { requiredService } = modules[module];
  const serviceRule = requiredService && SERVICE_RULES[requiredService];
  if (isEnabled && serviceRule !== null && !serviceRule.isConfigured(dependencies)) {
    throw new ApiError(serviceRule.errorCode, { module });
  }
  await database.transaction().execute(async (transaction) => {
    if (!isEnabled) {
      await endOpenRecords(transaction, dependencies, actor.associationId, module);
    }
    await saveModuleEnabled(transaction, actor.associationId, module, isEnabled);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      isEnabled ? 'module_enabled' : 'module_disabled',
      module,
    );
    await publishChange(transaction, { associationId: actor.associationId, topic: 'session' });
  });
}
