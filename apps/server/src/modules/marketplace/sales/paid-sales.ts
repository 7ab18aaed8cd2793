import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { getOwnSale } from './read-sales.ts';
import { getSaleForUpdate, payOutSeller, refundBuyer } from './sale-status.ts';

export async function confirmSaleDelivery(
  dependencies: Dependencies,
  actor: MemberActor,
  saleId: string,
): Promise<void> {
  const { invoiceId } = await getOwnSale(dependencies.database, actor, saleId, ['buyer']);
  await dependencies.database.transaction().execute(async (transaction) => {
    await payOutSeller(transaction, dependencies, await getSaleForUpdate(transaction, invoiceId));
  });
}

export async function refundSale(
  dependencies: Dependencies,
  actor: MemberActor,
  saleId: string,
): Promise<void> {
  const { invoiceId } = await getOwnSale(dependencies.database, actor, saleId, ['seller']);
  await dependencies.database.transaction().execute(async (transaction) => {
    await refundBuyer(transaction, dependencies, await getSaleForUpdate(transaction, invoiceId));
  });
}

/** Pays out the sales whose buyer has not answered, and refunds the disputes that nobody has resolved. */
export async function endOverdueSales(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const dueSales = await database
    .selectFrom('sales')
    .select(['invoiceId', 'status'])
    .where((builder) =>
      builder.or([
        builder('status', '=', 'paid').and('payoutDueAt', '<=', now),
        builder('status', '=', 'disputed').and('refundDueAt', '<=', now),
      ]),
    )
    .execute();
  await processSequentially(dueSales, ({ invoiceId, status }) =>
    database.transaction().execute(async (transaction) => {
      const sale = await getSaleForUpdate(transaction, invoiceId);
      if (sale.status === status) {
        const endSale = status === 'paid' ? payOutSeller : refundBuyer;
        await endSale(transaction, dependencies, sale);
      }
    }),
  );
}
