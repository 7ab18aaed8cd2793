import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { idSchema } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import {
  getHouseholdAccountEndpoint,
  householdAccountSchema,
} from '@brf/contract/workflows/accounting/household-accounts';
import {
  getPaymentEndpoint,
  movePaymentEndpoint,
} from '@brf/contract/workflows/accounting/payments';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useInvoiceTexts } from '../../../core/billing/use-invoice-texts.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { AccountField } from '../household-accounts/account-field.tsx';

const moveFormSchema = z.object({
  amountOre: createAmountFieldSchema(movePaymentEndpoint.input.shape.amountOre),
  household: householdAccountSchema,
  toInvoiceId: idSchema.nullable(),
});
type MoveControl = Control<
  z.input<typeof moveFormSchema>,
  unknown,
  z.output<typeof moveFormSchema>
>;
type MoveTarget = Pick<
  EndpointInput<typeof movePaymentEndpoint>,
  'amountOre' | 'householdId' | 'toInvoiceId'
>;

function InvoiceChoice({
  control,
  householdId,
}: {
  control: MoveControl;
  householdId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTitle } = useInvoiceTexts();
  const invoices =
    useEndpointQuery(getHouseholdAccountEndpoint, { householdId }).data?.openInvoices ?? [];
  const options = invoices.map((invoice) => ({ value: invoice.id, label: formatTitle(invoice) }));
  return (
    options.length > 0 && (
      <ChoiceField
        control={control}
        name="toInvoiceId"
        label={t('billing.invoice')}
        options={[{ value: null, label: t('accounting.payments.oldestFirst') }, ...options]}
      />
    )
  );
}

export function MovePaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { paymentId, fromInvoiceId, amountOre } = useRouteParams<'MovePayment'>();
  const closeAfterSave = useCloseAfterSave();
  const movePayment = useEndpointMutation(movePaymentEndpoint);
  const isInReview =
    Boolean(useEndpointQuery(getPaymentEndpoint, { paymentId }).data?.reason) &&
    fromInvoiceId === null;
  const { submitRecord, firstAttempt } = useNewRecord<MoveTarget>({
    createRecord: (target, id) =>
      closeAfterSave(movePayment({ ...target, id, paymentId, fromInvoiceId })),
    describeRecord: (storedFields) =>
      formatAmount(
        movePaymentEndpoint.input.pick({ amountOre: true }).parse(storedFields).amountOre,
      ),
  });
  const form = useZodForm(moveFormSchema, {
    amountOre: formatAmountInput(amountOre),
    toInvoiceId: null,
  });
  const { control, setValue } = form;
  const householdId: string | undefined = useWatch({ control, name: 'household.id' });
  useEffect(() => {
    if (householdId !== undefined) {
      setValue('toInvoiceId', null);
    }
  }, [householdId, setValue]);
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      firstAttempt={firstAttempt}
      onSubmit={({ household, ...values }) =>
        submitRecord({ ...values, householdId: household.id })
      }
    >
      <AmountField
        control={control}
        name="amountOre"
        label={t('billing.amount')}
        hint={t('accounting.payments.splitHint')}
        invalidMessage={t('accounting.amountInvalid')}
      />
      <AccountField control={control} name="household" label={t('accounting.accounts.household')} />
      {householdId !== undefined && <InvoiceChoice control={control} householdId={householdId} />}
      {!isInReview && (
        <Button
          variant="secondary"
          label={t('accounting.payments.moveToReview', { amount: formatAmount(amountOre) })}
          onPress={() => submitRecord({ amountOre, householdId: null, toInvoiceId: null })}
          requiresConnection
        />
      )}
    </FormScreen>
  );
}
