import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { cancelOverdueOrders } from './orders/overdue-orders.ts';
import { sendGroceryOrder, sendGroceryOrderJob } from './store/store-messages.ts';

export const cancelOverdueOrdersJob = defineScheduledJob(
  'cancel-overdue-grocery-orders',
  '* * * * *',
);

export async function registerGroceriesJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(sendGroceryOrderJob, (message) =>
    sendGroceryOrder(dependencies, message),
  );
  await jobQueue.registerScheduledJob(cancelOverdueOrdersJob, () =>
    cancelOverdueOrders(dependencies),
  );
}
