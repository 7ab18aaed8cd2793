import { hasErrorCode } from '@brf/contract/errors';
import type { Listing } from '@brf/contract/modules/marketplace';
import { createListingRequestEndpoint } from '@brf/contract/modules/marketplace/requests';
import { reserveListingEndpoint } from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useMembership } from '../../../api/session-context.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';

interface ListingProps {
  listing: Listing;
}

interface ListingActionProps extends ListingProps {
  refetchListing: () => Promise<unknown>;
}

function BuyButton({ listing, refetchListing }: ListingActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [initialPriceOre] = useState(listing.priceOre);
  const reserveListing = useEndpointMutation(reserveListingEndpoint);

  const { submitRecord } = useNewRecord({ createRecord: (_values, id) => buyItem(id) });

  async function buyItem(id: string): Promise<void> {
    try {
      const { invoiceId } = await reserveListing({
        id,
        listingId: listing.id,
        expectedPriceOre: listing.priceOre,
      });

      navigation.navigate('Payment', { invoiceId });
    } catch (error) {
      // The live update was missed, so the screen still shows the previous price.
      if (hasErrorCode(error, 'LISTING_PRICE_CHANGED')) {
        await refetchListing();
      }
      throw error;
    }
  }

  return (
    <>
      {listing.priceOre !== initialPriceOre && (
        <Notice
          tone="warning"
          message={t('marketplace.sales.priceChanged', {
            previousPrice: formatAmount(initialPriceOre),
            price: formatAmount(listing.priceOre),
          })}
        />
      )}
      <Button label={t('marketplace.sales.buy')} onPress={submitRecord} requiresConnection />
    </>
  );
}

function BorrowButton({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  if (listing.lendUntil !== null && listing.lendUntil < getToday()) {
    return <Notice message={t('marketplace.lendingPeriodEnded')} />;
  }
  return (
    <>
      {listing.status === 'lent' && <Notice message={t('marketplace.statusHints.lent')} />}
      <Button
        label={t('marketplace.requests.borrow')}
        onPress={() => navigation.navigate('LoanRequest', { listingId: listing.id })}
        requiresConnection
      />
    </>
  );
}

function GiftRequestButton({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();

  const createRequest = useEndpointMutation(createListingRequestEndpoint);

  const { submitRecord } = useNewRecord({ createRecord: (_values, id) => sendRequest(id) });

  async function sendRequest(id: string): Promise<void> {
    await createRequest({ id, listingId: listing.id, loanPeriod: null });
    showSuccess(t('marketplace.requests.sent'));
  }

  return (
    <Button
      label={t('marketplace.requests.askForGift')}
      onPress={submitRecord}
      requiresConnection
    />
  );
}

export function hasListingAction(listing: Listing, membershipId: string): boolean {
  const { saleId, status, type, ownerMembershipId, openRequests } = listing;
  if (saleId !== null || status === 'reserved' || status === 'removed') {
    return true;
  }
  const isOnOffer =
    (status === 'active' || status === 'lent') && type !== 'purchase_request' && type !== 'unknown';
  return isOnOffer && ownerMembershipId !== membershipId && openRequests.length === 0;
}

/** The member's next step with the listing, or the reason why there is none. Requires `hasListingAction`. */
export function ListingAction({ listing, refetchListing }: ListingActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMembership().id === listing.ownerMembershipId;
  const { saleId, status, type } = listing;

  if (saleId !== null) {
    return (
      <Button
        label={t(`marketplace.sales.show.${isOwner ? 'seller' : 'buyer'}`)}
        onPress={() => navigation.navigate('Sale', { saleId })}
      />
    );
  }
  if (status === 'reserved' || status === 'removed') {
    return <Notice tone="warning" message={t(`marketplace.statusHints.${status}`)} />;
  }
  if (type === 'sell') {
    return <BuyButton listing={listing} refetchListing={refetchListing} />;
  }
  return type === 'lend' ? (
    <BorrowButton listing={listing} />
  ) : (
    <GiftRequestButton listing={listing} />
  );
}
