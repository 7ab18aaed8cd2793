import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { moduleNameSchema } from '../protocol/module-names.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';

export const moduleSettingsErrors = {
  MODULE_IN_USE: [409, 'The module has records that are being carried out'],
} as const;

export const openRecordKindSchema = z.enum([
  'booking',
  'booking_in_progress',
  'service_order',
  'service_series',
  'service_order_in_progress',
  'lock_connection',
  'guest_access',
  'grocery_order',
  'grocery_order_in_progress',
]);
export type OpenRecordKind = z.infer<typeof openRecordKindSchema>;

/** A record of a blocking kind must end before its module is disabled. The others are cancelled and refunded. */
export const openRecordRules: Record<OpenRecordKind, { isBlocking: boolean }> = {
  booking: { isBlocking: false },
  booking_in_progress: { isBlocking: true },
  service_order: { isBlocking: false },
  service_series: { isBlocking: false },
  service_order_in_progress: { isBlocking: true },
  lock_connection: { isBlocking: false },
  guest_access: { isBlocking: false },
  grocery_order: { isBlocking: false },
  grocery_order_in_progress: { isBlocking: true },
};

/** Counts what disabling the module would cancel, and what prevents it. Omits the kinds without records. */
export const listOpenRecordsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/association/modules/:module/open-records',
  access: 'manage_modules',
  input: z.object({ module: moduleNameSchema }),
  output: z.array(
    z.object({
      kind: allowUnknown(openRecordKindSchema),
      recordCount: z.int(),
      isBlocking: z.boolean(),
    }),
  ),
});
