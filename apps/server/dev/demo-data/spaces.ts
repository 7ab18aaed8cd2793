import { importSpaceQueue, importSpaces } from '../../src/modules/spaces/import-spaces.ts';
import type { DemoContext } from './demo-context.ts';

const SPACE_ROWS = [
  'Plats;Typ;Hyra;Lägenhet;Från',
  '1;Garage;900;1303;2019-09-01',
  '2;Garage;900;2301;2022-04-01',
  '7;P-plats;450;2001;2021-06-01',
  '14;P-plats;450;1102;2023-02-01',
  '15;P-plats;450;;',
  '3;Förråd;150;1202;2024-01-01',
];
const QUEUE_ROWS = [
  'Lägenhet;Typ;Ködatum',
  '1002;Garage;2018-03-12',
  '1102;Garage;2023-02-05',
  '2201;Garage;2025-11-20',
  '2203;P-plats;2024-08-30',
  '1103;P-plats;2026-01-17',
];

export async function seedSpaces({ dependencies, admin }: DemoContext): Promise<void> {
  await importSpaces(dependencies, admin, {
    mode: 'save',
    content: Buffer.from(SPACE_ROWS.join('\n')),
  });
  await importSpaceQueue(dependencies, admin, {
    mode: 'save',
    content: Buffer.from(QUEUE_ROWS.join('\n')),
  });
}
