import { hash } from 'node:crypto';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { addMonths } from '@brf/contract/values/dates';
import { selectApartments } from '../../src/core/households/apartments/apartments.ts';
import { importMeterReadings } from '../../src/modules/consumption/import-meter-readings.ts';
import { setLeaderboardName } from '../../src/modules/consumption/leaderboard.ts';
import { updateTariffs } from '../../src/modules/consumption/update-tariffs.ts';
import type { DemoContext } from './demo-context.ts';

const MONTH_COUNT = 24;

const meters = [
  { kind: 'vatten', typicalValue: 6.8, seasonalVariation: 0.1 },
  { kind: 'el', typicalValue: 190, seasonalVariation: 0.3 },
];

/** Returns a factor within `spread` of 1 that is the same for the same `seed`. */
function getFactor(seed: string, spread: number): number {
  return 1 + spread * (hash('sha256', seed, 'buffer').readInt8() / 128);
}

function createRows(apartmentNumber: string, month: string, householdFactor: number): string[] {
  const winterWeight = Math.cos(((Number(month.slice(5)) - 1) / 12) * 2 * Math.PI);
  return meters.map(({ kind, typicalValue, seasonalVariation }) => {
    const key = `${apartmentNumber};${kind};${month}`;
    const seasonalValue = typicalValue * (1 + seasonalVariation * winterWeight);
    return `${key};${(seasonalValue * householdFactor * getFactor(key, 0.2)).toFixed(1)}`;
  });
}

export async function seedConsumption({
  dependencies,
  admin,
  resident,
  neighbours,
}: DemoContext): Promise<void> {
  const factorsByHousehold = new Map([
    [neighbours.samira.householdId, 0.88],
    [resident.householdId, 0.91],
    [neighbours.nils.householdId, 0.95],
  ]);
  const currentMonth = admin.today.slice(0, 7);
  const months = Array.from({ length: MONTH_COUNT }, (_value, index) =>
    addMonths(currentMonth, -1 - index),
  );
  const missingMonth = addMonths(currentMonth, -3);
  const apartments = await selectApartments(dependencies.database, admin.associationId).execute();
  const rows = apartments.flatMap(({ apartmentNumber, householdId }) => {
    const factor = factorsByHousehold.get(householdId) ?? 1.05 * getFactor(apartmentNumber, 0.1);
    return months
      .filter((month) => householdId !== resident.householdId || month !== missingMonth)
      .flatMap((month) => createRows(apartmentNumber, month, factor));
  });

  await importMeterReadings(dependencies, admin, {
    content: Buffer.from(rows.join('\n')),
    mode: 'save',
  });
  await updateTariffs(dependencies, admin, {
    version: UNSAVED_VERSION,
    waterPriceOre: 4850,
    hotWaterPriceOre: null,
    startMonth: addMonths(admin.today.slice(0, 7), -1),
    isBilled: true,
    electricityPriceOre: 215,
  });
  await setLeaderboardName(dependencies, neighbours.samira, true);
  await setLeaderboardName(dependencies, neighbours.nils, true);
}
