import { formatAmount } from '@brf/contract/values/money';
import {
  creditInvoiceEndpoint,
  getAssociationInvoiceEndpoint,
  recordPaymentEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { AssociationInvoiceRow } from './association-invoice-row.tsx';
import { PaymentForm } from './payments/payment-form.tsx';

const creditFieldsSchema = creditInvoiceEndpoint.input.pick({
  amountOre: true,
  reason: true,
  isWriteOff: true,
});
const creditFormSchema = creditFieldsSchema.extend({
  amountOre: createAmountFieldSchema(creditFieldsSchema.shape.amountOre),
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
  const recordPayment = useEndpointMutation(recordPaymentEndpoint);
  return (
    <PaymentForm
      defaultAmountOre={remainingOre}
      hint={t('accounting.recordPaymentHint')}
      recordPayment={(payment) => recordPayment({ ...payment, invoiceId })}
    >
      <InvoiceSummary invoiceId={invoiceId} />
    </PaymentForm>
  );
}

export function CreditInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { invoiceId, remainingOre } = useRouteParams<'CreditInvoice'>();
  const closeAfterSave = useCloseAfterSave();
  const creditInvoice = useEndpointMutation(creditInvoiceEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.output<typeof creditFormSchema>>({
    createRecord: (values, id) => closeAfterSave(creditInvoice({ ...values, id, invoiceId })),
    describeRecord: (storedFields) =>
      formatAmount(creditFieldsSchema.parse(storedFields).amountOre),
  });
  const form = useZodForm(creditFormSchema, {
    amountOre: remainingOre === 0 ? '' : formatAmountInput(remainingOre),
    reason: '',
    isWriteOff: false,
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <InvoiceSummary invoiceId={invoiceId} />
      <AmountField
        control={control}
        name="amountOre"
        label={t('billing.amount')}
        hint={t('accounting.creditHint')}
        invalidMessage={t('accounting.amountInvalid')}
      />
      <TextField
        control={control}
        name="reason"
        label={t('billing.voidReason')}
        hint={t('accounting.voidHint')}
      />
      {remainingOre > 0 && (
        <SwitchField
          control={control}
          name="isWriteOff"
          label={t('accounting.writeOff')}
          hint={t('accounting.writeOffHint')}
        />
      )}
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
