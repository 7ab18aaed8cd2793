import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { endOverdueServiceOrders } from './overdue-orders.ts';
import { orderAllDueVisits } from './series/visits.ts';
import { withdrawUnsentOrder, withdrawUnsentOrderJob } from './supplier/send-new-order.ts';
import { sendQueuedServiceOrder, sendServiceOrderJob } from './supplier/supplier-messages.ts';

export const orderDueVisitsJob = defineScheduledJob('order-due-visits', '10 7 * * *');
export const endOverdueServiceOrdersJob = defineScheduledJob(
  'end-overdue-service-orders',
  '5 * * * *',
);

export async function registerServiceOrdersJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(sendServiceOrderJob, (payload) =>
    sendQueuedServiceOrder(dependencies, payload),
  );
  await jobQueue.registerJob(withdrawUnsentOrderJob, ({ orderId }) =>
    withdrawUnsentOrder(dependencies, orderId),
  );
  await jobQueue.registerScheduledJob(orderDueVisitsJob, () => orderAllDueVisits(dependencies));
  await jobQueue.registerScheduledJob(endOverdueServiceOrdersJob, () =>
    endOverdueServiceOrders(dependencies),
  );
}
