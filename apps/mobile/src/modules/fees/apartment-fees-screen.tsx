import {
  deleteApartmentFeeEndpoint,
  deleteFeeExtraEndpoint,
  getApartmentFeesEndpoint,
} from '@brf/contract/modules/fees';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ActionMenu } from '../../ui/buttons/action-menu.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

function ExtraRow({
  id,
  description,
  amountOre,
  startMonth,
  endMonth,
  isRecurring,
  isComputed,
}: EndpointOutput<typeof getApartmentFeesEndpoint>['extras'][number]): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useInvoiceTexts();
  const deleteExtra = useEndpointMutation(deleteFeeExtraEndpoint);
  const endAction = {
    icon: CircleMinus,
    label: t('fees.endExtra'),
    confirmation: t('fees.endExtraQuestion', { description }),
    onPress: () => deleteExtra({ extraId: id }),
  };
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(
        formatAmount(amountOre),
        isRecurring ? t('fees.from', { month: formatMonth(startMonth) }) : t('fees.repeats.once'),
        endMonth && t('fees.through', { month: formatMonth(endMonth) }),
      )}
      trailing={
        !isComputed && (
          <RequiresAccess access="manage_finance">
            <ActionMenu title={description} actions={[endAction]} />
          </RequiresAccess>
        )
      }
    />
  );
}

export function ApartmentFeesScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_finance');
  const navigation = useNavigation();
  const { formatMonth } = useInvoiceTexts();
  const { apartmentId } = useRouteParams<'ApartmentFees'>();
  const query = useEndpointQuery(getApartmentFeesEndpoint, { apartmentId });
  const deleteFee = useEndpointMutation(deleteApartmentFeeEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={({ apartmentNumber, firstUninvoicedMonth: minMonth }) =>
        canManage && (
          <Button
            label={t('fees.setFee')}
            onPress={() =>
              navigation.navigate('SetFee', { apartmentId, apartmentNumber, minMonth })
            }
          />
        )
      }
    >
      {({ apartmentNumber, rates, extras, firstUninvoicedMonth: minMonth }) => (
        <>
          <ScreenHeader title={t('common.apartment', { apartmentNumber })} />
          <Section title={t('fees.monthlyFee')}>
            <ListGroup>
              {rates.length === 0 && <ListRow title={t('fees.noFee')} />}
              {rates.map(({ startMonth, amountOre }) => (
                <ListRow
                  key={startMonth}
                  title={formatAmount(amountOre)}
                  subtitle={t('fees.from', { month: formatMonth(startMonth) })}
                  trailing={
                    canManage &&
                    startMonth >= minMonth && (
                      <ActionMenu
                        title={formatAmount(amountOre)}
                        actions={[
                          {
                            icon: CircleMinus,
                            label: t('common.delete'),
                            confirmation: t('fees.deleteFeeQuestion'),
                            onPress: () => deleteFee({ apartmentId, startMonth }),
                          },
                        ]}
                      />
                    )
                  }
                />
              ))}
            </ListGroup>
          </Section>
          <Section
            title={t('fees.extras')}
            action={
              canManage
                ? {
                    label: t('common.add'),
                    onPress: () =>
                      navigation.navigate('NewFeeExtra', {
                        apartmentId,
                        apartmentNumber,
                        minMonth,
                      }),
                  }
                : undefined
            }
          >
            <ListGroup>
              {extras.map((extra) => (
                <ExtraRow key={extra.id} {...extra} />
              ))}
            </ListGroup>
            <Caption>{t('fees.extrasHint')}</Caption>
          </Section>
          <RequiresAccess access="manage_finance">
            <Button
              variant="secondary"
              label={t('fees.oneOffInvoice')}
              onPress={() =>
                navigation.navigate('NewOneOffInvoice', { apartmentId, apartmentNumber })
              }
            />
          </RequiresAccess>
        </>
      )}
    </QueryScreen>
  );
}
