import { z } from 'zod';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { defineLink } from '../../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../values/fields.ts';

export const listingThreadLink = defineLink('marketplace/messages/:threadId');

export const MAX_LISTING_MESSAGE_LENGTH = 1000;

const listingThreadSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  listingTitle: z.string(),
  /** The participant who is not the caller. */
  counterpartName: z.string(),
  lastMessageExcerpt: z.string().nullable(),
  lastMessageAt: timestampSchema.nullable(),
  /** The caller has an unread notification about a message in the thread. */
  isUnread: z.boolean(),
});

const listingMessageSchema = z.object({
  id: idSchema,
  authorMembershipId: idSchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type ListingMessage = z.infer<typeof listingMessageSchema>;

const threadIdInputSchema = z.object({ threadId: idSchema });

/**
 * Returns the thread between the owner and one neighbour, and creates it on first use. A neighbour
 * passes their own id. The owner passes that of someone who has requested or reserved the item.
 */
export const openListingThreadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listings/:listingId/threads',
  access: 'resident',
  module: 'marketplace',
  input: z.object({ listingId: idSchema, neighbourMembershipId: idSchema }),
  output: listingThreadSchema,
});

/** The caller's threads that have a message, latest activity first. */
export const listListingThreadsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listing-threads',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingThreads', 'notifications'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(listingThreadSchema),
});

export const getListingThreadEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listing-threads/:threadId',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingThreads'],
  input: threadIdInputSchema,
  output: listingThreadSchema,
});

/** Newest first. */
export const listListingMessagesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listing-threads/:threadId/messages',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingThreads'],
  input: threadIdInputSchema.extend({ cursor: cursorSchema }),
  output: createPageSchema(listingMessageSchema),
});

export const createListingMessageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listing-threads/:threadId/messages',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingThreads'],
  input: threadIdInputSchema.extend({
    id: idSchema,
    body: createTextSchema(MAX_LISTING_MESSAGE_LENGTH),
  }),
  output: listingMessageSchema,
});
