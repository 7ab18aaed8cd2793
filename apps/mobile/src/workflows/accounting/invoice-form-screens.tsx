import { formatAmount, formatPlainAmount } from '@brf/contract/values/money';
import {
  getAssociationInvoiceEndpoint,
  recordPaymentEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../ui/form/number-fields.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { AssociationInvoiceRow } from './association-invoice-row.tsx';

const paymentFormSchema = recordPaymentEndpoint.input.omit({ id: true }).extend({
  amountOre: createAmountFieldSchema(recordPaymentEndpoint.input.shape.amountOre),
});

function InvoiceSummary({ invoiceId }: { invoiceId: string }): ReactNode {
  const query = useEndpointQuery(getAssociationInvoiceEndpoint, { invoiceId });
  return (
    <QueryView query={query}>
      {(invoice) => (
        <ListGroup>
          <AssociationInvoiceRow invoice={invoice} />
        </ListGroup>
      )}
    </QueryView>
  );
}

export function RecordPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { invoiceId, remainingOre } = useRouteParams<'RecordPayment'>();
  const { getToday, formatDate } = useFormatters();
  const today = getToday();

  const closeAfterSave = useCloseAfterSave();
  const recordPayment = useEndpointMutation(recordPaymentEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.output<typeof paymentFormSchema>>({
    createRecord: (values, id) => closeAfterSave(recordPayment({ ...values, id })),
    describeRecord(storedFields) {
      const { amountOre, paidOn } = recordPaymentEndpoint.input.parse(storedFields);
      return joinDetails(formatAmount(amountOre), formatDate(paidOn));
    },
  });

  const form = useZodForm(paymentFormSchema, {
    invoiceId,
    amountOre: formatPlainAmount(remainingOre),
    paidOn: today,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <InvoiceSummary invoiceId={invoiceId} />
      <AmountField
        control={form.control}
        name="amountOre"
        label={t('billing.amount')}
        hint={t('accounting.recordPaymentHint')}
        invalidMessage={t('validation.invalid')}
      />
      <DateTimeField
        control={form.control}
        name="paidOn"
        label={t('accounting.paidOn')}
        mode="date"
        maxDate={today}
      />
    </FormScreen>
  );
}

export function VoidInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { invoiceId } = useRouteParams<'VoidInvoice'>();
  const closeAfterSave = useCloseAfterSave();
  const voidInvoice = useEndpointMutation(voidInvoiceEndpoint);
  const form = useZodForm(voidInvoiceEndpoint.input, { invoiceId, reason: '' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('accounting.voidInvoice')}
      onSubmit={(values) => closeAfterSave(voidInvoice(values))}
    >
      <InvoiceSummary invoiceId={invoiceId} />
      <TextField
        control={form.control}
        name="reason"
        label={t('billing.voidReason')}
        hint={t('accounting.voidHint')}
      />
    </FormScreen>
  );
}
