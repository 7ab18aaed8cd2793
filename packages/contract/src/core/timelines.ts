import { z } from 'zod';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { createTextSchema, idSchema, timestampSchema } from '../values/fields.ts';
import {
  createFileIdsSchema,
  documentFileSchema,
  MAX_ATTACHMENT_COUNT,
  MAX_PHOTO_COUNT,
  photoSchema,
} from './files.ts';

export const MAX_TIMELINE_TEXT_LENGTH = 4000;

/** A `note` is internal: the household never receives it. */
const timelineTextKindSchema = z.enum(['message', 'note']);
export type TimelineTextKind = z.infer<typeof timelineTextKindSchema>;

export const timelineEntrySchema = z.object({
  id: idSchema,
  kind: allowUnknown(z.enum([...timelineTextKindSchema.options, 'event'])),
  /** A member, or an author without an account. Null for an event that nobody caused. */
  authorName: z.string().nullable(),
  isFromBoard: z.boolean(),
  isOwn: z.boolean(),
  /** Empty for an event and for a removed text. */
  body: z.string(),
  isRemoved: z.boolean(),
  /** The feature that owns the timeline defines the types and values of its events. */
  eventType: z.string().nullable(),
  eventValue: z.string().nullable(),
  photos: z.array(photoSchema),
  attachments: z.array(documentFileSchema),
  createdAt: timestampSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const timelineContentSchema = z.object({
  body: createTextSchema(MAX_TIMELINE_TEXT_LENGTH),
  photoIds: createFileIdsSchema(MAX_PHOTO_COUNT),
  attachmentIds: createFileIdsSchema(MAX_ATTACHMENT_COUNT),
});
export type TimelineContent = z.infer<typeof timelineContentSchema>;

/** A new message or note. */
export const timelineTextSchema = timelineContentSchema.extend({
  id: idSchema,
  kind: timelineTextKindSchema,
});
export type TimelineText = z.infer<typeof timelineTextSchema>;
