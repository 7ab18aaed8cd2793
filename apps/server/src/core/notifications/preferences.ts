import { ApiError } from '@brf/contract/errors';
import {
  isSecurityCategory,
  notificationCategorySchema,
  type NotificationCategory,
  type NotificationPreference,
} from '@brf/contract/notifications';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';

/** Every category except `posts` is enabled by default. */
export function isCategoryEnabled(
  storedPreferences: NotificationPreference[],
  category: NotificationCategory,
): boolean {
  const preference = storedPreferences.find((stored) => stored.category === category);
  return preference?.isEnabled ?? category !== 'posts';
}

const postSubscribersQuery = precompileQuery(
  (database, getParameter: GetParameter<{ associationId: string }>) =>
    database
      .selectFrom('notificationPreferences')
      .select('membershipId')
      .where('associationId', '=', getParameter('associationId'))
      .where('category', '=', 'posts')
      .where('isEnabled', '=', true),
);

/** Returns the ids of the memberships that have asked to be notified of every forum post. */
export async function listPostSubscriberIds(
  transaction: Transaction,
  associationId: string,
): Promise<string[]> {
  const preferences = await postSubscribersQuery.execute(transaction, { associationId });
  return preferences.map(({ membershipId }) => membershipId);
}

export async function listPreferences(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<NotificationPreference[]> {
  const storedPreferences = await database
    .selectFrom('notificationPreferences')
    .select(['category', 'isEnabled'])
    .where('membershipId', '=', actor.membershipId)
    .execute();
  return notificationCategorySchema.options.map((category) => ({
    category,
    isEnabled: isCategoryEnabled(storedPreferences, category),
  }));
}

export async function setPreference(
  { database }: Dependencies,
  { associationId, membershipId }: MemberActor,
  { category, isEnabled }: NotificationPreference,
): Promise<void> {
  if (isSecurityCategory(category) && !isEnabled) {
    throw new ApiError('NOTIFICATION_CATEGORY_REQUIRED', { category });
  }
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('notificationPreferences')
      .values({ associationId, membershipId, category, isEnabled })
      .onConflict((conflict) =>
        conflict.columns(['membershipId', 'category']).doUpdateSet({ isEnabled }),
      )
      .execute();
    await publishChange(transaction, { membershipId, topic: 'notificationPreferences' });
  });
}
