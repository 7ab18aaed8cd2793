import { invoiceAmountOreSchema } from '@brf/contract/core/billing';
import {
  createFeeExtraEndpoint,
  createOneOffInvoiceEndpoint,
  setApartmentFeeEndpoint,
} from '@brf/contract/modules/fees';
import { addDays } from '@brf/contract/values/dates';
import { priceOreSchema } from '@brf/contract/values/money';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRecordId } from '../../api/use-record-id.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../ui/form/number-fields.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { StartMonthField } from './start-month-field.tsx';

const DEFAULT_PAYMENT_TERM_DAYS = 30;

const feeFormSchema = setApartmentFeeEndpoint.input.extend({
  amountOre: createAmountFieldSchema(priceOreSchema),
});
const amountShape = { amountOre: createAmountFieldSchema(invoiceAmountOreSchema) };
const extraFormSchema = createFeeExtraEndpoint.input.extend(amountShape);
const oneOffInvoiceFormSchema = createOneOffInvoiceEndpoint.input.extend(amountShape);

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
  const [id] = useRecordId();
  const closeAfterSave = useCloseAfterSave();
  const createExtra = useEndpointMutation(createFeeExtraEndpoint);
  const form = useZodForm(extraFormSchema, {
    id,
    apartmentId,
    description: '',
    amountOre: '',
    startMonth: minMonth,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(createExtra(values))}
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
  const [id] = useRecordId();
  const closeAfterSave = useCloseAfterSave();
  const createOneOffInvoice = useEndpointMutation(createOneOffInvoiceEndpoint);
  const form = useZodForm(oneOffInvoiceFormSchema, {
    id,
    apartmentId,
    description: '',
    amountOre: '',
    dueDate: addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('fees.sendInvoice')}
      onSubmit={(values) => closeAfterSave(createOneOffInvoice(values))}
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
