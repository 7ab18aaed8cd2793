import { listingLink } from '@brf/contract/modules/marketplace';
import { saleDisputeLink, saleLink } from '@brf/contract/modules/marketplace/sales';
import { listingThreadLink } from '@brf/contract/modules/marketplace/threads';
import type { LinkPath } from '@brf/contract/protocol/links';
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
  path: LinkPath,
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
  return createNotification(
    listing,
    event,
    { membershipIds },
    listingLink.buildPath({ listingId: listing.id }),
  );
}

export function createSaleNotification(
  sale: Subject,
  event: MarketplaceEvent,
  membershipIds: string[],
): NewNotification {
  return createNotification(
    sale,
    event,
    { partyMembershipIds: membershipIds },
    saleLink.buildPath({ saleId: sale.id }),
  );
}

export function createDisputeNotification(sale: Subject): NewNotification {
  const path = saleDisputeLink.buildPath({ saleId: sale.id });
  return createNotification(sale, 'problemReported', { access: 'moderate_content' }, path);
}

export function createMessageNotification(thread: Subject, membershipId: string): NewNotification {
  const path = listingThreadLink.buildPath({ threadId: thread.id });
  return createNotification(thread, 'messageReceived', { membershipIds: [membershipId] }, path);
}
