import { LISTING_THREAD_PATH_PREFIX } from '@brf/contract/modules/marketplace/threads';
import type { NewNotification } from '../../core/notifications/send-notifications.ts';
import { marketplaceTranslations, type MarketplaceEvent } from './translations.ts';

interface Subject {
  id: string;
  associationId: string;
  title: string;
}

function createNotification(
  { associationId, title }: Subject,
  event: MarketplaceEvent,
  recipients: NewNotification['recipients'],
  path: string,
): NewNotification {
  return {
    associationId,
    recipients,
    category: 'marketplace',
    path,
    getText: (language) => {
      const text = marketplaceTranslations[language][event];
      return { title: text.title, body: text.formatBody(title) };
    },
  };
}

export function createListingNotification(
  listing: Subject,
  event: MarketplaceEvent,
  membershipIds: string[],
): NewNotification {
  return createNotification(listing, event, { membershipIds }, `listings/${listing.id}`);
}

export function createSaleNotification(
  sale: Subject,
  event: MarketplaceEvent,
  membershipIds: string[],
): NewNotification {
  return createNotification(sale, event, { membershipIds }, `sales/${sale.id}`);
}

export function createDisputeNotification(sale: Subject): NewNotification {
  const path = `admin/sale-disputes/${sale.id}`;
  return createNotification(sale, 'problemReported', { roles: ['admin'] }, path);
}

export function createMessageNotification(thread: Subject, membershipId: string): NewNotification {
  const path = LISTING_THREAD_PATH_PREFIX + thread.id;
  return createNotification(thread, 'messageReceived', { membershipIds: [membershipId] }, path);
}
