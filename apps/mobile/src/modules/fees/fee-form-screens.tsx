import { invoiceAmountOreSchema } from '@brf/contract/core/billing';
import {
  createFeeExtraEndpoint,
  createOneOffInvoiceEndpoint,
  deleteFeeExtraEndpoint,
  extraAccountSchema,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import { addDays } from '@brf/contract/values/dates';
import { monthSchema } from '@brf/contract/values/fields';
import { formatAmount, priceOreSchema } from '@brf/contract/values/money';
import { voidInvoiceEndpoint } from '@brf/contract/workflows/accounting';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../ui/form/number-fields.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { MonthField } from './month-field.tsx';

const DEFAULT_PAYMENT_TERM_DAYS = 30;

const feeFormSchema = setApartmentFeeEndpoint.input.extend({
  amountOre: createAmountFieldSchema(priceOreSchema),
});
const amountShape = { amountOre: createAmountFieldSchema(invoiceAmountOreSchema) };
const extraFormSchema = createFeeExtraEndpoint.input.omit({ id: true, isRecurring: true }).extend({
  ...amountShape,
  endMonth: monthSchema,
  repeat: z.enum(['monthly', 'limited', 'once', 'credit']),
});
const oneOffInvoiceFormSchema = createOneOffInvoiceEndpoint.input
  .omit({ id: true })
  .extend(amountShape);

const storedLineSchema = createFeeExtraEndpoint.input.pick({ description: true, amountOre: true });

function describeStoredLine(storedFields: unknown): string {
  const { description, amountOre } = storedLineSchema.parse(storedFields);
  return joinDetails(formatAmount(amountOre), description);
}

function ApartmentSummary({ apartmentNumber }: { apartmentNumber: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow icon={DoorClosed} title={t('common.apartment', { apartmentNumber })} />
    </ListGroup>
  );
}

export function SetFeeScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId, apartmentNumber, minMonth } = useRouteParams<'SetFee'>();
  const closeAfterSave = useCloseAfterSave();
  const setFee = useEndpointMutation(setApartmentFeeEndpoint);
  const form = useZodForm(feeFormSchema, { apartmentId, amountOre: '', startMonth: minMonth });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(setFee(values))}
    >
      <ApartmentSummary apartmentNumber={apartmentNumber} />
      <AmountField
        control={form.control}
        name="amountOre"
        label={t('fees.amountPerMonth')}
        hint={t('fees.setFeeHint')}
      />
      <MonthField control={form.control} name="startMonth" minMonth={minMonth} />
    </FormScreen>
  );
}

export function NewFeeExtraScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId, apartmentNumber, minMonth } = useRouteParams<'NewFeeExtra'>();

  const closeAfterSave = useCloseAfterSave();
  const createExtra = useEndpointMutation(createFeeExtraEndpoint);
  const deleteExtra = useEndpointMutation(deleteFeeExtraEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.output<typeof extraFormSchema>>({
    createRecord: ({ repeat, amountOre, endMonth, ...values }, id) =>
      closeAfterSave(
        createExtra({
          ...values,
          id,
          amountOre: repeat === 'credit' ? -amountOre : amountOre,
          isRecurring: repeat === 'monthly' || repeat === 'limited',
          endMonth: repeat === 'limited' ? endMonth : null,
        }),
      ),
    cancelRecord: (extraId) => deleteExtra({ extraId }),
    describeRecord: describeStoredLine,
  });

  const form = useZodForm(extraFormSchema, {
    apartmentId,
    description: '',
    amountOre: '',
    startMonth: minMonth,
    endMonth: minMonth,
    repeat: 'monthly',
    account: 'extras',
  });
  const [selectedRepeat, startMonth] = useWatch({
    control: form.control,
    name: ['repeat', 'startMonth'],
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <ApartmentSummary apartmentNumber={apartmentNumber} />
      <TextField control={form.control} name="description" label={t('fees.description')} />
      <ChoiceField
        control={form.control}
        name="account"
        label={t('billing.rules.type')}
        options={extraAccountSchema.options.map((value) => ({
          value,
          label: t(`billing.ledgerAccounts.${value}`),
        }))}
      />
      <ChoiceField
        control={form.control}
        name="repeat"
        label={t('fees.repeat')}
        options={extraFormSchema.shape.repeat.options.map((value) => ({
          value,
          label: t(`fees.repeats.${value}`),
        }))}
      />
      <AmountField control={form.control} name="amountOre" label={t('billing.amount')} />
      <MonthField control={form.control} name="startMonth" minMonth={minMonth} />
      {selectedRepeat === 'limited' && (
        <MonthField
          control={form.control}
          name="endMonth"
          minMonth={startMonth}
          label={t('fees.endMonth')}
        />
      )}
    </FormScreen>
  );
}

export function NewOneOffInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId, apartmentNumber } = useRouteParams<'NewOneOffInvoice'>();
  const today = useFormatters().getToday();

  const closeAfterSave = useCloseAfterSave();
  const createOneOffInvoice = useEndpointMutation(createOneOffInvoiceEndpoint);
  const voidInvoice = useEndpointMutation(voidInvoiceEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.output<typeof oneOffInvoiceFormSchema>>({
    createRecord: (values, id) => closeAfterSave(createOneOffInvoice({ ...values, id })),
    cancelRecord: (invoiceId) => voidInvoice({ invoiceId, reason: t('fees.replacedReason') }),
    describeRecord: describeStoredLine,
  });

  const form = useZodForm(oneOffInvoiceFormSchema, {
    apartmentId,
    description: '',
    amountOre: '',
    dueDate: addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('fees.sendInvoice')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <ApartmentSummary apartmentNumber={apartmentNumber} />
      <TextField control={form.control} name="description" label={t('fees.description')} />
      <AmountField control={form.control} name="amountOre" label={t('billing.amount')} />
      <DateTimeField
        control={form.control}
        name="dueDate"
        label={t('billing.dueDate')}
        mode="date"
        minDate={today}
      />
    </FormScreen>
  );
}
