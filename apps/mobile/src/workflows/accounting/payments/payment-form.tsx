import { formatAmount } from '@brf/contract/values/money';
import { recordPaymentEndpoint } from '@brf/contract/workflows/accounting';
import { undoPaymentEndpoint } from '@brf/contract/workflows/accounting/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';

const paymentFieldsSchema = recordPaymentEndpoint.input.pick({ amountOre: true, paidOn: true });
const paymentFormSchema = paymentFieldsSchema.extend({
  amountOre: createAmountFieldSchema(paymentFieldsSchema.shape.amountOre),
});
type PaymentFields = z.output<typeof paymentFieldsSchema>;

interface PaymentFormProps {
  defaultAmountOre?: number;
  hint: string;
  recordPayment: (payment: PaymentFields & { id: string }) => Promise<unknown>;
  /** Shows what the payment is for. */
  children: ReactNode;
}

export function PaymentForm({
  defaultAmountOre,
  hint,
  recordPayment,
  children,
}: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const today = getToday();
  const closeAfterSave = useCloseAfterSave();
  const undoPayment = useEndpointMutation(undoPaymentEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<PaymentFields>({
    createRecord: (values, id) => closeAfterSave(recordPayment({ ...values, id })),
    cancelRecord: (paymentId) => undoPayment({ paymentId }),
    describeRecord(storedFields) {
      const { amountOre, paidOn } = paymentFieldsSchema.parse(storedFields);
      return joinDetails(formatAmount(amountOre), formatDate(paidOn));
    },
  });
  const form = useZodForm(paymentFormSchema, {
    amountOre: formatAmountInput(defaultAmountOre ?? null),
    paidOn: today,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      {children}
      <AmountField
        control={form.control}
        name="amountOre"
        label={t('billing.amount')}
        hint={hint}
        invalidMessage={t('accounting.amountInvalid')}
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
