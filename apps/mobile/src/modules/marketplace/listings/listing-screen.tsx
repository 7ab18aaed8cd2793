import {
  downloadListingPhotoEndpoint,
  getListingEndpoint,
  type Listing,
} from '@brf/contract/modules/marketplace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useMembership } from '../../../api/session-context.ts';
import { PhotoGrid } from '../../../core/files/photo-grid.tsx';
import { useFileUrl } from '../../../core/files/use-file-url.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Avatar } from '../../../ui/content/avatar.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Card, Row } from '../../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { RequestCard } from '../requests/request-parts.tsx';
import { useOpenThread } from '../threads/use-open-thread.ts';
import { hasListingAction, ListingAction } from './listing-action.tsx';
import { ListingBadge } from './listing-badge.tsx';
import { ListingMenu } from './listing-menu.tsx';
import { useListingTerms } from './use-listing-terms.ts';

function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const membership = useMembership();
  const terms = useListingTerms(listing);
  const getFileUrl = useFileUrl(downloadListingPhotoEndpoint);
  const openThread = useOpenThread(listing.id, membership.id);
  const isOwner = membership.id === listing.ownerMembershipId;
  return (
    <>
      <ScreenHeader
        title={t(getLabelKey(`marketplace.types.${listing.type}`))}
        action={<ListingMenu listing={listing} />}
      />
      <PhotoGrid
        photos={listing.photos}
        getUrl={(fileId, variant) => getFileUrl({ listingId: listing.id, fileId, variant })}
      />
      <Card gap="sm">
        <Text variant="heading">{listing.title}</Text>
        <Row canWrap gap="sm" style={{ justifyContent: 'space-between' }}>
          <Text variant="label" colour="primary">
            {terms}
          </Text>
          {listing.status !== 'active' && <ListingBadge listing={listing} />}
        </Row>
        {listing.description !== '' && <Text selectable>{listing.description}</Text>}
        <Caption>{formatAge(listing.createdAt)}</Caption>
      </Card>
      {!isOwner && (
        <ListGroup>
          <ListRow
            leading={<Avatar name={listing.ownerName} />}
            title={listing.ownerName}
            subtitle={t('marketplace.threads.open')}
            onPress={openThread}
          />
        </ListGroup>
      )}
      {listing.openRequests.length > 0 && (
        <Section title={t(isOwner ? 'marketplace.requests.title' : 'marketplace.requests.own')}>
          {listing.openRequests.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ListingScreen(): ReactNode {
  const membership = useMembership();
  const { listingId } = useRouteParams<'Listing'>();
  const query = useEndpointQuery(getListingEndpoint, { listingId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(listing) =>
        hasListingAction(listing, membership.id) && (
          <ListingAction key={listing.id} listing={listing} refetchListing={query.refetch} />
        )
      }
    >
      {(listing) => <ListingDetails listing={listing} />}
    </QueryScreen>
  );
}
