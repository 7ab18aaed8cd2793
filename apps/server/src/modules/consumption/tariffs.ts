import type { ReadingKind, Tariffs } from '@brf/contract/modules/consumption';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export type Tariff = Selectable<DB['consumptionTariffs']>;

/** Newest first. */
export function listTariffs(database: Database, associationId: string): Promise<Tariff[]> {
  return database
    .selectFrom('consumptionTariffs')
    .selectAll()
    .where('associationId', '=', associationId)
    .orderBy('startMonth', 'desc')
    .execute();
}

export function findTariff(tariffs: Tariff[], month: string): Tariff | undefined {
  return tariffs.find(({ startMonth }) => startMonth <= month);
}

export function getUnitPriceOre(tariff: Tariff | undefined, kind: ReadingKind): number | null {
  return (
    (kind === 'hot_water'
      ? (tariff?.hotWaterPriceOre ?? tariff?.waterPriceOre)
      : tariff?.[`${kind}PriceOre`]) ?? null
  );
}

/** Returns the latest tariff. */
export async function getTariffs(database: Database, actor: MemberActor): Promise<Tariffs> {
  const [tariff] = await listTariffs(database, actor.associationId);
  return (
    tariff ?? {
      waterPriceOre: null,
      hotWaterPriceOre: null,
      electricityPriceOre: null,
      startMonth: null,
      isBilled: false,
      version: UNSAVED_VERSION,
    }
  );
}
