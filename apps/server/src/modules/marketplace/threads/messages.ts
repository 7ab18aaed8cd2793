import { ApiError } from '@brf/contract/errors';
import type {
  createListingMessageEndpoint,
  listListingMessagesEndpoint,
} from '@brf/contract/modules/marketplace/threads';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { assertPostingAllowed } from '../../../core/accounts/posting-suspension.ts';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import {
  closeContentReports,
  notifyOfDecision,
} from '../../../core/content-reports/content-reports.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import { hasBlockBetween, isNotBlockedBy } from '../../../core/user-blocks/block-conditions.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { assertSameContent } from '../../../infrastructure/write-conflicts.ts';
import { createMessageNotification } from '../notifications.ts';
import { getListingThread } from './threads.ts';

type MessageResult = EndpointResult<typeof createListingMessageEndpoint>;

async function publishThreadChange(
  transaction: Transaction,
  thread: { ownerMembershipId: string; neighbourMembershipId: string },
  recordId?: string,
): Promise<void> {
  await publishChange(
    transaction,
    { membershipId: thread.ownerMembershipId, topic: 'listingThreads', recordId },
    { membershipId: thread.neighbourMembershipId, topic: 'listingThreads', recordId },
  );
}

/** Returns a message from a thread in which the actor is a participant. */
export function getListingMessage(
  database: Database,
  { membershipId }: MemberActor,
  messageId: string,
): Promise<MessageResult> {
  return database
    .selectFrom('listingMessages')
    .innerJoin('listingThreads', 'listingThreads.id', 'listingMessages.threadId')
    .selectAll('listingMessages')
    .where('listingMessages.id', '=', messageId)
    .where((builder) =>
      builder.or({ ownerMembershipId: membershipId, neighbourMembershipId: membershipId }),
    )
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { messageId }));
}

export async function listListingMessages(
  { database }: Dependencies,
  actor: MemberActor,
  { threadId, cursor }: ParsedInput<typeof listListingMessagesEndpoint>,
): Promise<Page<MessageResult>> {
  await getListingThread(database, actor, threadId);
  const query = database
    .selectFrom('listingMessages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where(isNotBlockedBy(actor.userId, 'listingMessages.authorMembershipId'));
  return fetchPage(query, {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
    pageSize: 50,
  });
}

export async function createListingMessage(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createListingMessageEndpoint>,
): Promise<MessageResult> {
  const { associationId, membershipId } = actor;
  const createdAt = dependencies.clock.now();
  assertPostingAllowed(actor);
  return dependencies.database.transaction().execute(async (transaction) => {
    const thread = await getListingThread(transaction, actor, input.threadId);
    const { ownerMembershipId, neighbourMembershipId } = thread;
    const recipientId =
      membershipId === ownerMembershipId ? neighbourMembershipId : ownerMembershipId;
    if (await hasBlockBetween(transaction, actor.userId, recipientId)) {
      throw new ApiError('MESSAGING_BLOCKED', { threadId: thread.id });
    }

    const insertedMessage = await transaction
      .insertInto('listingMessages')
      .values({ ...input, associationId, authorMembershipId: membershipId, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (insertedMessage === undefined) {
      const storedMessage = await transaction
        .selectFrom('listingMessages')
        .selectAll()
        .where('id', '=', input.id)
        .where('authorMembershipId', '=', membershipId)
        .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { messageId: input.id }));
      assertSameContent(storedMessage, input);
      return storedMessage;
    }

    await transaction
      .updateTable('listingThreads')
      .set({ lastMessageAt: createdAt })
      .where('id', '=', thread.id)
      .execute();
    await sendNotifications(transaction, dependencies, [
      createMessageNotification({ ...thread, title: thread.listingTitle }, recipientId),
    ]);
    await publishThreadChange(transaction, thread);
    return insertedMessage;
  });
}

/** Deletes a reported message without giving the admin access to its thread. */
export async function removeListingMessage(
  dependencies: Dependencies,
  actor: MemberActor,
  messageId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const thread = await transaction
      .deleteFrom('listingMessages')
      .using('listingThreads')
      .whereRef('listingThreads.id', '=', 'listingMessages.threadId')
      .where('listingMessages.id', '=', messageId)
      .where('listingMessages.associationId', '=', actor.associationId)
      .returning(['threadId', 'authorMembershipId', 'ownerMembershipId', 'neighbourMembershipId'])
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { messageId }));
    await recordAuditEvent(transaction, clock, actor, 'listing_message_removed', '');
    await notifyOfDecision(
      transaction,
      dependencies,
      actor,
      [thread.authorMembershipId],
      'listing_message_removed',
    );
    await closeContentReports(transaction, dependencies, actor, {
      contentType: 'message',
      contentId: messageId,
    });
    await publishThreadChange(transaction, thread, messageId);
    // The thread has an excerpt of its last message.
    await publishThreadChange(transaction, thread, thread.threadId);
  });
}
