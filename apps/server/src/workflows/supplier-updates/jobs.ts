import { getSupplier } from '../../core/suppliers/read-suppliers.ts';
import { resendOpenOrdersJob } from '../../core/suppliers/send-order.ts';
import type { Dependencies } from '../../dependencies.ts';
import { resendGroceryOrders } from '../../modules/groceries/store/store-messages.ts';
import { resendServiceOrders } from '../../modules/service-orders/supplier/supplier-messages.ts';

export async function registerSupplierUpdatesJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(resendOpenOrdersJob, ({ supplierId }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const supplier = await getSupplier(transaction, supplierId);
      await resendServiceOrders(transaction, dependencies, supplier);
      await resendGroceryOrders(transaction, dependencies, supplier);
    }),
  );
}
