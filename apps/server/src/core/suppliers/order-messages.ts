import type { OrderMessages } from '@brf/contract/core/suppliers';
import type { Selectable } from 'kysely';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** Each dispute with a new text is an e-mail to the supplier. */
export const DISPUTES_PER_USER = { name: 'order-disputes-per-user', maxCountPerHour: 30 };

export type OrderMessageRow = Pick<Selectable<DB['orderMessages']>, keyof OrderMessages[number]>;

/** A service order or a grocery order. */
interface Order {
  id: string;
  associationId: string;
  membershipId: string;
}

export function listOrderMessages(database: Database, order: Order): Promise<OrderMessageRow[]> {
  return database
    .selectFrom('orderMessages')
    .select(['id', 'author', 'body', 'createdAt'])
    .where('membershipId', '=', order.membershipId)
    .where('orderId', '=', order.id)
    .orderBy('id')
    .execute();
}

/** Returns false, and stores nothing, if `body` is empty or repeats the author's latest message. The order is locked. */
export async function saveOrderMessage(
  transaction: Transaction,
  clock: Clock,
  order: Order,
  { author, body }: Pick<OrderMessageRow, 'author' | 'body'>,
): Promise<boolean> {
  const messages = await listOrderMessages(transaction, order);
  if (body === '' || messages.findLast((message) => message.author === author)?.body === body) {
    return false;
  }
  const { id: orderId, associationId, membershipId } = order;
  await transaction
    .insertInto('orderMessages')
    .values({ associationId, membershipId, orderId, author, body, createdAt: clock.now() })
    .execute();
  return true;
}
