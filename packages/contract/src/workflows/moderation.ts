import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import {
  createOptionalTextSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../values/fields.ts';

export const contentReportsLink = defineLink('admin/reports');

export const moderationErrors = {
  POSTING_SUSPENDED: [403, 'An admin has suspended the member’s posting'],
  MESSAGING_BLOCKED: [403, 'One participant of the thread has blocked the other'],
  TARGET_IS_CALLER: [409, 'The member to report, block or suspend is the caller'],
} as const;

export const moderationAuditActions = [
  'report_upheld',
  'report_dismissed',
  'posting_suspended',
  'posting_restored',
] as const;

const contentReferenceSchema = z.object({
  contentType: z.enum(['post', 'comment', 'listing', 'message']),
  contentId: idSchema,
});
export type ContentReference = z.infer<typeof contentReferenceSchema>;

export const reportReasonSchema = z.enum(['offensive', 'harassment', 'spam', 'privacy', 'other']);

const contentReportSchema = contentReferenceSchema.extend({
  id: idSchema,
  contentType: allowUnknown(contentReferenceSchema.shape.contentType),
  /** The post of a reported comment. */
  postId: idSchema.nullable(),
  /** The text at the time of the report. */
  contentText: z.string(),
  authorMembershipId: idSchema,
  authorName: z.string(),
  isAuthorSuspended: z.boolean(),
  reporterName: z.string(),
  reason: allowUnknown(reportReasonSchema),
  note: z.string(),
  createdAt: timestampSchema,
});
export type ContentReport = z.infer<typeof contentReportSchema>;

/** A member has at most one open report per content, so a repeated request creates nothing. */
export const reportContentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/content-reports',
  access: 'resident',
  topics: ['contentReports'],
  input: contentReferenceSchema.extend({
    reason: reportReasonSchema,
    note: createOptionalTextSchema(500),
  }),
  /** `hasReviewer` is false if only the author moderates. The report then waits for another moderator. */
  output: z.object({ hasReviewer: z.boolean() }),
});

/** The open reports, oldest first, except those about the caller's own content. */
export const listContentReportsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/content-reports',
  access: 'moderate_content',
  topics: ['contentReports', 'members'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(contentReportSchema),
});

/** Closes every report about the same content. */
export const resolveContentReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/content-reports/:reportId/resolve',
  access: 'moderate_content',
  topics: ['contentReports', 'posts', 'comments', 'listings'],
  input: z.object({ reportId: idSchema, decision: z.enum(['remove', 'dismiss']) }),
  output: z.void(),
});

const postingStatusSchema = z.object({
  /** The membership id. */
  id: idSchema,
  name: z.string(),
  apartmentNumber: z.string().nullable(),
  isSuspended: z.boolean(),
});
export type PostingStatus = z.infer<typeof postingStatusSchema>;

/** The members other than the caller, by name. */
export const listPostingStatusesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/posting-statuses',
  access: 'moderate_content',
  topics: ['members'],
  input: z.object({
    filter: z.enum(['all', 'suspended']),
    search: searchSchema,
    cursor: cursorSchema,
  }),
  output: createPageSchema(postingStatusSchema),
});

/** Applies to all of the user's memberships in the association. */
export const setPostingSuspendedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/posting-statuses/:membershipId',
  access: 'moderate_content',
  topics: ['members'],
  input: z.object({ membershipId: idSchema, isSuspended: z.boolean() }),
  output: z.void(),
});
