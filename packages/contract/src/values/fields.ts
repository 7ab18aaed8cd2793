import { z } from 'zod';
import { createIssueParams } from './issue-causes.ts';

// PostgreSQL cannot store NUL or an unpaired surrogate.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, { params: createIssueParams('unsupportedCharacter') });
}

/** Trimmed text of at least one character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const languageSchema = z.enum(['sv', 'en']);
export type Language = z.infer<typeof languageSchema>;

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, { params: createIssueParams('unsupportedYear') });

/** A timestamp in a response. The server passes a `Date` and clients receive ISO 8601 text. */
export const timestampSchema = z.preprocess(
  (value: Date | string) => (value instanceof Date ? value.toISOString() : value),
  z.iso.datetime({ offset: true }),
);

export const searchSchema = createOptionalTextSchema(100).optional();

/** A calendar month, `YYYY-MM`. */
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(hasSupportedYear);

/** A wall-clock time, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });

/** A date and a wall-clock time in the association's time zone. */
export const localTimeSchema = z.object({ date: dateSchema, time: timeSchema });
export type LocalTime = z.infer<typeof localTimeSchema>;

/** A UTC timestamp in a request. */
export const timestampInputSchema = z.iso.datetime().max(30).refine(hasSupportedYear);
