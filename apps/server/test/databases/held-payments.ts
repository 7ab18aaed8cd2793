import type { Database } from '../../src/infrastructure/database/database.ts';

/** Charges the payee's later payments on the platform's account, as every payment of format 1 is. */
export async function holdPayeePayments(database: Database, payeeId: string) {
  await database
    .updateTable('payeeAccounts')
    .set({ chargeType: 'held' })
    .where('payeeId', '=', payeeId)
    .execute();
}
