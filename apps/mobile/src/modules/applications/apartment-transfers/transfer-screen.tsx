import {
  cancelApartmentTransferEndpoint,
  getApartmentTransferEndpoint,
  type ApartmentTransfer,
} from '@brf/contract/modules/applications/apartment-transfers';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Card } from '../../../ui/layout.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { BuyerInvites } from './buyer-invites.tsx';
import { TransferChecklist } from './transfer-checklist.tsx';

function TransferSummary({ transfer }: { transfer: ApartmentTransfer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { owners, sellerNames, priceOre } = transfer;
  const shares = owners.flatMap(({ ownershipShare }) =>
    ownershipShare === null ? [] : `${formatNumber(ownershipShare)}\u00a0%`,
  );
  return (
    <Card gap="xs">
      <Caption>
        {t('apartmentTransfers.takeoverOn', { date: formatDate(transfer.takeoverDate) })}
      </Caption>
      <Text variant="heading">{owners.map(({ name }) => name).join(', ')}</Text>
      <Text>
        {joinDetails(
          shares.join(' + '),
          priceOre > 0 && formatAmount(priceOre),
          sellerNames.length > 0 &&
            t('apartmentTransfers.fromSellers', { names: sellerNames.join(', ') }),
        )}
      </Text>
    </Card>
  );
}

function CancelButton({
  transfer: { id, status, takeoverDate },
}: {
  transfer: ApartmentTransfer;
}): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const cancelTransfer = useEndpointMutation(cancelApartmentTransferEndpoint);
  if (status === 'cancelled' || (status === 'approved' && takeoverDate <= getToday())) {
    return null;
  }
  return (
    <ConfirmationButton
      variant="danger"
      label={t('apartmentTransfers.cancel')}
      question={t('apartmentTransfers.cancelQuestion')}
      message={t('apartmentTransfers.cancelHint')}
      onConfirm={() => cancelTransfer({ transferId: id })}
    />
  );
}

export function ApartmentTransferScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { transferId } = useRouteParams<'ApartmentTransfer'>();
  const query = useEndpointQuery(getApartmentTransferEndpoint, { transferId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(transfer) =>
        transfer.status === 'pending' &&
        transfer.canDecide && (
          <Button
            label={t('applications.recordDecision')}
            onPress={() => navigation.navigate('MembershipDecision', { transfer })}
          />
        )
      }
    >
      {(transfer) => (
        <>
          <ScreenHeader
            title={t(getLabelKey(`apartmentTransfers.titles.${transfer.kind}`), {
              apartmentNumber: transfer.apartmentNumber,
            })}
          />
          <TransferSummary transfer={transfer} />
          {transfer.status === 'cancelled' && (
            <Notice tone="warning" message={t('apartmentTransfers.cancelled')} />
          )}
          {transfer.status === 'refused' && (
            <Notice tone="warning" message={t('apartmentTransfers.sendRefusal')} />
          )}
          {!transfer.canDecide && <Notice message={t('errors.CASE_IS_OWN')} />}
          <TransferChecklist transfer={transfer} />
          {transfer.status === 'approved' && <BuyerInvites transfer={transfer} />}
          {transfer.status === 'pending' && (
            <Button
              variant="secondary"
              label={t('apartmentTransfers.edit')}
              onPress={() => navigation.navigate('EditApartmentTransfer', { transferId })}
            />
          )}
          {transfer.canDecide && <CancelButton transfer={transfer} />}
        </>
      )}
    </QueryScreen>
  );
}
