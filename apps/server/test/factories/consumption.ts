import type { ImportMode } from '@brf/contract/core/spreadsheets';
import {
  importMeterReadingsEndpoint,
  updateTariffsEndpoint,
} from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { createTestFeePayer, setTestFee } from './fees.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from './members.ts';

/** Creates the resident of apartment 1, in a new association that also has apartments 2 to 5. */
export async function createTestMeteredResident(moveInDate = '2020-01-01') {
  const association = await createTestAssociation({ modules: ['consumption'] });
  for (const apartmentNumber of ['2', '3', '4', '5']) {
    await createTestApartment(association, { apartmentNumber });
  }
  return createTestResident(association, { apartmentNumber: '1', moveInDate });
}

/** One month's rows for apartments 1, 2, 3 and so on. */
export function createMonthRows(month: string, values: (number | '')[], kind = 'water') {
  return values.map((value, index) => `${index + 1};${kind};${month};${value}`);
}

/** Apartment 1's water rows for consecutive months up to `lastMonth`. */
export function createHistoryRows(lastMonth: string, values: number[]) {
  return values.map(
    (value, index) => `1;water;${addMonths(lastMonth, index + 1 - values.length)};${value}`,
  );
}

export function importTestReadings(
  { association }: TestResident,
  rows: string[],
  mode: ImportMode = 'save',
) {
  return association.admin.apiClient.uploadFile(
    importMeterReadingsEndpoint,
    { mode },
    rows.join('\n'),
  );
}

/** For tests that run in real time. */
export function getPreviousMonth() {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
  return addMonths(today.slice(0, 7), -1);
}

/** The fee is 4,200 kr, and electricity is billed at 2,10 kr from January. */
export async function createTestMeteredPayer() {
  const resident = await createTestFeePayer();
  const { admin } = resident.association;
  await setTestModuleEnabled(admin, 'consumption', true);
  await setTestFee(resident);
  await admin.apiClient.callEndpoint(updateTariffsEndpoint, {
    waterPriceOre: 4000,
    hotWaterPriceOre: 9000,
    electricityPriceOre: 210,
    startMonth: '2027-01',
    isBilled: true,
    version: 0,
  });
  return resident;
}

export function importTestMeterRows(resident: TestResident, ...rows: string[]) {
  return importTestReadings(resident, [
    'Lägenhetsnummer;Typ;Månad;Värde',
    ...rows.map((row) => `${resident.apartment.apartmentNumber};${row}`),
  ]);
}
