import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { MonthStepper } from '../../ui/inputs/month-stepper.tsx';

export function StartMonthField<Input extends FieldValues, Output>({
  control,
  name,
  minMonth,
}: Pick<FieldProps<Input, Output, string>, 'control' | 'name'> & { minMonth: string }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={t('fees.startMonth')} hint={t('fees.startMonthHint')}>
      <MonthStepper month={field.value} minMonth={minMonth} onChange={field.onChange} />
    </FieldFrame>
  );
}
