import { invoiceAmountOreSchema } from '@brf/contract/core/billing';
import {
  createFeeExtraEndpoint,
  createOneOffInvoiceEndpoint,
  deleteFeeExtraEndpoint,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount, priceOreSchema } from '@brf/contract/values/money';
import { voidInvoiceEndpoint } from '@brf/contract/workflows/accounting';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../ui/form/number-fields.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { StartMonthField } from './start-month-field.tsx';

const DEFAULT_PAYMENT_TERM_DAYS = 30;

const feeFormSchema = setApartmentFeeEndpoint.input.extend({
  amountOre: createAmountFieldSchema(priceOreSchema),
});
const amountShape = { amountOre: createAmountFieldSchema(invoiceAmountOreSchema) };
const extraFormSchema = createFeeExtraEndpoint.input.omit({ id: true }).extend(amountShape);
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
      <AmountField control={form.control} name="amountOre" label={t('fees.amountPerMonth')} />
      <StartMonthField control={form.control} name="startMonth" minMonth={minMonth} />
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
    createRecord: (values, id) => closeAfterSave(createExtra({ ...values, id })),
    cancelRecord: (extraId) => deleteExtra({ extraId }),
    describeRecord: describeStoredLine,
  });

  const form = useZodForm(extraFormSchema, {
    apartmentId,
    description: '',
    amountOre: '',
    startMonth: minMonth,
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
      <AmountField control={form.control} name="amountOre" label={t('fees.amountPerMonth')} />
      <StartMonthField control={form.control} name="startMonth" minMonth={minMonth} />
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
