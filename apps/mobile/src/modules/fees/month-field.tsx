import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { MonthStepper } from '../../ui/inputs/month-stepper.tsx';

export function MonthField<Input extends FieldValues, Output>({
  control,
  name,
  minMonth,
  label,
}: Pick<FieldProps<Input, Output, string>, 'control' | 'name'> & {
  minMonth: string;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <FieldFrame
      label={label ?? t('fees.startMonth')}
      hint={label === undefined ? t('fees.startMonthHint') : undefined}
    >
      <MonthStepper month={field.value} minMonth={minMonth} onChange={field.onChange} />
    </FieldFrame>
  );
}
