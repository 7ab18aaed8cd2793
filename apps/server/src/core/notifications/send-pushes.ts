import { notificationCategorySchema } from '@brf/contract/core/notifications';
import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';
import type { Push, PushFailure } from '../../integrations/push/push-sender.ts';
import { getDeliveryPriority } from './delivery-priority.ts';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const FIRST_RESEND_DELAY_MS = MINUTE_MS;
const MAX_RESEND_COUNT = 5;

// The token is read when the push is sent, so a sign-out also stops the queued pushes.
const deliverySchema = z.object({
  notificationId: idSchema,
  associationId: groupIdSchema,
  sessionId: idSchema,
  category: notificationCategorySchema,
});
type Delivery = z.infer<typeof deliverySchema>;
type FailedDelivery = PushFailure & { delivery: Delivery };

const pushBatchSchema = z.object({ deliveries: z.array(deliverySchema), resendCount: z.int() });
const receiptBatchSchema = z.object({
  tickets: z.array(z.object({ receiptId: z.string(), delivery: deliverySchema })),
  resendCount: z.int(),
});
type ReceiptBatch = z.infer<typeof receiptBatchSchema>;

export const sendPushesJob = defineJob('send-pushes', pushBatchSchema, {
  getGroupId: ({ deliveries }) => deliveries[0]?.associationId ?? null,
});
export const checkPushReceiptsJob = defineJob('check-push-receipts', receiptBatchSchema, {
  getGroupId: ({ tickets }) => tickets[0]?.delivery.associationId ?? null,
});

async function loadPushes(
  database: Database,
  deliveries: Delivery[],
): Promise<{ delivery: Delivery; push: Push }[]> {
  const notifications = await database
    .selectFrom('notifications')
    .select(['id as notificationId', 'membershipId', 'path', 'title'])
    .where(
      'id',
      'in',
      deliveries.map(({ notificationId }) => notificationId),
    )
    .execute();
  const tokens = await database
    .selectFrom('pushTokens')
    .select(['sessionId', 'pushToken'])
    .where(
      'sessionId',
      'in',
      deliveries.map(({ sessionId }) => sessionId),
    )
    .execute();
  return deliveries.flatMap((delivery) => {
    const notification = notifications.find(
      (row) => row.notificationId === delivery.notificationId,
    );
    const token = tokens.find((row) => row.sessionId === delivery.sessionId);
    if (notification === undefined || token === undefined) {
      return [];
    }
    const { title, ...target } = notification;
    return { delivery, push: { pushToken: token.pushToken, title, target } };
  });
}

/** Deletes unregistered tokens, and resends rate-limited pushes with a delay that doubles. */
async function handleFailures(
  { database, jobQueue, clock, logger }: Dependencies,
  failures: FailedDelivery[],
  resendCount: number,
): Promise<void> {
  const { unregistered, rateLimited, rejected } = Object.groupBy(failures, ({ status }) => status);
  if (unregistered !== undefined) {
    await database
      .deleteFrom('pushTokens')
      .where(
        'sessionId',
        'in',
        unregistered.map(({ delivery }) => delivery.sessionId),
      )
      .execute();
  }
  if (rateLimited !== undefined && resendCount < MAX_RESEND_COUNT) {
    const deliveries = rateLimited.map(({ delivery }) => delivery);
    await jobQueue.enqueueJob(
      database,
      sendPushesJob,
      { deliveries, resendCount: resendCount + 1 },
      {
        priority: getDeliveryPriority(deliveries),
        startAfter: addMilliseconds(clock.now(), FIRST_RESEND_DELAY_MS * 2 ** resendCount),
      },
    );
  }
  if (rejected !== undefined) {
    const errorCodes = [...new Set(rejected.map(({ errorCode }) => errorCode))];
    logger.error({ errorCodes, pushCount: rejected.length }, 'The push service rejected pushes');
  }
}

export async function sendPushes(
  dependencies: Dependencies,
  { deliveries, resendCount }: z.infer<typeof pushBatchSchema>,
): Promise<void> {
  const { database, jobQueue, clock, pushSender } = dependencies;
  const pushes = await loadPushes(database, deliveries);
  if (pushes.length === 0) {
    return;
  }

  const results = await pushSender.sendPushes(pushes.map(({ push }) => push));
  const tickets: ReceiptBatch['tickets'] = [];
  const failures: FailedDelivery[] = [];
  for (const [index, { delivery }] of pushes.entries()) {
    const result = results[index];
    if (result?.status === 'accepted') {
      tickets.push({ receiptId: result.receiptId, delivery });
    } else if (result !== undefined) {
      failures.push({ ...result, delivery });
    }
  }

  await handleFailures(dependencies, failures, resendCount);
  if (tickets.length > 0) {
    await jobQueue.enqueueJob(
      database,
      checkPushReceiptsJob,
      { tickets, resendCount },
      { startAfter: addMilliseconds(clock.now(), RECEIPT_DELAY_MS) },
    );
  }
}

export async function checkPushReceipts(
  dependencies: Dependencies,
  { tickets, resendCount }: ReceiptBatch,
): Promise<void> {
  const receipts = await dependencies.pushSender.getReceipts(
    tickets.map(({ receiptId }) => receiptId),
  );
  const failures = tickets.flatMap(({ receiptId, delivery }) => {
    const receipt = receipts.get(receiptId);
    return receipt === undefined || receipt.status === 'delivered' ? [] : { ...receipt, delivery };
  });
  await handleFailures(dependencies, failures, resendCount);
}
