import {
  approveListingRequestEndpoint,
  cancelLoanEndpoint,
  declineListingRequestEndpoint,
  isLoanCancellable,
  isRequestWithdrawable,
  markLoanReturnedEndpoint,
  withdrawListingRequestEndpoint,
  type ListingRequest,
} from '@brf/contract/modules/marketplace/requests';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useMembership } from '../../../api/session-context.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { Avatar } from '../../../ui/content/avatar.tsx';
import { Badge } from '../../../ui/content/badge.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Card, Column, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/lists/list-row.tsx';
import type { Tone } from '../../../ui/theme.ts';
import { useOpenThread } from '../threads/use-open-thread.ts';

interface RequestProps {
  request: ListingRequest;
}

const statusTones: Record<ListingRequest['status'], Tone> = {
  pending: 'warning',
  unknown: 'neutral',
  approved: 'primary',
  declined: 'neutral',
  withdrawn: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
  returned: 'neutral',
  unreturned: 'danger',
};

/** Returns text such as `3 Feb – 5 Feb`, or null for a gift. */
function useLoanPeriod({ startsOn, endsOn }: ListingRequest): string | null {
  const { formatDateRange } = useFormatters();
  return startsOn === null || endsOn === null ? null : formatDateRange(startsOn, endsOn);
}

function RequestBadge({ request: { status } }: RequestProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone={statusTones[status]}
      label={t(getLabelKey(`marketplace.requests.statuses.${status}`))}
    />
  );
}

export function RequestRow({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loanPeriod = useLoanPeriod(request);
  const isRequester = useMembership().id === request.requesterMembershipId;
  const counterpart = isRequester
    ? t('marketplace.requests.from', { name: request.ownerName })
    : t('marketplace.requests.to', { name: request.requesterName });
  return (
    <ListRow
      title={request.listingTitle}
      subtitle={joinDetails(counterpart, loanPeriod)}
      trailing={<RequestBadge request={request} />}
      onPress={() => navigation.navigate('Listing', { listingId: request.listingId })}
    />
  );
}

function DecisionButtons({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const approveRequest = useEndpointMutation(approveListingRequestEndpoint);
  const declineRequest = useEndpointMutation(declineListingRequestEndpoint);
  const { id: requestId, requesterName: name } = request;
  return (
    <>
      {request.endsOn === null ? (
        <ConfirmationButton
          label={t('marketplace.requests.giveTo', { name })}
          question={t('marketplace.requests.giveQuestion', { name })}
          onConfirm={() => approveRequest({ requestId })}
        />
      ) : (
        <Button
          label={t('marketplace.requests.approve')}
          onPress={() => approveRequest({ requestId })}
          requiresConnection
        />
      )}
      <ConfirmationButton
        variant="secondary"
        label={t('marketplace.requests.decline')}
        question={t('marketplace.requests.declineQuestion')}
        onConfirm={() => declineRequest({ requestId })}
      />
    </>
  );
}

function OwnerActions({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const cancelLoan = useEndpointMutation(cancelLoanEndpoint);
  const markReturned = useEndpointMutation(markLoanReturnedEndpoint);
  const openThread = useOpenThread(request.listingId, request.requesterMembershipId);
  return (
    <Column gap="sm">
      {request.status === 'pending' && <DecisionButtons request={request} />}
      {request.status === 'approved' && request.startsOn !== null && request.startsOn <= today && (
        <ConfirmationButton
          label={t('marketplace.requests.markReturned')}
          question={t('marketplace.requests.returnedQuestion')}
          onConfirm={() => markReturned({ requestId: request.id })}
        />
      )}
      {isLoanCancellable(request, today) && (
        <ConfirmationButton
          variant="secondary"
          label={t('marketplace.requests.cancelLoan')}
          question={t('marketplace.requests.cancelLoanQuestion', { name: request.requesterName })}
          onConfirm={() => cancelLoan({ requestId: request.id })}
        />
      )}
      <TextButton label={t('marketplace.threads.open')} onPress={openThread} />
    </Column>
  );
}

export function RequestCard({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const loanPeriod = useLoanPeriod(request);
  const withdrawRequest = useEndpointMutation(withdrawListingRequestEndpoint);
  const isRequester = useMembership().id === request.requesterMembershipId;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={request.requesterName} />
        <Column isFlexible>
          <Text variant="label">{request.requesterName}</Text>
          {loanPeriod !== null && <Caption>{loanPeriod}</Caption>}
        </Column>
        <RequestBadge request={request} />
      </Row>
      {!isRequester && <OwnerActions request={request} />}
      {isRequester && isRequestWithdrawable(request, getToday()) && (
        <ConfirmationButton
          variant="secondary"
          label={t('marketplace.requests.withdraw')}
          question={t('marketplace.requests.withdrawQuestion')}
          onConfirm={() => withdrawRequest({ requestId: request.id })}
        />
      )}
    </Card>
  );
}
