import { randomUUID } from 'node:crypto';
import { addMonths } from '@brf/contract/values/dates';
import { selectApartments } from '../../src/core/households/apartments/apartments.ts';
import { createFeeExtra } from '../../src/modules/fees/fee-extras.ts';
import { executeFeeRun } from '../../src/modules/fees/fee-run.ts';
import { importFees } from '../../src/modules/fees/import-fees.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

/** The monthly fee in kronor, by the last digit of the apartment number. */
const FEES_BY_DOOR: Record<string, number> = { 1: 2940, 2: 3750, 3: 5120 };

/** Invoices the previous, the current and the next month, each on the 1st of the month before. */
export async function seedFees({ dependencies, admin, resident }: DemoContext): Promise<void> {
  const month = admin.today.slice(0, 7);
  const pastAdmin = { ...admin, today: `${addMonths(month, -2)}-01` };
  const apartments = await selectApartments(dependencies.database, admin.associationId).execute();
  const lines = apartments.map(
    ({ apartmentNumber }) => `${apartmentNumber};${FEES_BY_DOOR[apartmentNumber.slice(-1)]}`,
  );
  const content = Buffer.from(['Lägenhetsnummer;Månadsavgift', ...lines].join('\n'));
  await importFees(dependencies, pastAdmin, { content, mode: 'save' });
  await createFeeExtra(dependencies, pastAdmin, {
    id: randomUUID(),
    apartmentId: resident.apartmentId,
    description: 'Parkering, plats 14',
    amountOre: 45_000,
    account: 'parking',
    isRecurring: true,
    endMonth: null,
    startMonth: addMonths(month, -1),
  });

  for (const monthOffset of [-2, -1]) {
    const runTime = Date.parse(`${addMonths(month, monthOffset)}-01T08:00:00Z`);
    await executeFeeRun(
      rewindClock(dependencies, dependencies.clock.now().getTime() - runTime),
      admin.associationId,
    );
  }
  await executeFeeRun(dependencies, admin.associationId);
}
