import type { Service } from '@brf/contract/core/suppliers';
import {
  cancelServiceOrderEndpoint,
  createServiceOrderEndpoint,
  endServiceSeriesEndpoint,
  getServiceOfferEndpoint,
  type ServiceOffer,
} from '@brf/contract/modules/service-orders';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { categoryIcons } from '../../core/suppliers/category-icons.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';
import { OrderFields, orderFormSchema, type FormValues } from './order-fields.tsx';
import { PriceCard } from './price-card.tsx';
import { useOrderPrice } from './use-order-price.ts';

const storedOrderSchema = createServiceOrderEndpoint.input.pick({
  preferredDate: true,
  description: true,
});

function OrderForm({ offer }: { offer: ServiceOffer & { service: Known<Service> } }): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { getToday, formatDate } = useFormatters();
  const { showSuccess } = useFeedback();
  const cancelOrder = useEndpointMutation(cancelServiceOrderEndpoint);
  const endSeries = useEndpointMutation(endServiceSeriesEndpoint);
  const createOrder = useEndpointMutation(createServiceOrderEndpoint);
  const { supplier, service } = offer;
  const form = useZodForm(orderFormSchema, {
    preferredDate: addDays(getToday(), 7),
    intervalWeeks: null,
    description: '',
    claimsDeduction: true,
    isOwnershipConfirmed: false,
    personalIdNumber: service.deductionType === 'none' ? undefined : '',
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const [preferredDate, claimsDeduction] = useWatch({
    control,
    name: ['preferredDate', 'claimsDeduction'],
  });
  const deductionType = claimsDeduction ? service.deductionType : 'none';
  const { price, isCorrected, correctPrice } = useOrderPrice(
    { ...offer, service: { ...service, deductionType } },
    preferredDate,
  );

  async function sendOrder(values: FormValues, id: string): Promise<void> {
    const ids = { id, supplierId: supplier.id, serviceId: service.id };
    try {
      await createOrder({ ...ids, ...values, expectedPayOre: price?.payOre ?? null });
    } catch (error) {
      correctPrice(error);
      throw error;
    }
    showSuccess(t('serviceOrders.sent'));
    replaceScreen('ServiceOrder', { orderId: id });
  }

  const { submitRecord, firstAttempt } = useNewRecord({
    createRecord: sendOrder,
    async cancelRecord(orderId) {
      await endSeries({ orderId });
      await cancelOrder({ orderId });
    },
    describeRecord(storedFields) {
      const order = storedOrderSchema.parse(storedFields);
      return joinDetails(formatDate(order.preferredDate), order.description);
    },
  });

  function getSubmitLabel(): string {
    if (price === null) {
      return t('serviceOrders.requestQuote');
    }
    return isCorrected
      ? t('serviceOrders.accept', { amount: formatAmount(price.payOre) })
      : t('serviceOrders.send');
  }

  return (
    <FormScreen
      form={form}
      submitLabel={getSubmitLabel()}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
      isSubmitDisabled={Object.keys(errors).length > 0}
      footerNote={
        isCorrected && <Notice tone="warning" message={t('serviceOrders.priceChangedHint')} />
      }
    >
      <ListGroup>
        <ListRow
          icon={categoryIcons[supplier.category]}
          title={service.name}
          subtitle={supplier.name}
        />
      </ListGroup>
      <PriceCard price={price} deductionType={deductionType} />
      <OrderFields form={form} service={service} />
      <Caption>{t('serviceOrders.termsHint')}</Caption>
    </FormScreen>
  );
}

export function NewServiceOrderScreen(): ReactNode {
  const { supplierId, serviceId } = useRouteParams<'NewServiceOrder'>();
  const query = useEndpointQuery(getServiceOfferEndpoint, { supplierId, serviceId });
  return (
    <ScreenLoader query={query}>
      {({ service: { deductionType, ...service }, ...offer }) =>
        deductionType === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <OrderForm offer={{ ...offer, service: { ...service, deductionType } }} />
        )
      }
    </ScreenLoader>
  );
}
