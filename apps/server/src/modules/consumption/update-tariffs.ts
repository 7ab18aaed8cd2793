import { METER_UNITS, meterKindSchema, type Tariffs } from '@brf/contract/modules/consumption';
import { formatAmount } from '@brf/contract/values/money';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertVersion } from '../../infrastructure/write-conflicts.ts';
import { syncMeterItems } from './meter-billing.ts';
import { getTariffs } from './tariffs.ts';

function formatTariffs(tariffs: Tariffs): string {
  const prices = meterKindSchema.options.flatMap((kind) => {
    const priceOre = tariffs[`${kind}PriceOre`];
    return priceOre === null ? [] : `${formatAmount(priceOre)}/${METER_UNITS[kind]}`;
  });
  return prices.join(', ');
}

export async function updateTariffs(
  { database, clock }: Dependencies,
  actor: MemberActor,
  tariffs: Tariffs,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const startMonth = tariffs.startMonth ?? actor.today.slice(0, 7);
    const storedTariffs = await getTariffs(transaction, actor);
    assertVersion(storedTariffs, { ...tariffs, startMonth });
    await transaction
      .deleteFrom('consumptionTariffs')
      .where('associationId', '=', associationId)
      .where('startMonth', '>=', startMonth)
      .execute();
    await transaction
      .insertInto('consumptionTariffs')
      .values({ ...tariffs, associationId, startMonth, version: storedTariffs.version + 1 })
      .execute();
    await syncMeterItems(transaction, actor);
    await recordAuditEvent(transaction, clock, actor, 'tariffs_updated', formatTariffs(tariffs));
    await publishChange(transaction, { associationId, topic: 'tariffs' });
  });
}
