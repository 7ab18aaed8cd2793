import { randomUUID } from 'node:crypto';
import { type Insertable } from 'kysely';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { getDeliveryPriority } from '../notifications/delivery-priority.ts';
import { sendNotifications, type NewNotification } from '../notifications/send-notifications.ts';
import { serialiseContent, type Notice, type NoticeContent } from './notice.ts';
import { loadContactIndex, planDeliveries, type PlannedDelivery } from './plan-deliveries.ts';
import { publishDeliveryChange } from './publish-delivery-change.ts';
import { sendNoticeMailJob } from './send-notice-mail.ts';

type DeliveryRow = Insertable<DB['deliveries']>;

function createRows(notice: Notice, deliveries: PlannedDelivery[], now: Date): DeliveryRow[] {
  const { associationId, sourceId, permission } = notice;
  const content = serialiseContent(notice);
  return deliveries.map(({ householdId, personId, isPersonal, channel, letterReason }) => ({
    id: randomUUID(),
    associationId,
    sourceId,
    permission,
    householdId,
    personId,
    isPersonal,
    channel,
    letterReason,
    createdAt: now,
    ...(channel === 'app'
      ? { status: 'delivered', deliveredAt: now }
      : { status: 'pending', content }),
  }));
}

function createNotification(notice: Notice, deliveries: PlannedDelivery[]): NewNotification {
  const membershipIds = [
    ...deliveries.flatMap((delivery) => delivery.membershipIds),
    ...(notice.copyMembershipIds ?? []),
  ];
  return {
    ...notice,
    recipients:
      notice.addressees.to === 'payers' ? { partyMembershipIds: membershipIds } : { membershipIds },
  };
}

/** Reaches each addressee by app, e-mail or letter, and records how, in the caller's transaction. */
export async function deliverNotices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  notices: Notice[],
): Promise<void> {
  const now = dependencies.clock.now();
  const contactIndex = await loadContactIndex(transaction, now, notices);
  const plans = notices.map((notice) => ({
    notice,
    deliveries: planDeliveries(contactIndex, notice),
  }));

  const rows = plans.flatMap(({ notice, deliveries }) => createRows(notice, deliveries, now));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insertInto('deliveries').values(batch).execute();
    await dependencies.jobQueue.enqueueJobs(
      transaction,
      sendNoticeMailJob,
      batch
        .filter(({ channel }) => channel === 'mail')
        .map(({ id, associationId }) => ({ deliveryId: id, associationId })),
      { priority: getDeliveryPriority(notices) },
    );
  }
  await sendNotifications(
    transaction,
    dependencies,
    plans.map(({ notice, deliveries }) => createNotification(notice, deliveries)),
  );
  for (const associationId of new Set(notices.map((notice) => notice.associationId))) {
    await publishDeliveryChange(transaction, associationId);
  }
}

type NoticeSource = Pick<Notice, 'associationId' | 'sourceId'>;

/** Replaces the content of unsent e-mail and waiting letters. A printed letter must be printed again. */
export async function reviseDeliveries(
  transaction: Transaction,
  { associationId, sourceId }: NoticeSource,
  noticeContent: NoticeContent,
): Promise<void> {
  const content = serialiseContent(noticeContent);
  await transaction
    .updateTable('deliveries')
    .set({ content, batchId: null, printedAt: null })
    .where((builder) => builder.and({ associationId, sourceId, status: 'pending' }))
    .where('content', '<>', content)
    .execute();
  await publishDeliveryChange(transaction, associationId);
}

export function deleteDeliveries(
  transaction: Transaction,
  { associationId, sourceId }: NoticeSource,
): Promise<void> {
  return deleteDeliveriesOfSources(transaction, associationId, [sourceId]);
}

/** Deleting a delivery withdraws its unsent e-mail or its waiting letter. */
export async function deleteDeliveriesOfSources(
  transaction: Transaction,
  associationId: string,
  sourceIds: string[],
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('deliveries')
    .where('associationId', '=', associationId)
    .where('sourceId', '=', matchAnyId(sourceIds))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await publishDeliveryChange(transaction, associationId);
  }
}

/** Like `deliverNotices`, but first withdraws the unsent e-mail and waiting letters of the same sources. */
export async function replaceNotices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  notices: Notice[],
): Promise<void> {
  if (notices.length > 0) {
    await deleteDeliveriesOfSources(
      transaction,
      associationId,
      notices.map(({ sourceId }) => sourceId),
    );
    await deliverNotices(transaction, dependencies, notices);
  }
}
