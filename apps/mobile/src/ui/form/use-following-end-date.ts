import { useEffect } from 'react';
import {
  useWatch,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** Moves the date `endName` forward when the date `startName` passes it. */
export function useFollowingEndDate<Input extends FieldValues, Output>(
  { control, getValues, setValue }: UseFormReturn<Input, unknown, Output>,
  startName: FieldPathByValue<Input, string>,
  endName: FieldPathByValue<Input, string>,
): void {
  const startDate = useWatch({ control, name: startName });
  useEffect(() => {
    if (getValues(endName) < startDate) {
      setValue(endName, startDate, { shouldValidate: true });
    }
  }, [startDate, endName, getValues, setValue]);
}
