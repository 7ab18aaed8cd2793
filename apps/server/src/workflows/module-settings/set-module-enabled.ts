import type { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { revokeAllGuestAccesses } from '../../modules/locks/guest-accesses.ts';

function assertModuleSupported(
  { paymentProvider, lockGateway }: Dependencies,
  module: ModuleName,
): void {
  if (module === 'locks' && lockGateway === null) {
    throw new ApiError('LOCK_GATEWAY_MISSING', { module });
  }
  if ((module === 'service-orders' || module === 'groceries') && paymentProvider === null) {
    throw new ApiError('PAYMENT_PROVIDER_MISSING', { module });
  }
}

export async function setModuleEnabled(
  dependencies: Dependencies,
  actor: MemberActor,
  { module, isEnabled }: ParsedInput<typeof setModuleEnabledEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  if (isEnabled) {
    assertModuleSupported(dependencies, module);
  }
  await database.transaction().execute(async (transaction) => {
    const { enabledModules } = await transaction
      .selectFrom('associations')
      .select('enabledModules')
      .where('id', '=', actor.associationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const otherModules = enabledModules.filter((name) => name !== module);
    await transaction
      .updateTable('associations')
      .set({
        enabledModules: isEnabled ? [...otherModules, module] : otherModules,
        hasChosenModules: true,
      })
      .where('id', '=', actor.associationId)
      .execute();
    if (module === 'locks' && !isEnabled) {
      await revokeAllGuestAccesses(transaction, actor.associationId);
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
