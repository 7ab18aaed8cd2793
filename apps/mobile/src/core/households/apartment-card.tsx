import type { getApartmentEndpoint } from '@brf/contract/core/households';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { formatDecimal } from '../../ui/form/number-fields.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

export function ApartmentCard({
  apartment,
}: {
  apartment: EndpointOutput<typeof getApartmentEndpoint>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id: apartmentId, contributionOre } = apartment;
  const rows = [
    { label: t('households.apartmentNumber'), value: apartment.apartmentNumber },
    { label: t('households.streetAddress'), value: apartment.streetAddress },
    { label: t('households.nationalNumber'), value: apartment.nationalApartmentNumber },
    { label: t('households.moveInDate'), value: formatDate(apartment.moveInDate) },
    { label: t('households.floor'), value: formatDecimal(apartment.floor) },
    { label: t('households.roomCount'), value: formatDecimal(apartment.roomCount) },
    { label: t('households.area'), value: formatDecimal(apartment.areaSquareMetres) },
    {
      label: t('households.participationShare'),
      value: formatDecimal(apartment.participationShare),
    },
    {
      label: t('households.contribution'),
      value: contributionOre === null ? '' : formatAmount(contributionOre),
    },
  ];
  return (
    <Card>
      {rows
        .filter(({ value }) => value !== '')
        .map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      <RequiresAccess access="manage_registers">
        <Row gap="sm" canWrap>
          <Button
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditApartment', { apartmentId })}
            canGrow
          />
          <Button
            variant="secondary"
            label={t('households.details')}
            onPress={() => navigation.navigate('ApartmentDetails', { apartmentId })}
            canGrow
          />
        </Row>
      </RequiresAccess>
    </Card>
  );
}
