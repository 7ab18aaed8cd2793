import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { idSchema, timestampSchema } from '../values/fields.ts';

export const printQueueLink = defineLink('admin/letters');

export const deliveryErrors = {
  NO_WAITING_LETTERS: [409, 'No letter is waiting to be printed'],
} as const;

export const deliveryAuditActions = ['letters_delivered'] as const;

/** Keeps the rendering of one batch within the time limit of a PDF. */
export const MAX_LETTER_BATCH_SIZE = 1000;

/** Counts households. One with several deliveries is counted once, by the least advanced of them. */
export const deliveryReportSchema = z.object({
  householdCount: z.int(),
  appCount: z.int(),
  mailSentCount: z.int(),
  mailPendingCount: z.int(),
  letterWaitingCount: z.int(),
  letterDeliveredCount: z.int(),
  /** The household moved out before its letter was delivered. */
  movedOutCount: z.int(),
  /** The part of `appCount` in which a member has opened the notice. */
  openedCount: z.int(),
  /** The part of `letterWaitingCount` whose letter replaces a refused e-mail. */
  mailRefusedCount: z.int(),
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

const waitingLetterSchema = z.object({
  id: idSchema,
  heading: z.string(),
  apartmentNumber: z.string(),
  streetAddress: z.string(),
  /** Null if the letter is addressed to the apartment. */
  recipientName: z.string().nullable(),
  hasPostalAddress: z.boolean(),
  reason: allowUnknown(z.enum(['prefers_paper', 'no_email', 'no_consent', 'mail_refused'])),
  isPrinted: z.boolean(),
});
export type WaitingLetter = z.infer<typeof waitingLetterSchema>;

/** With `sourceId`, only the letters about that record. */
const letterFilterSchema = z.object({ sourceId: idSchema.optional() });

/** Sorted by entrance and floor. */
export const listWaitingLettersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/print-queue/letters',
  access: 'manage_content',
  topics: ['deliveries', 'apartments'],
  input: letterFilterSchema.extend({ cursor: cursorSchema }),
  output: createPageSchema(waitingLetterSchema),
});

/** Letters that were printed together and are not delivered yet. */
const letterBatchSchema = z.object({
  id: idSchema,
  letterCount: z.int(),
  printedAt: timestampSchema,
});
export type LetterBatch = z.infer<typeof letterBatchSchema>;

export const getPrintQueueEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/print-queue',
  access: 'manage_content',
  topics: ['deliveries', 'apartments'],
  input: letterFilterSchema,
  output: z.object({ unprintedCount: z.int(), batches: z.array(letterBatchSchema) }),
});

/** Puts the unprinted letters in a new batch. A repeated request finds none, and creates nothing. */
export const createLetterBatchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/print-queue/batches',
  access: 'manage_content',
  topics: ['deliveries'],
  input: letterFilterSchema,
  output: z.object({ batchId: idSchema }),
});

export const downloadLetterBatchEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/print-queue/batches/:batchId/pdf',
  access: 'manage_content',
  input: letterFilterSchema.extend({ batchId: idSchema }),
  output: 'file',
});

export const markLettersDeliveredEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/print-queue/batches/:batchId/delivered',
  access: 'manage_content',
  topics: ['deliveries'],
  input: letterFilterSchema.extend({ batchId: idSchema }),
  output: z.void(),
});
