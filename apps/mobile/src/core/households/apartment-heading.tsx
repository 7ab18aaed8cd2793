import { getApartmentEndpoint } from '@brf/contract/core/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Text } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';

export function ApartmentHeading({ apartmentId }: { apartmentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  return (
    <QueryView query={query}>
      {({ apartmentNumber, streetAddress }) => (
        <Text variant="heading">
          {joinDetails(t('common.apartment', { apartmentNumber }), streetAddress)}
        </Text>
      )}
    </QueryView>
  );
}
