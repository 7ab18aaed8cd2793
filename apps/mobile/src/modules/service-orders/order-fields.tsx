import type { Service } from '@brf/contract/core/suppliers';
import {
  createServiceOrderEndpoint,
  INTERVALS_WEEKS,
  MAX_ORDER_LEAD_DAYS,
} from '@brf/contract/modules/service-orders';
import { addDays } from '@brf/contract/values/dates';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';

/** Ten digits that start with a century may be an unfinished number of twelve. */
const COMPLETE_NUMBER_PATTERN = /^(\d{12,}|(?!19|20)\d{10})$/;

export const orderFormSchema = createServiceOrderEndpoint.input
  .pick({
    preferredDate: true,
    intervalWeeks: true,
    description: true,
    personalIdNumber: true,
  })
  .extend({ claimsDeduction: z.boolean(), isOwnershipConfirmed: z.boolean() });
export type FormValues = z.infer<typeof orderFormSchema>;

/** Validates as soon as the number is complete, and again at each change while it has an error. */
function PersonalIdField({ form }: { form: UseFormReturn<FormValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, trigger, getFieldState } = form;
  const text = useWatch({ control, name: 'personalIdNumber' }) ?? '';
  useEffect(() => {
    const isComplete = COMPLETE_NUMBER_PATTERN.test(text.replace(/\D/g, ''));
    if (isComplete || getFieldState('personalIdNumber').invalid) {
      void trigger('personalIdNumber');
    }
  }, [text, trigger, getFieldState]);
  return (
    <TextField
      control={control}
      name="personalIdNumber"
      label={t('serviceOrders.personalIdNumber')}
      hint={t('serviceOrders.personalIdHint')}
      invalidMessage={t('serviceOrders.personalIdInvalid')}
      placeholder={t('serviceOrders.personalIdPlaceholder')}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
    />
  );
}

function DeductionFields({
  form,
  isRot,
}: {
  form: UseFormReturn<FormValues>;
  isRot: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = form;
  const claimsDeduction = useWatch({ control, name: 'claimsDeduction' });

  // Without a deduction the number is neither validated nor sent.
  function changeClaim(isClaimed: boolean): void {
    setValue('claimsDeduction', isClaimed, { shouldDirty: true });
    setValue('personalIdNumber', isClaimed ? '' : undefined);
    clearErrors('personalIdNumber');
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('serviceOrders.claimDeduction')}
          subtitle={t('serviceOrders.claimDeductionHint')}
          value={claimsDeduction}
          onChange={changeClaim}
        />
      </ListGroup>
      {claimsDeduction && <PersonalIdField form={form} />}
      {claimsDeduction && isRot && (
        <SwitchField
          control={control}
          name="isOwnershipConfirmed"
          label={t('serviceOrders.ownership')}
          hint={t('serviceOrders.ownershipHint')}
        />
      )}
    </>
  );
}

export function OrderFields({
  form,
  service,
}: {
  form: UseFormReturn<FormValues>;
  service: Service;
}): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  return (
    <>
      <DateTimeField
        control={form.control}
        name="preferredDate"
        mode="date"
        label={t('serviceOrders.preferredDate')}
        hint={t('serviceOrders.dateHint')}
        minDate={today}
        maxDate={addDays(today, MAX_ORDER_LEAD_DAYS)}
      />
      {service.allowsRecurrence && service.priceOre !== null && (
        <ChoiceField
          control={form.control}
          name="intervalWeeks"
          label={t('serviceOrders.frequency')}
          hint={t('serviceOrders.frequencyHint')}
          options={[
            { value: null, label: t('serviceOrders.once') },
            ...INTERVALS_WEEKS.map((value) => ({
              value,
              label: t(`serviceOrders.intervals.weeks${value}`),
            })),
          ]}
        />
      )}
      <TextField
        control={form.control}
        name="description"
        label={t('serviceOrders.description')}
        multiline
      />
      {service.deductionType !== 'none' && (
        <DeductionFields form={form} isRot={service.deductionType === 'rot'} />
      )}
    </>
  );
}
