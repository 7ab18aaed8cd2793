import type { EndpointResult, ParsedInput } from '@brf/contract/endpoint';
import { ApiError } from '@brf/contract/errors';
import type {
  createListingMessageEndpoint,
  listListingMessagesEndpoint,
} from '@brf/contract/marketplace-threads';
import type { Page } from '@brf/contract/pagination';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { createMessageNotification } from './notifications.ts';
import { getListingThread } from './threads.ts';

type MessageResult = EndpointResult<typeof createListingMessageEndpoint>;

export async function listListingMessages(
  { database }: Dependencies,
  actor: MemberActor,
  { threadId, cursor }: ParsedInput<typeof listListingMessagesEndpoint>,
): Promise<Page<MessageResult>> {
  await getListingThread(database, actor, threadId);
  const query = database.selectFrom('listingMessages').selectAll().where('threadId', '=', threadId);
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
  return dependencies.database.transaction().execute(async (transaction) => {
    const thread = await getListingThread(transaction, actor, input.threadId);
    const { ownerMembershipId, neighbourMembershipId } = thread;

    const insertedMessage = await transaction
      .insertInto('listingMessages')
      .values({ ...input, associationId, authorMembershipId: membershipId, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (insertedMessage === undefined) {
      return transaction
        .selectFrom('listingMessages')
        .selectAll()
        .where('id', '=', input.id)
        .where('authorMembershipId', '=', membershipId)
        .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { messageId: input.id }));
    }

    await transaction
      .updateTable('listingThreads')
      .set({ lastMessageAt: createdAt })
      .where('id', '=', thread.id)
      .execute();
    const recipientId =
      membershipId === ownerMembershipId ? neighbourMembershipId : ownerMembershipId;
    await sendNotifications(transaction, dependencies, [
      createMessageNotification({ ...thread, title: thread.listingTitle }, recipientId),
    ]);
    await publishChange(
      transaction,
      { membershipId: ownerMembershipId, topic: 'listingThreads' },
      { membershipId: neighbourMembershipId, topic: 'listingThreads' },
    );
    return insertedMessage;
  });
}
