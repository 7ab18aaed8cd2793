import { createBookingPinEndpoint } from '@brf/contract/modules/bookings/wall-screens';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Card } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';

export function BookingPinScreen(): ReactNode {
  const { t } = useTranslation();
  const createPin = useEndpointMutation(createBookingPinEndpoint);
  const [credentials, setCredentials] = useState<EndpointOutput<typeof createBookingPinEndpoint>>();
  return (
    <ScrollScreen
      footer={
        credentials === undefined && (
          <ConfirmationButton
            label={t('bookings.pin.create')}
            question={t('bookings.pin.createQuestion')}
            message={t('bookings.pin.replaceHint')}
            onConfirm={async () => setCredentials(await createPin({}))}
          />
        )
      }
    >
      <Text>{t('bookings.pin.intro')}</Text>
      {credentials !== undefined && (
        <Card>
          <DetailRow
            label={t('bookings.pin.apartmentNumber')}
            value={credentials.apartmentNumber}
            isTotal
          />
          <DetailRow label={t('bookings.pin.pin')} value={credentials.pin} isTotal />
          <Caption>{t('bookings.pin.shownOnce')}</Caption>
        </Card>
      )}
    </ScrollScreen>
  );
}
