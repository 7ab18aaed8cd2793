import { addDays } from '@brf/contract/values/dates';
import { importBankFile } from '../../src/workflows/accounting/bank-files/import-bank-file.ts';
import { createBankFile } from '../fakes/bank-file.ts';
import type { DemoContext } from './demo-context.ts';

/** Pays the due fees, except for one neighbour, whose only payment has no OCR reference. */
export async function seedAccounting({
  dependencies,
  admin,
  neighbours,
}: DemoContext): Promise<void> {
  const invoices = await dependencies.database
    .selectFrom('invoices')
    .select(['ocr', 'amountOre', 'dueDate'])
    .where('kind', '=', 'fee')
    .where('dueDate', '<', admin.today)
    .where('householdId', '<>', neighbours.nils.householdId)
    .execute();
  const content = createBankFile([
    ...invoices.map(({ ocr, amountOre, dueDate }) => ({
      bookedOn: addDays(dueDate, -3),
      transactions: [{ amountOre, references: ocr ?? '' }],
    })),
    {
      bookedOn: addDays(admin.today, -1),
      transactions: [{ amountOre: 294_000, message: 'Avgift', payerName: 'BERG, NILS' }],
    },
  ]);
  await importBankFile(dependencies, admin, Buffer.from(content), 'save');
}
