import { formatKronor, parseAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { FieldProps } from './field.tsx';
import { TextField } from './text-field.tsx';

/** The form schema of an `AmountField`: text in kronor, validated as öre by the contract's `schema`. */
export function createAmountFieldSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .min(1)
    .transform((text) => parseAmount(text) ?? Number.NaN)
    .pipe(schema);
}

/** The form schema of an `IntegerField`: text, validated as a number by the contract's `schema`. */
export function createIntegerFieldSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(schema);
}

/** Like `createAmountFieldSchema`, with null for an empty field. */
export function createOptionalAmountFieldSchema(
  schema: z.ZodType<number | null, number | null>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseAmount(text) ?? Number.NaN)))
    .pipe(schema);
}

/** The form schema of a `DecimalField`: text with a decimal comma or point, and null for an empty field. */
export function createDecimalFieldSchema(
  schema: z.ZodType<number | null, number | null>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(schema);
}

/** Returns `4 200,00` for a form field, or an empty string for null. */
export function formatAmountInput(amountOre: number | null): string {
  return amountOre === null ? '' : formatKronor(amountOre);
}

/** Returns `62,5` for a form field, or an empty string for null. */
export function formatDecimal(value: number | null): string {
  return value === null ? '' : String(value).replace('.', ',');
}

export function DecimalField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | undefined>,
): ReactNode {
  return <TextField {...props} inputMode="decimal" />;
}

export function AmountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | undefined> & { invalidMessage?: string },
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      invalidMessage={t('validation.price')}
      {...props}
      inputMode="decimal"
      placeholder="kr"
    />
  );
}

export function IntegerField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | undefined>,
): ReactNode {
  return <TextField {...props} inputMode="numeric" />;
}
