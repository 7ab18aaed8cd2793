import { z } from 'zod';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';

const payeeNoticeSchema = z.discriminatedUnion('type', [
  z.object({ payeeId: z.uuid(), type: z.enum(['activated', 'restricted']) }),
  z.object({
    payeeId: z.uuid(),
    type: z.enum(['disputeOpened', 'chargebackReturned']),
    invoiceId: z.uuid(),
    amountOre: z.int(),
  }),
]);
export type PayeeNotice = z.infer<typeof payeeNoticeSchema>;

/** The settlement workflow handles it, because each kind of payee has its own recipients. */
export const notifyPayeeJob = defineJob('notify-payee', payeeNoticeSchema, {
  getGroupId: ({ payeeId }) => payeeId,
});
