import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { createAssociation } from '../../src/core/associations/create-association.ts';
import { importApartments } from '../../src/core/households/apartments/import-apartments.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { importFees } from '../../src/modules/fees/import-fees.ts';
import { setModuleEnabled } from '../../src/workflows/module-settings/set-module-enabled.ts';
import { signInDemoUser } from '../demo-data/households.ts';

const DOORS_PER_FLOOR = 3;
const APARTMENTS_PER_ENTRANCE = 12;
const PAPER_OWNER_INTERVAL = 5;
const FIRST_NAMES = ['Anna', 'Bo', 'Cecilia', 'David', 'Elsa', 'Farid', 'Greta', 'Hugo', 'Ida'];
const LAST_NAMES = [
  'Ek',
  'Holm',
  'Lind',
  'Said',
  'Öberg',
  'Nyström',
  'Kovač',
  'Åberg',
  'Wu',
  'Falk',
];

function createApartmentRow(index: number): Record<string, string | number> {
  const floor = Math.floor((index % APARTMENTS_PER_ENTRANCE) / DOORS_PER_FLOOR);
  const door = (index % DOORS_PER_FLOOR) + 1;
  const apartmentNumber = index + 1;
  return {
    Lägenhetsnummer: apartmentNumber,
    Adress: `Ekvägen ${Math.floor(index / APARTMENTS_PER_ENTRANCE) + 1}`,
    Lantmäterinummer: `1${floor}0${door}`,
    Inflyttningsdatum: '2020-01-01',
    Namn: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    'E-post':
      apartmentNumber % PAPER_OWNER_INTERVAL === 0 ? '' : `owner${apartmentNumber}@example.com`,
    Våning: floor,
    Rum: door + 1,
    Yta: 40 + door * 14,
  };
}

function createFeeRow(index: number): Record<string, number> {
  return { Lägenhetsnummer: index + 1, Månadsavgift: 3000 + (index % DOORS_PER_FLOOR) * 900 };
}

function createCsvFile(rowCount: number, createRow: (index: number) => object): Buffer {
  const rows = Array.from({ length: rowCount }, (_, index) => Object.values(createRow(index)));
  return Buffer.from([Object.keys(createRow(0)), ...rows].map((row) => row.join(';')).join('\n'));
}

/** Creates an association with every module enabled. `adminEmail` must have no account yet. */
export async function addAssociation(
  dependencies: Dependencies,
  { apartmentCount, adminEmail }: { apartmentCount: number; adminEmail: string },
): Promise<void> {
  await createAssociation(dependencies, {
    name: `Brf Eken ${apartmentCount}`,
    adminEmail,
  });
  const admin = await signInDemoUser(dependencies, adminEmail, 'manage_roles');
  for (const module of moduleNameSchema.options) {
    await setModuleEnabled(dependencies, admin, { module, isEnabled: true });
  }
  if (apartmentCount > 0) {
    await importApartments(dependencies, admin, {
      content: createCsvFile(apartmentCount, createApartmentRow),
      mode: 'save',
    });
    await importFees(dependencies, admin, {
      content: createCsvFile(apartmentCount, createFeeRow),
      mode: 'save',
    });
  }
}
