import { z } from 'zod';

/** Why a refinement failed. A form shows the cause's text beside the field. */
export const issueCauseSchema = z.enum([
  'endsTooEarly',
  'slotTooLong',
  'checkOutTooLate',
  'emergencyPhoneMissing',
  'unsupportedYear',
  'unsupportedCharacter',
]);
type IssueCause = z.infer<typeof issueCauseSchema>;

/** Returns the `params` option of `refine`. */
export function createIssueParams(cause: IssueCause): { cause: IssueCause } {
  return { cause };
}
