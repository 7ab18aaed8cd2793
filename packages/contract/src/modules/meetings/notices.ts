import { z } from 'zod';
import { deliveryReportSchema } from '../../core/delivery.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { allowUnknown } from '../../protocol/unknown-values.ts';
import { dateSchema, idSchema, timestampSchema } from '../../values/fields.ts';
import { boardEndpointFields, meetingInputSchema } from '../meetings.ts';

const noticeRecipientSchema = z.object({
  id: idSchema,
  /** Empty for a protected identity. */
  name: z.string(),
  apartmentNumbers: z.array(z.string()),
  channel: allowUnknown(z.enum(['app', 'mail', 'letter'])),
  deliveredAt: timestampSchema.nullable(),
});

const sentNoticeSchema = z.object({
  /** The `sourceId` of the notice's letters. */
  id: idSchema,
  sentAt: timestampSchema,
  withdrawnAt: timestampSchema.nullable(),
  recipients: z.array(noticeRecipientSchema),
});
export type SentNotice = z.infer<typeof sentNoticeSchema>;

export const getMeetingNoticesEndpoint = defineEndpoint({
  ...boardEndpointFields,
  method: 'GET',
  path: '/v1/meetings/:meetingId/notices',
  topics: ['meetings', 'deliveries', 'registers', 'apartments'],
  input: meetingInputSchema,
  output: z.object({
    /** Null unless the meeting is planned. */
    draft: z
      .object({
        noticeFirstDay: dateSchema,
        noticeLastDay: dateSchema,
        isWithinWindow: z.boolean(),
        allowsElectronic: z.boolean(),
        ownerlessApartmentNumbers: z.array(z.string()),
        preview: deliveryReportSchema,
      })
      .nullable(),
    /** Latest first. */
    notices: z.array(sentNoticeSchema),
  }),
});

/** Freezes the agenda. A repeated request sends nothing. */
export const sendMeetingNoticeEndpoint = defineEndpoint({
  ...boardEndpointFields,
  method: 'POST',
  path: '/v1/meetings/:meetingId/notices',
  isHeavy: true,
  input: meetingInputSchema,
  output: z.void(),
});

/** Returns the meeting to `planned`, and notifies the owners. */
export const withdrawMeetingNoticeEndpoint = defineEndpoint({
  ...boardEndpointFields,
  method: 'POST',
  path: '/v1/meetings/:meetingId/notice-withdrawal',
  isHeavy: true,
  input: meetingInputSchema,
  output: z.void(),
});
