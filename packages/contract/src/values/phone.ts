import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const DEFAULT_COUNTRY = 'SE';
const MAX_PHONE_LENGTH = 30;
/** Numbers such as 112, 1177 and 114 14, which have no E.164 form. */
const SHORT_NUMBER_PATTERN = /^11\d ?\d{0,3}$/;

/** Returns null unless `text` is one valid number without an extension. */
function convertToE164(text: string): string | null {
  // A number copied from a phone's address book can contain invisible direction marks.
  const phone = parsePhoneNumberFromString(text.replace(/[\u200E\u200F\u202A-\u202E]/g, ''), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phone?.isValid() === true && phone.ext === undefined ? phone.number : null;
}

const normalisedPhoneSchema = z
  .string()
  .trim()
  .max(MAX_PHONE_LENGTH)
  .overwrite((text) => convertToE164(text) ?? text);

/** Empty, or a number normalised to E.164. A number without a country code is Swedish. */
export const phoneSchema = normalisedPhoneSchema.refine(
  (text) => text === '' || convertToE164(text) !== null,
);

/** Like `phoneSchema`, but also accepts a Swedish short number. */
export const servicePhoneSchema = normalisedPhoneSchema.refine(
  (text) => SHORT_NUMBER_PATTERN.test(text) || phoneSchema.safeParse(text).success,
);

/** Returns `070-123 45 67` for a Swedish number, and the international format for any other. */
export function formatPhone(storedPhone: string): string {
  const phone = parsePhoneNumberFromString(storedPhone);
  if (phone === undefined) {
    return storedPhone;
  }
  return phone.country === DEFAULT_COUNTRY ? phone.formatNational() : phone.formatInternational();
}
