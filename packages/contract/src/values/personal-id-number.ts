import { z } from 'zod';
import { hasValidLuhnDigit } from './luhn.ts';

const NUMBER_PATTERN = /^(?<century>\d{2})?(?<birthDate>\d{6})(?<separator>[-+]?)(?<suffix>\d{4})$/;
/** A coordination number adds 60 to the day. Its month is 00 and its day 60 where they are unknown. */
const COORDINATION_DATE_PATTERN = /^\d{4}-(0\d|1[0-2])-([6-8]\d|9[01])$/;

/** Selects the latest century that is not in the future, or the one before it after a `+`. */
function inferCentury(birthDate: string, separator: string | undefined): number {
  const latestYear = new Date().getFullYear() - (separator === '+' ? 100 : 0);
  return Math.floor((latestYear - Number(birthDate.slice(0, 2))) / 100);
}

function convertToTwelveDigits(text: string): string {
  const compactText = text.replace(/\s/g, '').replace(/[\u2010-\u2015\u2212]/g, '-');
  const { century, birthDate, separator, suffix } = NUMBER_PATTERN.exec(compactText)?.groups ?? {};
  return birthDate === undefined
    ? text
    : `${century ?? inferCentury(birthDate, separator)}${birthDate}${suffix}`;
}

function isValidNumber(digits: string): boolean {
  const birthDate = `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
  return (
    /^(18|19|20)\d{10}$/.test(digits) &&
    hasValidLuhnDigit(digits.slice(2)) &&
    (z.iso.date().safeParse(birthDate).success || COORDINATION_DATE_PATTERN.test(birthDate))
  );
}

/** A personal ID number or a coordination number, normalised to twelve digits. */
export const personalIdNumberSchema = z
  .string()
  .max(20)
  .overwrite(convertToTwelveDigits)
  .refine(isValidNumber);
