import { z } from 'zod';
import { hasValidLuhnDigit } from './luhn.ts';

/** Empty, or ten digits normalised to `NNNNNN-NNNN`. */
export const organisationNumberSchema = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/[\s–-]/g, '').replace(/^(\d{6})(\d{4})$/, '$1-$2'))
  .refine(
    (text) =>
      text === '' || (/^\d{6}-\d{4}$/.test(text) && hasValidLuhnDigit(text.replace('-', ''))),
  );
