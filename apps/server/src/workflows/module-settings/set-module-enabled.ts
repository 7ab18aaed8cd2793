import type { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { ApiError, type ErrorCode } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { saveModuleEnabled } from '../../core/associations/settings.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { OptionalService } from '../../core/features/feature-definition.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { modules } from '../features.ts';

const MISSING_SERVICE_ERRORS: Record<OptionalService, ErrorCode> = {
  lockGateway: 'LOCK_GATEWAY_MISSING',
  paymentProvider: 'PAYMENT_PROVIDER_MISSING',
};

export async function setModuleEnabled(
  dependencies: Dependencies,
  actor: MemberActor,
  { module, isEnabled }: ParsedInput<typeof setModuleEnabledEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { requiredService, disableModule } = modules[module];
  if (isEnabled && requiredService !== null && dependencies[requiredService] === null) {
    throw new ApiError(MISSING_SERVICE_ERRORS[requiredService], { module });
  }
  await database.transaction().execute(async (transaction) => {
    await saveModuleEnabled(transaction, actor.associationId, module, isEnabled);
    if (!isEnabled) {
      await disableModule?.(transaction, dependencies, actor.associationId);
    }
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
