import { postLink } from '@brf/contract/modules/forum';
import {
  deleteDeliveries,
  deliverNotices,
  reviseDeliveries,
} from '../../../core/delivery/deliver-notices.ts';
import {
  deleteNotifications,
  reviseNotifications,
} from '../../../core/notifications/notification-sources.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { listReaderIds } from '../post-visibility.ts';
import { getAddressees, listAudienceHouseholds } from './audience.ts';
import { getNoticeContent } from './news-content.ts';
import type { StoredNews } from './stored-news.ts';

/** Notifies the readers, and delivers important news to each household. It replaces any earlier announcement. */
export async function announceNews(
  transaction: Transaction,
  dependencies: Dependencies,
  news: StoredNews,
  excludedUserId?: string,
): Promise<void> {
  const now = dependencies.clock.now();
  const notification = {
    ...getNoticeContent(news),
    associationId: news.associationId,
    sourceId: news.id,
    category: 'news' as const,
    path: postLink.buildPath({ postId: news.id }),
    excludedUserId,
  };
  await deleteNotifications(transaction, news.id, 'news');
  await deleteDeliveries(transaction, notification);

  const membershipIds = await listReaderIds(transaction, now, news);
  if (!news.isImportant) {
    await sendNotifications(transaction, dependencies, [
      { ...notification, recipients: { membershipIds } },
    ]);
    return;
  }
  const households = await listAudienceHouseholds(transaction, now, {
    ...news,
    publishedAt: news.createdAt,
  });
  await deliverNotices(transaction, dependencies, [
    {
      ...notification,
      addressees: getAddressees(news.audienceType, households),
      permission: 'manage_content',
      copyMembershipIds: membershipIds,
      sendsMail: true,
    },
  ]);
}

/** Applies an edit to the inboxes and to what is not sent yet. It notifies nobody again. */
export async function reviseAnnouncement(
  transaction: Transaction,
  news: StoredNews,
): Promise<void> {
  const content = getNoticeContent(news);
  const source = { associationId: news.associationId, sourceId: news.id };
  await reviseNotifications(transaction, news.id, { category: 'news', getText: content.getText });
  if (news.isImportant) {
    await reviseDeliveries(transaction, source, content);
  } else {
    await deleteDeliveries(transaction, source);
  }
}
